import type { ScreenDefinition } from '../screen-definition';
import { screenOnDemand } from '../screen-on-demand';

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

export const payrollScreens: ScreenDefinition[] = [
  {
    name: 'Payroll',
    path: 'payroll',
    access: 'exports:team',
    component: screenOnDemand('PayrollScreen'),
  },
  {
    name: 'PayrollTotals',
    path: 'payroll/totals',
    parent: 'Payroll',
    access: 'exports:team',
    component: screenOnDemand('PayrollTotalsScreen'),
  },
  {
    name: 'PayrollCodes',
    path: 'payroll/codes',
    parent: 'Payroll',
    access: 'setup:write',
    component: screenOnDemand('PayrollCodesScreen'),
  },
  {
    name: 'PayrollEmployeeCodes',
    path: 'payroll/employees',
    parent: 'Payroll',
    access: 'setup:write',
    component: screenOnDemand('EmployeeCodesScreen'),
  },
  {
    name: 'PayrollLayouts',
    path: 'payroll/layouts',
    parent: 'Payroll',
    access: 'setup:write',
    component: screenOnDemand('LayoutList'),
  },
  {
    name: 'PayrollLayoutEditor',
    path: 'payroll/layouts/edit/:id?',
    parent: 'Payroll',
    access: 'setup:write',
    component: screenOnDemand('LayoutEditor'),
  },
];
