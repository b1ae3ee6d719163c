import type { Instant } from '@prumo/core/time/units';
import { sql } from 'drizzle-orm';
import type { Queryable } from './database';
import { onlyRow } from './errors';

/** PostgreSQL's clock, the one that all processes share. */
export async function readDatabaseTime(db: Queryable): Promise<Instant> {
  const { rows } = await db.execute<{ now: number }>(
    sql`select round(date_part('epoch', clock_timestamp()) * 1000) as now`,
  );
  return onlyRow(rows).now;
}
