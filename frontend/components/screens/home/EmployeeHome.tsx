export const EmployeeHome = () => null;
