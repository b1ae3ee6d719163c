import { onDemand } from '../../components/layouts/onDemand';
import type { ScreenDefinition } from '../screen-definition';

declare global {
  interface ScreenParams {
    Roster: { teamId?: string; month?: string } | undefined;
    MySchedule: undefined;
  }
}

const screens = () => import('../../components/screens/rosters/index');

export const rosterScreens: ScreenDefinition[] = [
  {
    name: 'Roster',
    path: 'roster',
    access: 'hours:change',
    component: onDemand(screens, 'RosterScreen'),
  },
  { name: 'MySchedule', path: 'my-schedule', component: onDemand(screens, 'MyScheduleScreen') },
];
