import type { LocalDate } from '@prumo/core/time/units';
import { sql, type Column, type SQLWrapper } from 'drizzle-orm';
import { assignments } from '../models/employees';
import { assignmentOn } from './dated';

/** No condition when no team is chosen. */
export const isInTeamOn = (employeeId: Column, date: LocalDate, teamId?: string | SQLWrapper) =>
  sql`exists (select from ${assignments}
    where ${assignmentOn(employeeId, date)} and ${assignments.teamId} = ${teamId})`.if(teamId);
