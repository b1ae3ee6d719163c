import type { listClosablePeople } from '@prumo/core/contracts/closing/periods';
import type { QueryOf } from '@prumo/core/contracts/endpoint';
import type { DateRange } from '@prumo/core/time/units';
import { and, eq, sql } from 'drizzle-orm';
import { keyset } from '../../data/paging';
import { employees } from '../../models/employees';
import type { Actor } from '../actor';
import type { Context } from '../context';
import { employeeInReach } from '../reach';
import { reachScope, selectOpenPeople } from './scope';

/** For a row of `employees`: the period's last day has passed, or their own has. */
export const hasFinished = ({ today }: Actor, { to }: DateRange) =>
  sql`least(${employees.terminatedOn}, ${to}) < ${today}`;

export async function findClosablePeople(
  { db }: Context,
  actor: Actor,
  query: QueryOf<typeof listClosablePeople>,
) {
  const { id, name, terminatedOn } = employees;
  const scope = await reachScope(db, actor, query);
  const open = selectOpenPeople(db, actor, scope);
  const page = keyset(query, employees.foldedName, id);
  const rows = await db
    .select({ cursor: page.cursor, employeeId: id, name, terminatedOn })
    .from(employees)
    .where(
      and(
        sql`${id} in (select people.id from ${open} people)`,
        hasFinished(actor, scope),
        query.employeeId ? eq(id, query.employeeId) : undefined,
        employeeInReach(actor, id),
        page.where,
      ),
    )
    .orderBy(...page.orderBy)
    .limit(page.limit);
  return page.pageOf(rows);
}
