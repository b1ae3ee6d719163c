import type { ScreenDefinition } from '../screen-definition';
import { screenOnDemand } from '../screen-on-demand';

declare global {
  interface ScreenParams {
    Employees:
      | { teamId?: string; shiftId?: string; only?: 'no-account' | 'not-started' | 'mail-refused' }
      | undefined;
    Employee: { id: string };
    EmployeeEditor: { id?: string } | undefined;
    EmployeeImport: undefined;
    FinalStatement: { id: string };
  }
}

export const employeeScreens: ScreenDefinition[] = [
  {
    name: 'Employees',
    path: 'employees',
    access: 'team:watch',
    component: screenOnDemand('EmployeeList'),
  },
  {
    name: 'Employee',
    path: 'employees/:id',
    parent: 'Employees',
    access: 'team:watch',
    component: screenOnDemand('EmployeePage'),
  },
  {
    name: 'EmployeeEditor',
    path: 'employees/edit/:id?',
    parent: 'Employees',
    access: 'employees:write',
    component: screenOnDemand('EmployeeEditor'),
  },
  {
    name: 'EmployeeImport',
    path: 'employees/import',
    parent: 'Employees',
    access: 'employees:write',
    component: screenOnDemand('ImportScreen'),
  },
  {
    name: 'FinalStatement',
    path: 'employees/:id/final-statement',
    parent: 'Employees',
    access: 'exports:company',
    component: screenOnDemand('FinalStatementScreen'),
  },
];
