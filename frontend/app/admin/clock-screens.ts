import { onDemand } from '../../components/layouts/onDemand';
import type { ScreenDefinition } from '../screen-definition';

declare global {
  interface ScreenParams {
    Clocks: undefined;
    ClockEditor: { id?: string } | undefined;
    ClockImport: { id: string };
  }
}

const clocks = () => import('../../components/screens/clocks/index');

const screens: ScreenDefinition[] = [
  { name: 'Clocks', path: 'clocks', parent: 'Terminals', component: onDemand(clocks, 'ClockList') },
  {
    name: 'ClockEditor',
    path: 'clocks/edit/:id?',
    parent: 'Clocks',
    component: onDemand(clocks, 'ClockEditor'),
  },
  {
    name: 'ClockImport',
    path: 'clocks/import/:id',
    parent: 'Clocks',
    component: onDemand(clocks, 'ClockImportScreen'),
  },
];

export const clockScreens = screens.map((screen): ScreenDefinition => ({
  ...screen,
  access: 'terminals:manage',
}));
