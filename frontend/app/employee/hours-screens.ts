import { onDemand } from '../../components/layouts/onDemand';
import type { ScreenDefinition } from '../screen-definition';

declare global {
  interface ScreenParams {
    Records: { month?: string } | undefined;
    Day: { employeeId: string; date: string };
    Mirror: { employeeId?: string; month?: string } | undefined;
    Bank: { employeeId?: string } | undefined;
    BankEntry: { employeeId: string; origin?: 'payout' };
    BankSettlement: { month?: string; teamId?: string; employeeId?: string } | undefined;
  }
}

const records = () => import('../../components/screens/hours/mirror/RecordsScreen');
const mirror = () => import('../../components/screens/hours/mirror/MirrorScreen');
const day = () => import('../../components/screens/hours/day/DayScreen');
const bank = () => import('../../components/screens/hours/bank/BankScreen');
const bankEntry = () => import('../../components/screens/hours/bank/BankEntryScreen');
const settlement = () =>
  import('../../components/screens/hours/bank/settlement/BankSettlementScreen');

export const hoursScreens: ScreenDefinition[] = [
  { name: 'Records', path: 'records', component: onDemand(records, 'RecordsScreen') },
  { name: 'Mirror', path: 'mirror/:employeeId?', component: onDemand(mirror, 'MirrorScreen') },
  {
    name: 'Day',
    path: 'days/:employeeId/:date',
    parent: 'Mirror',
    component: onDemand(day, 'DayScreen'),
  },
  { name: 'Bank', path: 'bank/:employeeId?', component: onDemand(bank, 'BankScreen') },
  {
    name: 'BankEntry',
    path: 'bank/:employeeId/new',
    parent: 'Bank',
    access: 'bank:post',
    component: onDemand(bankEntry, 'BankEntryScreen'),
  },
  {
    name: 'BankSettlement',
    path: 'bank-settlement',
    parent: 'Closing',
    access: 'bank:post',
    component: onDemand(settlement, 'BankSettlementScreen'),
  },
];
