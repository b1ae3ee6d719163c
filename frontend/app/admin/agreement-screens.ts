import { onDemand } from '../../components/layouts/onDemand';
import type { ScreenDefinition } from '../screen-definition';

declare global {
  interface ScreenParams {
    Parameters: undefined;
    Agreements: undefined;
    AgreementEditor: { id?: string } | undefined;
    Differences: { agreementId?: string; from?: string } | undefined;
  }
}

const agreements = () => import('../../components/screens/agreements/index');

const screens: ScreenDefinition[] = [
  { name: 'Parameters', path: 'parameters', component: onDemand(agreements, 'ParametersScreen') },
  {
    name: 'Agreements',
    path: 'agreements',
    parent: 'Parameters',
    component: onDemand(agreements, 'AgreementList'),
  },
  {
    name: 'AgreementEditor',
    path: 'agreements/edit/:id?',
    parent: 'Agreements',
    component: onDemand(agreements, 'AgreementEditor'),
  },
  {
    name: 'Differences',
    path: 'agreements/differences',
    parent: 'Agreements',
    component: onDemand(agreements, 'DifferencesScreen'),
  },
];

export const agreementScreens = screens.map((screen): ScreenDefinition => ({
  ...screen,
  access: 'setup:write',
}));
