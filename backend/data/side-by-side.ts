import type { Queryable } from './database';

type Results<Reads> = {
  -readonly [Place in keyof Reads]: Reads[Place] extends () => Promise<infer Result>
    ? Result
    : never;
};

/** Runs reads at once or, in a transaction, which has only the one connection, in turn. */
export async function sideBySide<const Reads extends readonly (() => Promise<unknown>)[]>(
  db: Queryable,
  reads: Reads,
) {
  const results = [];
  for (const read of reads) results.push('$client' in db ? read() : await read());
  return (await Promise.all(results)) as Results<Reads>;
}
