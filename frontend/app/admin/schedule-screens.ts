import { onDemand } from '../../components/layouts/onDemand';
import type { ScreenDefinition } from '../screen-definition';

declare global {
  interface ScreenParams {
    Shifts: undefined;
    ShiftEditor: { id?: string } | undefined;
    Holidays: { year?: string } | undefined;
    HolidayEditor: { id?: string } | undefined;
  }
}

const shiftList = () => import('../../components/screens/schedules/shifts/ShiftList');
const shiftEditor = () => import('../../components/screens/schedules/shifts/ShiftEditor');
const holidays = () => import('../../components/screens/schedules/calendar/HolidayScreens');

const screens: ScreenDefinition[] = [
  { name: 'Shifts', path: 'shifts', component: onDemand(shiftList, 'ShiftList') },
  {
    name: 'ShiftEditor',
    path: 'shifts/edit/:id?',
    parent: 'Shifts',
    component: onDemand(shiftEditor, 'ShiftEditor'),
  },
  { name: 'Holidays', path: 'holidays', component: onDemand(holidays, 'HolidayList') },
  {
    name: 'HolidayEditor',
    path: 'holidays/edit/:id?',
    parent: 'Holidays',
    component: onDemand(holidays, 'HolidayEditor'),
  },
];

export const scheduleScreens = screens.map((screen): ScreenDefinition => ({
  ...screen,
  access: 'setup:write',
}));
