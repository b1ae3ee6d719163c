import type { DateRange } from '@prumo/core/time/units';
import type { Queryable } from '../../data/database';
import { foundOrDenied } from '../../data/errors';
import type { Scope } from './scope';
import { ensureSettled } from './settlement/ensure-settled';
import { loadTimesheets, type EmployeeRange } from './timesheets';

/** Each person's current inputs, for asking the hour rules about one range of theirs. */
export async function readTimesheets(db: Queryable, scope: Scope, ranges: EmployeeRange[]) {
  await ensureSettled(
    db,
    scope,
    ranges.map(({ employeeId }) => employeeId),
  );
  return loadTimesheets(db, scope, ranges);
}

export async function readTimesheet(
  db: Queryable,
  scope: Scope,
  employeeId: string,
  { from, to }: DateRange,
) {
  const timesheets = await readTimesheets(db, scope, [{ employeeId, from, to }]);
  return foundOrDenied([...timesheets.values()]);
}
