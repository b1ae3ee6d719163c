import { EARLIEST_DATE } from '@prumo/core/time/calendar';
import type { DateRange } from '@prumo/core/time/units';
import { and, between, eq, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../data/database';
import { assignmentInPeriod } from '../../data/period-people';
import { bankEntries, settledDays } from '../../models/hours';
import { assignments, employees, teams } from '../../models/people';
import type { Actor } from '../actor';
import { readTeam } from '../companies/teams';
import { ensureSettled } from '../hours/settlement/ensure-settled';
import { isDayOf } from '../hours/stored-days';
import { employeeInReach } from '../reach';

export interface CoveredPerson {
  employeeId: string;
  name: string;
  registration: string;
  teamName: string;
  terminatedOn: string | null;
}

/** The people and dates that a report or a payroll file is about. */
export interface Coverage {
  range: DateRange;
  people: CoveredPerson[];
  employeeIds: string[];
  /** Selects their days that are over, as the mirror's totals do. */
  days: SQL | undefined;
}

/** A leaver's bank is often paid out after their last day, and belongs to that month's payroll. */
const employedOrPaidIn = (companyId: string, { from, to }: DateRange) => sql`(
  coalesce(${employees.terminatedOn} >= ${from}, true)
  or ${employees.id} in (select ${bankEntries.employeeId} from ${bankEntries}
    where ${bankEntries.companyId} = ${companyId} and ${between(bankEntries.date, from, to)}))`;

const findPeople = (db: Queryable, actor: Actor, range: DateRange, teamId?: string) =>
  db
    .select({
      employeeId: employees.id,
      name: employees.name,
      registration: employees.registration,
      teamName: teams.name,
      terminatedOn: employees.terminatedOn,
    })
    .from(employees)
    .innerJoin(assignments, assignmentInPeriod({ from: EARLIEST_DATE, to: range.to }))
    .innerJoin(teams, eq(teams.id, assignments.teamId))
    .where(
      and(
        eq(employees.companyId, actor.companyId),
        employeeInReach(actor, employees.id),
        teamId ? eq(assignments.teamId, teamId) : undefined,
        employedOrPaidIn(actor.companyId, range),
      ),
    )
    .orderBy(employees.foldedName, employees.id);

/** Also settles whatever is out of date, so that the days can be summed. */
export async function loadCoverage(
  db: Queryable,
  actor: Actor,
  range: DateRange,
  teamId?: string,
): Promise<Coverage> {
  if (teamId) await readTeam(db, actor, teamId);
  const everyone = actor.reach === 'company' && !teamId;
  const settle = (ids?: string[]) => ensureSettled(db, actor, ids, range.to);
  const [people] = await Promise.all([findPeople(db, actor, range, teamId), everyone && settle()]);
  const employeeIds = people.map(({ employeeId }) => employeeId);
  if (!everyone) await settle(employeeIds);

  const theirDays = everyone
    ? and(
        eq(settledDays.companyId, actor.companyId),
        between(settledDays.date, range.from, range.to),
      )
    : isDayOf(employeeIds, range);
  return { range, people, employeeIds, days: and(theirDays, sql`not ${settledDays.provisional}`) };
}
