import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { noop } from 'es-toolkit/function/noop';
import { Logger, runTaskList, type Task, type WorkerPoolOptions } from 'graphile-worker';
import { describeError } from '../http/logging';
import { checkedClock } from '../services/clock-check';
import type { Context } from '../services/context';
import type { Job } from '../services/job-queue';
import { freeAbandonedJobs, reportAlive } from './abandoned';
import { jobs } from './index';
import { noticeOutage } from './outages';
import { openQueuePool } from './queue-pool';
import { queueDueJobs } from './schedule';

/** Most jobs only wait for SMTP. This many keep its connections busy while receipts are drawn. */
const JOBS_AT_ONCE = 16;

const BEAT_INTERVAL_MS = 5000;

/** After an outage every runner looks dead, so the others get this long to report. */
const BEATS_BEFORE_FREEING = 2;

/** A scheduled job acts on the time alone, and may erase by it. */
const runJob = async (context: Context, job: Job, payload: unknown) =>
  job.run(job.schedule ? { ...context, clock: await checkedClock(context) } : context, payload);

const taskOf =
  (context: Context, job: Job): Task =>
  (payload) =>
    runJob(context, job, payload).catch((error: unknown) => {
      context.log.warn({ err: error, job: job.name }, 'A job failed and will be tried again');
      // The queue stores and logs what is thrown, so it gets the message without the data.
      throw new Error(describeError(error).message);
    });

export const tasksOf = (context: Context) =>
  Object.fromEntries(jobs.map((job) => [job.name, taskOf(context, job)]));

export const workerOptions = ({ log }: Context): WorkerPoolOptions => ({
  concurrency: JOBS_AT_ONCE,
  noHandleSignals: true,
  logger: new Logger(() => (_level, message) => log.debug(message)),
});

/**
 * A runner is `spent` once it had to send a statement again: the lost reply may have held a job,
 * which is now locked in its name, and the queue can only free all of a runner's jobs together.
 */
function startRunner(context: Context) {
  const retries = new AbortController();
  const queue = openQueuePool(context, () => retries.abort());
  const runner = runTaskList(workerOptions(context), tasksOf(context), queue.pool);
  const ended = runner.promise.catch((err: unknown) =>
    context.log.error({ err }, 'The job runner failed'),
  );
  return {
    id: runner.id,
    spent: Promise.race([once(retries.signal, 'abort'), ended]),
    /** Finishes the jobs in hand and records their ends before it frees the rest. */
    async retire() {
      await Promise.allSettled([runner.gracefulShutdown(), ended]);
      await queue.answered();
      await queue.query({
        text: 'select graphile_worker.force_unlock_workers($1)',
        values: [[runner.id]],
      });
      await queue.close();
    },
  };
}

/** On the punches' connections, since reports can keep all the others busy. */
async function beatUntil(signal: AbortSignal, { punchDb, log }: Context, runnerIds: Set<string>) {
  for (let unbrokenBeats = 0; !signal.aborted;) {
    try {
      await noticeOutage(punchDb);
      await reportAlive(punchDb, [...runnerIds]);
      await queueDueJobs(punchDb, jobs);
      if (unbrokenBeats++ >= BEATS_BEFORE_FREEING) await freeAbandonedJobs(punchDb);
    } catch (err) {
      unbrokenBeats = 0;
      log.warn({ err }, 'The job schedule could not be checked');
    }
    await sleep(BEAT_INTERVAL_MS, undefined, { signal }).catch(noop);
  }
}

async function runUntil(signal: AbortSignal, context: Context, runnerIds: Set<string>) {
  const stopping = once(signal, 'abort');
  const retirements = [];
  while (!signal.aborted) {
    const runner = startRunner(context);
    runnerIds.add(runner.id);
    await Promise.race([stopping, runner.spent]);
    retirements.push(runner.retire().finally(() => runnerIds.delete(runner.id)));
  }
  await Promise.all(retirements);
}

export function startWorker(context: Context) {
  const controller = new AbortController();
  const runnerIds = new Set<string>();
  const working = [runUntil, beatUntil].map((loop) => loop(controller.signal, context, runnerIds));
  return {
    async stop() {
      controller.abort();
      await Promise.all(working);
    },
  };
}
