import type { OwnSession } from '@prumo/core/contracts/auth/sessions';
import { and, desc, eq, gt, sql } from 'drizzle-orm';
import { foundOrDenied } from '../../data/errors';
import { sessions } from '../../models/auth';
import type { SignedIn } from '../actor';
import type { Context } from '../context';
import { revokeWhere } from './revocations';
import { IDLE_LIMIT_MS, lockAccount, revokeSessions } from './sessions';

const MOST_LISTED = 50;

export async function listSignIns(
  { db, clock }: Context,
  { accountId, sessionId }: SignedIn,
): Promise<{ items: OwnSession[] }> {
  const { signInId: id, device, signedInAt, rotatedAt } = sessions;
  const lastUsedAt = sql`max(${rotatedAt})`.mapWith(rotatedAt);
  const current = sql<boolean>`bool_or(${eq(sessions.id, sessionId)})`;
  const rows = await db
    .select({ id, device, signedInAt, lastUsedAt, current })
    .from(sessions)
    .where(
      and(eq(sessions.accountId, accountId), gt(rotatedAt, new Date(clock.now() - IDLE_LIMIT_MS))),
    )
    .groupBy(id, device, signedInAt)
    .orderBy(desc(current), desc(lastUsedAt))
    .limit(MOST_LISTED);
  return {
    items: rows.map((row) => ({
      ...row,
      signedInAt: row.signedInAt.toISOString(),
      lastUsedAt: row.lastUsedAt.toISOString(),
    })),
  };
}

export const endOneSignIn = ({ db }: Context, { accountId }: SignedIn, signInId: string) =>
  db.transaction(async (tx) => {
    await lockAccount(tx, accountId);
    const isOwn = and(eq(sessions.accountId, accountId), eq(sessions.signInId, signInId));
    foundOrDenied(await revokeWhere(tx, isOwn));
  });

export const endOtherSignIns = ({ db }: Context, { accountId, sessionId }: SignedIn) =>
  db.transaction(async (tx) => {
    await lockAccount(tx, accountId);
    await revokeSessions(tx, accountId, sessionId);
  });
