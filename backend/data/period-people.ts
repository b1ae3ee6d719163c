import type { DateRange, LocalDate } from '@prumo/core/time/units';
import { sql, type SQLWrapper } from 'drizzle-orm';
import { assignments, employees } from '../models/employees';
import { periodMembers, periods } from '../models/closing';
import { assignmentOn } from './dated';

type Dates = Record<'from' | 'to', LocalDate | SQLWrapper>;

/** Joins `employees` to their row of `assignments` on a period's last day, or on their own. */
export const lastAssignmentIn = ({ to }: Dates) =>
  assignmentOn(employees.id, sql`least(${to}::date, ${employees.terminatedOn})`);

export const isEmployedIn = ({ from, to }: Dates) =>
  sql`(${employees.hiredOn} <= ${to} and coalesce(${employees.terminatedOn} >= ${from}, true))`;

/** The assignment whose team would hold them if the period were closed now. */
export const assignmentInPeriod = (dates: Dates) =>
  sql`${lastAssignmentIn(dates)} and ${isEmployedIn(dates)}`;

/** The row of `periods` was closed with the row of `employees`. The offset keeps it a look-up by key. */
export const isMember = sql`exists (select from ${periodMembers}
  where ${periodMembers.periodId} = ${periods.id} and ${periodMembers.employeeId} = ${employees.id}
  offset 0)`;

/**
 * Joins `employees` and their `assignments` to the closed `periods` of their team, those that were
 * closed before they were registered included.
 */
export const isTheirClosing = sql`${periods.companyId} = ${employees.companyId}
  and ${periods.teamId} = ${assignments.teamId} and ${lastAssignmentIn(periods)}
  and (${isEmployedIn(periods)} or ${isMember})`;

/** For `employees` and their last assignment: a range that their team closed holds only its members. */
export function isHeldIn(companyId: string, range: DateRange) {
  const closesRange = sql`${periods.companyId} = ${companyId}
    and ${periods.from} <= ${range.from} and ${periods.to} >= ${range.to}`;
  return sql`case
    when ${assignments.teamId} in (select ${periods.teamId} from ${periods} where ${closesRange})
    then ${employees.id} in (select ${periodMembers.employeeId} from ${periodMembers}
      join ${periods} on ${periods.id} = ${periodMembers.periodId} where ${closesRange})
    else ${isEmployedIn(range)} end`;
}
