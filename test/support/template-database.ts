import { randomBytes } from 'node:crypto';
import { migrateDatabase } from '@prumo/backend/data/migrate';
import { dropDatabase, ensureDatabase, urlOfDatabase } from '@prumo/dev/server/databases';

const freshName = () => `prumo_test_${randomBytes(6).toString('hex')}`;

/** Global set-up: migrates one database, which every test server then copies. */
export default async function prepareTemplate() {
  const name = freshName();
  await ensureDatabase(name);
  await migrateDatabase(urlOfDatabase(name));
  process.env.TEMPLATE_DATABASE = name;
  return () => dropDatabase(name);
}

export async function createThrowawayDatabase({ migrated = true } = {}) {
  const name = freshName();
  await ensureDatabase(name, migrated ? process.env.TEMPLATE_DATABASE : undefined);
  return { url: urlOfDatabase(name), drop: () => dropDatabase(name) };
}
