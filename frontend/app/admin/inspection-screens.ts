import type { ScreenDefinition } from '../screen-definition';
import { screenOnDemand } from '../screen-on-demand';

declare global {
  interface ScreenParams {
    Inspection: undefined;
    Audit: undefined;
    Compliance: undefined;
  }
}

export const inspectionScreens: ScreenDefinition[] = [
  {
    name: 'Inspection',
    path: 'inspection',
    access: 'exports:team',
    component: screenOnDemand('InspectionScreen'),
  },
  {
    name: 'Audit',
    path: 'audit',
    access: 'exports:company',
    component: screenOnDemand('AuditScreen'),
  },
  {
    name: 'Compliance',
    path: 'compliance',
    access: 'exports:company',
    component: screenOnDemand('ComplianceScreen'),
  },
];
