import { sql } from 'drizzle-orm';
import type { Job } from '../services/job-queue';

/**
 * The queue itself waits four hours before it frees the jobs of a process that was killed. Every
 * job here is safe to run twice, so they can be freed much sooner.
 */
export const releaseAbandonedJobs: Job = {
  name: 'release-abandoned-jobs',
  schedule: '*/5 * * * *',
  async run({ db }) {
    await db.execute(sql`select graphile_worker.force_unlock_workers(array(
      select distinct locked_by from graphile_worker.jobs
      where locked_at < now() - interval '10 minutes'))`);
  },
};
