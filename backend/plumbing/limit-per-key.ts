import pLimit, { type LimitFunction } from 'p-limit';

/** Runs at most `atOnce` pieces of work for each key. The rest wait, and hold nothing meanwhile. */
export function limitPerKey(atOnce: number) {
  const queues = new Map<string, { run: LimitFunction; length: number }>();
  return async <Result>(key: string, work: () => Promise<Result>): Promise<Result> => {
    const queue = queues.get(key) ?? { run: pLimit(atOnce), length: 0 };
    queues.set(key, queue);
    queue.length += 1;
    try {
      return await queue.run(work);
    } finally {
      if (--queue.length === 0) queues.delete(key);
    }
  };
}
