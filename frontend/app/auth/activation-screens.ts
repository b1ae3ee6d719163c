import { ACTIVATION_PATH } from '@prumo/core/contracts/activation/activation';
import { onDemand } from '../../components/layouts/onDemand';
import type { ScreenDefinition } from '../screen-definition';

declare global {
  interface ScreenParams {
    Activate: { companyCode?: string; code?: string } | undefined;
  }
}

const activation = () => import('../../components/screens/activation/ActivateScreen');

export const activationScreens: ScreenDefinition[] = [
  { name: 'Activate', path: ACTIVATION_PATH, component: onDemand(activation, 'ActivateScreen') },
];
