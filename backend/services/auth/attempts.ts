import { Refusal } from '@prumo/core/contracts/refusal';
import { MINUTE_MS } from '@prumo/core/time/units';
import { getTableName } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { attemptCounts } from '../../models/accounts';
import type { Visitor } from '../actor';
import { perServer, type Context } from '../context';
import { signFor } from '../secrets';

/** At most `points` tries per key in `minutes`, counted in PostgreSQL so that all processes agree. */
export function attemptLimit(name: string, points: number, minutes: number) {
  const limiterOf = perServer(
    ({ db }) =>
      new RateLimiterPostgres({
        storeClient: db.$client,
        storeType: 'pool',
        tableName: getTableName(attemptCounts),
        tableCreated: true,
        clearExpiredByTimeout: false,
        keyPrefix: name,
        points,
        duration: minutes * 60,
      }),
  );
  const digest = (context: Context, key: string) => signFor(context, 'attempt key', key);
  return {
    async count(context: Context, key: string): Promise<void> {
      await limiterOf(context)
        .consume(digest(context, key))
        .catch((error: unknown) => {
          if (!(error instanceof RateLimiterRes)) throw error;
          const minutes = Math.ceil(error.msBeforeNext / MINUTE_MS);
          throw new Refusal('too_many_attempts', { minutes });
        });
    },
    async takeBack(context: Context, key: string): Promise<void> {
      await limiterOf(context).reward(digest(context, key));
    },
  };
}

const guessesFromOnePlace = attemptLimit('guess', 10, 15);
const guessesAtOneTarget = attemptLimit('target', 100, 60);
const guessesOfOneAddress = attemptLimit('address', 1000, 15);

/**
 * Runs a check of a secret, and keeps count only if it fails. The tight limit is per target and
 * address, so one person's typos lock out neither their office nor themself elsewhere. A random
 * code has no target.
 */
export async function limitGuesses<Result>(
  context: Context,
  { address }: Visitor,
  target: string | null,
  check: () => Promise<Result>,
): Promise<Result> {
  const limits = [{ limit: guessesOfOneAddress, key: address }];
  if (target) {
    limits.unshift(
      { limit: guessesFromOnePlace, key: `${target} ${address}` },
      { limit: guessesAtOneTarget, key: target },
    );
  }
  // Counted first, or guesses sent together would all pass the limit.
  for (const { limit, key } of limits) await limit.count(context, key);
  const result = await check();
  await Promise.all(limits.map(({ limit, key }) => limit.takeBack(context, key)));
  return result;
}
