import { LATEST_DATE, addDays, isWithin, laterOf } from '../../../time/calendar';
import type { DateRange, Instant } from '../../../time/units';
import { instantOf } from '../../../time/zone';
import type { CountedPunch, Timesheet } from '../timesheet';
import { emptyPlan, type DayPlan } from './day-plan';
import { workdayAt } from './workdays';

/** The dates on which the person's time counts, or null while they have not started. */
export function trackedRangeOf(timesheet: Timesheet): DateRange | null {
  const { trackedFrom, firstPunchAt } = timesheet;
  const from = trackedFrom ?? (firstPunchAt === null ? null : workdayAt(timesheet, firstPunchAt));
  if (from === null) return null;
  return { from: laterOf(from, timesheet.hiredOn), to: timesheet.terminatedOn ?? LATEST_DATE };
}

/** `firstPunchAt`, once a device's punches are added. One that it passed over still starts nothing. */
export function firstPunchWith(
  timesheet: Timesheet,
  added: readonly CountedPunch[],
): Instant | null {
  const { firstPunchAt, hiredOn, zone } = timesheet;
  const eveOfHiring = instantOf(addDays(hiredOn, -1), '00:00', zone);
  const known = new Set(timesheet.punches.map(({ id }) => id));
  const starts = added
    .filter(({ id, at }) => !known.has(id) && at >= eveOfHiring)
    .map(({ at }) => at);
  if (firstPunchAt !== null) starts.push(firstPunchAt);
  return starts.length > 0 ? Math.min(...starts) : null;
}

export const withinTracking = (plan: DayPlan, tracked: DateRange | null): DayPlan =>
  tracked && isWithin(plan.date, tracked) ? plan : emptyPlan('untracked', plan);
