import type { LocalDate } from '@prumo/core/time/units';
import { sql, type SQLWrapper } from 'drizzle-orm';
import { employees } from '../models/people';
import { assignmentOn } from './dated';

/**
 * Joins `employees` to the one row of `assignments` whose team holds them in a period: their team on
 * its last day, or on their own. Someone not employed during the period has none.
 */
export const assignmentInPeriod = ({ from, to }: Record<'from' | 'to', LocalDate | SQLWrapper>) =>
  sql`${assignmentOn(employees.id, sql`least(${to}::date, ${employees.terminatedOn})`)}
    and ${employees.hiredOn} <= ${to} and coalesce(${employees.terminatedOn} >= ${from}, true)`;
