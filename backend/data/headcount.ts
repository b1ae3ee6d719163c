import type { LocalDate } from '@prumo/core/time/units';
import { sql, type SQL } from 'drizzle-orm';
import { assignments, employees } from '../models/employees';
import { subquery } from './subquery';

/** An undone transfer leaves an employment that ends before it starts. */
export const everEmployed = sql`coalesce(${employees.joinedOn} <= ${employees.terminatedOn}, true)`;

/** Someone who is deactivated is an employee in every way until their last day ends. */
export const stillEmployedOn = (date: LocalDate | SQL) =>
  sql<boolean>`(${employees.active} or ${employees.terminatedOn} >= ${date} and ${everEmployed})`;

/** People whose assignment meets `condition` today, or is scheduled to. */
export const headcountWhere = (condition: SQL, today: LocalDate) =>
  subquery<number>`select count(distinct ${employees.id})::int
    from ${assignments} join ${employees} on ${employees.id} = ${assignments.employeeId}
    where ${condition} and ${assignments.effectiveTo} >= ${today} and ${stillEmployedOn(today)}`;
