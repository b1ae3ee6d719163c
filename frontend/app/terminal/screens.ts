import type { ScreenDefinition } from '../screen-definition';

declare global {
  interface ScreenParams {
    TerminalPunch: undefined;
    TerminalSettings: undefined;
  }
}

export const terminalScreens: ScreenDefinition[] = [];
