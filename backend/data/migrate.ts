import { fileURLToPath } from 'node:url';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { noop } from 'es-toolkit/function/noop';
import { Logger, runMigrations } from 'graphile-worker';
import pg from 'pg';
import { StartupError } from '../settings';

// The release bundle in dist/ sits as deep as this file, so the path holds there too.
const migrationsFolder = fileURLToPath(new URL('../migrations', import.meta.url));

function explainToOperator({ message, code }: NodeJS.ErrnoException): never {
  const advice = /SSL|certificate/.test(message)
    ? ' Name a private authority with sslrootcert=FILE, or do without TLS with sslmode=disable.'
    : '';
  throw new StartupError(`DATABASE_URL: Cannot connect (${message || code}).${advice}`);
}

/** Servers that start together take turns; ending the connection frees the lock. */
export async function migrateDatabase(connectionString: string): Promise<void> {
  // A pool that the queue opens for itself has no error listener while it closes.
  const pgPool = new pg.Pool({ connectionString })
    .on('error', noop)
    .on('connect', (client) => client.on('error', noop));
  const client = await pgPool.connect().catch(explainToOperator);
  try {
    await client.query(`select pg_advisory_lock(hashtext('prumo migrations'))`);
    await migrate(drizzle(client), { migrationsFolder });
    await runMigrations({ pgPool, logger: new Logger(() => noop) });
  } finally {
    client.release();
    await pgPool.end();
  }
}
