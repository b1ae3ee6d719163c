import type { DatePlan } from '@prumo/core/contracts/schedules/plan-changes';
import { planDay } from '@prumo/core/rules/hours/plan/day-plan';
import { shiftDutyOn, timesOf } from '@prumo/core/rules/hours/plan/shift-times';
import type { LocalDate } from '@prumo/core/time/units';
import { and, eq } from 'drizzle-orm';
import type { Queryable } from '../../data/database';
import { onlyRow } from '../../data/errors';
import { planChanges } from '../../models/schedules/calendar';
import type { Actor } from '../actor';
import { loadTimesheets } from '../hours/timesheets';
import { reachEmployee } from '../reach';

export interface PlanKey {
  employeeId: string;
  date: LocalDate;
}

export const isChangeOf = ({ employeeId, date }: PlanKey) =>
  and(eq(planChanges.employeeId, employeeId), eq(planChanges.date, date));

export async function readPlan(db: Queryable, actor: Actor, key: PlanKey): Promise<DatePlan> {
  const { employeeId, date } = key;
  const { name } = await reachEmployee(db, actor, employeeId);
  // A plan does not depend on punches, so no day has to be settled first.
  const timesheets = await loadTimesheets(db, actor, [{ employeeId, from: date, to: date }]);
  const { kind, times, dailyMin, worksHoliday, shift } = planDay(
    onlyRow([...timesheets.values()]),
    date,
  );
  const [change] = await db.select().from(planChanges).where(isChangeOf(key));
  const byShift = shift && shiftDutyOn(shift, date);
  return {
    employeeId,
    employeeName: name,
    date,
    kind,
    times,
    dailyMin,
    worksHoliday,
    onCall: change?.onCall ?? null,
    shiftTimes: byShift?.times ?? null,
    shiftDailyMin: byShift?.dailyMin,
    usualTimes: shift && timesOf(shift),
    change: change ? { reason: change.reason, isSwap: change.swapId !== null } : null,
  };
}
