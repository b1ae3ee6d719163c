import type { Page, PageQuery, SearchQuery } from '@prumo/core/contracts/paging';
import { Refusal } from '@prumo/core/contracts/refusal';
import { and, asc, desc, eq, sql, type Column, type SQL } from 'drizzle-orm';
import { WITHOUT_ACCENTS } from '../models/columns';

const UUID_LENGTH = 36;

/**
 * Pages by the last row's sort key and id, so a late page costs what the first does. Select
 * `cursor`, apply `where`, `orderBy` and `limit`, and give the rows to `pageOf`.
 */
export function keyset(
  query: PageQuery,
  key: Column | SQL,
  id: Column,
  order: 'asc' | 'desc' = 'asc',
) {
  const sort = order === 'asc' ? asc : desc;
  const after = (cursor: string) => {
    const text = Buffer.from(cursor, 'base64url').toString();
    if (text.length < UUID_LENGTH) throw new Refusal('malformed_request', { field: 'cursor' });
    const last = sql`(${text.slice(UUID_LENGTH)}, ${text.slice(0, UUID_LENGTH)})`;
    return order === 'asc' ? sql`(${key}, ${id}) > ${last}` : sql`(${key}, ${id}) < ${last}`;
  };
  return {
    cursor: sql<string>`${id}::text || (${key})::text`,
    where: query.cursor ? after(query.cursor) : undefined,
    orderBy: [sort(key), sort(id)],
    limit: query.limit + 1,
    pageOf<Row extends { cursor: string }>(rows: Row[]): Page<Row> {
      const last = rows.length > query.limit ? rows[query.limit - 1] : undefined;
      return {
        items: rows.slice(0, query.limit),
        nextCursor: last ? Buffer.from(last.cursor).toString('base64url') : null,
      };
    },
  };
}

/** Whether a folded column holds the search text, whatever its case and accents. */
export const contains = (folded: Column | SQL, search: string | null | undefined) =>
  search
    ? sql`strpos(${folded}, lower(translate(${search}, ${sql.raw(WITHOUT_ACCENTS)}))) > 0`
    : undefined;

type NamedTable = Record<'id' | 'companyId' | 'foldedName' | 'active', Column>;

/** The keyset of an admin list: one company's records by name, searched and filtered. */
export function keysetByName(table: NamedTable, companyId: string, query: SearchQuery) {
  const page = keyset(query, table.foldedName, table.id);
  const where = and(
    eq(table.companyId, companyId),
    query.active === undefined ? undefined : eq(table.active, query.active),
    contains(table.foldedName, query.search),
    page.where,
  );
  return { ...page, where };
}

/** In place of a keyset's `cursor`, when a list's query reads one record. */
export const NO_CURSOR = sql<string>`''`;
