import type { ScreenDefinition } from '../screen-definition';
import { screenOnDemand } from '../screen-on-demand';

declare global {
  interface ScreenParams {
    Approvals: { teamId?: string; employeeId?: string } | undefined;
    Deputies: undefined;
    Reasons: undefined;
    ReasonEditor: { id?: string } | undefined;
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
  {
    name: 'Reasons',
    path: 'reasons',
    parent: 'Approvals',
    access: 'setup:write',
    component: screenOnDemand('ReasonList'),
  },
  {
    name: 'ReasonEditor',
    path: 'reasons/edit/:id?',
    parent: 'Reasons',
    access: 'setup:write',
    component: screenOnDemand('ReasonEditor'),
  },
];
