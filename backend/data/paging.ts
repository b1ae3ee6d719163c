import type { Page, PageQuery, SearchQuery } from '@prumo/core/contracts/paging';
import { Refusal } from '@prumo/core/contracts/refusal';
import { and, asc, desc, eq, sql, type Column, type SQL } from 'drizzle-orm';
import { chunk } from 'es-toolkit/array/chunk';
import { WITHOUT_ACCENTS } from '../models/columns';

const UUID_LENGTH = 36;

/** Between the keys in a cursor. No name holds a line break. */
const SEPARATOR = '\n';

/** It must never be null. */
type SortKey = Column | SQL;

type Order = 'asc' | 'desc';

/**
 * Pages by the last row's sort keys and id, so a late page costs what the first does. Select
 * `cursor`, apply `where`, `orderBy` and `limit`, and give the rows to `pageOf`.
 */
export function keyset(
  query: PageQuery,
  by: SortKey | SortKey[],
  id: Column,
  order: Order = 'asc',
) {
  const keys = [by].flat();
  const columns = sql.join(keys, sql`, `);
  const after = (cursor: string) => {
    const text = Buffer.from(cursor, 'base64url').toString();
    const values = text.slice(UUID_LENGTH).split(SEPARATOR);
    if (text.length < UUID_LENGTH || values.length !== keys.length)
      throw new Refusal('malformed_request', { field: 'cursor' });
    const last = [...values, text.slice(0, UUID_LENGTH)];
    return order === 'asc'
      ? sql`(${columns}, ${id}) > ${last}`
      : sql`(${columns}, ${id}) < ${last}`;
  };
  return {
    cursor: sql<string>`${id}::text || concat_ws(${SEPARATOR}, ${columns})`,
    where: query.cursor ? after(query.cursor) : undefined,
    orderBy: [...keys, id].map(order === 'asc' ? asc : desc),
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

const FIRST_PEOPLE = 125;

/** One part is worked out while PostgreSQL loads the others. */
const PARTS_AT_ONCE = 3;

/**
 * For a list whose rows are known only once they are worked out. It goes through the people in order,
 * ever more at a time, until it has `limit` rows, so a page does not cost the whole company.
 */
export async function firstRowsOf<Person, Row>(
  people: Person[],
  limit: number,
  rowsOf: (some: Person[]) => Promise<Row[]>,
) {
  let rows: Row[] = [];
  for (let done = 0; done < people.length && rows.length < limit;) {
    const some = people.slice(done, Math.max(FIRST_PEOPLE, 4 * done));
    const parts = chunk(some, Math.max(FIRST_PEOPLE, Math.ceil(some.length / PARTS_AT_ONCE)));
    rows = rows.concat(...(await Promise.all(parts.map((part) => rowsOf(part)))));
    done += some.length;
  }
  return rows;
}

interface Sorting<Name extends string> {
  sort?: Name;
  descending?: boolean;
}

/** The keyset of a sortable list. `usual` orders it when no column is chosen, and settles ties. */
export function sortedKeyset<Name extends string>(
  query: PageQuery & Sorting<Name>,
  keys: Record<NoInfer<Name>, SortKey>,
  usual: SortKey,
  id: Column,
) {
  const chosen = query.sort ? keys[query.sort] : usual;
  return keyset(
    query,
    chosen === usual ? usual : [chosen, usual],
    id,
    query.descending ? 'desc' : 'asc',
  );
}

/** Whether a folded column holds the search text, whatever its case and accents. */
export const contains = (folded: Column | SQL, search: string | null | undefined) =>
  search
    ? sql`strpos(${folded}, lower(translate(${search}, ${sql.raw(WITHOUT_ACCENTS)}))) > 0`
    : undefined;

type NamedTable = Record<'id' | 'companyId' | 'foldedName' | 'active', Column>;

/** The keyset of an admin list: one company's records, searched, by name or by one of `keys`. */
export function keysetByName(
  table: NamedTable,
  companyId: string,
  query: SearchQuery & Sorting<string>,
  keys: Record<string, SortKey> = {},
) {
  const page = sortedKeyset(query, { ...keys, name: table.foldedName }, table.foldedName, table.id);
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
