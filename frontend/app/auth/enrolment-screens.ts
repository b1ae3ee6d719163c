import type { ScreenDefinition } from '../screen-definition';
import { screenOnDemand } from '../screen-on-demand';

declare global {
  interface ScreenParams {
    TerminalEnrolment: undefined;
  }
}

export const enrolmentScreens: ScreenDefinition[] = [
  {
    name: 'TerminalEnrolment',
    path: 'enrol-terminal',
    component: screenOnDemand('EnrolmentScreen'),
  },
];
