import type { DateRange } from '@prumo/core/time/units';
import type { Queryable } from '../../data/database';
import { foundOrDenied } from '../../data/errors';
import type { CompanyNow } from '../company-now';
import { ensureSettled } from './settlement/ensure-settled';
import { loadTimesheets, type EmployeeRange } from './timesheets';

/** Each person's current inputs, for asking the hour rules about one range of theirs. */
export async function readTimesheets(db: Queryable, company: CompanyNow, ranges: EmployeeRange[]) {
  await ensureSettled(
    db,
    company,
    ranges.map(({ employeeId }) => employeeId),
  );
  return loadTimesheets(db, company, ranges);
}

export async function readTimesheet(
  db: Queryable,
  company: CompanyNow,
  employeeId: string,
  { from, to }: DateRange,
) {
  const timesheets = await readTimesheets(db, company, [{ employeeId, from, to }]);
  return foundOrDenied([...timesheets.values()]);
}
