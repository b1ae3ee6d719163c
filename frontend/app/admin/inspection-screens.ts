import type { ScreenDefinition } from '../screen-definition';

declare global {
  interface ScreenParams {
    Inspection: undefined;
    Audit: undefined;
    Compliance: undefined;
  }
}

export const inspectionScreens: ScreenDefinition[] = [];
