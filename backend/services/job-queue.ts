import { sql, type SQLWrapper } from 'drizzle-orm';
import type { Queryable } from '../data/database';
import type { Context } from './context';

/** Work done after the answer. A job that throws is tried again, with growing pauses, for days. */
export interface Job<Payload = unknown> {
  /** Stored with each queued job, so it must outlive releases. */
  name: string;
  /** A cron expression, in UTC, for a job that runs by itself. Missed runs are made up by one. */
  schedule?: string;
  /** For a scheduled job that can outlast its interval, and would then take every worker. */
  oneAtATime?: true;
  /** For long work. Jobs of one lane wait for each other in the queue, where they hold no worker. */
  laneOf?(payload: Payload): number;
  /** Lower runs first. An invite should not wait behind a morning's receipts. */
  priority?: number;
  run(context: Context, payload: Payload): Promise<void>;
}

/** A job without its work, for a caller that the work itself calls. */
export type NamedJob<Payload> = Pick<Job, 'name'> & Partial<Job<Payload>>;

const LAST_PRIORITY = 32_767;

/** Each job ranks one step behind the one before it, so that a large batch holds up no small one. */
export const jobSpecsOf = <Payload>(job: NamedJob<Payload>, payloads: Payload[]) =>
  payloads.map((payload, place) => ({
    identifier: job.name,
    priority: Math.min((job.priority ?? 0) + place, LAST_PRIORITY),
    queue_name: job.laneOf && `${job.name}-${job.laneOf(payload)}`,
    payload,
  }));

/** `specs` is the JSON of `jobSpecsOf`, or a placeholder for it. */
export const addJobs = (specs: string | SQLWrapper) =>
  sql`select count(*) from graphile_worker.add_jobs(
    array(select json_populate_recordset(null::graphile_worker.job_spec, ${specs}::json)))`;

/** Inside a transaction, the jobs exist exactly if the change that asked for them does. */
export async function enqueue<Payload>(db: Queryable, job: NamedJob<Payload>, payloads: Payload[]) {
  if (payloads.length > 0) await db.execute(addJobs(JSON.stringify(jobSpecsOf(job, payloads))));
}
