import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { Socket } from 'node:net';
import pg from 'pg';

const PING_INTERVAL_MS = 1500;

/** Counted in ticks, not in seconds, so that a thread that was merely busy sees no silence. */
const SILENT_TICKS = 4;

const newSessionName = () => `prumo ${randomUUID()}`;

/**
 * After a failover, open connections go silent without closing, and look like slow statements. So
 * one more connection is kept that only pings. When it gets no answer they are all cut, which
 * fails their statements and makes the pools connect again.
 */
export function watchConnections(url: string, onError: (error: Error) => void) {
  const sockets = new Set<Socket>();
  const config = {
    connectionString: url,
    connectionTimeoutMillis: 20_000,
    stream() {
      const socket: Socket = new Socket().once('close', () => sockets.delete(socket));
      sockets.add(socket);
      return socket;
    },
  };
  const sentinel = new pg.Pool({ ...config, max: 1 }).on('error', onError);

  let sessionName = newSessionName();
  const cutSessionNames = new Set<string>();
  let unansweredTicks: number | undefined;
  sentinel.on('acquire', () => (unansweredTicks = 0));
  sentinel.on('release', () => (unansweredTicks = undefined));

  async function ping() {
    await sentinel.query('select');
    // PostgreSQL may not have heard of the cut, and would keep their locks.
    for (const name of cutSessionNames) {
      await sentinel.query(
        'select pg_terminate_backend(pid) from pg_stat_activity where application_name = $1',
        [name],
      );
      cutSessionNames.delete(name);
    }
  }

  function cutAll() {
    cutSessionNames.add(sessionName);
    sessionName = newSessionName();
    for (const socket of sockets) socket.destroy(new Error('PostgreSQL stopped answering'));
  }

  function tick() {
    if (unansweredTicks !== undefined && ++unansweredTicks === SILENT_TICKS) cutAll();
    if (sentinel.totalCount === sentinel.idleCount) ping().catch(onError);
  }
  const timer = setInterval(tick, PING_INTERVAL_MS).unref();
  tick();

  return {
    /** For each pool that is to be watched. */
    config,
    sessionName: () => sessionName,
    onError,
    /** Call it once the pools have ended, which they do before their connections have closed. */
    async close() {
      clearInterval(timer);
      await sentinel.end();
      await Promise.allSettled([...sockets].map((socket) => once(socket, 'close')));
    },
  };
}

export type ConnectionWatch = ReturnType<typeof watchConnections>;
