import type { ScreenDefinition } from '../screen-definition';
import { screenOnDemand } from '../screen-on-demand';

declare global {
  interface ScreenParams {
    Parameters: undefined;
    Agreements: undefined;
    AgreementEditor: { id?: string } | undefined;
    Differences: { agreementId?: string; from?: string } | undefined;
  }
}

const screens: ScreenDefinition[] = [
  { name: 'Parameters', path: 'parameters', component: screenOnDemand('ParametersScreen') },
  {
    name: 'Agreements',
    path: 'agreements',
    parent: 'Parameters',
    component: screenOnDemand('AgreementList'),
  },
  {
    name: 'AgreementEditor',
    path: 'agreements/edit/:id?',
    parent: 'Agreements',
    component: screenOnDemand('AgreementEditor'),
  },
  {
    name: 'Differences',
    path: 'agreements/differences',
    parent: 'Agreements',
    component: screenOnDemand('DifferencesScreen'),
  },
];

export const agreementScreens = screens.map((screen): ScreenDefinition => ({
  ...screen,
  access: 'setup:write',
}));
