import { setImmediate as nextTurn } from 'node:timers/promises';
import { chunk } from 'es-toolkit/array/chunk';

const ITEMS_PER_TURN = 250;

/** Like `map`, but other calls that arrive meanwhile are answered between two runs of items. */
export async function mapInTurns<Item, Result>(items: Item[], work: (item: Item) => Result) {
  const results: Result[] = [];
  for (const item of items) {
    if (results.push(work(item)) % ITEMS_PER_TURN === 0) await nextTurn();
  }
  return results;
}

const ROWS_PER_WRITE = 1000;

/** Writes in parts, since preparing the rows of one huge statement would hold up the other calls. */
export async function writeInTurns<Item, Result>(
  items: Item[],
  write: (part: Item[]) => Promise<Result[]>,
) {
  const results: Result[] = [];
  for (const part of chunk(items, ROWS_PER_WRITE)) results.push(...(await write(part)));
  return results;
}
