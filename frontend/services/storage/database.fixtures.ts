import sqlite from 'node-sqlite3-wasm';
import { databaseOn } from './database';
import { migrate } from './migrate';
import { migrations } from './migrations/index';

/** The device's database on a real SQLite in Node. Give a path to open it again after `close`. */
export async function openTestDatabase(path = ':memory:', scripts = migrations) {
  const connection = new sqlite.Database(path);
  const database = databaseOn({
    all: async (statement, params) => connection.all(statement, params) as never[],
    run: async (statement, params) => connection.run(statement, params),
    exec: async (script) => connection.exec(script),
  });
  await migrate(database, scripts);
  return { ...database, close: () => connection.close() };
}
