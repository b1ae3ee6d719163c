import type { ScreenDefinition } from '../screen-definition';
import { screenOnDemand } from '../screen-on-demand';

declare global {
  interface ScreenParams {
    Vacations: { view?: string; alert?: string; month?: string; teamId?: string } | undefined;
    /** A new one is for `employeeId`, if given. */
    VacationEditor: { id?: string; employeeId?: string } | undefined;
    PersonVacations: { employeeId: string };
  }
}

export const vacationScreens: ScreenDefinition[] = [
  {
    name: 'Vacations',
    path: 'vacations',
    access: 'team:watch',
    component: screenOnDemand('VacationsScreen'),
  },
  {
    name: 'VacationEditor',
    path: 'vacations/edit/:id?',
    parent: 'Vacations',
    access: 'setup:write',
    component: screenOnDemand('VacationEditor'),
  },
  {
    name: 'PersonVacations',
    path: 'vacations/of/:employeeId',
    parent: 'Vacations',
    access: 'team:watch',
    component: screenOnDemand('PersonVacationsScreen'),
  },
];
