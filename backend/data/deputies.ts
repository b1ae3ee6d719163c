import type { LocalDate } from '@prumo/core/time/units';
import { sql, type SQLWrapper } from 'drizzle-orm';
import { deputies } from '../models/deputies';
import { employees, teamManagers } from '../models/employees';

/** Selects the teams that someone leads as a deputy. A manager lends only what they still hold. */
export const teamsLentTo = (deputyId: string | null | SQLWrapper, date: LocalDate | SQLWrapper) =>
  sql`select led.team_id from ${deputies} turn
    join ${employees} lender on lender.id = turn.manager_id
    join ${teamManagers} led on led.employee_id = lender.id
    where turn.deputy_id = ${deputyId} and ${date}::date between turn.from_date and turn.to_date
      and lender.role <> 'employee' and coalesce(lender.terminated_on >= ${date}::date, true)`;
