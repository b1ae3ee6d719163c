import type { listPunches } from '@prumo/core/contracts/punches/punches';
import type { QueryOf } from '@prumo/core/contracts/endpoint';
import { calendarMonth, monthOf } from '@prumo/core/time/calendar';
import { and, eq } from 'drizzle-orm';
import { foundOrDenied } from '../../data/errors';
import { fallsOn } from '../../data/local-days';
import { keyset } from '../../data/paging';
import { punches } from '../../models/ledger';
import { employees } from '../../models/employees';
import type { Actor } from '../actor';
import type { Context } from '../context';
import { ensureSettled } from '../hours/settlement/ensure-settled';
import { employeeInReach, reachEmployee } from '../reach';
import { presentPunch, selectPunches } from '../hours/punch-view';

export const punchInReach = (actor: Actor) =>
  and(eq(punches.companyId, actor.companyId), employeeInReach(actor, punches.employeeId));

export async function readPunch(context: Context, actor: Actor, id: string) {
  const { db } = context;
  const isWanted = and(eq(punches.id, id), punchInReach(actor));
  const { employeeId } = foundOrDenied(
    await db.select({ employeeId: punches.employeeId }).from(punches).where(isWanted),
  );
  const settled = await ensureSettled(db, actor, [employeeId]);
  return presentPunch(context, foundOrDenied(await selectPunches(settled).where(isWanted)));
}

/** Undefined for the whole company. */
async function idsInReach({ db }: Context, actor: Actor) {
  const inReach = employeeInReach(actor, employees.id);
  const rows = inReach && (await db.select({ id: employees.id }).from(employees).where(inReach));
  return rows?.map(({ id }) => id);
}

/** Without `employeeId`, the punches of everyone in reach. */
export async function findPunches(
  context: Context,
  actor: Actor,
  query: QueryOf<typeof listPunches>,
) {
  const { employeeId, month = monthOf(actor.today) } = query;
  if (employeeId) await reachEmployee(context.db, actor, employeeId);
  const settled = await ensureSettled(
    context.db,
    actor,
    employeeId ? [employeeId] : await idsInReach(context, actor),
  );
  const page = keyset(query, punches.at, punches.id);
  const rows = await selectPunches(settled, page.cursor)
    .where(
      and(
        employeeId ? eq(punches.employeeId, employeeId) : punchInReach(actor),
        fallsOn(punches.at, calendarMonth(month), actor.zone),
        page.where,
      ),
    )
    .orderBy(...page.orderBy)
    .limit(page.limit);
  const { items, nextCursor } = page.pageOf(rows);
  return { items: items.map((row) => presentPunch(context, row)), nextCursor };
}
