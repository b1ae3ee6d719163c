import { onDemand } from '../../components/layouts/onDemand';
import type { ScreenDefinition } from '../screen-definition';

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

const teams = () => import('../../components/screens/company/TeamScreens');
const positions = () => import('../../components/screens/company/PositionScreens');
const company = () => import('../../components/screens/company/index');

export const companyScreens: ScreenDefinition[] = [
  {
    name: 'Company',
    path: 'company',
    access: 'company:manage',
    component: onDemand(company, 'CompanyScreen'),
  },
  {
    name: 'NewBranch',
    path: 'company/new-branch',
    parent: 'Company',
    access: 'company:manage',
    component: onDemand(company, 'NewBranchScreen'),
  },
  { name: 'Teams', path: 'teams', access: 'setup:write', component: onDemand(teams, 'TeamList') },
  {
    name: 'TeamEditor',
    path: 'teams/edit/:id?',
    parent: 'Teams',
    access: 'setup:write',
    component: onDemand(teams, 'TeamEditor'),
  },
  {
    name: 'Positions',
    path: 'positions',
    access: 'setup:write',
    component: onDemand(positions, 'PositionList'),
  },
  {
    name: 'PositionEditor',
    path: 'positions/edit/:id?',
    parent: 'Positions',
    access: 'setup:write',
    component: onDemand(positions, 'PositionEditor'),
  },
];
