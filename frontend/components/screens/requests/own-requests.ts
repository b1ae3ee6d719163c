export { NewRequestScreen } from './NewRequestScreen';
export { RequestsScreen } from './RequestsScreen';
