import { RevokedScreen } from '../../components/screens/terminals/device/RevokedScreen';
import { TerminalScreen } from '../../components/screens/terminals/device/TerminalScreen';
import type { ScreenDefinition } from '../screen-definition';

declare global {
  interface ScreenParams {
    TerminalPunch: undefined;
    TerminalRevoked: undefined;
  }
}

export const terminalScreens: ScreenDefinition[] = [
  { name: 'TerminalPunch', path: 'terminal', component: TerminalScreen },
];

export const revokedTerminalScreens: ScreenDefinition[] = [
  { name: 'TerminalRevoked', path: 'terminal-revoked', component: RevokedScreen },
];
