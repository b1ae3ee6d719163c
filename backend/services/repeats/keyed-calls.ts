import { DAY_MS, type Instant } from '@prumo/core/time/units';
import { eq, lt } from 'drizzle-orm';
import { keyedCalls } from '../../models/repeats';
import type { Context } from '../context';
import type { Job } from '../job-queue';
import { signFor } from '../secrets';

export type KeyedCall = typeof keyedCalls.$inferSelect;

const hashOf = (context: Context, key: string) => signFor(context, 'idempotency key', key);

const hasKey = (context: Context, key: string) => eq(keyedCalls.keyHash, hashOf(context, key));

/** Takes the key, or else gives the call that holds it. */
export async function claimKey(
  context: Context,
  key: string,
  claim: { fingerprint: string | null; dueAt: Instant },
): Promise<KeyedCall | undefined> {
  const { rowCount } = await context.db
    .insert(keyedCalls)
    .values({ ...claim, keyHash: hashOf(context, key), dueAt: new Date(claim.dueAt) })
    .onConflictDoNothing();
  if (rowCount) return undefined;
  const [holder] = await context.db.select().from(keyedCalls).where(hasKey(context, key));
  // Another process may have released it between the two statements.
  return holder ?? claimKey(context, key, claim);
}

export const releaseKey = (context: Context, key: string) =>
  context.db.delete(keyedCalls).where(hasKey(context, key));

/** Keeps the key, with no answer to wait for. */
export const giveUpOnAnswer = (context: Context, key: string) =>
  context.db
    .update(keyedCalls)
    .set({ dueAt: new Date(context.clock.now()) })
    .where(hasKey(context, key));

export const storeAnswer = (context: Context, key: string, answer: string) =>
  context.db.update(keyedCalls).set({ answer }).where(hasKey(context, key));

export const sweepKeyedCalls: Job = {
  name: 'sweep-keyed-calls',
  schedule: '23 * * * *',
  async run({ db, clock }) {
    await db.delete(keyedCalls).where(lt(keyedCalls.dueAt, new Date(clock.now() - DAY_MS)));
  },
};
