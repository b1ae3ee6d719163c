import { onDemand } from '../../components/layouts/onDemand';
import type { ScreenDefinition } from '../screen-definition';

declare global {
  interface ScreenParams {
    Approvals: { teamId?: string; employeeId?: string } | undefined;
    Deputies: undefined;
  }
}

const approvals = () => import('../../components/screens/requests/ApprovalsScreen');
const deputies = () => import('../../components/screens/company/DeputiesScreen');

export const requestReviewScreens: ScreenDefinition[] = [
  {
    name: 'Approvals',
    path: 'approvals',
    access: 'hours:change',
    component: onDemand(approvals, 'ApprovalsScreen'),
  },
  {
    name: 'Deputies',
    path: 'deputies',
    parent: 'Approvals',
    access: 'deputies:name',
    component: onDemand(deputies, 'DeputiesScreen'),
  },
];
