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

export const startWorker = (context: Context) =>
  run({
    ...workerOptions(context),
    parsedCronItems: parseCronItems(
      jobs.flatMap(({ name, schedule, priority }) =>
        schedule ? { task: name, match: schedule, options: { jobKey: name, priority } } : [],
      ),
    ),
  });
