import { onDemand } from '../../components/layouts/onDemand';
import type { ScreenDefinition } from '../screen-definition';

declare global {
  interface ScreenParams {
    Approvals: { teamId?: string; employeeId?: string } | undefined;
    Closing: { month?: string; teamId?: string; view?: string } | undefined;
    ChangeLog:
      | { subject?: string; employeeId?: string; from?: string; to?: string; ownHours?: string }
      | undefined;
  }
}

const approvals = () => import('../../components/screens/requests/ApprovalsScreen');
const closing = () => import('../../components/screens/closing/ClosingScreen');
const changeLog = () => import('../../components/screens/change-log/ChangeLogScreen');

export const reviewScreens: ScreenDefinition[] = [
  {
    name: 'Approvals',
    path: 'approvals',
    access: 'hours:change',
    component: onDemand(approvals, 'ApprovalsScreen'),
  },
  {
    name: 'Closing',
    path: 'closing',
    access: 'periods:close',
    component: onDemand(closing, 'ClosingScreen'),
  },
  {
    name: 'ChangeLog',
    path: 'change-log',
    access: 'change-log:read',
    component: onDemand(changeLog, 'ChangeLogScreen'),
  },
];
