import { setImmediate as endOfTurn } from 'node:timers/promises';

export interface Waiting<Item, Result> {
  item: Item;
  resolve(result: Result): void;
  reject(error: unknown): void;
}

const LARGEST_BATCH = 500;

/**
 * Runs one batch at a time in each lane, and gathers whatever arrives meanwhile into the next. There
 * is no timer, so a lone caller never waits. `run` settles each entry; if it throws, they all fail.
 */
export function createBatcher<Item, Result>(
  run: (batch: Waiting<Item, Result>[]) => Promise<void>,
  lanes = 1,
): (item: Item) => Promise<Result> {
  const queue: Waiting<Item, Result>[] = [];
  let busyLanes = 0;

  async function drain() {
    busyLanes++;
    // Otherwise the first of several that arrive together would go alone.
    await endOfTurn();
    while (queue.length > 0) {
      const batch = queue.splice(0, LARGEST_BATCH);
      await run(batch).catch((error: unknown) => batch.forEach((entry) => entry.reject(error)));
      if (queue.length > 0) await endOfTurn();
    }
    busyLanes--;
  }

  return (item) =>
    new Promise((resolve, reject) => {
      queue.push({ item, resolve, reject });
      if (queue.length === 1 && busyLanes < lanes) void drain();
    });
}
