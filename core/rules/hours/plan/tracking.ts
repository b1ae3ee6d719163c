import { LATEST_DATE, addDays, isWithin, laterOf } from '../../../time/calendar';
import type { DateRange } from '../../../time/units';
import { instantOf } from '../../../time/zone';
import type { Timesheet } from '../timesheet';
import type { DayPlan } from './day-plan';
import { workdayAt } from './workdays';

/** The dates on which the person's time counts, or null while they have not started. */
export function trackedRangeOf(timesheet: Timesheet): DateRange | null {
  // A punch dated before the hiring, as by a terminal that lost its clock, starts nothing.
  const eveOfHiring = instantOf(addDays(timesheet.hiredOn, -1), '00:00', timesheet.zone);
  const firstPunchAt = timesheet.punches.reduce(
    (first, { at }) => (at < eveOfHiring ? first : Math.min(first, at)),
    timesheet.firstPunchAt ?? Infinity,
  );
  if (timesheet.trackedFrom === null && firstPunchAt === Infinity) return null;
  const from = timesheet.trackedFrom ?? workdayAt(timesheet, firstPunchAt);
  return { from: laterOf(from, timesheet.hiredOn), to: timesheet.terminatedOn ?? LATEST_DATE };
}

export const withinTracking = (plan: DayPlan, tracked: DateRange | null): DayPlan =>
  tracked && isWithin(plan.date, tracked)
    ? plan
    : { ...plan, kind: 'untracked', times: null, spans: [] };
