import type { ScreenDefinition } from '../screen-definition';
import { screenOnDemand } from '../screen-on-demand';

declare global {
  interface ScreenParams {
    MyVacations: undefined;
    VacationRequest: undefined;
  }
}

export const ownVacationScreens: ScreenDefinition[] = [
  {
    name: 'MyVacations',
    path: 'my-vacations',
    component: screenOnDemand('PersonVacationsScreen'),
  },
  {
    name: 'VacationRequest',
    path: 'my-vacations/new',
    parent: 'MyVacations',
    component: screenOnDemand('VacationRequestScreen'),
  },
];
