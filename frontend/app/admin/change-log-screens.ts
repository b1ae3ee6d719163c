import type { ScreenDefinition } from '../screen-definition';
import { screenOnDemand } from '../screen-on-demand';

declare global {
  interface ScreenParams {
    ChangeLog:
      | { subject?: string; employeeId?: string; from?: string; to?: string; ownHours?: string }
      | undefined;
  }
}

export const changeLogScreens: ScreenDefinition[] = [
  {
    name: 'ChangeLog',
    path: 'change-log',
    access: 'change-log:read',
    component: screenOnDemand('ChangeLogScreen'),
  },
];
