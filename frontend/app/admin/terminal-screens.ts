import type { ScreenDefinition } from '../screen-definition';
import { screenOnDemand } from '../screen-on-demand';

declare global {
  interface ScreenParams {
    Terminals: undefined;
    TerminalEditor: { id?: string } | undefined;
  }
}

export const terminalAdminScreens: ScreenDefinition[] = [
  {
    name: 'Terminals',
    path: 'terminals',
    access: 'terminals:manage',
    component: screenOnDemand('TerminalList'),
  },
  {
    name: 'TerminalEditor',
    path: 'terminals/edit/:id?',
    parent: 'Terminals',
    access: 'terminals:manage',
    component: screenOnDemand('TerminalEditor'),
  },
];
