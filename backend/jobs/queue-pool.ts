import { setTimeout as sleep } from 'node:timers/promises';
import { noop } from 'es-toolkit/function/noop';
import { once } from 'es-toolkit/function/once';
import type pg from 'pg';
import { openDatabase } from '../data/database';
import type { Context } from '../services/context';

const RETRY_PAUSE_MS = 1000;

type OnConnect = Parameters<pg.Pool['connect']>[0];

/**
 * A pool for the queue's runner, on which a statement that fails is sent again until it works.
 * graphile-worker 0.17 cannot be left to meet the failure: it remembers a failed look-up of its
 * tasks for good, and it neither awaits nor retries the record of a job's end, batched or not.
 */
export function openQueuePool({ connectionWatch }: Context, onRetried: () => void) {
  const { $client: connections } = openDatabase(connectionWatch, { connections: 3 });
  const unanswered = new Set<Promise<unknown>>();

  const sendUntilAnswered = (statement: pg.QueryConfig): Promise<pg.QueryResult> =>
    connections.query(statement).catch(async (error: Error) => {
      connectionWatch.onError(error);
      await sleep(RETRY_PAUSE_MS);
      return sendUntilAnswered(statement).finally(onRetried);
    });

  function query(statement: pg.QueryConfig) {
    const answer = sendUntilAnswered(statement);
    unanswered.add(answer);
    return answer.finally(() => unanswered.delete(answer));
  }

  /** The runner passes a callback only for the connection that it listens on, and may release that twice. */
  const connect = (listen?: OnConnect) =>
    listen
      ? connections.connect((error, client, release) =>
          listen(error, client, once(release ?? noop)),
        )
      : Promise.resolve({ query, release: noop });

  const answered = () => Promise.all(unanswered);
  return {
    pool: Object.create(connections, { connect: { value: connect } }) as pg.Pool,
    query,
    answered,
    close: () => answered().then(() => connections.end()),
  };
}
