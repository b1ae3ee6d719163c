import type { QueryOf } from '@prumo/core/contracts/endpoint';
import { messageOf } from '@prumo/core/contracts/messages/index';
import { RECENT_DAYS, type listRefusedPunches } from '@prumo/core/contracts/oversight/oversight';
import { DAY_MS } from '@prumo/core/time/units';
import { and, eq, gt } from 'drizzle-orm';
import { isAnyOf } from '../../data/bulk';
import { keyset } from '../../data/paging';
import { employees } from '../../models/employees';
import { refusedPunches, terminals } from '../../models/terminals';
import type { Actor } from '../actor';
import type { Context } from '../context';
import { memberColumns, watchMembers } from '../employees/members';

const { id, at, code, employeeId, terminalId, receivedAt } = refusedPunches;

/** By arrival, since a terminal may send a punch long after it was made. */
export const wasRefusedLately = ({ now }: Actor, ids: string[]) =>
  and(isAnyOf(employeeId, ids), gt(receivedAt, new Date(now - RECENT_DAYS * DAY_MS)));

export async function findRefusedPunches(
  { db }: Context,
  actor: Actor,
  query: QueryOf<typeof listRefusedPunches>,
) {
  const { ids } = await watchMembers(db, actor, query);
  const page = keyset(query, at, id, 'desc');
  const rows = await db
    .select({
      ...memberColumns(actor),
      id,
      at,
      code,
      terminalName: terminals.name,
      cursor: page.cursor,
    })
    .from(refusedPunches)
    .innerJoin(employees, eq(employees.id, employeeId))
    .innerJoin(terminals, eq(terminals.id, terminalId))
    .where(and(wasRefusedLately(actor, ids), page.where))
    .orderBy(...page.orderBy)
    .limit(page.limit);
  return page.pageOf(
    rows.map((row) => ({
      ...row,
      at: row.at.toISOString(),
      message: messageOf(row.code, actor.language),
    })),
  );
}
