import { sql } from 'drizzle-orm';
import type { Database } from '../data/database';
import { jobRunners } from '../models/jobs';
import { recordOutage } from '../services/ledger/outages';

/**
 * Call it before reporting alive. Every process reports each few seconds on the punches' connections,
 * so over a minute with no report from any of them is time in which no punch could be stored.
 */
export const noticeOutage = (db: Database) =>
  db.execute(sql`
    select graphile_worker.add_job(${recordOutage.name}, json_build_object('from', max(seen_at), 'to', now()))
    from ${jobRunners} having max(seen_at) < now() - interval '1 minute'`);
