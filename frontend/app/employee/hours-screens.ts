import type { ScreenDefinition } from '../screen-definition';
import { screenOnDemand } from '../screen-on-demand';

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

export const hoursScreens: ScreenDefinition[] = [
  { name: 'Records', path: 'records', component: screenOnDemand('RecordsScreen') },
  { name: 'Mirror', path: 'mirror/:employeeId?', component: screenOnDemand('MirrorScreen') },
  {
    name: 'Day',
    path: 'days/:employeeId/:date',
    parent: 'Mirror',
    component: screenOnDemand('DayScreen'),
  },
  { name: 'Bank', path: 'bank/:employeeId?', component: screenOnDemand('BankScreen') },
  {
    name: 'BankEntry',
    path: 'bank/:employeeId/new',
    parent: 'Bank',
    access: 'bank:post',
    component: screenOnDemand('BankEntryScreen'),
  },
  {
    name: 'BankSettlement',
    path: 'bank-settlement',
    parent: 'Closing',
    access: 'bank:post',
    component: screenOnDemand('BankSettlementScreen'),
  },
];
