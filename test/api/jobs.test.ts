import { freeAbandonedJobs, reportAlive } from '@prumo/backend/jobs/abandoned';
import { queueDueJobs } from '@prumo/backend/jobs/schedule';
import { startWorker } from '@prumo/backend/jobs/worker';
import { expect, onTestFinished, test, vi } from 'vitest';
import { foundCompany, freshEmail } from '../support/company';
import { useServer } from '../support/use-server';

const server = await useServer();
const { db, mailer } = server.context;
const company = await foundCompany(server);
await server.runJobs();

const invite = async () => (await company.addEmployee({ email: freshEmail() })).email;

const countQueued = async (name) =>
  (await server.sql('select from graphile_worker.jobs where task_identifier = $1', [name])).length;

const cutWhoeverWaits = async () => {
  await expect.poll(server.countLockWaits).toBeGreaterThan(0);
  await server.sql(`select pg_terminate_backend(pid, 5000) from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`);
};

test('a dead runner’s jobs are freed after a minute, and a live one’s never', async () => {
  async function inviteHeldBy(runner, duration) {
    const email = await invite();
    await server.sql(
      `update graphile_worker._private_jobs set locked_by = $1, locked_at = now() - $2::interval
      where locked_by is null`,
      [runner, duration],
    );
    return email;
  }
  const emails = [
    await inviteHeldBy('dead', '70 seconds'),
    await inviteHeldBy('just started', '1 second'),
    await inviteHeldBy('slow', '3 hours'),
  ];
  await reportAlive(db, ['dead']);
  await server.sql(`update job_runners set seen_at = now() - interval '65 seconds'`);
  await reportAlive(db, ['slow']);

  await freeAbandonedJobs(db);
  await server.runJobs();
  expect(emails.map((email) => server.inbox.mailTo(email).length)).toEqual([1, 0, 0]);
});

test('missed nights are made up by one run, and a clock that was ahead stops nothing', async () => {
  async function runsAfterShifting(interval) {
    await server.sql(`select graphile_worker.remove_job('nightly')`);
    await server.sql('update job_schedule set due_at = due_at + $1::interval', [interval]);
    const check = () => queueDueJobs(db, [{ name: 'nightly', schedule: '40 5 * * *' }]);
    await Promise.all([check(), check()]);
    return countQueued('nightly');
  }
  expect(await runsAfterShifting('0'), 'a new job waits for its time').toBe(0);
  expect(await runsAfterShifting('-3 days')).toBe(1);
  expect(await runsAfterShifting('0')).toBe(0);
  expect(await runsAfterShifting('1 month')).toBe(1);
  expect(await runsAfterShifting('-1 day')).toBe(1);
  const [{ due_at }] = await server.sql('select due_at from job_schedule');
  expect(due_at.toISOString()).toContain('T05:40:00.000Z');
});

test('a job whose end meets a cut connection is still recorded, and does not run again', async () => {
  let finishSending;
  const sending = new Promise((resolve) => (finishSending = resolve));
  const send = vi.spyOn(mailer, 'send').mockReturnValue(sending);
  onTestFinished(() => send.mockRestore());
  const worker = startWorker(server.context);
  onTestFinished(worker.stop);
  const queuedBefore = await countQueued('mail-invite');

  await invite();
  await expect.poll(() => send.mock.calls.length).toBe(1);
  await db.transaction(async (tx) => {
    await tx.execute('select from graphile_worker._private_jobs for update');
    finishSending();
    await cutWhoeverWaits();
  });

  await expect.poll(() => countQueued('mail-invite')).toBe(queuedBefore);
  const email = await invite();
  await expect.poll(() => send.mock.lastCall[0].to.address).toBe(email);
  expect(send).toHaveBeenCalledTimes(2);
});
