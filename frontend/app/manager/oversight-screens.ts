import type { ScreenDefinition } from '../screen-definition';

declare global {
  interface ScreenParams {
    Dashboard: { teamId?: string } | undefined;
    Monitor: { teamId?: string } | undefined;
    Events:
      | { employeeId?: string; teamId?: string; event?: string; from?: string; to?: string }
      | undefined;
  }
}

export const oversightScreens: ScreenDefinition[] = [];
