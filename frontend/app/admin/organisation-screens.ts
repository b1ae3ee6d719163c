import { onDemand } from '../../components/layouts/onDemand';
import type { ScreenDefinition } from '../screen-definition';

declare global {
  interface ScreenParams {
    Teams: undefined;
    TeamEditor: { id?: string } | undefined;
    Positions: undefined;
    PositionEditor: { id?: string } | undefined;
  }
}

const teams = () => import('../../components/screens/company/TeamScreens');
const positions = () => import('../../components/screens/company/PositionScreens');

export const organisationScreens: ScreenDefinition[] = [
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
