import { onDemand } from '../../components/layouts/onDemand';
import type { ScreenDefinition } from '../screen-definition';

declare global {
  interface ScreenParams {
    Closing: { month?: string; teamId?: string; view?: string } | undefined;
  }
}

const closing = () => import('../../components/screens/closing/ClosingScreen');

export const closingScreens: ScreenDefinition[] = [
  {
    name: 'Closing',
    path: 'closing',
    access: 'periods:close',
    component: onDemand(closing, 'ClosingScreen'),
  },
];
