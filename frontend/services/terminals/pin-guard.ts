import { badgeHashInput } from '@prumo/core/rules/employees/badges';
import { HOUR_MS, MINUTE_MS } from '@prumo/core/time/units';
import type { TerminalDependencies } from './dependencies';
import type { Hasher } from './people/badge-key';

const FREE_TRIES = 5;
const LONGEST_LOCK_MS = 15 * MINUTE_MS;
const FORGOTTEN_AFTER_MS = 12 * HOUR_MS;

interface Locked {
  verdict: 'locked';
  waitMin: number;
}

const lockAfter = (tries: number) =>
  tries < FREE_TRIES ? 0 : Math.min(MINUTE_MS * 2 ** (tries - FREE_TRIES), LONGEST_LOCK_MS);

export type PinVerdict<Holder> =
  { verdict: 'right'; holder: Holder } | { verdict: 'wrong' } | Locked;

type Storage = Pick<TerminalDependencies, 'database' | 'clock'>;

/** Counts a try, or says how long the lock has left. */
function countTry({ database, clock }: Storage, key: string) {
  const now = clock.now();
  return database.transaction(async (tx) => {
    await tx.run('delete from pin_tries where last_at < ?', [now - FORGOTTEN_AFTER_MS]);
    // A clock that was corrected backwards must not stretch a lock.
    await tx.run('update pin_tries set last_at = ? where last_at > ?', [now, now]);
    const [{ tries, lastAt } = { tries: 0, lastAt: now }] = await tx.all<
      Record<'tries' | 'lastAt', number>
    >('select tries, last_at as lastAt from pin_tries where holder_id = ?', [key]);
    const leftMs = lastAt + lockAfter(tries) - now;
    if (leftMs > 0) return leftMs;
    await tx.run('insert or replace into pin_tries values (?, ?, ?)', [key, tries + 1, now]);
    return 0;
  });
}

interface PinCheck<Holder> {
  pin: string;
  holder: Holder;
  hash: Hasher;
  /** The holder as the server knows them, since the PIN may have been changed a moment ago. */
  latest?: () => Promise<Holder | null>;
}

/**
 * Checks a PIN, unless too many tries have failed. The try is stored first, so closing the app gains
 * nothing. A lock stops only that PIN: its holder's badge still works, and so does a new PIN.
 */
export async function checkPin<Holder extends { id: string; pinHash: string | null }>(
  storage: Storage,
  { pin, holder, hash, latest }: PinCheck<Holder>,
): Promise<PinVerdict<Holder>> {
  const key = `${holder.id}:${holder.pinHash}`;
  const waitMs = await countTry(storage, key);
  if (waitMs === 0 && holder.pinHash === (await hash(badgeHashInput.pin(holder.id, pin)))) {
    await storage.database.run('delete from pin_tries where holder_id = ?', [key]);
    return { verdict: 'right', holder };
  }
  const fresh = await latest?.();
  if (fresh && fresh.pinHash !== holder.pinHash)
    return checkPin(storage, { pin, hash, holder: fresh });
  return waitMs > 0
    ? { verdict: 'locked', waitMin: Math.ceil(waitMs / MINUTE_MS) }
    : { verdict: 'wrong' };
}
