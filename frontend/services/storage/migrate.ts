import type { DeviceDatabase } from './database';
import { migrations } from './migrations/index';

/** Runs the scripts that this device has not seen. Each takes effect wholly or not at all. */
export async function migrate(database: DeviceDatabase, scripts = migrations): Promise<void> {
  const [row] = await database.all<{ user_version: number }>('pragma user_version');
  const applied = row?.user_version ?? 0;
  for (const [index, script] of scripts.entries()) {
    if (index < applied) continue;
    await database.transaction((tx) => tx.exec(`${script}; pragma user_version = ${index + 1}`));
  }
}
