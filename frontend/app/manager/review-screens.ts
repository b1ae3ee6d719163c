import type { ScreenDefinition } from '../screen-definition';

declare global {
  interface ScreenParams {
    Approvals: { teamId?: string } | undefined;
    Closing: { month?: string; teamId?: string } | undefined;
    ChangeLog: undefined;
  }
}

export const reviewScreens: ScreenDefinition[] = [];
