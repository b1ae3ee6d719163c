export { EmployeeEditor } from './EmployeeEditor';
export { EmployeeList } from './EmployeeList';
export { FinalStatementScreen } from './FinalStatementScreen';
