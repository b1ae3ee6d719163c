import type { QueryOf } from '@prumo/core/contracts/endpoint';
import type { vacationEndpoints } from '@prumo/core/contracts/vacations/vacations';
import type { DateRange } from '@prumo/core/time/units';
import { and, eq, getTableColumns, gte, lte, lt, sql } from 'drizzle-orm';
import type { Queryable } from '../../data/database';
import { foundOrDenied } from '../../data/errors';
import { NO_CURSOR, sortedKeyset } from '../../data/paging';
import { vacations } from '../../models/vacations';
import { employees } from '../../models/employees';
import type { Actor } from '../actor';
import type { Context } from '../context';
import { employeeMatches } from '../employees/read';
import { employeeInReach, reachEmployee } from '../reach';

export const selectVacations = (db: Queryable, cursor = NO_CURSOR) =>
  db
    .select({ ...getTableColumns(vacations), employeeName: employees.name, cursor })
    .from(vacations)
    .innerJoin(employees, eq(employees.id, vacations.employeeId));

export const isActiveIn = ({ from, to }: DateRange) =>
  and(eq(vacations.active, true), lte(vacations.start, to), gte(vacations.end, from));

export const vacationInReach = (actor: Actor) =>
  and(eq(vacations.companyId, actor.companyId), employeeInReach(actor, vacations.employeeId));

export const readVacation = async (db: Queryable, actor: Actor, id: string) =>
  foundOrDenied(await selectVacations(db).where(and(eq(vacations.id, id), vacationInReach(actor))));

const sortKeys = {
  name: employees.foldedName,
  start: vacations.start,
  end: vacations.end,
  days: sql`${vacations.end} - ${vacations.start}`,
  status: vacations.status,
};

export async function findVacations(
  { db }: Context,
  actor: Actor,
  { employeeId, status, over, active, search, ...query }: QueryOf<typeof vacationEndpoints.list>,
) {
  if (employeeId) await reachEmployee(db, actor, employeeId);
  const descending = query.descending ?? (!query.sort && over !== false);
  const page = sortedKeyset({ ...query, descending }, sortKeys, vacations.start, vacations.id);
  const matches = and(
    employeeId ? eq(vacations.employeeId, employeeId) : vacationInReach(actor),
    status && eq(vacations.status, status),
    over === undefined ? undefined : (over ? lt : gte)(vacations.end, actor.today),
    active === undefined ? undefined : eq(vacations.active, active),
    employeeMatches(search),
  );
  return page.pageOf(
    await selectVacations(db, page.cursor)
      .where(and(matches, page.where))
      .orderBy(...page.orderBy)
      .limit(page.limit),
  );
}
