import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { getTableName, type Column, type Table } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { from as copyFrom } from 'pg-copy-streams';
import { connectionOf, type Transaction } from './database';

const SPECIAL = /[\\\t\n\r]/g;

/** COPY spells those four as JSON does. */
const escape = (character: string) => JSON.stringify(character).slice(1, -1);

type Cell = string | number | boolean | object | null;

/** With the tab before it. Most cells are one of a few constants, which cost nothing to spell. */
export function nextCopyCell(value: Cell) {
  if (typeof value === 'number') return value === 0 ? '\t0' : `\t${value}`;
  if (typeof value === 'boolean') return value ? '\tt' : '\tf';
  if (typeof value === 'string') return `\t${value.replace(SPECIAL, escape)}`;
  if (value === null) return '\t\\N';
  if (Array.isArray(value) && value.length === 0) return '\t[]';
  return `\t${JSON.stringify(value).replaceAll('\\', '\\\\')}`;
}

/**
 * For wide rows in bulk, where `insertMany` spends most of its time parsing JSON. Given a generator,
 * PostgreSQL stores each line while the next is made.
 */
export async function copyInto(
  tx: Transaction,
  table: Table,
  columns: Column[],
  lines: Buffer | Generator<string>,
) {
  if ('length' in lines && lines.length === 0) return;
  const names = columns.map(({ name }) => toSnakeCase(name)).join();
  const copy = connectionOf(tx).query(
    copyFrom(`copy ${getTableName(table)} (${names}) from stdin`),
  );
  await pipeline(Readable.from(lines), copy);
}
