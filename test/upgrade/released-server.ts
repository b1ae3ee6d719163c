import { readFile } from 'node:fs/promises';
import { migrateDatabase } from '@prumo/backend/data/migrate';
import { ApiClient } from '@prumo/dev/server/api-client';
import { Logger, runMigrations } from 'graphile-worker';
import pg from 'pg';
import { afterAll } from 'vitest';
import { PASSWORD } from '../support/company';
import { createThrowawayDatabase } from '../support/template-database';
import { useServer } from '../support/use-server';

export const readFixture = (name) => readFile(new URL(`format-1/${name}`, import.meta.url), 'utf8');

/** Today's server on the first release's database, at the time when that release last answered. */
export async function useUpgradedServer(beforeUpgrade = '') {
  const { url, drop } = await createThrowawayDatabase({ migrated: false });
  afterAll(drop);
  await runMigrations({ connectionString: url, logger: new Logger(() => () => {}) });
  const client = new pg.Client(url);
  await client.connect();
  await client.query((await readFixture('server.sql')) + beforeUpgrade).finally(() => client.end());
  await migrateDatabase(url);

  const server = await useServer({ now: '2027-04-05 10:00', environment: { DATABASE_URL: url } });
  async function signIn(email) {
    const credentials = { email, password: PASSWORD };
    const tokens = await server.anonymous.post('/auth/login', credentials);
    return new ApiClient(server.origin, tokens, credentials);
  }
  return { server, signIn };
}
