import type { ScreenDefinition } from '../screen-definition';

declare global {
  interface ScreenParams {
    Activate: undefined;
  }
}

export const activationScreens: ScreenDefinition[] = [];
