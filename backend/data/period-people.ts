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
  sql`(${employees.joinedOn} <= least(${to}::date, ${employees.terminatedOn})
    and coalesce(${employees.terminatedOn} >= ${from}, true))`;

/** The assignment whose team would hold them if the period were closed now. */
export const assignmentInPeriod = (dates: Dates) =>
  sql`${lastAssignmentIn(dates)} and ${isEmployedIn(dates)}`;

/** The row of `periods` was closed with the row of `employees`. The offset keeps it a look-up by key. */
const isMember = sql`exists (select from ${periodMembers}
  where ${periodMembers.periodId} = ${periods.id} and ${periodMembers.employeeId} = ${employees.id}
  offset 0)`;

/**
 * Joins `employees` and `assignments` to that team's `periods` that meet some dates. The offset keeps
 * it to that team, whatever the planner guesses.
 */
export const periodsOfTeam = ({ from, to }: Dates) => sql`lateral (select * from ${periods}
  where company_id = ${employees.companyId} and team_id = ${assignments.teamId}
    and month >= to_char(${from}::date, 'YYYY-MM') and to_date >= ${from} and from_date <= ${to}
  offset 0) periods`;

/**
 * For a row of `employees`, a query of their closed months that meet some dates: `period_id, month,
 * first_day, last_day, closed_at` and `left_out`, which says that their team closed it without them.
 */
export const closedMonthsMeeting = ({ from, to }: Dates) => sql`(
  select period_id, month, first_day, last_day, closed_at, false as left_out from ${periodMembers}
  where ${periodMembers.employeeId} = ${employees.id} and last_day >= ${from} and first_day <= ${to}
  union all
  select ${periods.id}, month, from_date, to_date, closed_at, true
  from ${assignments} cross join ${periodsOfTeam({ from, to })}
  where ${assignmentInPeriod(periods)} and not ${isMember})`;

/** For `employees` and their last assignment: a range that their team closed holds only its members. */
export const isHeldIn = (companyId: string, { from, to }: DateRange) => sql`(
  ${employees.id} in (select employee_id from ${periodMembers}
    where company_id = ${companyId} and month >= to_char(${to}::date, 'YYYY-MM')
      and first_day <= ${from} and last_day >= ${to})
  or (${isEmployedIn({ from, to })} and ${assignments.teamId} not in (select team_id from ${periods}
    where company_id = ${companyId} and from_date <= ${from} and to_date >= ${to})))`;
