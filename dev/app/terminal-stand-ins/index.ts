import { announcer } from '@prumo/frontend/services/devices/announcer';
import type { TerminalDevices } from '@prumo/frontend/services/devices/terminal';
import { bench, standInPrinter, standInTagReader } from './hardware';

export { HardwarePanel } from './HardwarePanel';

/** A tag reader and a printer for a desktop that has neither. Sounds are real, and also noted. */
export const terminalStandIns: TerminalDevices = {
  tagReader: standInTagReader,
  printer: standInPrinter,
  announcer: {
    speak(spoken, language) {
      bench.setState({ spoken });
      announcer.speak(spoken, language);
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
