import { sum } from 'es-toolkit/math/sum';
import { addMonths } from '../../time/calendar';
import type { DateRange, LocalDate, Month } from '../../time/units';
import { payItemsAmong, type CountedItem, type PayItem, type PayTotals } from './pay-items';

export interface PaidPerson {
  employeeId: string;
  name: string;
  /** Their code in the payroll system: the registration, unless an admin set another. */
  code: string;
  /** Other people's codes, anywhere in the company, that a layout may write like this one. */
  lookalikeCodes?: string[];
  cpf: string;
  pis: string | null;
  totals: PayTotals;
  /** The absent days, and the Sundays of the weeks whose rest was lost. */
  dates: Record<CountedItem, LocalDate[]>;
}

/** Everything that a payroll file can say. */
export interface PayRun extends DateRange {
  month: Month;
  payDate: LocalDate;
  cnpj: string | null;
  /** Of an individual employer. Payroll programs take it in the CNPJ's place. */
  cpf?: string | null;
  caepfOrCno?: string | null;
  people: readonly PaidPerson[];
}

export function itemsWithTotals(people: readonly PaidPerson[]) {
  const names = new Set<string>();
  for (const { totals } of people) {
    for (const item in totals) if (totals[item as PayItem]) names.add(item);
  }
  return payItemsAmong(names);
}

export const sumItems = (people: readonly PaidPerson[]) =>
  itemsWithTotals(people).map((item) => {
    const amounts = people.map(({ totals }) => totals[item] ?? 0).filter(Boolean);
    return { item, total: sum(amounts), people: amounts.length };
  });

export const usualPayDate = (month: Month): LocalDate => `${addMonths(month, 1)}-05`;
