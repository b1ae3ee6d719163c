import type { ScreenDefinition } from '../screen-definition';
import { screenOnDemand } from '../screen-on-demand';

declare global {
  interface ScreenParams {
    Reports: { kind?: string; month?: string; teamId?: string } | undefined;
    Breaches: { kind: string; month?: string; teamId?: string };
  }
}

export const reportScreens: ScreenDefinition[] = [
  {
    name: 'Reports',
    path: 'reports',
    access: 'reports:read',
    component: screenOnDemand('ReportsScreen'),
  },
  {
    name: 'Breaches',
    path: 'reports/breaches/:kind',
    parent: 'Reports',
    access: 'reports:read',
    component: screenOnDemand('BreachList'),
  },
];
