import { onDemand } from '../../components/layouts/onDemand';
import type { ScreenDefinition } from '../screen-definition';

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

const employees = () => import('../../components/screens/employees/index');
const importing = () => import('../../components/screens/employees/import/ImportScreen');

export const employeeScreens: ScreenDefinition[] = [
  {
    name: 'Employees',
    path: 'employees',
    access: 'team:watch',
    component: onDemand(employees, 'EmployeeList'),
  },
  {
    name: 'Employee',
    path: 'employees/:id',
    parent: 'Employees',
    access: 'team:watch',
    component: onDemand(employees, 'EmployeePage'),
  },
  {
    name: 'EmployeeEditor',
    path: 'employees/edit/:id?',
    parent: 'Employees',
    access: 'employees:write',
    component: onDemand(employees, 'EmployeeEditor'),
  },
  {
    name: 'EmployeeImport',
    path: 'employees/import',
    parent: 'Employees',
    access: 'employees:write',
    component: onDemand(importing, 'ImportScreen'),
  },
  {
    name: 'FinalStatement',
    path: 'employees/:id/final-statement',
    parent: 'Employees',
    access: 'exports:company',
    component: onDemand(employees, 'FinalStatementScreen'),
  },
];
