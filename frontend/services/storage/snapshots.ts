import type { Sql } from './database';

/** A snapshot is the server's last answer to something that a screen must also show offline. */
export async function readSnapshot<Value>(database: Sql, owner: string, name: string) {
  const [row] = await database.all<{ json: string }>(
    'select json from snapshots where owner = ? and name = ?',
    [owner, name],
  );
  return row ? (JSON.parse(row.json) as Value) : null;
}

export const writeSnapshot = (database: Sql, owner: string, name: string, value: unknown) =>
  database.run('insert or replace into snapshots values (?, ?, ?)', [
    owner,
    name,
    JSON.stringify(value),
  ]);

export const clearSnapshots = (database: Sql, owner: string) =>
  database.run('delete from snapshots where owner = ?', [owner]);
