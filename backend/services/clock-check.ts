import { Refusal } from '@prumo/core/contracts/refusal';
import { MINUTE_MS, type Clock } from '@prumo/core/time/units';
import { readDatabaseTime } from '../data/database-time';
import type { Context } from './context';
import { systemClock } from './external/clock';

export const CLOCK_TOLERANCE_MS = 5 * MINUTE_MS;

/** Before what cannot be undone. It judges the machine's clock, whichever one was handed in. */
export async function assertClocksAgree({ db }: Context) {
  const apartMs = Math.abs((await readDatabaseTime(db)) - systemClock.now());
  if (apartMs > CLOCK_TOLERANCE_MS) throw new Refusal('clocks_disagree');
}

/** For long work: a clock that was right when it began, and that no later jump reaches. */
export async function checkedClock(context: Context): Promise<Clock> {
  await assertClocksAgree(context);
  const offsetMs = context.clock.now() - performance.now();
  return { now: () => Math.round(performance.now() + offsetMs) };
}
