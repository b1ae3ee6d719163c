import type { ScreenDefinition } from '../screen-definition';
import { screenOnDemand } from '../screen-on-demand';

declare global {
  interface ScreenParams {
    Clocks: undefined;
    ClockEditor: { id?: string } | undefined;
    ClockImport: { id: string };
  }
}

const screens: ScreenDefinition[] = [
  { name: 'Clocks', path: 'clocks', parent: 'Terminals', component: screenOnDemand('ClockList') },
  {
    name: 'ClockEditor',
    path: 'clocks/edit/:id?',
    parent: 'Clocks',
    component: screenOnDemand('ClockEditor'),
  },
  {
    name: 'ClockImport',
    path: 'clocks/import/:id',
    parent: 'Clocks',
    component: screenOnDemand('ClockImportScreen'),
  },
];

export const clockScreens = screens.map((screen): ScreenDefinition => ({
  ...screen,
  access: 'terminals:manage',
}));
