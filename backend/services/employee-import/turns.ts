import { setImmediate as nextTurn } from 'node:timers/promises';

const ITEMS_PER_TURN = 250;

/** Like `map`, but punches that arrive meanwhile are answered between two runs of items. */
export async function mapInTurns<Item, Result>(items: Item[], work: (item: Item) => Result) {
  const results: Result[] = [];
  for (const item of items) {
    if (results.push(work(item)) % ITEMS_PER_TURN === 0) await nextTurn();
  }
  return results;
}
