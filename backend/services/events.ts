import type { RequestStatus } from '@prumo/core/contracts/requests/requests';
import type { DateRange, LocalDate, LocalTime, Month } from '@prumo/core/time/units';
import type { Transaction } from '../data/database';
import { addJobs, jobSpecsOf, type Job } from './job-queue';

type PersonsMonth = DateRange & { employeeId: string; month: Month; sealId: string };

/** What writers publish, and what they say of each occurrence. */
interface Events {
  punchRecorded: { punchId: string; hasEmail: boolean; delayed: boolean; restored: boolean };
  /** It came in a clock's file, dated in or beside a closed month. */
  punchImportedLate: { punchId: string };
  /** A change to an open day handed its punch to the closed day beside it. */
  punchStrayed: { punchId: string };
  requestDecided: { requestId: string; decision: Exclude<RequestStatus, 'pending'> };
  leaveShortened: { requestId: string };
  /** It was approved, rejected, moved or called off. */
  vacationDecided: { vacationId: string };
  plansChanged: { companyId: string; plans: { employeeId: string; date: LocalDate }[] };
  /** A day off, swap or cover was asked for, answered, decided or withdrawn. */
  planRequestMoved: { requestId: string };
  /** They were given another shift, or the times of theirs were edited. */
  shiftChanged: { companyId: string; employeeIds: string[]; from: LocalDate };
  /** Of recent days only, and again each time that one is settled. */
  dayLeftIncomplete: { employeeId: string; date: LocalDate; missingTime: LocalTime | null };
  dayQuestioned: {
    employeeId: string;
    date: LocalDate;
    stepId: string;
    askerName: string;
    question: string;
    missedTime: boolean;
  };
  signatureAsked: PersonsMonth & { reminder: boolean; askedOn: LocalDate };
  signatureVoided: PersonsMonth;
}

/** For each event that a job hears, the payloads that it is queued with. */
type Subscription = Pick<Job, 'priority'> & {
  on: { [Name in keyof Events]?: (occurrences: Events[Name][]) => unknown[] };
};

/** One job for them all: a job for each punch costs a third of the ledger's throughput. */
const together = (punches: { punchId: string }[]) =>
  punches.length > 0 ? [{ punchIds: punches.map(({ punchId }) => punchId) }] : [];

const inOneJob = <Name extends keyof Events>(all: Events[Name][]) =>
  all.length > 0 ? [{ all }] : [];

/** Who listens, by the name of their job. It imports none of them, so a writer depends on none. */
export const listeners = {
  'mail-receipts': {
    priority: 10,
    on: { punchRecorded: (punches) => together(punches.filter(({ hasEmail }) => hasEmail)) },
  },
  'report-closed-period-punches': {
    on: {
      punchRecorded: (punches) => together(punches.filter(({ delayed }) => delayed)),
      punchImportedLate: together,
      punchStrayed: together,
    },
  },
  'log-restored-punches': {
    on: { punchRecorded: (punches) => together(punches.filter(({ restored }) => restored)) },
  },
  'mail-request-result': { on: { requestDecided: (decisions) => decisions } },
  'tell-of-shortened-leave': { on: { leaveShortened: (leaves) => leaves } },
  'tell-of-vacation': { on: { vacationDecided: (decisions) => decisions } },
  'tell-of-plans': { on: { plansChanged: (changes) => changes } },
  'tell-of-plan-request': { on: { planRequestMoved: (requests) => requests } },
  'tell-of-shifts': { on: { shiftChanged: (changes) => changes } },
  'tell-of-incomplete-days': { on: { dayLeftIncomplete: inOneJob<'dayLeftIncomplete'> } },
  'tell-of-questions': { on: { dayQuestioned: inOneJob<'dayQuestioned'> } },
  'tell-of-months-to-sign': { on: { signatureAsked: inOneJob<'signatureAsked'> } },
  'tell-of-voided-signatures': { on: { signatureVoided: inOneJob<'signatureVoided'> } },
} satisfies Record<string, Subscription>;

type ListenerName = keyof typeof listeners;

type PayloadIn<On> = On[keyof On] extends (occurrences: never) => (infer Payload)[]
  ? Payload
  : never;

/** The job behind a row of `listeners`. */
export function listener<Name extends ListenerName>(
  name: Name,
  run: Job<PayloadIn<(typeof listeners)[Name]['on']>>['run'],
) {
  const { priority }: Subscription = listeners[name];
  return { name, priority, run };
}

/** For a writer that queues them within a statement of its own. */
export const jobsFor = <Name extends keyof Events>(event: Name, occurrences: Events[Name][]) =>
  Object.entries<Subscription>(listeners).flatMap(([name, { priority, on }]) =>
    jobSpecsOf({ name, priority }, on[event]?.(occurrences) ?? []),
  );

/** The listeners run after the transaction commits, and not at all if it does not. */
export async function publish<Name extends keyof Events>(
  tx: Transaction,
  event: Name,
  occurrences: Events[Name][],
) {
  const jobs = jobsFor(event, occurrences);
  if (jobs.length > 0) await tx.execute(addJobs(JSON.stringify(jobs)));
}
