import pg from 'pg';

export const databaseUrl =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/prumo_dev';

export const databaseName = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));

/** Another database on the same server. */
export function urlOfDatabase(name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

export class PostgresUnreachable extends Error {
  constructor(cause: unknown) {
    const { host } = new URL(databaseUrl);
    const reason = cause instanceof pg.DatabaseError ? cause.message : 'no answer';
    super(
      `Could not reach PostgreSQL at ${host} (${reason}).\n` +
        'Start it, or set DATABASE_URL to postgres://user:password@host:port/prumo_dev.',
    );
  }
}

async function onServer<Result>(work: (client: pg.Client) => Promise<Result>): Promise<Result> {
  const client = new pg.Client({
    connectionString: urlOfDatabase('postgres'),
    connectionTimeoutMillis: 10_000,
  });
  await client.connect().catch((error: unknown) => {
    throw new PostgresUnreachable(error);
  });
  return work(client).finally(() => client.end());
}

export const hasDatabase = (name: string) =>
  onServer(async (client) => {
    const { rowCount } = await client.query('select from pg_database where datname = $1', [name]);
    return rowCount === 1;
  });

export async function ensureDatabase(name: string, template = 'template0') {
  if (await hasDatabase(name)) return;
  const [target, source] = [name, template].map((text) => pg.escapeIdentifier(text));
  await onServer((client) =>
    client.query(`create database ${target} template ${source} encoding 'UTF8'`),
  );
}

export const dropDatabase = (name: string) =>
  onServer(async (client) => {
    await client.query(`drop database if exists ${pg.escapeIdentifier(name)} with (force)`);
  });
