import { onDemand } from '../../components/layouts/onDemand';
import type { ScreenDefinition } from '../screen-definition';

declare global {
  interface ScreenParams {
    Sites: undefined;
    SiteEditor: { id?: string } | undefined;
  }
}

const sites = () => import('../../components/screens/sites/index');

export const siteScreens: ScreenDefinition[] = [
  {
    name: 'Sites',
    path: 'sites',
    parent: 'Shifts',
    access: 'setup:write',
    component: onDemand(sites, 'SiteList'),
  },
  {
    name: 'SiteEditor',
    path: 'sites/edit/:id?',
    parent: 'Sites',
    access: 'setup:write',
    component: onDemand(sites, 'SiteEditor'),
  },
];
