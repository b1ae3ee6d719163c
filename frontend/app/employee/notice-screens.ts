import { onDemand } from '../../components/layouts/onDemand';
import type { ScreenDefinition } from '../screen-definition';

declare global {
  interface ScreenParams {
    Notices: undefined;
  }
}

const notices = () => import('../../components/screens/notices/NoticesScreen');

export const noticeScreens: ScreenDefinition[] = [
  {
    name: 'Notices',
    path: 'notices',
    parent: 'Home',
    component: onDemand(notices, 'NoticesScreen'),
  },
];
