import type pg from 'pg';
import { createBatcher } from './batching';
import type { ConnectionWatch } from './connection-watch';
import { databaseOver, openDatabase, type Database } from './database';

const CONNECTIONS = 3;

/** Far more than there are, unless a statement's text depends on its values. */
const MOST_PREPARED = 200;

/**
 * For reads of many short statements, each of which finds a few rows by key. Every statement is
 * planned once per connection, and those that are made together are sent together. A transaction
 * can be long or wait for a lock, so it runs on `db`.
 */
export function openLookUps(watch: ConnectionWatch, db: Database): Database {
  const pool = openDatabase(watch, { connections: CONNECTIONS, forLookUps: true }).$client;
  const send = createBatcher<pg.QueryConfig, pg.QueryResult>(async (batch) => {
    const client = await pool.connect();
    let hasFailed = false;
    const answers = batch.map(async (statement) => {
      try {
        statement.resolve(await client.query(statement.item));
      } catch (error) {
        hasFailed = true;
        statement.reject(error);
      }
    });
    await Promise.all(answers);
    client.release(hasFailed);
  }, CONNECTIONS);

  const names = new Map<string, string>();
  function query(statement: pg.QueryConfig, values = statement.values) {
    const { text } = statement;
    if (!names.has(text) && names.size < MOST_PREPARED) names.set(text, `look-up ${names.size}`);
    return send(Object.assign({}, statement, { name: names.get(text), values }));
  }
  return databaseOver(pool, query, (work, config) => db.transaction(work, config));
}
