import { useCallback, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { usePreferences } from '../../stores/preferences';
import { useTerminalSettings } from '../../stores/terminal-settings';
import { useDevices } from '../useDevices';

/** With the terminal's own voice off, the text goes to the screen reader, if one is running. */
export function useSpeech() {
  const { announcer } = useDevices();
  return useCallback(
    (text: string, when: 'now' | 'next' = 'now') =>
      useTerminalSettings.getState().voice
        ? announcer.speak(text, usePreferences.getState().language, when)
        : AccessibilityInfo.announceForAccessibility(text),
    [announcer],
  );
}

/** Says a message when it appears, after whatever is being said. */
export function useSpoken(text: string | null | undefined): void {
  const say = useSpeech();
  useEffect(() => {
    if (text) say(text, 'next');
  }, [say, text]);
}
