import { sumBy } from 'es-toolkit/math/sumBy';
import { addDays, daysSinceMonday, earlierOf, isWithin } from '../../time/calendar';
import type { DateRange, LocalDate } from '../../time/units';
import type { RateTotal } from '../hours/rates';
import type { SettledDay } from '../hours/settled-day';
import { totalledFields, totalsOf } from '../hours/totals';
import type { PayTotals } from './pay-items';

export function overtimeItemsOf(rates: readonly RateTotal[]) {
  const items: Record<string, number> = {};
  for (const { percent, payrollDayMin, payrollNightMin } of rates) {
    items[`overtime${percent}`] = payrollDayMin;
    items[`nightOvertime${percent}`] = payrollNightMin;
  }
  return items;
}

export const paidFields = [
  ...totalledFields,
  ...(['date', 'losesRest', 'payrollNightCountedMin'] as const),
];

export type PaidDay = Pick<SettledDay, (typeof paidFields)[number]>;

interface PayTerms {
  terminatedOn: LocalDate | null;
  reducedNightHours: boolean;
}

/**
 * What a period sends to payroll and to the bank, for days that are not stored. They must reach
 * back to the Monday before it, since a week's rest belongs to the period that holds its Sunday.
 */
export function payOfDays(
  days: readonly PaidDay[],
  period: DateRange,
  { terminatedOn, reducedNightHours }: PayTerms,
): PayTotals & { bank: number } {
  const own = days.filter(({ date, provisional }) => isWithin(date, period) && !provisional);
  const totals = totalsOf(own);
  const employed = { from: period.from, to: earlierOf(terminatedOn ?? period.to, period.to) };
  const lostSundays = days
    .filter(({ losesRest }) => losesRest)
    .map(({ date }) => addDays(date, 6 - daysSinceMonday(date)))
    .filter((sunday) => isWithin(sunday, employed));
  return {
    ...overtimeItemsOf(totals.rates),
    night: reducedNightHours
      ? sumBy(own, (day) => day.payrollNightCountedMin)
      : totals.payrollNightMin,
    absenceDays: own.filter((day) => day.payrollAbsenceMin > 0).length,
    lateness: totals.payrollDeficitMin,
    lostRest: new Set(lostSundays).size,
    missingBreak: totals.missingBreakMin,
    missingRest: totals.missingRestMin,
    onCall: totals.onCallMin,
    bank: totals.bankMin,
  };
}
