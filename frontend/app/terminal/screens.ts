import type { ScreenDefinition } from '../screen-definition';
import { screenOnDemand } from '../screen-on-demand';

declare global {
  interface ScreenParams {
    TerminalPunch: undefined;
    TerminalRevoked: undefined;
  }
}

export const terminalScreens: ScreenDefinition[] = [
  { name: 'TerminalPunch', path: 'terminal', component: screenOnDemand('TerminalScreen') },
];

export const revokedTerminalScreens: ScreenDefinition[] = [
  { name: 'TerminalRevoked', path: 'terminal-revoked', component: screenOnDemand('RevokedScreen') },
];
