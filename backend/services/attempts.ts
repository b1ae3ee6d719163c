import { Refusal } from '@prumo/core/contracts/refusal';
import { MINUTE_MS } from '@prumo/core/time/units';
import { getTableName } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { attemptCounts } from '../models/auth';
import type { ClientInfo } from './actor';
import { perServer, type Context } from './context';
import { signFor } from './secrets';
import { limitPerKey } from '../plumbing/limit-per-key';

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

  /** Counts a try. Past the limit, it gives the minutes left to wait. */
  const consume = (context: Context, key: string) =>
    limiterOf(context)
      .consume(digest(context, key))
      .then(
        () => undefined,
        (error: unknown) => {
          if (!(error instanceof RateLimiterRes)) throw error;
          return Math.ceil(error.msBeforeNext / MINUTE_MS);
        },
      );

  return {
    /** For a job. Work that fails is not counted, or retries in an outage would use the limit up. */
    async skipIfOver(context: Context, key: string, work: () => Promise<void>): Promise<void> {
      if ((await consume(context, key)) !== undefined) return;
      await work().catch(async (error: unknown) => {
        await this.takeBack(context, key);
        throw error;
      });
    },
    async count(context: Context, key: string): Promise<void> {
      const minutes = await consume(context, key);
      if (minutes !== undefined) throw new Refusal('too_many_attempts', { minutes });
    },
    async takeBack(context: Context, key: string): Promise<void> {
      await limiterOf(context).reward(digest(context, key));
    },
  };
}

const guessesFromOnePlace = attemptLimit('guess', 10, 15);
const guessesAtOneTarget = attemptLimit('target', 100, 60);
const guessesOfOneAddress = attemptLimit('address', 1000, 15);

/** A try counts while it is checked, so many right ones at once would lock their own account. */
const triesFromOnePlace = limitPerKey(4);

/**
 * Runs a check of a secret, and keeps count only if it fails. The tight limit is per target and
 * address, so one person's typos lock out neither their office nor themself elsewhere. A random
 * code has no target.
 */
export async function limitGuesses<Result>(
  context: Context,
  { address }: ClientInfo,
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
  const takeBack = () => Promise.all(limits.map(({ limit, key }) => limit.takeBack(context, key)));
  async function attempt() {
    // Counted first, or guesses sent together would all pass the limit.
    for (const { limit, key } of limits) await limit.count(context, key);
    const result = await check().catch(async (error: unknown) => {
      // All that was sent was right.
      if (error instanceof Refusal && error.code === 'second_factor_required') await takeBack();
      throw error;
    });
    await takeBack();
    return result;
  }
  return target ? triesFromOnePlace(`${target} ${address}`, attempt) : attempt();
}
