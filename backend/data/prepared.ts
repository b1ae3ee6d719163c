import { fillPlaceholders, type SQL } from 'drizzle-orm';
import { PgDialect } from 'drizzle-orm/pg-core';
import type pg from 'pg';
import type { Database } from './database';

const dialect = new PgDialect({ casing: 'snake_case' });

type Statement<Rows> = (client: pg.PoolClient) => Promise<Rows>;

/**
 * A statement with `sql.placeholder`s that is built once and planned once per connection. Drizzle's
 * own prepared statements belong to the pool, and so cannot join a transaction.
 */
export function prepared<Row extends pg.QueryResultRow>(name: string, statement: SQL) {
  const { sql: text, params } = dialect.sqlToQuery(statement);
  return (values: Record<string, unknown>): Statement<Row[]> =>
    async (client) =>
      (await client.query<Row>({ name, text, values: fillPlaceholders(params, values) })).rows;
}

/**
 * A transaction that reads, decides and writes. On a pool that is `forLookUps`, each half is sent
 * whole, so it takes two round trips.
 */
export async function readThenWrite<Found extends unknown[][], Result>(
  db: Database,
  reads: { [Place in keyof Found]: Statement<Found[Place]> },
  decide: (...found: Found) => { result: Result; writes: Statement<unknown>[] },
): Promise<Result> {
  const client = await db.$client.connect();
  const send = (statements: Statement<unknown>[]) =>
    Promise.all(statements.map((statement) => statement(client)));
  let committed = false;
  try {
    const [, found] = await Promise.all([client.query('begin'), send(reads)]);
    const { result, writes } = decide(...(found as Found));
    await Promise.all([send(writes), client.query('commit')]);
    committed = true;
    return result;
  } finally {
    // Closing the connection rolls back, and also works when the connection is what failed.
    client.release(!committed);
  }
}
