import { onDemand } from '../../components/layouts/onDemand';
import type { ScreenDefinition } from '../screen-definition';

declare global {
  interface ScreenParams {
    Reports: { kind?: string; month?: string; teamId?: string } | undefined;
  }
}

const reports = () => import('../../components/screens/reports/ReportsScreen');

export const reportScreens: ScreenDefinition[] = [
  {
    name: 'Reports',
    path: 'reports',
    access: 'reports:read',
    component: onDemand(reports, 'ReportsScreen'),
  },
];
