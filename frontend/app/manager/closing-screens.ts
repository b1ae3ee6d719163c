import type { ScreenDefinition } from '../screen-definition';
import { screenOnDemand } from '../screen-on-demand';

declare global {
  interface ScreenParams {
    Closing: { month?: string; teamId?: string; view?: string } | undefined;
  }
}

export const closingScreens: ScreenDefinition[] = [
  {
    name: 'Closing',
    path: 'closing',
    access: 'periods:close',
    component: screenOnDemand('ClosingScreen'),
  },
];
