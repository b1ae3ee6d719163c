import { Refusal } from '@prumo/core/contracts/refusal';
import { createBatcher, type Waiting } from '../../data/batching';
import type { Queryable } from '../../data/database';
import { databaseErrorOf } from '../../data/errors';
import type { Actor } from '../actor';
import { perServer, type Context } from '../context';
import { jobsFor } from '../events';
import { companyAt, type CompanyNow } from '../company-now';
import type { Arrival } from './arrival';
import { storeBatch } from './batch-statements';
import { lockHead } from './chain';
import { decideBatch, type NewPunch, type Outcome } from './decide-batch';
import { readFindings, readOlderThanFence } from './findings';

type Company = Pick<Actor, 'companyId' | 'zone'>;

/** A third of a punch's columns are null, and `JSON.stringify` is slow over a date. */
function compactRow(punch: Record<string, unknown>) {
  const row: Record<string, unknown> = {};
  for (const column in punch) {
    const value = punch[column];
    if (value !== null) row[column] = value instanceof Date ? value.toISOString() : value;
  }
  return row;
}

function rowsToStore(entered: NewPunch[]) {
  const recorded = entered.map(({ punch, hasEmail, events }) => ({
    punchId: punch.id,
    hasEmail,
    delayed: events.includes('offline') || punch.lostReceipts !== null,
    restored: punch.lostReceipts !== null,
  }));
  return {
    punches: JSON.stringify(entered.map(({ punch }) => compactRow(punch))),
    evidence: JSON.stringify(entered.flatMap(({ evidence }) => evidence ?? [])),
    jobs: JSON.stringify(jobsFor('punchRecorded', recorded)),
  };
}

const isFencedOut = (outcome: Outcome | undefined) =>
  outcome instanceof Refusal && outcome.code === 'outside_allowed_area';

/** Gives nothing when someone else appended between its read and its write. */
async function tryBatch(db: Queryable, companyNow: CompanyNow, arrivals: Arrival[]) {
  const { companyId, zone } = companyNow;
  const { head: readHead, findings } = await readFindings(db, companyNow, arrivals);
  const read = { companyId, zone, readNsr: readHead.nsr, readSequence: readHead.sequence };
  let head = { ...readHead };
  let outcomes = decideBatch(head, arrivals, findings);

  const fencedOut = arrivals.filter((_, index) => isFencedOut(outcomes[index]));
  const olderThanFence = await readOlderThanFence(db, fencedOut);
  if (olderThanFence.size > 0) {
    head = { ...readHead };
    outcomes = decideBatch(head, arrivals, { ...findings, olderThanFence });
  }

  const entered = outcomes.filter(
    (outcome): outcome is NewPunch => outcome !== 'known' && !(outcome instanceof Refusal),
  );
  if (entered.length === 0) return outcomes;
  const [stored] = await storeBatch(db, { ...read, ...head, ...rowsToStore(entered) });
  return stored && outcomes;
}

/** The first try takes no lock, which saves three statements. The second cannot be overtaken. */
async function commitBatch({ punchDb, clock }: Context, company: Company, arrivals: Arrival[]) {
  const companyNow = companyAt(company.companyId, company.zone, clock.now());
  const outcomes =
    (await tryBatch(punchDb, companyNow, arrivals)) ??
    (await punchDb.transaction(async (tx) => {
      await lockHead(tx, company.companyId);
      return tryBatch(tx, companyNow, arrivals);
    }));
  if (!outcomes) throw new Error('The ledger’s head moved under its lock');
  return outcomes;
}

/** SQLSTATE classes 22 and 23: a value or a constraint, so the fault is in one row. */
const isFaultOfOneRow = (error: unknown) => /^2[23]/.test(databaseErrorOf(error)?.code ?? '');

async function answerBatch(context: Context, company: Company, batch: Waiting<Arrival, Outcome>[]) {
  try {
    const outcomes = await commitBatch(
      context,
      company,
      batch.map(({ item }) => item),
    );
    const answer = () => outcomes.forEach((outcome, index) => batch[index]?.resolve(outcome));
    // Behind the next batch's own wait for the turn's end, so that it is read while these are answered.
    process.nextTick(() => setImmediate(answer));
  } catch (error) {
    if (batch.length > 1 && isFaultOfOneRow(error)) {
      for (const entry of batch) await answerBatch(context, company, [entry]);
    } else {
      batch.forEach((entry) => entry.reject(error));
    }
  }
}

const writersOf = perServer(() => new Map<string, (arrival: Arrival) => Promise<Outcome>>());

/**
 * Answers once the punch is on disk. A ledger takes one commit at a time, so punches that arrive
 * meanwhile share the next one instead of queueing for a commit each.
 */
export function submitToLedger(context: Context, arrival: Arrival): Promise<Outcome> {
  const { companyId, zone } = arrival.actor;
  const writers = writersOf(context);
  let write = writers.get(companyId);
  if (!write) {
    write = createBatcher((batch) => answerBatch(context, { companyId, zone }, batch));
    writers.set(companyId, write);
  }
  return write(arrival);
}
