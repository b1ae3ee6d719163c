import type { ScreenDefinition } from '../screen-definition';

declare global {
  interface ScreenParams {
    Reports: { kind?: string; month?: string; teamId?: string } | undefined;
    Payroll: { month?: string; teamId?: string } | undefined;
  }
}

export const reportScreens: ScreenDefinition[] = [];
