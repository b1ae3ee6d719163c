import { forgottenTimeOf } from '@prumo/core/rules/hours/corrections';
import { strayPunchesOf } from '@prumo/core/rules/hours/plan/closed-months';
import { trackedRangeOf } from '@prumo/core/rules/hours/plan/tracking';
import { settleDays } from '@prumo/core/rules/hours/settle-days';
import type { SettledDay } from '@prumo/core/rules/hours/settled-day';
import type { Timesheet } from '@prumo/core/rules/hours/timesheet';
import { addDays } from '@prumo/core/time/calendar';
import { DAY_MS } from '@prumo/core/time/units';
import { instantOf } from '@prumo/core/time/zone';
import type { CompanyNow } from '../../company-now';
import type { EmployeeRange } from '../timesheets';
import { changesOf, type Fingerprints } from './store-days';

const isWorthStoring = (day: SettledDay, { today }: CompanyNow) =>
  day.marks.length > 0 || (day.kind !== 'untracked' && day.date <= today);

/** Time alone changes a person's days when one of them ends, and when a new date begins. */
function cursorAfter(days: SettledDay[], timesheet: Timesheet, { today, zone }: CompanyNow) {
  const open = days.filter((day) => day.provisional);
  const tracked = trackedRangeOf(timesheet);
  if (open.length === 0 && (!tracked || tracked.to < today)) return { openFrom: null, dueAt: null };
  const midnight = instantOf(addDays(today, 1), '00:00', zone);
  return {
    openFrom: open[0]?.date ?? today,
    dueAt: new Date(Math.min(midnight, ...open.map((day) => day.endsAt))),
  };
}

/** A day that ended longer ago is no news, so history that is imported or settled again tells nobody. */
const NEWS_MS = 3 * DAY_MS;

const newlyIncomplete = (employeeId: string, days: SettledDay[], { now, zone }: CompanyNow) =>
  days
    .filter(({ incomplete, endsAt }) => incomplete && now - endsAt < NEWS_MS)
    .map((day) => ({ employeeId, date: day.date, missingTime: forgottenTimeOf(day, zone) }));

export interface Unsettled {
  range: EmployeeRange;
  timesheet: Timesheet;
  stored: Fingerprints;
}

/** All that settling one person's range has to write. */
export function workOut({ range, timesheet, stored }: Unsettled, company: CompanyNow) {
  const { employeeId } = range;
  const days = settleDays(timesheet, range, company.now).filter((day) =>
    isWorthStoring(day, company),
  );
  const open = days.filter(({ date }) => !stored.frozen.has(date));
  return {
    changes: changesOf(company, employeeId, open, stored.open),
    cursor: { employeeId, ...cursorAfter(days, timesheet, company) },
    strays: strayPunchesOf(timesheet, range.from).map(({ id }) => ({ punchId: id })),
    incomplete: newlyIncomplete(employeeId, open, company),
  };
}

export type WorkedOut = ReturnType<typeof workOut>;
