import { onDemand } from '../../components/layouts/onDemand';
import type { ScreenDefinition } from '../screen-definition';

declare global {
  interface ScreenParams {
    BranchClosings: { month?: string } | undefined;
  }
}

const branches = () => import('../../components/screens/branches/BranchClosingsScreen');

export const branchScreens: ScreenDefinition[] = [
  {
    name: 'BranchClosings',
    path: 'closing/branches',
    parent: 'Closing',
    access: 'exports:company',
    component: onDemand(branches, 'BranchClosingsScreen'),
  },
];
