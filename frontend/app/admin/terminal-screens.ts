import type { ScreenDefinition } from '../screen-definition';

declare global {
  interface ScreenParams {
    Terminals: undefined;
    TerminalEditor: { id?: string } | undefined;
  }
}

export const terminalAdminScreens: ScreenDefinition[] = [];
