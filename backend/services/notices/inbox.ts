import type { BodyOf, QueryOf } from '@prumo/core/contracts/endpoint';
import type { listNotices, markNoticesRead, Notice } from '@prumo/core/contracts/notices/notices';
import type { Page } from '@prumo/core/contracts/paging';
import { and, isNull, lte, sql } from 'drizzle-orm';
import { isAnyOf } from '../../data/bulk';
import type { Queryable } from '../../data/database';
import { keyset } from '../../data/paging';
import { notices } from '../../models/notices';
import type { Actor } from '../actor';
import type { Context } from '../context';
import { ensureSettled } from '../hours/settlement/ensure-settled';
import { stillHolds, wordNotice } from './kinds/index';

/** A member whom the company does not employ has none. */
const isOwn = ({ employeeId }: Actor) => sql`${notices.employeeId} = ${employeeId}`;

const isUnread = isNull(notices.readAt);

async function isShownTo(db: Queryable, actor: Actor) {
  const settled = await ensureSettled(db, actor, actor.employeeId ? [actor.employeeId] : []);
  return and(isOwn(actor), stillHolds(settled));
}

export async function findNotices(
  { db }: Context,
  actor: Actor,
  { unread, ...query }: QueryOf<typeof listNotices>,
): Promise<Page<Notice>> {
  const page = keyset(query, notices.createdAt, notices.id, 'desc');
  const matches = sql`(${isUnread}) = ${unread}`.if(unread !== undefined);
  const rows = await db
    .select({ cursor: page.cursor, notice: notices })
    .from(notices)
    .where(and(await isShownTo(db, actor), matches, page.where))
    .orderBy(...page.orderBy)
    .limit(page.limit);
  const { items, nextCursor } = page.pageOf(rows);
  return {
    nextCursor,
    items: items.map(({ notice }) => ({
      id: notice.id,
      kind: notice.kind,
      comment: null,
      ...wordNotice(notice, actor.language),
      createdAt: notice.createdAt.toISOString(),
      readAt: notice.readAt?.toISOString() ?? null,
    })),
  };
}

export async function countUnread({ db }: Context, actor: Actor) {
  return { count: await db.$count(notices, and(isUnread, await isShownTo(db, actor))) };
}

export async function markRead(
  { db }: Context,
  actor: Actor,
  { ids, upTo }: BodyOf<typeof markNoticesRead>,
) {
  const isSeen = upTo ? lte(notices.createdAt, new Date(upTo)) : undefined;
  await db
    .update(notices)
    .set({ readAt: new Date(actor.now) })
    .where(and(isOwn(actor), isUnread, ids && isAnyOf(notices.id, ids), isSeen));
}
