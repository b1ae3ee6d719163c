import { Refusal } from '@prumo/core/contracts/refusal';
import type { DatePlan } from '@prumo/core/contracts/schedules/plan-changes';
import { planDay } from '@prumo/core/rules/hours/plan/day-plan';
import { shiftDutyOn, timesOf } from '@prumo/core/rules/hours/plan/shift-times';
import { isOwedDayOff } from '@prumo/core/rules/schedules/dated-plans';
import { earlierOf, laterOf } from '@prumo/core/time/calendar';
import type { LocalDate } from '@prumo/core/time/units';
import { groupBy } from 'es-toolkit/array/groupBy';
import { keyBy } from 'es-toolkit/array/keyBy';
import type { Queryable } from '../../data/database';
import { isAmongDays } from '../../data/persons-days';
import { planChanges } from '../../models/schedules/calendar';
import type { Actor } from '../actor';
import { loadTimesheets } from '../hours/timesheets';
import { reachPeople } from './people';

export interface PlanKey {
  employeeId: string;
  date: LocalDate;
}

export const planIdOf = ({ employeeId, date }: PlanKey) => `${employeeId} ${date}`;

/** From each person's first date to their last. */
export const rangesOf = (keys: readonly PlanKey[]) =>
  Object.entries(groupBy(keys, (key) => key.employeeId)).map(([employeeId, own]) => {
    const dates = own.map(({ date }) => date);
    return { employeeId, from: dates.reduce(earlierOf), to: dates.reduce(laterOf) };
  });

/** Gives a function for the plan of any of these people and dates, as it is at present. */
export async function loadPlans(db: Queryable, actor: Actor, keys: readonly PlanKey[]) {
  const personOf = await reachPeople(
    db,
    actor,
    keys.map((key) => key.employeeId),
  );
  // A plan does not depend on punches, so no day has to be settled first.
  const timesheets = await loadTimesheets(
    db,
    actor,
    rangesOf(keys).map((range) => ({ withoutPunches: true, ...range })),
  );
  const changes = keyBy(
    await db.select().from(planChanges).where(isAmongDays(planChanges, keys)),
    planIdOf,
  );

  return ({ employeeId, date }: PlanKey): DatePlan => {
    const timesheet = timesheets.get(employeeId);
    if (!timesheet) throw new Refusal('access_denied');
    const { kind, times, dailyMin, worksHoliday, shift } = planDay(timesheet, date);
    const change = changes[planIdOf({ employeeId, date })];
    const byShift = shift && shiftDutyOn(shift, date);
    return {
      employeeId,
      employeeName: personOf(employeeId).name,
      date,
      kind,
      times,
      dailyMin,
      worksHoliday,
      onCall: change?.onCall ?? null,
      extra: change?.extra,
      isOwedDayOff: isOwedDayOff(timesheet, date),
      shiftTimes: byShift?.times ?? null,
      shiftDailyMin: byShift?.dailyMin,
      usualTimes: shift && timesOf(shift),
      rosterPlan: change?.replaced?.rosterTeamId ? change.replaced.plan : undefined,
      change: change ? { reason: change.reason, isSwap: change.swapId !== null } : null,
    };
  };
}

export const readPlan = async (db: Queryable, actor: Actor, key: PlanKey) =>
  (await loadPlans(db, actor, [key]))(key);
