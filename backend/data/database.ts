import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';

export type Database = NodePgDatabase & { $client: pg.Pool };

export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];

export type Queryable = Database | Transaction;

interface PoolOptions {
  url: string;
  connections: number;
  onError: (error: Error) => void;
}

const options = { casing: 'snake_case' } as const;

export function openDatabase({ url, connections, onError }: PoolOptions): Database {
  const pool = new pg.Pool({
    connectionString: url,
    max: connections,
    connectionTimeoutMillis: 20_000,
    // An answer promises that the punch is on disk, whatever the server's default is. Compiling
    // costs our queries more than it saves.
    options: '-c synchronous_commit=on -c jit=off',
  });
  // A cut connection fails its own query. Unheard, its event would also end the process.
  pool.on('error', onError);
  pool.on('connect', (client) => client.on('error', onError));

  // Drizzle's own never gives the connection back when `begin` fails, so each cut would shrink the pool.
  const transaction: Database['transaction'] = async (work, config) => {
    const client = await pool.connect();
    return drizzle(client, options)
      .transaction(work, config)
      .finally(() => client.release());
  };
  return Object.assign(drizzle(pool, options), { transaction });
}
