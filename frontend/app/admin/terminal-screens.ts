import { onDemand } from '../../components/layouts/onDemand';
import type { ScreenDefinition } from '../screen-definition';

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
    component: onDemand(
      () => import('../../components/screens/terminals/TerminalList'),
      'TerminalList',
    ),
  },
  {
    name: 'TerminalEditor',
    path: 'terminals/edit/:id?',
    parent: 'Terminals',
    access: 'terminals:manage',
    component: onDemand(
      () => import('../../components/screens/terminals/TerminalEditor'),
      'TerminalEditor',
    ),
  },
];
