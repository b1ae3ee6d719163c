import type { DayOutcome, PersonEffect } from '@prumo/core/contracts/previews/effect';
import { WORKDAY_REACH } from '@prumo/core/rules/hours/plan/workday-reach';
import type { SettledDay } from '@prumo/core/rules/hours/settled-day';
import { addDays, laterOf } from '@prumo/core/time/calendar';
import type { DateRange, LocalDate, Zone } from '@prumo/core/time/units';
import { localTimeOf } from '@prumo/core/time/zone';
import { sumBy } from 'es-toolkit/math/sumBy';
import { pick } from 'es-toolkit/object/pick';
import type { Database } from '../../data/database';
import type { Actor } from '../actor';
import { bankSummaries } from '../hours/bank/balances';
import { loadStoredDays, readDays } from '../hours/stored-days';
import { readPayrollSettings } from '../payroll/settings';
import { sumPayItems } from '../payroll/totals';
import { coverageOf } from '../reports/coverage';
import { daySums } from '../hours/day-sums';
import { sumDays } from '../reports/day-sums';

/** A `PersonEffect` is the difference between two of these. */
export interface PersonHours extends Pick<PersonEffect, 'employeeId' | 'name' | 'payItems'> {
  totals: Omit<PersonEffect, 'employeeId' | 'name' | 'payItems'>;
  days: Map<LocalDate, DayOutcome>;
}

export interface MeasuredGroup {
  actor: Actor;
  ids: string[];
  range: DateRange;
  withDays: boolean;
}

/** A day bears on its whole week: on which days are rest days, and on whether the rest is paid. */
export const REST_OF_WEEK_DAYS = 6;

const finishedSums = pick(daySums, [
  'workedMin',
  'expectedMin',
  'balanceMin',
  'absentDays',
  'incompleteDays',
]);

const outcomeOf = (day: SettledDay, zone: Zone): DayOutcome => ({
  ...pick(day, ['workedMin', 'expectedMin', 'balanceMin', 'absent', 'incomplete', 'provisional']),
  times: day.marks.filter(({ punchId }) => punchId).map(({ at }) => localTimeOf(at, zone)),
});

/** Settles these people and reads them with the sums of the reports, the bank and the payroll. */
export async function readFigures(
  database: Database,
  { actor, ids, range, withDays }: MeasuredGroup,
): Promise<PersonHours[]> {
  const { today, zone } = actor;
  const soFar = { from: range.from, to: addDays(today, REST_OF_WEEK_DAYS) };
  const notOver = { ...range, from: laterOf(range.from, addDays(today, -WORKDAY_REACH.after)) };
  const coverage = await coverageOf(database, actor, soFar, ids);
  const { db } = coverage;
  const { people } = await sumPayItems(actor, coverage, await readPayrollSettings(db, actor));
  const sums = await sumDays(db, coverage.days, 'employeeId', finishedSums);
  const banks = await bankSummaries(db, actor, ids);
  const recent = await readDays(db, actor, ids, notOver);
  const stored = withDays ? await loadStoredDays(db, ids, range) : undefined;

  return people.map(({ employeeId, name, totals: payItems }) => {
    const [finished, bank] = [sums.get(employeeId), banks.get(employeeId)];
    const open = recent.get(employeeId)?.filter((day) => day.provisional) ?? [];
    const listed = stored?.get(employeeId)?.concat(open) ?? [];
    const totals = {
      workedMin: (finished?.workedMin ?? 0) + sumBy(open, (day) => day.workedMin),
      expectedMin: (finished?.expectedMin ?? 0) + sumBy(open, (day) => day.expectedMin),
      comingLeaveMin: sumBy(open, (day) => sumBy(day.explanation.leaves, ({ minutes }) => minutes)),
      balanceMin: finished?.balanceMin ?? 0,
      absentDays: finished?.absentDays ?? 0,
      incompleteDays: finished?.incompleteDays ?? 0,
      bankMin: bank?.balanceMin ?? 0,
      bankDueMin: bank?.dueMin ?? 0,
    };
    const days = new Map(listed.map((day) => [day.date, outcomeOf(day, zone)]));
    return { employeeId, name, payItems, totals, days };
  });
}
