import { union } from 'es-toolkit/array/union';
import type { Instant } from '../../time/units';
import type { WorkParameters } from '../agreements/parameters';
import { termsOn } from '../agreements/terms';
import { planDay, shiftOn } from '../hours/plan/day-plan';
import { assignWorkdays, workdayAt, workdayEndsAt } from '../hours/plan/workdays';
import type { Timesheet } from '../hours/timesheet';
import { valueOn } from '../versions';
import type { Site } from './geofence';

export interface WorkdayRules {
  employmentEndsAt: Instant | null;
  /** Those of the shift, and the person's own. */
  sites: Site[];
  parameters: Pick<WorkParameters, 'geofenceRequired' | 'photoRequired'>;
}

/**
 * When a leaver's last workday ends, as things stand at `at`. That can be the morning after: for a
 * night shift, its overtime, or a pair that is still open.
 */
export function employmentEndsAt(timesheet: Timesheet, at: Instant): Instant | null {
  const { terminatedOn, zone } = timesheet;
  if (!terminatedOn) return null;
  const punches = timesheet.punches.filter((punch) => punch.at < at);
  const ofLastDay = assignWorkdays({ ...timesheet, punches }).get(terminatedOn) ?? [];
  const isAtWork = ofLastDay.length % 2 === 1;
  return workdayEndsAt(planDay(timesheet, terminatedOn), isAtWork ? ofLastDay : [], zone);
}

/** What a punch is judged by. After midnight, a night shift is still under the rules of the day before. */
export function workdayRulesAt(timesheet: Timesheet, at: Instant): WorkdayRules {
  const workday = workdayAt(timesheet, at);
  const { shift } = shiftOn(timesheet, workday);
  const siteIds = union(shift?.siteIds ?? [], valueOn(timesheet.siteIds, workday));
  return {
    employmentEndsAt: employmentEndsAt(timesheet, at),
    sites: siteIds.flatMap((id) => timesheet.sites[id] ?? []),
    parameters: termsOn(timesheet, workday).rules,
  };
}
