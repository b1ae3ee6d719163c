import type { DateRange, LocalDate } from '@prumo/core/time/units';
import { sql, type SQLWrapper } from 'drizzle-orm';
import { assignments, employees } from '../models/people';
import { periodMembers, periods } from '../models/periods';
import { assignmentOn } from './dated';

/**
 * Joins `employees` to the one row of `assignments` whose team holds them in a period: their team on
 * its last day, or on their own. Someone not employed during the period has none.
 */
export const assignmentInPeriod = ({ from, to }: Record<'from' | 'to', LocalDate | SQLWrapper>) =>
  sql`${assignmentOn(employees.id, sql`least(${to}::date, ${employees.terminatedOn})`)}
    and ${employees.hiredOn} <= ${to} and coalesce(${employees.terminatedOn} >= ${from}, true)`;

/**
 * Joins `employees` and their `assignments` to the closed `periods` of their team, those that were
 * closed before they were registered included.
 */
export const isTheirClosing = sql`${periods.companyId} = ${employees.companyId}
  and ${periods.teamId} = ${assignments.teamId} and ${assignmentInPeriod(periods)}`;

/** For `employees` joined to their `assignments`: their team did not close the range without them. */
export function isNotLeftOut(companyId: string, { from, to }: DateRange) {
  const closesRange = sql`${periods.companyId} = ${companyId}
    and ${periods.from} <= ${from} and ${periods.to} >= ${to}`;
  return sql`(${assignments.teamId} not in (select ${periods.teamId} from ${periods} where ${closesRange})
    or ${employees.id} in (select ${periodMembers.employeeId} from ${periodMembers}
      join ${periods} on ${periods.id} = ${periodMembers.periodId} where ${closesRange}))`;
}
