import { onDemand } from '../../components/layouts/onDemand';
import type { ScreenDefinition } from '../screen-definition';

declare global {
  interface ScreenParams {
    Employees:
      { teamId?: string; shiftId?: string; only?: 'no-account' | 'not-started' } | undefined;
    EmployeeEditor: { id?: string } | undefined;
    EmployeeImport: undefined;
    FinalStatement: { id: string };
    Company: undefined;
    NewBranch: undefined;
  }
}

const employees = () => import('../../components/screens/employees/index');
const importing = () => import('../../components/screens/employees/import/ImportScreen');
const company = () => import('../../components/screens/company/index');

export const peopleScreens: ScreenDefinition[] = [
  {
    name: 'Employees',
    path: 'employees',
    access: 'employees:write',
    component: onDemand(employees, 'EmployeeList'),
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
    access: 'employees:write',
    component: onDemand(employees, 'FinalStatementScreen'),
  },
  {
    name: 'Company',
    path: 'company',
    access: 'company:manage',
    component: onDemand(company, 'CompanyScreen'),
  },
  {
    name: 'NewBranch',
    path: 'company/new-branch',
    parent: 'Company',
    access: 'company:manage',
    component: onDemand(company, 'NewBranchScreen'),
  },
];
