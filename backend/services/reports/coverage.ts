import { setImmediate as nextTurn } from 'node:timers/promises';
import type { DateRange } from '@prumo/core/time/units';
import { and, between, eq, lt, not, or, sql, type SQL } from 'drizzle-orm';
import { idArray } from '../../data/bulk';
import { isClosedFor } from '../../data/closings';
import type { Queryable } from '../../data/database';
import { onlyRow } from '../../data/errors';
import { isEmployedIn, isHeldIn, lastAssignmentIn } from '../../data/period-people';
import { sealedPersonOn } from '../../data/seals/read';
import { selectMany } from '../../data/select-many';
import { bankEntries } from '../../models/hours';
import { assignments, employees, teams } from '../../models/employees';
import type { Actor } from '../actor';
import { readTeam } from '../company/teams';
import { ensureSettled } from '../hours/settlement/ensure-settled';
import { employeeInReach, teamInReach } from '../reach';
import { dayColumns, daysIn, isDayAmong, isFrozen, type Settled } from '../hours/settled-days';

export interface CoveredPerson {
  employeeId: string;
  name: string;
  registration: string;
  teamId: string;
  teamName: string;
  terminatedOn: string | null;
}

/** The people and dates that a report or a payroll file is about. */
export interface Coverage {
  db: Settled;
  range: DateRange;
  people: CoveredPerson[];
  employeeIds: string[];
  /** Selects their days that are over, as the mirror's totals do. */
  days: SQL | undefined;
}

/** A leaver's bank is often paid out after their last day, and belongs to that month's payroll. */
const employedOrPaidIn = (companyId: string, { from, to }: DateRange) => sql`(
  ${isHeldIn(companyId, { from, to })}
  or ${employees.id} in (select ${bankEntries.employeeId} from ${bankEntries}
    where ${bankEntries.companyId} = ${companyId} and ${between(bankEntries.date, from, to)}))`;

async function listPeople(db: Queryable, actor: Actor, range: DateRange, among: SQL | undefined) {
  const fields = {
    employeeId: employees.id,
    name: employees.name,
    registration: employees.registration,
    teamId: teams.id,
    teamName: teams.name,
    terminatedOn: employees.terminatedOn,
    sealed: sealedPersonOn(range.to),
  };
  const rows = await selectMany(db, fields, (select) =>
    select
      .from(employees)
      .innerJoin(assignments, lastAssignmentIn(range))
      .innerJoin(teams, eq(teams.id, assignments.teamId))
      .where(and(eq(employees.companyId, actor.companyId), among))
      .orderBy(employees.foldedName, employees.id),
  );
  const people = rows.map((row) => {
    const { employeeId, teamId, terminatedOn } = row;
    const { name, registration, teamName } = row.sealed ?? row;
    return { employeeId, name, registration, teamId, teamName, terminatedOn };
  });
  return { people, employeeIds: people.map(({ employeeId }) => employeeId) };
}

interface Selection {
  teamId?: string;
  /** Adds everyone who left before the range. */
  withLeavers?: boolean;
}

async function listTeam(
  db: Queryable,
  actor: Actor,
  range: DateRange,
  { teamId, withLeavers }: Selection,
) {
  if (teamId) await readTeam(db, actor, teamId);
  const among = and(
    employeeInReach(actor, employees.id),
    teamId ? eq(assignments.teamId, teamId) : undefined,
    or(
      employedOrPaidIn(actor.companyId, range),
      lt(employees.terminatedOn, range.from).if(withLeavers),
    ),
  );
  return listPeople(db, actor, range, among);
}

/** A manager reaches today's teams, so whoever has moved away since is missing from their files. */
export async function findLeftOut(
  { db, range }: { db: Queryable; range: DateRange },
  actor: Actor,
  teamId?: string,
) {
  const isInReach = employeeInReach(actor, employees.id);
  if (!isInReach) return [];
  const wasTheirs = teamId
    ? eq(assignments.teamId, teamId)
    : teamInReach(actor, assignments.teamId);
  const among = and(not(isInReach), wasTheirs, employedOrPaidIn(actor.companyId, range));
  return (await listPeople(db, actor, range, among)).people.map(({ name }) => name);
}

/** No closing will freeze the punches of someone who was not employed in the range. */
const isOfSomeoneEmployed = (companyId: string, range: DateRange) => sql`(
  ${dayColumns.kind} <> 'untracked' or ${isFrozen} or ${dayColumns.employeeId} not in (
    select ${employees.id} from ${employees} where ${employees.companyId} = ${companyId}
      and not ${isEmployedIn(range)}))`;

/** These people's days that are over, or everyone's. */
export const finishedDaysOf = (actor: Actor, range: DateRange, ids?: string[]) =>
  and(
    isDayAmong(actor, ids, range),
    sql`not ${dayColumns.provisional}`,
    isOfSomeoneEmployed(actor.companyId, range),
  );

/** Settles whatever is out of date among those days, and selects them. */
const settledDaysOf = async (db: Queryable, actor: Actor, range: DateRange, only?: string[]) => ({
  db: await ensureSettled(db, actor, only, range.to),
  days: finishedDaysOf(actor, range, only),
  only,
});

/** A whole company's days are `settled` before its people are listed, and can be added up meanwhile. */
export function startCoverage(db: Queryable, actor: Actor, range: DateRange, selection: Selection) {
  // Its statement is long to build, so the check for days to settle is sent first.
  const listed = nextTurn().then(() => listTeam(db, actor, range, selection));
  const settled =
    actor.reach === 'company' && !selection.teamId
      ? settledDaysOf(db, actor, range)
      : listed.then(({ employeeIds }) => settledDaysOf(db, actor, range, employeeIds));
  const whole = Promise.all([listed, settled]).then(([people, days]): Coverage => ({
    range,
    ...people,
    ...days,
  }));
  return { settled, whole };
}

export const loadCoverage = (db: Queryable, actor: Actor, range: DateRange, selection: Selection) =>
  startCoverage(db, actor, range, selection).whole;

/** Figures are final only when there are days, and every one is in a closed month. */
export async function isProvisional(db: Settled, { employeeIds, range, days }: Coverage) {
  const theirDays = sql`select from ${daysIn(db)} where employee_id = person.id and ${days}`;
  const { rows } = await db.execute<{ provisional: boolean }>(sql`
    with person(id) as (select unnest(${idArray(employeeIds)}))
    select not exists (select from person where exists (${theirDays} offset 0))
      or exists (select from person where
        case when ${isClosedFor(sql`person.id`, range.from, range.to)} then false
          else exists (${theirDays} and not ${isFrozen} offset 0) end) as provisional`);
  return onlyRow(rows).provisional;
}
