import { LOOKBACK_DAYS } from '@prumo/core/rules/hours/day/warnings';
import { daysBetween, LATEST_DATE } from '@prumo/core/time/calendar';
import { partition } from 'es-toolkit/array/partition';
import { isPooled, type Queryable, type Transaction } from '../../../data/database';
import { limitPerKey } from '../../../plumbing/limit-per-key';
import type { CompanyNow } from '../../company-now';
import type { Settled } from '../settled-days';
import { findBacklogs, type Backlog } from './claim';
import { settleBatches } from './settle-batches';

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

/** Runs that many batches of one company at once, however many callers ask. */
function lanes(count: number) {
  const inTurn = limitPerKey(count);
  return (db: Queryable, company: CompanyNow, backlogs: Backlog[]) => {
    const batches = batchesOf(backlogs, company);
    async function drain() {
      for (const batch of batches) {
        await inTurn(company.companyId, () =>
          db.transaction((tx) => settleBatches(tx, company, [batch])),
        );
      }
    }
    return Promise.all(Array.from({ length: count }, drain));
  };
}

/** One batch is computed while PostgreSQL loads a second and stores a third. */
const settleRecent = lanes(3);

/** Years of days take minutes, so the thread is left to other companies while PostgreSQL works. */
const settleHistory = lanes(1);

const MOST_RECENT_DAYS = 400;

async function settleAll(db: Queryable, company: CompanyNow, backlogs: Backlog[]) {
  if (isPooled(db)) {
    const isRecent = ({ from }: Backlog) => daysBetween(from, company.today) <= MOST_RECENT_DAYS;
    const [recent, history] = partition(backlogs, isRecent);
    await settleRecent(db, company, recent);
    await settleHistory(db, company, history);
    return;
  }
  // A transaction takes no turn, since those ahead of it may be waiting for its locks.
  const settle = (tx: Transaction) => settleBatches(tx, company, batchesOf(backlogs, company));
  await ('$client' in db ? db.transaction(settle) : settle(db));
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
  if (needed.length > 0) await settleAll(db, company, needed);
  return db as Settled<Db>;
}
