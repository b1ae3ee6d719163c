import { payMonthOf, payPeriod } from '@prumo/core/time/pay-period';
import type { LocalDate, Month } from '@prumo/core/time/units';
import { eq, sql, type Column } from 'drizzle-orm';
import { assignments, employees } from '../models/employees';
import { loadPayCalendar } from './closed-periods';
import type { Queryable } from './database';
import { assignmentInPeriod } from './period-people';

export const TEAM_PART = 30;

/** The team's id with `YYYYMM` as its last six digits, so an open period has one with no row. */
export const periodIdOf = (teamId: string, month: Month) =>
  teamId.slice(0, TEAM_PART) + month.replace('-', '');

/** The same for a column of team ids. */
export const periodIdIn = (teamId: Column, month: Month) =>
  sql<string>`(left(${teamId}::text, ${TEAM_PART}) || ${periodIdOf('', month)})::uuid`;

/** The period that holds a person's workday, or null when they were not employed in it. */
export async function periodIdOn(
  db: Queryable,
  companyId: string,
  employeeId: string,
  date: LocalDate,
) {
  const calendar = await loadPayCalendar(db, companyId);
  const month = payMonthOf(date, calendar);
  const [held] = await db
    .select({ teamId: assignments.teamId })
    .from(employees)
    .innerJoin(assignments, assignmentInPeriod(payPeriod(month, calendar)))
    .where(eq(employees.id, employeeId));
  return held ? periodIdOf(held.teamId, month) : null;
}
