import { openDatabaseAsync } from 'expo-sqlite';
import { claimStorage } from './claim-storage';
import { databaseOn, type DeviceDatabase } from './database';
import { migrate } from './migrate';
import { storageState } from './storage-state';

/**
 * The write-ahead log makes a commit several times quicker, and in a browser it needs the exclusive
 * lock first. `full` has each commit reach the disk, so a flat battery costs no confirmed punch.
 */
const SETTINGS =
  'pragma locking_mode = exclusive; pragma journal_mode = wal; pragma synchronous = full';

async function open(): Promise<DeviceDatabase> {
  try {
    await claimStorage();
    const sqlite = await openDatabaseAsync('prumo.db');
    await sqlite.execAsync(SETTINGS);
    const database = databaseOn({
      all: (statement, params = []) => sqlite.getAllAsync(statement, params),
      run: (statement, params = []) => sqlite.runAsync(statement, params),
      exec: (script) => sqlite.execAsync(script),
    });
    await migrate(database);
    storageState.setState('open');
    return database;
  } catch (error) {
    storageState.setState('unavailable');
    throw error;
  }
}

let opening: Promise<DeviceDatabase> | undefined;

/** The one connection. In a second browser tab this stays pending until the first tab closes. */
export const deviceDatabase = () => (opening ??= open());
