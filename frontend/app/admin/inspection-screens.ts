import { onDemand } from '../../components/layouts/onDemand';
import type { ScreenDefinition } from '../screen-definition';

declare global {
  interface ScreenParams {
    Inspection: undefined;
    Audit: undefined;
    Compliance: undefined;
  }
}

const files = () => import('../../components/screens/inspection/InspectionScreen');
const audit = () => import('../../components/screens/inspection/AuditScreen');
const compliance = () => import('../../components/screens/inspection/ComplianceScreen');

export const inspectionScreens: ScreenDefinition[] = [
  {
    name: 'Inspection',
    path: 'inspection',
    access: 'exports:team',
    component: onDemand(files, 'InspectionScreen'),
  },
  {
    name: 'Audit',
    path: 'audit',
    access: 'exports:company',
    component: onDemand(audit, 'AuditScreen'),
  },
  {
    name: 'Compliance',
    path: 'compliance',
    access: 'exports:company',
    component: onDemand(compliance, 'ComplianceScreen'),
  },
];
