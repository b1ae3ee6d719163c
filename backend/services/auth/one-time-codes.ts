import { Refusal } from '@prumo/core/contracts/refusal';
import { DAY_MS, HOUR_MS } from '@prumo/core/time/units';
import { and, eq, gt } from 'drizzle-orm';
import { insertMany, isAnyOf } from '../../data/bulk';
import type { Queryable, Transaction } from '../../data/database';
import { oneTimeCodes } from '../../models/auth';
import type { Context } from '../context';
import { randomToken, sha256 } from '../secrets';

type CodeKind = typeof oneTimeCodes.$inferSelect.kind;

const lifetimesMs: Record<CodeKind, number> = {
  invite: 7 * DAY_MS,
  admin_invite: 7 * DAY_MS,
  activation: 14 * DAY_MS,
  terminal: 7 * DAY_MS,
  reset: HOUR_MS,
  email_proof: HOUR_MS,
};

export async function withdrawCodes(db: Queryable, kind: CodeKind, subjectIds: string[]) {
  await db
    .delete(oneTimeCodes)
    .where(and(eq(oneTimeCodes.kind, kind), isAnyOf(oneTimeCodes.subjectId, subjectIds)));
}

/** Each replaces its subject's earlier code of that kind. */
export async function storeCodes(
  { clock }: Context,
  tx: Transaction,
  kind: CodeKind,
  codes: { subjectId: string; code: string }[],
): Promise<{ expiresAt: Date }> {
  const expiresAt = new Date(clock.now() + lifetimesMs[kind]);
  await withdrawCodes(
    tx,
    kind,
    codes.map(({ subjectId }) => subjectId),
  );
  await insertMany(
    tx,
    oneTimeCodes,
    codes.map(({ subjectId, code }) => ({ hash: sha256(code), kind, subjectId, expiresAt })),
  );
  return { expiresAt };
}

/** Made by the job that mails it, so that it is never stored in the clear, even in the queue. */
export async function issueLinkToken(context: Context, kind: CodeKind, subjectId: string) {
  const code = randomToken();
  await context.db.transaction((tx) => storeCodes(context, tx, kind, [{ subjectId, code }]));
  return code;
}

const isLive = ({ clock }: Context, code: string) =>
  and(eq(oneTimeCodes.hash, sha256(code)), gt(oneTimeCodes.expiresAt, new Date(clock.now())));

function ofKind([found]: (typeof oneTimeCodes.$inferSelect)[], kinds: CodeKind[]) {
  if (!found || !kinds.includes(found.kind)) throw new Refusal('invalid_code');
  return found;
}

export const peekCode = async (context: Context, kinds: CodeKind[], code: string) =>
  ofKind(await context.db.select().from(oneTimeCodes).where(isLive(context, code)), kinds);

/** The code stays usable if the transaction fails. */
export const redeemCode = async (
  context: Context,
  tx: Transaction,
  kinds: CodeKind[],
  code: string,
) => ofKind(await tx.delete(oneTimeCodes).where(isLive(context, code)).returning(), kinds);
