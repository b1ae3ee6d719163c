import type { ScreenDefinition } from '../screen-definition';

declare global {
  interface ScreenParams {
    Records: { month?: string } | undefined;
    Day: { employeeId: string; date: string };
    Mirror: { employeeId?: string; month?: string } | undefined;
    Bank: { employeeId?: string } | undefined;
  }
}

export const hoursScreens: ScreenDefinition[] = [];
