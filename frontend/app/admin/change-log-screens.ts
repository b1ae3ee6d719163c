import { onDemand } from '../../components/layouts/onDemand';
import type { ScreenDefinition } from '../screen-definition';

declare global {
  interface ScreenParams {
    ChangeLog:
      | { subject?: string; employeeId?: string; from?: string; to?: string; ownHours?: string }
      | undefined;
  }
}

const changeLog = () => import('../../components/screens/change-log/ChangeLogScreen');

export const changeLogScreens: ScreenDefinition[] = [
  {
    name: 'ChangeLog',
    path: 'change-log',
    access: 'change-log:read',
    component: onDemand(changeLog, 'ChangeLogScreen'),
  },
];
