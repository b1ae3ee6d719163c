import { ACTIVATION_PATH } from '@prumo/core/contracts/activation/activation';
import type { ScreenDefinition } from '../screen-definition';
import { screenOnDemand } from '../screen-on-demand';

declare global {
  interface ScreenParams {
    Activate: { companyCode?: string; code?: string } | undefined;
  }
}

export const activationScreens: ScreenDefinition[] = [
  { name: 'Activate', path: ACTIVATION_PATH, component: screenOnDemand('ActivateScreen') },
];
