import type { PeopleExportQuery } from '@prumo/core/contracts/inspection/inspection';
import { daysBetween } from '@prumo/core/time/calendar';
import { and, between, eq, exists, gt, ne, or, sql, type SQL } from 'drizzle-orm';
import { chunk } from 'es-toolkit/array/chunk';
import { fallsOn } from '../../data/local-days';
import { assignmentInPeriod } from '../../data/period-people';
import { sealedPersonOn } from '../../data/seals/read';
import { punches } from '../../models/ledger';
import { assignments, employees, positions } from '../../models/employees';
import { inOrder } from '../../plumbing/in-order';
import { readTeam } from '../company/teams';
import { employeeInReach, reachEmployee } from '../reach';
import { findLeftOut } from '../reports/coverage';
import { dayColumns, daysIn } from '../hours/settled-days';
import { READS_AT_ONCE, type ExportOrder, type SettledOrder } from './export-order';

/** Bounds both memory and how long one batch keeps other calls waiting. */
const DAYS_PER_BATCH = 1500;

type Choice = Pick<PeopleExportQuery, 'teamId' | 'employeeId'>;

/** A condition on `employees`. A team holds whom it would hold in a closing. */
export async function choosePeople(
  { context: { db }, actor, range }: ExportOrder,
  { teamId, employeeId }: Choice,
) {
  const chosen = [eq(employees.companyId, actor.companyId), employeeInReach(actor, employees.id)];
  if (employeeId) {
    await reachEmployee(db, actor, employeeId);
    chosen.push(eq(employees.id, employeeId));
  }
  if (teamId) {
    await readTeam(db, actor, teamId);
    const isInTeam = and(assignmentInPeriod(range), eq(assignments.teamId, teamId));
    chosen.push(exists(db.select().from(assignments).where(isInTeam)));
  }
  return and(...chosen);
}

/** The names of those whom the choice would hold, had they not moved out of a manager's reach. */
export const leftOutOf = async ({ context: { db }, actor, range }: ExportOrder, choice: Choice) =>
  choice.employeeId ? [] : await findLeftOut({ db, range }, actor, choice.teamId ?? undefined);

/** A condition on `employees`. The offsets keep each a look-up by key. */
export function hasRecordsIn({ db, actor, range }: SettledOrder) {
  const isTrackedDay = and(
    eq(dayColumns.employeeId, employees.id),
    between(dayColumns.date, range.from, range.to),
    or(ne(dayColumns.kind, 'untracked'), gt(dayColumns.markCount, 0)),
  );
  const isOwnPunch = and(
    eq(punches.employeeId, employees.id),
    fallsOn(punches.at, range, actor.zone),
  );
  return or(
    sql`exists (select from ${daysIn(db)} where ${isTrackedDay} offset 0)`,
    sql`exists (select from ${punches} where ${isOwnPunch} offset 0)`,
  );
}

/** If the range ends in a closed month, each person is as that month was sealed. */
export async function loadPeople({ context, actor, range }: ExportOrder, which: SQL | undefined) {
  const rows = await context.db
    .select({
      id: employees.id,
      name: employees.name,
      cpf: employees.cpf,
      registration: employees.registration,
      hiredOn: employees.hiredOn,
      position: positions.title,
      sealed: sealedPersonOn(range.to),
    })
    .from(employees)
    .leftJoin(positions, eq(positions.id, employees.positionId))
    .where(and(eq(employees.companyId, actor.companyId), which))
    .orderBy(employees.foldedName, employees.id);
  return rows.map(({ sealed, ...today }) => ({ ...today, ...sealed }));
}

export type InspectedEmployee = Awaited<ReturnType<typeof loadPeople>>[number];

/** Reads a few people at a time, reporting progress as each batch is finished with. */
export async function* inBatches<Person, Result>(
  { range, report }: ExportOrder,
  people: Person[],
  read: (batch: Person[]) => Promise<Result>,
) {
  const batches = chunk(
    people,
    Math.ceil(DAYS_PER_BATCH / (daysBetween(range.from, range.to) + 1)),
  );
  let done = 0;
  for await (const result of inOrder(batches, READS_AT_ONCE, read)) {
    yield result;
    await report(++done / batches.length);
  }
}
