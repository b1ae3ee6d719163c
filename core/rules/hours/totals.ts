import { sumBy } from 'es-toolkit/math/sumBy';
import { recordOf } from '../../record-of';
import type { Minutes } from '../../time/units';
import { hasBalance } from './plan/day-plan';
import { ratesOf, type RateTotal } from './rates';
import type { SettledDay } from './settled-day';

/** What days send to payroll, besides overtime. */
export const payrollFigures = [
  'payrollNightMin',
  'missingBreakMin',
  'missingRestMin',
  'onCallMin',
  'payrollDeficitMin',
  'payrollAbsenceMin',
] as const;

export const totalledFigures = [
  'workedMin',
  'expectedMin',
  'balanceMin',
  'overtimeMin',
  'deficitMin',
  'nightMin',
  'excusedMin',
  'bankMin',
  'payrollOvertimeMin',
  ...payrollFigures,
] as const;
type Figure = (typeof totalledFigures)[number];

export const totalledCounts = ['absentDays', 'incompleteDays', 'lateDays', 'warnings'] as const;

export type DayTotals = Record<Figure, Minutes> &
  Record<(typeof totalledCounts)[number], number> & { rates: RateTotal[] };

export const totalledFields = [
  ...totalledFigures,
  ...(['provisional', 'absent', 'incomplete', 'lateMin', 'warnings', 'overtime'] as const),
];

type TotalledDay = Pick<SettledDay, (typeof totalledFields)[number]>;

/** Adds up the days that are over. */
export function totalsOf(days: readonly TotalledDay[]): DayTotals {
  const finished = days.filter((day) => !day.provisional);
  const sum = (value: (day: TotalledDay) => number | boolean) =>
    sumBy(finished, (day) => Number(value(day)));
  return {
    ...recordOf(totalledFigures, (figure) => sum((day) => day[figure])),
    rates: ratesOf(finished.flatMap((day) => day.overtime)),
    absentDays: sum((day) => day.absent),
    incompleteDays: sum((day) => day.incomplete),
    lateDays: sum((day) => day.lateMin > 0),
    warnings: sum((day) => day.warnings.length),
  };
}

type ReconciledDay = Pick<
  SettledDay,
  'kind' | 'provisional' | 'incomplete' | 'workedMin' | 'expectedMin' | 'balanceMin'
>;

/** What makes the total balance differ from total worked less total expected, by cause. */
export function setAsideIn(days: readonly ReconciledDay[]) {
  const setAside = { tolerance: 0, incomplete: 0, noBalance: 0 };
  for (const day of days.filter(({ provisional }) => !provisional)) {
    const cause = day.incomplete ? 'incomplete' : 'tolerance';
    setAside[hasBalance(day.kind) ? cause : 'noBalance'] +=
      day.balanceMin - (day.workedMin - day.expectedMin);
  }
  return setAside;
}
