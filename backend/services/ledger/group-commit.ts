import { Refusal } from '@prumo/core/contracts/refusal';
import { isoOf, localDateOf } from '@prumo/core/time/zone';
import { createBatcher, type Waiting } from '../../data/batching';
import { databaseErrorOf, onlyRow } from '../../data/errors';
import { readThenWrite } from '../../data/prepared';
import type { Actor } from '../actor';
import { reportClosedPeriodPunches } from '../closing/closed-period-punches';
import { perServer, type Context } from '../context';
import { jobSpecsOf, type Job } from '../job-queue';
import { mailReceipts } from '../receipts/mail-receipts';
import { lockHead, lookUpFacts, storeBatch } from './batch-statements';
import { decideBatch, type Arrival, type NewPunch, type Outcome } from './decide-batch';

type Company = Pick<Actor, 'companyId' | 'zone'>;

/** One job for the batch: a job for each punch costs a third of the throughput. */
const jobFor = (job: Job<{ punchIds: string[] }>, rows: NewPunch[]) =>
  rows.length > 0 ? jobSpecsOf(job, [{ punchIds: rows.map(({ punch }) => punch.id) }]) : [];

function rowsToStore({ companyId, zone }: Company, entered: NewPunch[]) {
  const staleMarks = entered.map(({ punch }) => ({
    companyId,
    employeeId: punch.employeeId,
    from: localDateOf(punch.at.getTime(), zone),
  }));
  const withEmail = entered.filter(({ hasEmail }) => hasEmail);
  const delayed = entered.filter(({ events }) => events.includes('offline'));
  return {
    punches: JSON.stringify(entered.map(({ punch }) => punch)),
    evidence: JSON.stringify(entered.flatMap(({ evidence }) => evidence ?? [])),
    staleMarks: JSON.stringify(staleMarks),
    jobs: JSON.stringify([
      ...jobFor(mailReceipts, withEmail),
      ...jobFor(reportClosedPeriodPunches, delayed),
    ]),
  };
}

function commitBatch({ punchDb }: Context, company: Company, arrivals: Arrival[]) {
  const { companyId, zone } = company;
  const questions = arrivals.map(({ actor, draft, employeeId, at }, index) => ({
    index,
    id: draft.id,
    employeeId,
    accountId: actor.accountId,
    photoFileId: draft.photoFileId,
    at: isoOf(at),
    date: localDateOf(at, zone),
  }));
  // The facts are a statement of their own, so that they see what the lock's last holder committed.
  const askForFacts = lookUpFacts({ companyId, arrivals: JSON.stringify(questions) });
  return readThenWrite(punchDb, [lockHead({ companyId }), askForFacts], (heads, facts) => {
    const head = onlyRow(heads);
    const outcomes = decideBatch(head, arrivals, facts);
    const entered = outcomes.filter(
      (outcome): outcome is NewPunch => outcome !== 'known' && !(outcome instanceof Refusal),
    );
    const store = storeBatch({ companyId, ...head, ...rowsToStore(company, entered) });
    return { result: outcomes, writes: entered.length > 0 ? [store] : [] };
  });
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
    outcomes.forEach((outcome, index) => batch[index]?.resolve(outcome));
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
 * Answers once the punch is on disk. The head's lock is held through each commit, so punches that
 * arrive meanwhile share the next one instead of queueing for a commit each.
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
