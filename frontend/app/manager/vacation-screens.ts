import { onDemand } from '../../components/layouts/onDemand';
import type { ScreenDefinition } from '../screen-definition';

declare global {
  interface ScreenParams {
    Vacations: { view?: string; alert?: string; month?: string; teamId?: string } | undefined;
    /** A new one is for `employeeId`, if given. */
    VacationEditor: { id?: string; employeeId?: string } | undefined;
    PersonVacations: { employeeId: string };
  }
}

const vacations = () => import('../../components/screens/vacations/VacationsScreen');
const editor = () => import('../../components/screens/vacations/VacationEditor');
const person = () => import('../../components/screens/vacations/PersonVacations');

export const vacationScreens: ScreenDefinition[] = [
  {
    name: 'Vacations',
    path: 'vacations',
    access: 'team:watch',
    component: onDemand(vacations, 'VacationsScreen'),
  },
  {
    name: 'VacationEditor',
    path: 'vacations/edit/:id?',
    parent: 'Vacations',
    access: 'setup:write',
    component: onDemand(editor, 'VacationEditor'),
  },
  {
    name: 'PersonVacations',
    path: 'vacations/of/:employeeId',
    parent: 'Vacations',
    access: 'team:watch',
    component: onDemand(person, 'PersonVacationsScreen'),
  },
];
