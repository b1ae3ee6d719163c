import type { ScreenDefinition } from '../screen-definition';
import { screenOnDemand } from '../screen-on-demand';

declare global {
  interface ScreenParams {
    Company: undefined;
    NewBranch: undefined;
    Teams: undefined;
    TeamEditor: { id?: string } | undefined;
    Positions: undefined;
    PositionEditor: { id?: string } | undefined;
  }
}

export const companyScreens: ScreenDefinition[] = [
  {
    name: 'Company',
    path: 'company',
    access: 'company:manage',
    component: screenOnDemand('CompanyScreen'),
  },
  {
    name: 'NewBranch',
    path: 'company/new-branch',
    parent: 'Company',
    access: 'company:manage',
    component: screenOnDemand('NewBranchScreen'),
  },
  { name: 'Teams', path: 'teams', access: 'setup:write', component: screenOnDemand('TeamList') },
  {
    name: 'TeamEditor',
    path: 'teams/edit/:id?',
    parent: 'Teams',
    access: 'setup:write',
    component: screenOnDemand('TeamEditor'),
  },
  {
    name: 'Positions',
    path: 'positions',
    access: 'setup:write',
    component: screenOnDemand('PositionList'),
  },
  {
    name: 'PositionEditor',
    path: 'positions/edit/:id?',
    parent: 'Positions',
    access: 'setup:write',
    component: screenOnDemand('PositionEditor'),
  },
];
