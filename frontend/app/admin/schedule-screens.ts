import type { ScreenDefinition } from '../screen-definition';

declare global {
  interface ScreenParams {
    Shifts: undefined;
    ShiftEditor: { id?: string } | undefined;
    Holidays: undefined;
    HolidayEditor: { id?: string } | undefined;
    Vacations: undefined;
    VacationEditor: { id?: string } | undefined;
    Parameters: undefined;
  }
}

export const scheduleScreens: ScreenDefinition[] = [];
