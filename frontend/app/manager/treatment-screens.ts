import type { ScreenDefinition } from '../screen-definition';
import { screenOnDemand } from '../screen-on-demand';

declare global {
  interface ScreenParams {
    Treatment: Partial<Record<'from' | 'to' | 'teamId' | 'problem', string>> | undefined;
  }
}

export const treatmentScreens: ScreenDefinition[] = [
  {
    name: 'Treatment',
    path: 'treatment',
    access: 'hours:change',
    component: screenOnDemand('TreatmentScreen'),
  },
];
