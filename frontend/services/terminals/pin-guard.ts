import { HOUR_MS, MINUTE_MS } from '@prumo/core/time/units';
import type { TerminalDependencies } from './dependencies';

const FREE_TRIES = 5;
const LONGEST_LOCK_MS = 15 * MINUTE_MS;
const FORGOTTEN_AFTER_MS = 12 * HOUR_MS;

export interface Locked {
  verdict: 'locked';
  waitMin: number;
}

const lockAfter = (tries: number) =>
  tries < FREE_TRIES ? 0 : Math.min(MINUTE_MS * 2 ** (tries - FREE_TRIES), LONGEST_LOCK_MS);

/**
 * Runs a check of somebody's PIN, unless too many have failed. The try is stored before the check,
 * so closing the app gains nothing. A lock stops only that PIN: its holder's badge still works.
 */
export async function guardPin<Holder>(
  { database, clock }: Pick<TerminalDependencies, 'database' | 'clock'>,
  holderId: string,
  check: () => Promise<Holder | null>,
): Promise<{ verdict: 'right'; holder: Holder } | { verdict: 'wrong' } | Locked> {
  const now = clock.now();
  const waitMs = await database.transaction(async (tx) => {
    await tx.run('delete from pin_tries where last_at < ?', [now - FORGOTTEN_AFTER_MS]);
    // A clock that was corrected backwards must not stretch a lock.
    await tx.run('update pin_tries set last_at = ? where last_at > ?', [now, now]);
    const [{ tries, lastAt } = { tries: 0, lastAt: now }] = await tx.all<
      Record<'tries' | 'lastAt', number>
    >('select tries, last_at as lastAt from pin_tries where holder_id = ?', [holderId]);
    const leftMs = lastAt + lockAfter(tries) - now;
    if (leftMs > 0) return leftMs;
    await tx.run('insert or replace into pin_tries values (?, ?, ?)', [holderId, tries + 1, now]);
    return 0;
  });
  if (waitMs > 0) return { verdict: 'locked', waitMin: Math.ceil(waitMs / MINUTE_MS) };

  const holder = await check();
  if (holder === null) return { verdict: 'wrong' };
  await database.run('delete from pin_tries where holder_id = ?', [holderId]);
  return { verdict: 'right', holder };
}
