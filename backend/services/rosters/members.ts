import { Refusal } from '@prumo/core/contracts/refusal';
import type { RosterMember } from '@prumo/core/rules/rosters/roster';
import type { DateRange, LocalDate } from '@prumo/core/time/units';
import { and, eq, gte, lte, sql } from 'drizzle-orm';
import { groupBy } from 'es-toolkit/array/groupBy';
import { keyBy } from 'es-toolkit/array/keyBy';
import { isAnyOf } from '../../data/bulk';
import type { Queryable } from '../../data/database';
import { assignmentOn } from '../../data/dated';
import { onlyRow } from '../../data/errors';
import { isEmployedIn } from '../../data/period-people';
import { subquery } from '../../data/subquery';
import { memberships } from '../../models/auth';
import { assignments, employees } from '../../models/employees';
import { planRequests, rosterCells } from '../../models/rosters';
import { planChanges } from '../../models/schedules/calendar';
import type { CompanyNow } from '../company-now';
import { loadSchedules } from '../schedules/planning';
import { isCellOf } from './store';

const MOST_MEMBERS = 1000;

export const teamIdOn = async (db: Queryable, employeeId: string, date: LocalDate) =>
  onlyRow(await db.select().from(assignments).where(assignmentOn(employeeId, date))).teamId;

const selectPeople = (db: Queryable, teamId: string, range: DateRange, onlyIds?: string[]) =>
  db
    .select({
      employeeId: employees.id,
      name: employees.name,
      positionId: employees.positionId,
      hasAccount: subquery<boolean>`exists (select from ${memberships}
        where employee_id = employees.id)`,
      spells: sql<DateRange[]>`json_agg(json_build_object(
        'from', ${assignments.effectiveFrom}, 'to', ${assignments.effectiveTo}))`,
      swapDates: subquery<LocalDate[]>`array(select date::text from ${planChanges}
        where employee_id = employees.id and swap_id is not null and date >= ${range.from})`,
      askedOff: subquery<LocalDate[]>`array(select date::text from ${planRequests}
        where asker_id = employees.id and kind = 'day_off' and status = 'pending')`,
    })
    .from(employees)
    .innerJoin(assignments, eq(assignments.employeeId, employees.id))
    .where(
      and(
        eq(assignments.teamId, teamId),
        onlyIds && isAnyOf(employees.id, onlyIds),
        lte(assignments.effectiveFrom, range.to),
        gte(assignments.effectiveTo, range.from),
        isEmployedIn(range),
      ),
    )
    .groupBy(employees.id)
    .orderBy(employees.foldedName, employees.id)
    .limit(MOST_MEMBERS + 1);

/** Whoever is in the team on any of these dates, by name, in a few statements. */
export async function loadMembers(
  db: Queryable,
  company: CompanyNow,
  teamId: string,
  range: DateRange,
  barredIds: readonly string[] = [],
  onlyIds?: string[],
): Promise<RosterMember[]> {
  const people = await selectPeople(db, teamId, range, onlyIds);
  if (people.length > MOST_MEMBERS) throw new Refusal('roster_too_large', { limit: MOST_MEMBERS });
  const ids = people.map(({ employeeId }) => employeeId);
  const scheduleOf = await loadSchedules(db, company, ids, range);
  const cells = await db.select().from(rosterCells).where(isCellOf(teamId, range));
  const cellsOf = groupBy(cells, ({ employeeId }) => employeeId);
  return people.map((person) => ({
    ...person,
    timesheet: scheduleOf(person.employeeId),
    cells: keyBy(cellsOf[person.employeeId] ?? [], ({ date }) => date),
    isBarred: barredIds.includes(person.employeeId),
  }));
}
