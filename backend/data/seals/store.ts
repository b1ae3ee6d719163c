import { getTableColumns, sql } from 'drizzle-orm';
import { seals } from '../../models/closing';
import { copyInto, nextCopyCell } from '../copy';
import type { Transaction } from '../database';

type Seal = typeof seals.$inferInsert;

const { id, ...others } = getTableColumns(seals);
const otherKeys = Object.keys(others) as (keyof typeof others)[];

function* linesOf(rows: Iterable<Seal>) {
  for (const row of rows)
    yield `${row.id}${otherKeys.map((key) => nextCopyCell(row[key])).join('')}\n`;
}

/** Where the server has LZ4, which is several times as fast as its default, the transaction uses it. */
export const compressQuickly = (tx: Transaction) =>
  tx.execute(sql`select set_config(name, 'lz4', true) from pg_settings
    where name = 'default_toast_compression' and 'lz4' = any(enumvals)`);

export const storeSeals = (tx: Transaction, rows: Iterable<Seal>) =>
  copyInto(tx, seals, [id, ...Object.values(others)], linesOf(rows));
