import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { Logger, parseCronItems, run, type RunnerOptions, type Task } from 'graphile-worker';
import type { Pool } from 'pg';
import { describeError } from '../http/logging';
import { openPool, type Context } from '../services/context';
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
  concurrency: 3,
  noHandleSignals: true,
  logger: new Logger(() => (_level, message) => context.log.debug(message)),
  taskList: Object.fromEntries(jobs.map((job) => [job.name, taskOf(context, job)])),
});

const startRunner = (context: Context, pgPool: Pool) =>
  run({
    ...workerOptions(context),
    pgPool,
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
    // A runner that stops leaves its own pool's errors unheard, and any of them would end the process.
    const { $client: pool } = openPool(context, { connections: 4 });
    try {
      const runner = await startRunner(context, pool);
      // After a cut it can go on asking for jobs over a dead connection.
      const broken = new Promise((resolve) =>
        runner.events.once('worker:stop', resolve).once('worker:getJob:error', resolve),
      );
      await Promise.race([stopping, broken, runner.promise]);
      // It refuses to stop when it has already stopped by itself.
      const stopped = runner.stop().catch(() => runner.promise);
      // One that failed to record a job's end may never finish stopping.
      await (signal.aborted ? stopped : Promise.race([stopped, sleep(RESTART_PAUSE_MS)]));
    } catch (err) {
      context.log.error({ err }, 'The job runner failed and will be started again');
    }
    // Not awaited: a connection that the runner never gave back would hold it up for good.
    void pool.end();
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
