import type { PlanRewrite } from '@prumo/core/contracts/hours/plan-rewrites';
import { Refusal } from '@prumo/core/contracts/refusal';
import { pastDaysOf, rewrittenAmong, type PastDay } from '@prumo/core/rules/hours/plan/rewrites';
import { earlierOf, EARLIEST_DATE, isWithin } from '@prumo/core/time/calendar';
import type { DateRange, LocalDate } from '@prumo/core/time/units';
import { and, between } from 'drizzle-orm';
import { chunk } from 'es-toolkit/array/chunk';
import { groupBy } from 'es-toolkit/array/groupBy';
import { asked, builtOnce } from '../../data/built-once';
import { insertMany, isAnyOf } from '../../data/bulk';
import type { SealedMonth } from '../../data/closings';
import type { Queryable } from '../../data/database';
import { planRewrites } from '../../models/schedules/plan-rewrites';
import type { Actor } from '../actor';
import type { HoursTransaction } from './change-hours';
import { loadTimesheets, type EmployeeRange } from './timesheets';

interface PlansAtStake {
  /** At most one for each person. */
  ranges: EmployeeRange[];
  whyOn: (employeeId: string, date: LocalDate) => Pick<PlanRewrite, 'route' | 'reason'>;
}

/** Bounds the punches held in memory. */
const PEOPLE_AT_ONCE = 200;

async function* timesheetsUpToToday(tx: HoursTransaction, actor: Actor, ranges: EmployeeRange[]) {
  // No open day is pinned, so nothing has to be settled first.
  const past = ranges
    .filter(({ from }) => from <= actor.today)
    .map((range) => ({
      ...range,
      to: earlierOf(range.to, actor.today),
      pinnedBefore: EARLIEST_DATE,
    }));
  for (const some of chunk(past, PEOPLE_AT_ONCE)) {
    const timesheets = await loadTimesheets(tx, actor, some);
    yield some.flatMap((range) => {
      const timesheet = timesheets.get(range.employeeId);
      return timesheet ? { timesheet, range } : [];
    });
  }
}

/**
 * Wraps whatever changes people's plans. Each day that was over and gets another plan is noted for
 * the mirror, and only an admin may leave such a day with less credit.
 */
export async function notingRewrites<Result>(
  tx: HoursTransaction,
  actor: Actor,
  { ranges, whyOn }: PlansAtStake,
  write: () => Promise<Result>,
) {
  const { now, role } = actor;
  const pastDays = new Map<string, PastDay[]>();
  for await (const people of timesheetsUpToToday(tx, actor, ranges)) {
    for (const { timesheet, range } of people) {
      const days = pastDaysOf(timesheet, range, now, { withCredit: role !== 'admin' });
      pastDays.set(range.employeeId, days);
    }
  }
  const result = await write();

  const author = { authorName: actor.name, at: new Date(now) };
  const withPast = ranges.filter(({ employeeId }) => pastDays.get(employeeId)?.length);
  for await (const people of timesheetsUpToToday(tx, actor, withPast)) {
    const rows = people.flatMap(({ timesheet, range: { employeeId } }) =>
      rewrittenAmong(pastDays.get(employeeId) ?? [], timesheet, now).map(
        ({ lowersCredit, ...day }) => {
          if (lowersCredit) throw new Refusal('plan_lowers_credit', { date: day.date });
          return { employeeId, ...day, ...whyOn(employeeId, day.date), ...author };
        },
      ),
    );
    await insertMany(tx, planRewrites, rows);
  }
  return result;
}

const selectRewrites = builtOnce((db) =>
  db
    .select()
    .from(planRewrites)
    .where(
      and(
        isAnyOf(planRewrites.employeeId, asked.employeeIds),
        between(planRewrites.date, asked.from, asked.to),
      ),
    )
    .orderBy(planRewrites.position),
);

/** Gives a function for what one of these people's mirrors prints. A seal that holds them answers for its month. */
export async function loadPlanRewrites(db: Queryable, employeeIds: string[], range: DateRange) {
  const rows = await selectRewrites(db, { ...range, employeeIds });
  const byPerson = groupBy(rows, (row) => row.employeeId);
  return (id: string, closing?: SealedMonth): PlanRewrite[] =>
    closing?.planRewrites?.filter((rewrite) => isWithin(rewrite.date, range)) ??
    (byPerson[id] ?? []).map((row) => ({ ...row, at: row.at.getTime() }));
}
