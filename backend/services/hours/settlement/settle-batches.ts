import { setImmediate as nextTurn } from 'node:timers/promises';
import { addDays } from '@prumo/core/time/calendar';
import { isoOf } from '@prumo/core/time/zone';
import { sql } from 'drizzle-orm';
import { isAnyOf } from '../../../data/bulk';
import { loadPayCalendar } from '../../../data/closed-periods';
import type { Transaction } from '../../../data/database';
import { settlementCursors } from '../../../models/hours';
import { limitPerKey } from '../../../plumbing/limit-per-key';
import { publish } from '../../events';
import { replaceCheckpoints } from '../bank/checkpoints';
import type { CompanyNow } from '../../company-now';
import { loadTimesheets } from '../timesheets';
import { claimBacklogs, type Backlog } from './claim';
import { replacePeriodSums } from './period-sums';
import { loadFingerprints, storeDays } from './store-days';
import { workOut, type Unsettled, type WorkedOut } from './work-out';

interface Batch<Person> {
  backlogs: Backlog[];
  people: Person[];
}

const NOBODY: Batch<never> = { backlogs: [], people: [] };

async function load(
  tx: Transaction,
  company: CompanyNow,
  employeeIds: string[],
): Promise<Batch<Unsettled>> {
  const backlogs = await claimBacklogs(tx, company, employeeIds);
  if (backlogs.length === 0) return NOBODY;
  // An arrival just before midnight can belong to tomorrow's shift.
  const to = addDays(company.today, 1);
  const ranges = backlogs.map(({ employeeId, from }) => ({ employeeId, from, to }));
  const timesheets = await loadTimesheets(tx, company, ranges);
  const storedOf = await loadFingerprints(tx, backlogs);
  const people = ranges.flatMap((range) => {
    const timesheet = timesheets.get(range.employeeId);
    return timesheet ? { range, timesheet, stored: storedOf(range.employeeId) } : [];
  });
  return { backlogs, people };
}

/** Batches that shared the thread would finish together, and then all wait for PostgreSQL together. */
const inTurn = limitPerKey(1);

/** It pauses after each person, for other calls and for PostgreSQL's answers. */
async function workOutAll({ backlogs, people }: Batch<Unsettled>, company: CompanyNow) {
  const batch: Batch<WorkedOut> = { backlogs, people: [] };
  if (people.length === 0) return batch;
  await inTurn(company.companyId, async () => {
    for (const person of people) {
      batch.people.push(workOut(person, company));
      await nextTurn();
    }
  });
  return batch;
}

function moveCursors(tx: Transaction, { now }: CompanyNow, cursors: WorkedOut['cursor'][]) {
  const ids = cursors.map(({ employeeId }) => employeeId);
  return tx.execute(sql`update ${settlementCursors}
    set open_from = "openFrom", due_at = "dueAt", settled_at = ${isoOf(now)}
    from json_to_recordset(${JSON.stringify(cursors)}::json)
      as given("employeeId" uuid, "openFrom" date, "dueAt" timestamptz)
    where ${isAnyOf(settlementCursors.employeeId, ids)} and employee_id = "employeeId"`);
}

async function store(tx: Transaction, company: CompanyNow, { backlogs, people }: Batch<WorkedOut>) {
  if (people.length === 0) return;
  await storeDays(
    tx,
    people.map(({ changes }) => changes),
  );
  await moveCursors(
    tx,
    company,
    people.map(({ cursor }) => cursor),
  );
  const calendar = await loadPayCalendar(tx, company.companyId);
  await replacePeriodSums(tx, company, calendar, backlogs);
  await replaceCheckpoints(tx, company, calendar, backlogs);
  await publish(
    tx,
    'punchStrayed',
    people.flatMap(({ strays }) => strays),
  );
  await publish(
    tx,
    'dayLeftIncomplete',
    people.flatMap(({ incomplete }) => incomplete),
  );
}

/**
 * Brings these people's stored days, sums and bank checkpoints up to date. One batch is worked out
 * while PostgreSQL stores the one before it and loads the next.
 */
export async function settleBatches(
  tx: Transaction,
  company: CompanyNow,
  batches: Iterable<string[]>,
) {
  let loaded: Batch<Unsettled> = NOBODY;
  let workedOut: Batch<WorkedOut> = NOBODY;
  for (const next of [...batches, undefined]) {
    const querying: Promise<Batch<Unsettled>> = store(tx, company, workedOut).then(() =>
      next ? load(tx, company, next) : NOBODY,
    );
    // Even a failure waits for the statements, so that none of them outlives the transaction.
    const working: Promise<Batch<WorkedOut>> = workOutAll(loaded, company).finally(() => querying);
    [loaded, workedOut] = await Promise.all([querying, working]);
  }
  await store(tx, company, workedOut);
}
