import { TerminalScreen } from '../../components/screens/terminals/device/TerminalScreen';
import type { ScreenDefinition } from '../screen-definition';

declare global {
  interface ScreenParams {
    TerminalPunch: undefined;
  }
}

export const terminalScreens: ScreenDefinition[] = [
  { name: 'TerminalPunch', path: 'terminal', component: TerminalScreen },
];
