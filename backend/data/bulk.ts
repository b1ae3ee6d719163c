import {
  getTableColumns,
  sql,
  type Column,
  type Placeholder,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Queryable } from './database';

type Ids = readonly string[] | Placeholder;

const asArray = { mapToDriverValue: (ids: readonly string[]) => `{${ids.join()}}` };

/** One parameter, however many ids there are. The driver would escape each, which no UUID needs. */
export const idArray = (ids: Ids): SQL => sql`${sql.param<Ids, string>(ids, asArray)}::uuid[]`;

export const isAnyOf = (column: Column | SQL, ids: Ids): SQL =>
  sql`${column} = any(${idArray(ids)})`;

/** An insert of the named columns from a JSON array of rows. */
export function insertFromJson(table: PgTable, keys: string[], json: string | SQLWrapper): SQL {
  const columns = Object.entries(getTableColumns(table)).filter(([key]) => keys.includes(key));
  const targets = columns.map(([, column]) => `"${toSnakeCase(column.name)}"`);
  const sources = columns.map(([key, column]) => `"${key}" ${column.getSQLType()}`);
  return sql`insert into ${table} (${sql.raw(targets.join())})
    select * from json_to_recordset(${json}::json) as given(${sql.raw(sources.join())})`;
}

/**
 * Inserts any number of rows with one parameter; Drizzle's own insert takes one per value, which is
 * slow and stops at 65,535. A column that only some rows give is null in the others.
 */
export async function insertMany<Table extends PgTable>(
  db: Queryable,
  table: Table,
  rows: Table['$inferInsert'][],
): Promise<void> {
  if (rows.length === 0) return;
  const keys = new Set(rows.flatMap((row) => Object.keys(row)));
  await db.execute(insertFromJson(table, [...keys], JSON.stringify(rows)));
}
