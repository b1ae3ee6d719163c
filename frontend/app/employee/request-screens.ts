import type { ScreenDefinition } from '../screen-definition';

declare global {
  interface ScreenParams {
    Requests: undefined;
    NewRequest: { type?: string; date?: string; time?: string; employeeId?: string } | undefined;
  }
}

export const requestScreens: ScreenDefinition[] = [];
