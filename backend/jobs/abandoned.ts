import { sql } from 'drizzle-orm';
import type { Database } from '../data/database';
import { jobRunners } from '../models/jobs';

export async function reportAlive(db: Database, runnerIds: string[]) {
  if (runnerIds.length === 0) return;
  const seenAt = sql`now()`;
  await db
    .insert(jobRunners)
    .values(runnerIds.map((id) => ({ id, seenAt })))
    .onConflictDoUpdate({ target: jobRunners.id, set: { seenAt } });
}

/**
 * Frees the jobs of runners that have not reported for a minute. The queue itself would wait four
 * hours. A job may take any time while its runner lives.
 */
export async function freeAbandonedJobs(db: Database) {
  const aMinuteAgo = sql`now() - interval '1 minute'`;
  await db.execute(sql`delete from ${jobRunners} where seen_at < ${aMinuteAgo}`);
  await db.execute(sql`select graphile_worker.force_unlock_workers(array_agg(distinct locked_by))
    from graphile_worker.jobs
    where locked_at < ${aMinuteAgo} and locked_by not in (select id from ${jobRunners})
    having count(*) > 0`);
}
