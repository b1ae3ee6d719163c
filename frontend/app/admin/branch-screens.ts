import type { ScreenDefinition } from '../screen-definition';
import { screenOnDemand } from '../screen-on-demand';

declare global {
  interface ScreenParams {
    BranchClosings: { month?: string } | undefined;
  }
}

export const branchScreens: ScreenDefinition[] = [
  {
    name: 'BranchClosings',
    path: 'closing/branches',
    parent: 'Closing',
    access: 'exports:company',
    component: screenOnDemand('BranchClosingsScreen'),
  },
];
