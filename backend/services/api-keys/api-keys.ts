import { randomUUID } from 'node:crypto';
import type { ApiKey, createApiKey } from '@prumo/core/contracts/api-keys/api-keys';
import type { BodyOf } from '@prumo/core/contracts/endpoint';
import type { PageQuery } from '@prumo/core/contracts/paging';
import { and, eq } from 'drizzle-orm';
import { foundOrDenied, onlyRow, refuseConflicts } from '../../data/errors';
import { keyset } from '../../data/paging';
import { apiKeys } from '../../models/api-keys';
import { accounts, memberships } from '../../models/auth';
import type { Actor } from '../actor';
import { noteRevokedSessions } from '../auth/revocations';
import { logChanges } from '../change-log/write';
import type { Context } from '../context';
import { enqueue } from '../job-queue';
import { randomToken, sha256 } from '../secrets';
import { KEY_PREFIX, makerIsAdminAt } from './authorize';

const ENDING_LENGTH = 4;

interface KeyRow {
  stored: typeof apiKeys.$inferSelect;
  createdByName: string;
  works: boolean;
}

const present = ({ stored, createdByName, works }: KeyRow): ApiKey => ({
  ...stored,
  createdByName,
  createdAt: stored.createdAt.toISOString(),
  lastUsedAt: stored.lastUsedAt?.toISOString() ?? null,
  suspended: !works,
});

export async function findKeys({ db }: Context, actor: Actor, query: PageQuery) {
  const page = keyset(query, apiKeys.createdAt, apiKeys.id);
  const { items, nextCursor } = page.pageOf(
    await db
      .select({
        stored: apiKeys,
        createdByName: accounts.name,
        works: makerIsAdminAt(actor.now),
        cursor: page.cursor,
      })
      .from(apiKeys)
      .innerJoin(memberships, eq(memberships.id, apiKeys.createdBy))
      .innerJoin(accounts, eq(accounts.id, memberships.accountId))
      .where(and(eq(apiKeys.companyId, actor.companyId), page.where))
      .orderBy(...page.orderBy)
      .limit(page.limit),
  );
  return { items: items.map(present), nextCursor };
}

export const issueKey = (
  { db }: Context,
  actor: Actor,
  { name, role }: BodyOf<typeof createApiKey>,
) =>
  db.transaction(async (tx) => {
    const { accountId, companyId, language } = actor;
    const maker = onlyRow(
      await tx
        .select({ id: memberships.id })
        .from(memberships)
        .where(and(eq(memberships.accountId, accountId), eq(memberships.companyId, companyId))),
    );
    const key = KEY_PREFIX + randomToken();
    const named = { id: randomUUID(), name, createdAt: new Date(actor.now) };
    const secret = { hash: sha256(key), ending: key.slice(-ENDING_LENGTH) };
    await tx.insert(accounts).values({ ...named, language, passwordHash: '' });
    const stored = onlyRow(
      await tx
        .insert(apiKeys)
        .values({ ...named, ...secret, companyId, role, createdBy: maker.id })
        .returning()
        .catch(refuseConflicts({ api_keys_name: ['name_taken', 'name'] })),
    );
    await logChanges(tx, actor, [
      {
        subject: 'api_key',
        action: 'issued',
        subjectId: stored.id,
        subjectName: name,
        changes: { role: { from: null, to: role } },
      },
    ]);
    return { ...present({ stored, createdByName: actor.name, works: true }), key };
  });

export const revokeKey = ({ db }: Context, actor: Actor, id: string) =>
  db.transaction(async (tx) => {
    const { name } = foundOrDenied(
      await tx
        .delete(apiKeys)
        .where(and(eq(apiKeys.id, id), eq(apiKeys.companyId, actor.companyId)))
        .returning(),
    );
    await enqueue(tx, noteRevokedSessions, [{ sessionIds: [id] }]);
    await logChanges(tx, actor, [
      { subject: 'api_key', action: 'removed', subjectId: id, subjectName: name },
    ]);
  });
