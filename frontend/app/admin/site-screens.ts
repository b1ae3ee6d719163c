import type { ScreenDefinition } from '../screen-definition';
import { screenOnDemand } from '../screen-on-demand';

declare global {
  interface ScreenParams {
    Sites: undefined;
    SiteEditor: { id?: string } | undefined;
  }
}

export const siteScreens: ScreenDefinition[] = [
  {
    name: 'Sites',
    path: 'sites',
    parent: 'Shifts',
    access: 'setup:write',
    component: screenOnDemand('SiteList'),
  },
  {
    name: 'SiteEditor',
    path: 'sites/edit/:id?',
    parent: 'Sites',
    access: 'setup:write',
    component: screenOnDemand('SiteEditor'),
  },
];
