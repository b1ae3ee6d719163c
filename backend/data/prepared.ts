import { fillPlaceholders, type SQL } from 'drizzle-orm';
import { PgDialect } from 'drizzle-orm/pg-core';
import type pg from 'pg';
import { connectionOf, type Queryable } from './database';

const dialect = new PgDialect({ casing: 'snake_case' });

/**
 * A statement with `sql.placeholder`s that is built once and planned once per connection. Drizzle's
 * own prepared statements belong to the pool, and so cannot join a transaction.
 */
export function prepared<Row extends pg.QueryResultRow>(name: string, statement: SQL) {
  const { sql: text, params } = dialect.sqlToQuery(statement);
  return async (db: Queryable, given: Record<string, unknown>) => {
    const client = '$client' in db ? db.$client : connectionOf(db);
    return (await client.query<Row>({ name, text, values: fillPlaceholders(params, given) })).rows;
  };
}
