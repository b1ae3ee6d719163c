import type { QueryOf } from '@prumo/core/contracts/endpoint';
import type { listPunches } from '@prumo/core/contracts/punches';
import { calendarMonth } from '@prumo/core/time/calendar';
import { and, eq } from 'drizzle-orm';
import { foundOrDenied } from '../../data/errors';
import { fallsOn } from '../../data/local-days';
import { keyset } from '../../data/paging';
import { punches } from '../../models/ledger';
import type { Actor } from '../actor';
import type { Context } from '../context';
import { employeeInReach, reachEmployee } from '../reach';
import { presentPunch, selectPunches } from './view';

export const punchInReach = (actor: Actor) =>
  and(eq(punches.companyId, actor.companyId), employeeInReach(actor, punches.employeeId));

export async function readPunch(context: Context, actor: Actor, id: string) {
  const rows = await selectPunches(context.db).where(and(eq(punches.id, id), punchInReach(actor)));
  return presentPunch(context, foundOrDenied(rows));
}

/** Without `employeeId`, the punches of everyone in reach. */
export async function findPunches(
  context: Context,
  actor: Actor,
  query: QueryOf<typeof listPunches>,
) {
  const { employeeId } = query;
  if (employeeId) await reachEmployee(context.db, actor, employeeId);
  const page = keyset(query, punches.at, punches.id);
  const rows = await selectPunches(context.db, page.cursor)
    .where(
      and(
        employeeId ? eq(punches.employeeId, employeeId) : punchInReach(actor),
        fallsOn(punches.at, calendarMonth(query.month), actor.zone),
        page.where,
      ),
    )
    .orderBy(...page.orderBy)
    .limit(page.limit);
  const { items, nextCursor } = page.pageOf(rows);
  return { items: items.map((row) => presentPunch(context, row)), nextCursor };
}
