import type { ScreenDefinition } from '../screen-definition';
import { screenOnDemand } from '../screen-on-demand';

declare global {
  interface ScreenParams {
    Roster: { teamId?: string; month?: string } | undefined;
    MySchedule: undefined;
  }
}

export const rosterScreens: ScreenDefinition[] = [
  {
    name: 'Roster',
    path: 'roster',
    access: 'hours:change',
    component: screenOnDemand('RosterScreen'),
  },
  { name: 'MySchedule', path: 'my-schedule', component: screenOnDemand('MyScheduleScreen') },
];
