import { SILENT_AFTER_MIN } from '@prumo/core/contracts/oversight/oversight';
import type { SearchQuery } from '@prumo/core/contracts/paging';
import { MINUTE_MS } from '@prumo/core/time/units';
import { and, eq, lt, sql } from 'drizzle-orm';
import { keysetByName } from '../../data/paging';
import { terminals } from '../../models/terminals';
import type { Actor } from '../actor';
import type { Context } from '../context';

/** One that was never enrolled holds no punches, so its silence means nothing. */
export const isSilent = ({ companyId, now }: Actor) =>
  and(
    eq(terminals.companyId, companyId),
    eq(terminals.active, true),
    lt(terminals.lastSeenAt, new Date(now - SILENT_AFTER_MIN * MINUTE_MS)),
  );

export async function findSilentTerminals({ db }: Context, actor: Actor, query: SearchQuery) {
  const page = keysetByName(terminals, actor.companyId, query);
  const { id, name, queueLength } = terminals;
  const lastSeenAt = sql<string>`to_json(${terminals.lastSeenAt})`;
  return page.pageOf(
    await db
      .select({ id, name, queueLength, lastSeenAt, cursor: page.cursor })
      .from(terminals)
      .where(and(isSilent(actor), page.where))
      .orderBy(...page.orderBy)
      .limit(page.limit),
  );
}
