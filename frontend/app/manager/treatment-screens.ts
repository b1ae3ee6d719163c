import { onDemand } from '../../components/layouts/onDemand';
import type { ScreenDefinition } from '../screen-definition';

declare global {
  interface ScreenParams {
    Treatment: Partial<Record<'from' | 'to' | 'teamId' | 'problem', string>> | undefined;
  }
}

const treatment = () => import('../../components/screens/treatment/TreatmentScreen');

export const treatmentScreens: ScreenDefinition[] = [
  {
    name: 'Treatment',
    path: 'treatment',
    access: 'hours:change',
    component: onDemand(treatment, 'TreatmentScreen'),
  },
];
