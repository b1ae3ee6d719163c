import { fileURLToPath } from 'node:url';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Logger, runMigrations } from 'graphile-worker';
import pg from 'pg';

// The release bundle in dist/ sits as deep as this file, so the path holds there too.
const migrationsFolder = fileURLToPath(new URL('../migrations', import.meta.url));

/** Servers that start together take turns; ending the connection frees the lock. */
export async function migrateDatabase(connectionString: string): Promise<void> {
  const client = new pg.Client({ connectionString });
  await client.connect();
  try {
    await client.query(`select pg_advisory_lock(hashtext('prumo migrations'))`);
    await migrate(drizzle(client), { migrationsFolder });
    await runMigrations({ connectionString, logger: new Logger(() => () => {}) });
  } finally {
    await client.end();
  }
}
