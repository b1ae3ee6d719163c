import type { ScreenDefinition } from '../screen-definition';
import { screenOnDemand } from '../screen-on-demand';

declare global {
  interface ScreenParams {
    Notices: undefined;
  }
}

export const noticeScreens: ScreenDefinition[] = [
  {
    name: 'Notices',
    path: 'notices',
    parent: 'Home',
    component: screenOnDemand('NoticesScreen'),
  },
];
