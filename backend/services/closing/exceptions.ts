import type { QueryOf } from '@prumo/core/contracts/endpoint';
import { exceptionKinds } from '@prumo/core/contracts/closing/periods';
import type {
  ExceptionCounts,
  ExceptionScope,
  listPeriodExceptions,
} from '@prumo/core/contracts/closing/periods';
import { and, eq, sql } from 'drizzle-orm';
import { onlyRow } from '../../data/errors';
import { keyset } from '../../data/paging';
import { clocks } from '../../models/clocks';
import { punches } from '../../models/ledger';
import { employees } from '../../models/employees';
import { requests } from '../../models/requests';
import { terminals } from '../../models/terminals';
import type { Actor } from '../actor';
import type { Context } from '../context';
import { ensureSettled } from '../hours/settlement/ensure-settled';
import { employeeInReach } from '../reach';
import type { Settled } from '../hours/settled-days';
import { exceptionSources } from './exception-sources';
import {
  isWholeCompany,
  reachScope,
  selectOpenPeople,
  type ChosenScope,
  type DatedScope,
} from './scope';

/** The scope with its dates, once its open days are up to date. */
export async function settleScope(context: Context, actor: Actor, asked: ChosenScope) {
  const scope = await reachScope(context.db, actor, asked);
  const people = isWholeCompany(actor, scope)
    ? undefined
    : await selectOpenPeople(context.db, actor, scope);
  const ids = people?.map(({ id }) => id);
  const db = await ensureSettled(context.db, actor, ids, scope.to);
  return { db, scope };
}

export async function countExceptions(db: Settled, actor: Actor, scope: DatedScope) {
  const { shared, sources } = exceptionSources(db, actor, scope);
  const counts = exceptionKinds.map(
    (kind) => sql`(select count(*)::int from (${sources[kind]}) found) as ${sql.identifier(kind)}`,
  );
  return onlyRow(
    (await db.execute<ExceptionCounts>(sql`${shared} select ${sql.join(counts, sql`, `)}`)).rows,
  );
}

const chosenBy = ({ employeeId, ...scope }: ExceptionScope): ChosenScope => ({
  ...scope,
  employeeIds: employeeId ? [employeeId] : undefined,
});

export async function summariseExceptions(context: Context, actor: Actor, query: ExceptionScope) {
  const { db, scope } = await settleScope(context, actor, chosenBy(query));
  return countExceptions(db, actor, scope);
}

/** Someone who has since moved to another manager's team is counted, but not listed. */
export async function findExceptions(
  context: Context,
  actor: Actor,
  query: QueryOf<typeof listPeriodExceptions>,
) {
  const { db, scope } = await settleScope(context, actor, chosenBy(query));
  const { shared, sources } = exceptionSources(db, actor, scope);
  const columns = {
    id: punches.id,
    employeeId: punches.employeeId,
    date: requests.date,
    at: punches.at,
  };
  const found = db.$with('found', columns).as(sql`${shared} ${sources[query.kind]}`);
  const byNameAndDate = sql`concat_ws(' ', ${employees.foldedName}, ${terminals.foldedName}, ${clocks.foldedName},
    ${found.date}, ${found.at})`;
  const isAboutDevices = query.kind === 'silent_terminal' || query.kind === 'unread_clock';
  const page = keyset(query, byNameAndDate, found.id);
  const rows = await db
    .with(found)
    .select({
      cursor: page.cursor,
      id: found.id,
      employeeId: employees.id,
      name: sql<string>`coalesce(${employees.name}, ${terminals.name}, ${clocks.name})`,
      date: found.date,
      at: sql`${found.at}`.mapWith((at: string) => new Date(at).toISOString()),
    })
    .from(found)
    .leftJoin(employees, eq(employees.id, found.employeeId))
    .leftJoin(terminals, eq(terminals.id, found.id))
    .leftJoin(clocks, eq(clocks.id, found.id))
    .where(and(employeeInReach(actor, employees.id)?.if(!isAboutDevices), page.where))
    .orderBy(...page.orderBy)
    .limit(page.limit);
  return page.pageOf(rows);
}
