import { onDemand } from '../../components/layouts/onDemand';
import type { ScreenDefinition } from '../screen-definition';

declare global {
  interface ScreenParams {
    Approvals: { teamId?: string; employeeId?: string } | undefined;
  }
}

const approvals = () => import('../../components/screens/requests/ApprovalsScreen');

export const requestReviewScreens: ScreenDefinition[] = [
  {
    name: 'Approvals',
    path: 'approvals',
    access: 'hours:change',
    component: onDemand(approvals, 'ApprovalsScreen'),
  },
];
