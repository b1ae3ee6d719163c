import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { Logger, parseCronItems, run, type RunnerOptions, type Task } from 'graphile-worker';
import { describeError } from '../http/logging';
import type { Context } from '../services/context';
import type { Job } from '../services/job-queue';
import { jobs } from './index';

const taskOf =
  (context: Context, job: Job): Task =>
  (payload) =>
    job.run(context, payload).catch((error: unknown) => {
      context.log.warn({ err: error, job: job.name }, 'A job failed and will be tried again');
      // The queue stores and logs what is thrown, so it gets the message without the data.
      throw new Error(describeError(error).message);
    });

export const workerOptions = (context: Context): RunnerOptions => ({
  connectionString: context.settings.DATABASE_URL,
  concurrency: 3,
  maxPoolSize: 4,
  noHandleSignals: true,
  logger: new Logger(() => (_level, message) => context.log.debug(message)),
  taskList: Object.fromEntries(jobs.map((job) => [job.name, taskOf(context, job)])),
});

const startRunner = (context: Context) =>
  run({
    ...workerOptions(context),
    // Only in batches does the queue retry recording a job's end. Otherwise a cut connection at
    // that moment is an unhandled rejection, which ends the process.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    parsedCronItems: parseCronItems(
      jobs.flatMap(({ name, schedule, priority, oneAtATime }) => {
        const options = { jobKey: name, priority, queueName: oneAtATime && name };
        return schedule ? { task: name, match: schedule, options } : [];
      }),
    ),
  });

const RESTART_PAUSE_MS = 2000;

async function workUntil(signal: AbortSignal, context: Context) {
  const stopping = once(signal, 'abort');
  while (!signal.aborted) {
    try {
      const runner = await startRunner(context);
      const lostWorker = new Promise((resolve) => runner.events.once('worker:stop', resolve));
      await Promise.race([stopping, lostWorker, runner.promise]);
      // It refuses to stop when it has already stopped by itself.
      await runner.stop().catch(() => runner.promise);
    } catch (err) {
      context.log.error({ err }, 'The job runner failed and will be started again');
    }
    await Promise.race([stopping, sleep(RESTART_PAUSE_MS)]);
  }
}

/** The queue's runner gives up when the database is away for long, so it is started again. */
export function startWorker(context: Context) {
  const controller = new AbortController();
  const working = workUntil(controller.signal, context);
  return {
    stop() {
      controller.abort();
      return working;
    },
  };
}
