import type { Sql, SqlValue } from '../storage/database';
import type { FileContent } from '../storage/file-content';
import type { ItemKind, ItemState, OutboxCounts, OutboxItem } from './items';

type JsonColumn = 'payload' | 'lastError' | 'answer';
type Row = Omit<OutboxItem, JsonColumn> & Record<JsonColumn, string | null>;

const parse = (json: string | null): unknown => JSON.parse(json ?? 'null');

async function select<Kind extends ItemKind>(sql: Sql, clauses: string, params: SqlValue[]) {
  const rows = await sql.all<Row>(
    `select seq, id, kind, state, record_id as recordId, at, payload, attempts,
       last_error as lastError, answer
     from outbox_items ${clauses}`,
    params,
  );
  return rows.map((row) => ({
    ...row,
    payload: parse(row.payload),
    lastError: parse(row.lastError),
    answer: parse(row.answer),
  })) as OutboxItem<Kind>[];
}

export async function findItem(sql: Sql, owner: string, id: string): Promise<OutboxItem | null> {
  const [item] = await select(sql, 'where id = ? and owner = ?', [id, owner]);
  return item ?? null;
}

/** Oldest first. */
export const listItems = <Kind extends ItemKind>(
  sql: Sql,
  owner: string,
  kind: Kind,
  states: readonly ItemState[],
  limit: number,
  afterSeq = 0,
) =>
  select<Kind>(
    sql,
    `where owner = ? and kind = ? and state in (${states.map(() => '?').join()}) and seq > ?
     order by seq limit ?`,
    [owner, kind, ...states, afterSeq, limit],
  );

export async function readContent(sql: Sql, id: string): Promise<FileContent | null> {
  const [content] = await sql.all<FileContent>(
    'select content_type as contentType, base64 from outbox_files where id = ?',
    [id],
  );
  return content ?? null;
}

const waitingCountOf: Record<ItemKind, keyof OutboxCounts> = {
  punch: 'waitingPunches',
  request: 'waitingRequests',
  photo: 'waitingFiles',
  document: 'waitingFiles',
};

export async function countItems(sql: Sql, owner: string): Promise<OutboxCounts> {
  const rows = await sql.all<{ kind: ItemKind; state: ItemState; count: number }>(
    `select kind, state, count(*) as count from outbox_items
     where owner = ? and kind in ('punch', 'photo', 'request', 'document')
       and state in ('held', 'waiting', 'refused')
     group by kind, state`,
    [owner],
  );
  const counts = { waitingPunches: 0, waitingRequests: 0, waitingFiles: 0, refused: 0 };
  for (const { kind, state, count } of rows) {
    counts[state === 'refused' ? 'refused' : waitingCountOf[kind]] += count;
  }
  return counts;
}
