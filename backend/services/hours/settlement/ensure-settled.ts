import { LOOKBACK_DAYS } from '@prumo/core/rules/hours/day/warnings';
import { daysBetween, LATEST_DATE } from '@prumo/core/time/calendar';
import type { Queryable } from '../../../data/database';
import type { CompanyNow } from '../../company-now';
import type { Settled } from '../settled-days';
import { findBacklogs, type Backlog } from './claim';
import { settleBatch } from './settle-batch';

/** Bounds both memory and how long a batch keeps other calls waiting. */
const DAYS_PER_BATCH = 2000;

function* batchesOf(backlogs: Backlog[], { today }: CompanyNow) {
  let employeeIds: string[] = [];
  let days = 0;
  for (const { employeeId, from } of backlogs) {
    employeeIds.push(employeeId);
    days += daysBetween(from, today) + LOOKBACK_DAYS;
    if (days < DAYS_PER_BATCH) continue;
    yield employeeIds;
    [employeeIds, days] = [[], 0];
  }
  if (employeeIds.length > 0) yield employeeIds;
}

async function settleAll(db: Queryable, company: CompanyNow, batches: Generator<string[]>) {
  if (!('$client' in db)) {
    for (const batch of batches) await settleBatch(db, company, batch);
    return;
  }
  const drain = async () => {
    for (const batch of batches) await db.transaction((tx) => settleBatch(tx, company, batch));
  };
  // One batch is computed while PostgreSQL loads a second and stores a third.
  await Promise.all([drain(), drain(), drain()]);
}

/**
 * Afterwards the stored days of these people, or of the whole company, reflect every change
 * committed before the call. With nothing out of date it costs one query. It can run inside the
 * caller's transaction. A reader of the past gives `through`, and is spared today's punches.
 */
export async function ensureSettled<Db extends Queryable>(
  db: Db,
  company: CompanyNow,
  employeeIds?: readonly string[],
  through = LATEST_DATE,
) {
  const backlogs = await findBacklogs(db, company, employeeIds);
  const needed = backlogs.filter(({ staleFrom }) => staleFrom <= through);
  await settleAll(db, company, batchesOf(needed, company));
  return db as Settled<Db>;
}
