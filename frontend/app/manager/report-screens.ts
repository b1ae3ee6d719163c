import type { ScreenDefinition } from '../screen-definition';
import { screenOnDemand } from '../screen-on-demand';

declare global {
  interface ScreenParams {
    Reports: { kind?: string; month?: string; teamId?: string } | undefined;
  }
}

export const reportScreens: ScreenDefinition[] = [
  {
    name: 'Reports',
    path: 'reports',
    access: 'reports:read',
    component: screenOnDemand('ReportsScreen'),
  },
];
