export { CompanyScreen } from './CompanyScreen';
export { NewBranchScreen } from './NewBranchScreen';
