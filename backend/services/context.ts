import type { Clock } from '@prumo/core/time/units';
import type { FastifyBaseLogger } from 'fastify';
import { watchConnections, type ConnectionWatch } from '../data/connection-watch';
import { openDatabase, type Database } from '../data/database';
import { openLookUps } from '../data/look-ups';
import type { Settings } from '../settings';
import type { FileStore } from './external/file-store';
import type { Mailer } from './external/mailer';
import type { Signer } from './external/signer';

/** What an entry point hands to the server. */
export interface Adapters {
  clock: Clock;
  mailer: Mailer;
  fileStore: FileStore;
  /** Without one, documents are issued unsigned and say so. */
  signer?: Signer;
}

export interface Context extends Adapters {
  settings: Settings;
  log: FastifyBaseLogger;
  connectionWatch: ConnectionWatch;
  db: Database;
  /** Connections kept for token checks and punches, so that no report can make them wait. */
  punchDb: Database;
  /** For the screens that show one person's hours. */
  personDb: Database;
}

export function openContext(
  settings: Settings,
  adapters: Adapters,
  log: FastifyBaseLogger,
): Context {
  const connectionWatch = watchConnections(settings.DATABASE_URL, (err) =>
    log.warn({ err }, 'Lost a database connection'),
  );
  const db = openDatabase(connectionWatch, { connections: 12 });
  return {
    ...adapters,
    settings,
    log,
    connectionWatch,
    db,
    personDb: openLookUps(connectionWatch, db),
    punchDb: openDatabase(connectionWatch, { connections: 4, forLookUps: true }),
  };
}

export async function closeDatabases({ connectionWatch, db, punchDb, personDb }: Context) {
  await Promise.all([db, punchDb, personDb].map(({ $client }) => $client.end()));
  await connectionWatch.close();
}

/** State that a service builds once for each server, such as a queue or a prepared statement. */
export function perServer<State>(create: (context: Context) => State): (context: Context) => State {
  const states = new WeakMap<Context, State>();
  return (context) => {
    let state = states.get(context);
    if (state === undefined) states.set(context, (state = create(context)));
    return state;
  };
}
