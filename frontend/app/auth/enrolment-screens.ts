import type { ScreenDefinition } from '../screen-definition';

declare global {
  interface ScreenParams {
    TerminalEnrolment: undefined;
  }
}

export const enrolmentScreens: ScreenDefinition[] = [];
