export { EmployeeEditor } from './EmployeeEditor';
export { EmployeeList } from './EmployeeList';
export { EmployeePage } from './page/EmployeePage';
export { FinalStatementScreen } from './FinalStatementScreen';
