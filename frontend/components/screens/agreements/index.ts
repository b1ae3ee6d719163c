export { AgreementEditor } from './AgreementEditor';
export { AgreementList } from './AgreementList';
export { DifferencesScreen } from './DifferencesScreen';
export { ParametersScreen } from './ParametersScreen';
