import type { TrackedPerson } from '@prumo/core/contracts/clocks/import';
import { trackedRangeOf } from '@prumo/core/rules/hours/plan/tracking';
import { workdaysReaching } from '@prumo/core/rules/hours/plan/workday-reach';
import { workdayAt } from '@prumo/core/rules/hours/plan/workdays';
import { laterOf } from '@prumo/core/time/calendar';
import { sql } from 'drizzle-orm';
import { sortBy } from 'es-toolkit/array/sortBy';
import type { Transaction } from '../../../data/database';
import { employees } from '../../../models/employees';
import type { Actor } from '../../actor';
import type { LoggedChange } from '../../change-log/write';
import { assertStartAllowed } from '../../employees/employment-dates';
import { loadTimesheets } from '../../hours/timesheets';
import type { ReadPunch } from './sift';

const storeStarts = (tx: Transaction, started: TrackedPerson[]) =>
  tx.execute(sql`update ${employees} set tracked_from = "trackedFrom"
    from json_to_recordset(${JSON.stringify(started)}::json) as started("employeeId" uuid, "trackedFrom" date)
    where id = "employeeId" and tracked_from is null`);

/**
 * Tracks those who had not started from the workday of their earliest new punch. Nobody else's start
 * moves, or an old file would charge them for every day between it and their start.
 */
export async function startTracking(
  tx: Transaction,
  actor: Actor,
  earliest: Map<string, ReadPunch>,
) {
  const dates = [...earliest].flatMap(([employeeId, { date, person }]) => {
    const day = { employeeId, from: date, to: date };
    const isWellAfterStart = person?.startedOn && person.startedOn < workdaysReaching(day).from;
    return isWellAfterStart ? [] : day;
  });
  const timesheets = await loadTimesheets(tx, actor, dates);
  const [started, startedLater]: [TrackedPerson[], TrackedPerson[]] = [[], []];

  for (const [employeeId, { at, date, person }] of earliest) {
    const timesheet = timesheets.get(employeeId);
    if (!timesheet || !person) continue;
    const { name, joinedOn } = person;
    const workday = laterOf(workdayAt(timesheet, at), joinedOn);
    const trackedFrom = trackedRangeOf(timesheet)?.from;
    if (!trackedFrom) {
      assertStartAllowed(actor.today, { hiredOn: joinedOn, trackedFrom: date });
      started.push({ employeeId, name, trackedFrom: workday });
    } else if (workday < trackedFrom) startedLater.push({ employeeId, name, trackedFrom });
  }
  await storeStarts(tx, started);
  return { started: sortBy(started, ['name']), startedLater: sortBy(startedLater, ['name']) };
}

export const entryOfStart = ({ employeeId, name, trackedFrom }: TrackedPerson): LoggedChange => ({
  subject: 'employee',
  action: 'changed',
  subjectId: employeeId,
  subjectName: name,
  employeeId,
  changes: { trackedFrom: { from: null, to: trackedFrom } },
});
