import { onDemand } from '../../components/layouts/onDemand';
import type { ScreenDefinition } from '../screen-definition';

declare global {
  interface ScreenParams {
    MyVacations: undefined;
    VacationRequest: undefined;
  }
}

const person = () => import('../../components/screens/vacations/PersonVacations');
const request = () => import('../../components/screens/vacations/VacationRequestScreen');

export const ownVacationScreens: ScreenDefinition[] = [
  {
    name: 'MyVacations',
    path: 'my-vacations',
    component: onDemand(person, 'PersonVacationsScreen'),
  },
  {
    name: 'VacationRequest',
    path: 'my-vacations/new',
    parent: 'MyVacations',
    component: onDemand(request, 'VacationRequestScreen'),
  },
];
