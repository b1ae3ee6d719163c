import type { ScreenDefinition } from '../screen-definition';
import { screenOnDemand } from '../screen-on-demand';

declare global {
  interface ScreenParams {
    Approvals: { teamId?: string; employeeId?: string } | undefined;
    Deputies: undefined;
  }
}

export const requestReviewScreens: ScreenDefinition[] = [
  {
    name: 'Approvals',
    path: 'approvals',
    access: 'hours:change',
    component: screenOnDemand('ApprovalsScreen'),
  },
  {
    name: 'Deputies',
    path: 'deputies',
    parent: 'Approvals',
    access: 'deputies:name',
    component: screenOnDemand('DeputiesScreen'),
  },
];
