import { fillPlaceholders, type SQL } from 'drizzle-orm';
import { PgDialect } from 'drizzle-orm/pg-core';
import type pg from 'pg';
import type { Database } from './database';

const dialect = new PgDialect({ casing: 'snake_case' });

/**
 * A statement with `sql.placeholder`s that is built once and planned once per connection. Drizzle's
 * own prepared statements belong to the pool, and so cannot join a transaction.
 */
export function prepared<Row extends pg.QueryResultRow>(name: string, statement: SQL) {
  const { sql: text, params } = dialect.sqlToQuery(statement);
  return async (client: pg.PoolClient, values: Record<string, unknown>) =>
    (await client.query<Row>({ name, text, values: fillPlaceholders(params, values) })).rows;
}

/** A transaction for `prepared` statements. */
export async function inTransaction<Result>(
  db: Database,
  work: (client: pg.PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await db.$client.connect();
  let committed = false;
  try {
    await client.query('begin');
    const result = await work(client);
    await client.query('commit');
    committed = true;
    return result;
  } finally {
    // Closing the connection rolls back, and also works when the connection is what failed.
    client.release(!committed);
  }
}
