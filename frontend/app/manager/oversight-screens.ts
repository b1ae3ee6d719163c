import { onDemand } from '../../components/layouts/onDemand';
import type { ScreenDefinition } from '../screen-definition';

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

const dashboard = () => import('../../components/screens/oversight/dashboard/DashboardScreen');
const lists = () => import('../../components/screens/oversight/dashboard/DashboardList');
const mirrors = () => import('../../components/screens/hours/mirror/TeamMirrorsScreen');
const monitor = () => import('../../components/screens/oversight/MonitorScreen');
const events = () => import('../../components/screens/oversight/events/EventsScreen');

const access = 'team:watch';

export const oversightScreens: ScreenDefinition[] = [
  {
    name: 'Dashboard',
    path: 'dashboard',
    access,
    component: onDemand(dashboard, 'DashboardScreen'),
  },
  {
    name: 'DashboardList',
    path: 'dashboard/:list',
    parent: 'Dashboard',
    access,
    component: onDemand(lists, 'DashboardList'),
  },
  {
    name: 'TeamMirrors',
    path: 'team-mirrors',
    access: 'employees:list',
    component: onDemand(mirrors, 'TeamMirrorsScreen'),
  },
  { name: 'Monitor', path: 'monitor', access, component: onDemand(monitor, 'MonitorScreen') },
  { name: 'Events', path: 'events', access, component: onDemand(events, 'EventsScreen') },
];
