import type { ScreenDefinition } from '../screen-definition';
import { screenOnDemand } from '../screen-on-demand';

declare global {
  interface ScreenParams {
    Shifts: undefined;
    ShiftEditor: { id?: string } | undefined;
    Holidays: { year?: string } | undefined;
    HolidayEditor: { id?: string } | undefined;
  }
}

const screens: ScreenDefinition[] = [
  { name: 'Shifts', path: 'shifts', component: screenOnDemand('ShiftList') },
  {
    name: 'ShiftEditor',
    path: 'shifts/edit/:id?',
    parent: 'Shifts',
    component: screenOnDemand('ShiftEditor'),
  },
  { name: 'Holidays', path: 'holidays', component: screenOnDemand('HolidayList') },
  {
    name: 'HolidayEditor',
    path: 'holidays/edit/:id?',
    parent: 'Holidays',
    component: screenOnDemand('HolidayEditor'),
  },
];

export const scheduleScreens = screens.map((screen): ScreenDefinition => ({
  ...screen,
  access: 'setup:write',
}));
