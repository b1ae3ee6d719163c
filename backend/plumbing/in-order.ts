import { Readable } from 'node:stream';

/** Each item's result in turn. Work runs only a few items ahead of the reader, and stops if they leave. */
export const inOrder = <Item, Result>(
  items: Iterable<Item> | AsyncIterable<Item>,
  concurrency: number,
  work: (item: Item) => Promise<Result>,
): AsyncIterable<Result> => Readable.from(items).map(work, { concurrency });
