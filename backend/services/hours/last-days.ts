import { employmentEndsAt } from '@prumo/core/rules/punches/workday-rules';
import type { LocalDate } from '@prumo/core/time/units';
import type { Queryable } from '../../data/database';
import type { CompanyNow } from '../company-now';
import { loadTimesheets } from './timesheets';

/** When the last workday ends, as planned and punched so far, for the leavers among these people. */
export async function loadEmploymentEnds(
  db: Queryable,
  company: CompanyNow,
  people: { id: string; terminatedOn: LocalDate | null }[],
) {
  const lastDays = people.flatMap(({ id, terminatedOn }) =>
    terminatedOn ? { employeeId: id, from: terminatedOn, to: terminatedOn } : [],
  );
  const timesheets = await loadTimesheets(db, company, lastDays);
  return new Map(
    [...timesheets].map(([id, timesheet]) => [id, employmentEndsAt(timesheet, company.now)]),
  );
}
