import { setTimeout as pause } from 'node:timers/promises';
import type { Context } from './context';

const PAUSE_MS = 2;

/** So that long work still advances in a rush that never lets up. */
const MOST_PAUSES = 20;

/**
 * Call it between the slices of long work. A punch needs several turns of the event loop, and would
 * otherwise wait for a slice at each of them.
 */
export async function giveWayToPunches({ punchDb: { $client: pool } }: Context): Promise<void> {
  for (let pauses = 0; pauses < MOST_PAUSES && pool.idleCount < pool.totalCount; pauses++) {
    await pause(PAUSE_MS);
  }
}
