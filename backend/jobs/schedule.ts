import { Cron } from 'croner';
import { sql } from 'drizzle-orm';
import type { Database } from '../data/database';
import { readDatabaseTime } from '../data/database-time';
import { jobSchedule } from '../models/jobs';
import type { Job } from '../services/job-queue';

/**
 * Queues each scheduled job whose time has come since it was last queued, however long ago that
 * was. The queue's own cron follows the process's clock, and after a jump ahead it waits for that
 * date to come again.
 */
export async function queueDueJobs(db: Database, jobs: Job[]) {
  const now = new Date(await readDatabaseTime(db));
  const latestRuns = jobs.flatMap(({ name, schedule, priority, oneAtATime }) => {
    if (!schedule) return [];
    const [at] = new Cron(schedule, { utcOffset: 0 }).previousRuns(1, now);
    return { name, at, priority, queue: oneAtATime && name };
  });
  await db.execute(sql`
    with latest as (select * from json_to_recordset(${JSON.stringify(latestRuns)}::json)
        as latest(name text, at timestamptz, priority int, queue text)),
      first_seen as (insert into ${jobSchedule} select name, at from latest
        where name not in (select name from ${jobSchedule}) on conflict do nothing),
      due as (update ${jobSchedule} set due_at = at from latest
        where latest.name = ${jobSchedule.name} and (due_at < at or due_at > clock_timestamp())
        returning latest.*)
    select graphile_worker.add_job(name, job_key => name, priority => priority, queue_name => queue)
    from due`);
}
