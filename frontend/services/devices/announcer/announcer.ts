import type { Language } from '@prumo/core/contracts/language';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import * as Speech from 'expo-speech';
import { createSerialQueue } from '../../serial-queue';
import { playTone } from './play-tone';
import type { Signal } from './signal';
import { voiceFor } from './voice';

/** None of these fails: a device with no voice, speaker or motor still takes punches. */
export interface Announcer {
  /** The next person's name comes `now`, cutting the last one short. A notice comes `next`. */
  speak(text: string, language: Language, when: 'now' | 'next'): void;
  playTone(signal: Signal): void;
  vibrate(signal: Signal): void;
}

const locales: Record<Language, string> = { pt: 'pt-BR', en: 'en-GB' };

const vibrations = {
  success: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Warning,
  error: NotificationFeedbackType.Error,
};

async function say(text: string, language: Language, interrupts: boolean) {
  if (interrupts) await Speech.stop();
  Speech.speak(text, await voiceFor(locales[language]));
}

const inTurn = createSerialQueue();

const ignoreFailure = (work: Promise<void>) => void work.catch(() => undefined);

export const announcer: Announcer = {
  speak: (text, language, when) => ignoreFailure(inTurn(() => say(text, language, when === 'now'))),
  playTone: (signal) => ignoreFailure(playTone(signal)),
  vibrate: (signal) => ignoreFailure(notificationAsync(vibrations[signal])),
};
