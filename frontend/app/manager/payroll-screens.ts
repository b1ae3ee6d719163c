import { onDemand } from '../../components/layouts/onDemand';
import type { ScreenDefinition } from '../screen-definition';

declare global {
  interface ScreenParams {
    Payroll: { month?: string; teamId?: string } | undefined;
    PayrollTotals: { month?: string; teamId?: string } | undefined;
    PayrollCodes: undefined;
    PayrollEmployeeCodes: undefined;
    PayrollLayouts: undefined;
    PayrollLayoutEditor: { id?: string } | undefined;
  }
}

const payroll = () => import('../../components/screens/payroll');

export const payrollScreens: ScreenDefinition[] = [
  {
    name: 'Payroll',
    path: 'payroll',
    access: 'exports:team',
    component: onDemand(payroll, 'PayrollScreen'),
  },
  {
    name: 'PayrollTotals',
    path: 'payroll/totals',
    parent: 'Payroll',
    access: 'exports:team',
    component: onDemand(payroll, 'PayrollTotalsScreen'),
  },
  {
    name: 'PayrollCodes',
    path: 'payroll/codes',
    parent: 'Payroll',
    access: 'setup:write',
    component: onDemand(payroll, 'PayrollCodesScreen'),
  },
  {
    name: 'PayrollEmployeeCodes',
    path: 'payroll/employees',
    parent: 'Payroll',
    access: 'setup:write',
    component: onDemand(payroll, 'EmployeeCodesScreen'),
  },
  {
    name: 'PayrollLayouts',
    path: 'payroll/layouts',
    parent: 'Payroll',
    access: 'setup:write',
    component: onDemand(payroll, 'LayoutList'),
  },
  {
    name: 'PayrollLayoutEditor',
    path: 'payroll/layouts/edit/:id?',
    parent: 'Payroll',
    access: 'setup:write',
    component: onDemand(payroll, 'LayoutEditor'),
  },
];
