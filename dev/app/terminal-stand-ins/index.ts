import { announcer } from '@prumo/frontend/services/devices/announcer/announcer';
import type { TerminalDevices } from '@prumo/frontend/services/devices/terminal';
import { bench, standInPrinter, standInTagReader } from './hardware';

export { HardwarePanel } from './HardwarePanel';

/** A tag reader and a printer for a desktop that has neither. Sounds are real, and also noted. */
export const terminalStandIns: TerminalDevices = {
  tagReader: standInTagReader,
  printer: standInPrinter,
  announcer: {
    speak(text, language, when) {
      bench.setState(({ spoken }) => ({ spoken: when === 'now' ? [text] : [...spoken, text] }));
      announcer.speak(text, language, when);
    },
    playTone(tone) {
      bench.setState({ tone });
      announcer.playTone(tone);
    },
    vibrate(vibration) {
      bench.setState({ vibration });
      announcer.vibrate(vibration);
    },
  },
};
