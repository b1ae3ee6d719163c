import type { ScreenDefinition } from '../screen-definition';
import { screenOnDemand } from '../screen-on-demand';

type EventFilterName = 'employeeId' | 'teamId' | 'event' | 'photo' | 'from' | 'to';

declare global {
  interface ScreenParams {
    Dashboard: { teamId?: string } | undefined;
    DashboardList: { list: string; teamId?: string };
    TeamMirrors: { employeeId?: string; month?: string; teamId?: string } | undefined;
    Monitor: { teamId?: string } | undefined;
    Events: Partial<Record<EventFilterName | 'punchId' | 'view', string>> | undefined;
  }
}

const access = 'team:watch';

export const oversightScreens: ScreenDefinition[] = [
  {
    name: 'Dashboard',
    path: 'dashboard',
    access,
    component: screenOnDemand('DashboardScreen'),
  },
  {
    name: 'DashboardList',
    path: 'dashboard/:list',
    parent: 'Dashboard',
    access,
    component: screenOnDemand('DashboardList'),
  },
  {
    name: 'TeamMirrors',
    path: 'team-mirrors',
    access: 'employees:list',
    component: screenOnDemand('TeamMirrorsScreen'),
  },
  { name: 'Monitor', path: 'monitor', access, component: screenOnDemand('MonitorScreen') },
  { name: 'Events', path: 'events', access, component: screenOnDemand('EventsScreen') },
];
