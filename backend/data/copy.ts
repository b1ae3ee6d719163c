import { finished } from 'node:stream/promises';
import { getTableName, type Column, type Table } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { from as copyFrom } from 'pg-copy-streams';
import { connectionOf, type Transaction } from './database';

const SPECIAL = /[\\\t\n\r]/g;

function cellOf(value: unknown) {
  if (value === null) return '\\N';
  if (typeof value === 'number' || typeof value === 'boolean') return value;
  const text = typeof value === 'string' ? value : JSON.stringify(value);
  // COPY spells these four as JSON does.
  return text.replace(SPECIAL, (character) => JSON.stringify(character).slice(1, -1));
}

export const copyLineOf = (values: unknown[]) => `${values.map(cellOf).join('\t')}\n`;

/** For wide rows in bulk, where `insertMany` spends most of its time parsing JSON. */
export async function copyInto(tx: Transaction, table: Table, columns: Column[], lines: string) {
  if (!lines) return;
  const names = columns.map(({ name }) => toSnakeCase(name)).join();
  const copy = connectionOf(tx).query(
    copyFrom(`copy ${getTableName(table)} (${names}) from stdin`),
  );
  await finished(copy.end(lines));
}
