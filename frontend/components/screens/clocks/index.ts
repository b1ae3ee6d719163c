export { ClockEditor } from './ClockEditor';
export { ClockImportScreen } from './ClockImportScreen';
export { ClockList } from './ClockList';
