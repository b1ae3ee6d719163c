import type { ScreenDefinition } from '../screen-definition';

declare global {
  interface ScreenParams {
    Employees: undefined;
    EmployeeEditor: { id?: string } | undefined;
    EmployeeImport: undefined;
    Company: undefined;
  }
}

export const peopleScreens: ScreenDefinition[] = [];
