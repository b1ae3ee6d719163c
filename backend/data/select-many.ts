import { sql, type Column, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { PgSelectBuilder, SelectedFieldsFlat } from 'drizzle-orm/pg-core';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';
import type { Queryable } from './database';
import { onlyRow } from './errors';

/**
 * `db.select(fields)` for thousands of rows. Each column comes as one JSON list, which is read several
 * times faster than cell by cell. So no field can be one that JSON spells otherwise, such as a moment.
 */
export async function selectMany<Fields extends SelectedFieldsFlat & Record<string, Column | SQL>>(
  db: Queryable,
  fields: Fields,
  complete: (select: PgSelectBuilder<Fields>) => SQLWrapper,
) {
  const names = Object.keys(fields).map((name) => sql.identifier(name));
  const lists = names.map((name) => sql`coalesce(json_agg(${name}), '[]') as ${name}`);
  const { rows } = await db.execute<Record<string, unknown[]>>(sql`
    select ${sql.join(lists, sql`, `)}
    from (${complete(db.select(fields)).getSQL()}) selected(${sql.join(names, sql`, `)})`);

  const selected: Record<string, unknown>[] = [];
  for (const [name, list] of Object.entries(onlyRow(rows))) {
    list.forEach((value, index) => ((selected[index] ??= {})[name] = value));
  }
  return selected as SelectResultFields<Fields>[];
}
