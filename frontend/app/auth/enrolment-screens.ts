import { onDemand } from '../../components/layouts/onDemand';
import type { ScreenDefinition } from '../screen-definition';

declare global {
  interface ScreenParams {
    TerminalEnrolment: undefined;
  }
}

export const enrolmentScreens: ScreenDefinition[] = [
  {
    name: 'TerminalEnrolment',
    path: 'enrol-terminal',
    component: onDemand(
      () => import('../../components/screens/terminals/EnrolmentScreen'),
      'EnrolmentScreen',
    ),
  },
];
