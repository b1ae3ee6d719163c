import { finished } from 'node:stream/promises';
import { getTableName, type Column, type Table } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { from as copyFrom } from 'pg-copy-streams';
import { connectionOf, type Transaction } from './database';

const SPECIAL = /[\\\t\n\r]/g;

/** COPY spells those four as JSON does. */
const escape = (character: string) => JSON.stringify(character).slice(1, -1);

export function copyCellOf(value: string | number | boolean | object | null) {
  if (value === null) return '\\N';
  if (typeof value === 'object') return JSON.stringify(value).replaceAll('\\', '\\\\');
  return typeof value === 'string' ? value.replace(SPECIAL, escape) : value;
}

/** For wide rows in bulk, where `insertMany` spends most of its time parsing JSON. Tabs part the cells. */
export async function copyInto(tx: Transaction, table: Table, columns: Column[], lines: Buffer) {
  if (lines.length === 0) return;
  const names = columns.map(({ name }) => toSnakeCase(name)).join();
  const copy = connectionOf(tx).query(
    copyFrom(`copy ${getTableName(table)} (${names}) from stdin`),
  );
  await finished(copy.end(lines));
}
