import { PunchScreen } from '../../components/screens/punches/PunchScreen';
import { SyncScreen } from '../../components/screens/punches/SyncScreen';
import { ReceiptScreen } from '../../components/screens/receipts/ReceiptScreen';
import type { ScreenDefinition } from '../screen-definition';

declare global {
  interface ScreenParams {
    Punch: undefined;
    Receipt: { id: string };
    Sync: undefined;
  }
}

/** None of these loads on demand, since they must open without a network. */
export const punchScreens: ScreenDefinition[] = [
  {
    name: 'Punch',
    path: 'punch',
    parent: 'Home',
    access: 'punches:create',
    component: PunchScreen,
  },
  { name: 'Receipt', path: 'receipts/:id', parent: 'Home', component: ReceiptScreen },
  { name: 'Sync', path: 'sync', parent: 'Home', component: SyncScreen },
];
