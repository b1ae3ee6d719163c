import type { ScreenDefinition } from '../screen-definition';

declare global {
  interface ScreenParams {
    Punch: undefined;
    Receipt: { id: string };
    Sync: undefined;
  }
}

export const punchScreens: ScreenDefinition[] = [];
