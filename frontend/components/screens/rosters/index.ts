export { MyScheduleScreen } from './own/MyScheduleScreen';
export { RosterScreen } from './RosterScreen';
