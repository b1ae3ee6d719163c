import type { LocalDate } from '@prumo/core/time/units';
import { sql, type SQL } from 'drizzle-orm';
import { assignments, employees } from '../models/employees';
import { subquery } from './subquery';

/** Someone who is deactivated with a last day still to come works until then. */
export const stillEmployedOn = (date: LocalDate) =>
  sql`(${employees.active} or ${employees.terminatedOn} > ${date})`;

/** People whose assignment meets `condition` today, or is scheduled to. */
export const headcountWhere = (condition: SQL, today: LocalDate) =>
  subquery<number>`select count(distinct ${employees.id})::int
    from ${assignments} join ${employees} on ${employees.id} = ${assignments.employeeId}
    where ${condition} and ${assignments.effectiveTo} >= ${today} and ${stillEmployedOn(today)}`;
