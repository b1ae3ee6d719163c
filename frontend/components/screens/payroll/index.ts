export { EmployeeCodesScreen } from './EmployeeCodesScreen';
export { LayoutEditor } from './layouts/LayoutEditor';
export { LayoutList } from './layouts/LayoutList';
export { PayrollCodesScreen } from './PayrollCodesScreen';
export { PayrollScreen } from './PayrollScreen';
export { PayrollTotalsScreen } from './PayrollTotalsScreen';
export { AccountantHome } from './AccountantHome';
