import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { openQueuePool } from '@prumo/backend/jobs/queue-pool';
import { tasksOf, workerOptions } from '@prumo/backend/jobs/worker';
import { createServer } from '@prumo/backend/server';
import { adaptersFor } from '@prumo/backend/services/external/adapters';
import { readSettings } from '@prumo/backend/settings';
import { ApiClient } from '@prumo/dev/server/api-client';
import { createMovableClock } from '@prumo/dev/server/movable-clock';
import { freePort } from '@prumo/dev/server/free-port';
import { runOnce } from 'graphile-worker';
import { startInbox, tokenIn } from './inbox';
import { createThrowawayDatabase } from './template-database';

/** `2027-03-01 08:00` or `2027-03-01 08:00:59` in São Paulo, as an ISO instant. */
export const saoPaulo = (localTime) =>
  new Date(`${localTime.replace(' ', 'T')}-03:00`).toISOString();

/** What a server needs around it: a database, an SMTP server and a folder, all its own. */
export async function prepareServices(databaseOptions = {}) {
  const database = await createThrowawayDatabase(databaseOptions);
  const inbox = await startInbox();
  const filesDir = await mkdtemp(join(tmpdir(), 'prumo-files-'));
  const port = await freePort();
  return {
    inbox,
    environment: {
      DATABASE_URL: database.url,
      APP_SECRET: 'only-for-tests-0123456789-abcdefghijklmnop',
      PUBLIC_URL: `http://127.0.0.1:${port}`,
      PORT: String(port),
      SMTP_URL: inbox.url,
      FILES_DIR: filesDir,
      LOG_LEVEL: 'warn',
      SIGN_UP: 'true',
    },
    clear: () =>
      Promise.all([inbox.stop(), database.drop(), rm(filesDir, { recursive: true, force: true })]),
  };
}

/** The real server in this process. Its clock can be moved, and its jobs run only when asked. */
export async function startServer({ environment = {}, adapters = {}, webApp = undefined } = {}) {
  const services = await prepareServices();
  const settings = readSettings({ ...services.environment, ...environment });
  const clock = createMovableClock();
  const { app, context } = await createServer(
    settings,
    { ...adaptersFor(settings), clock, ...adapters },
    webApp,
  );
  const origin = await app.listen({ host: settings.HOST, port: settings.PORT });
  async function runJobs() {
    const { pool: pgPool, close } = openQueuePool(context, () => {});
    await runOnce({
      ...workerOptions(context),
      taskList: tasksOf(context),
      concurrency: 3,
      pgPool,
    }).finally(close);
  }
  const sql = async (text, values = []) => (await context.db.$client.query(text, values)).rows;
  return {
    origin,
    context,
    clock,
    inbox: services.inbox,
    anonymous: new ApiClient(origin),
    setTime: (localTime) => clock.moveTo(Date.parse(saoPaulo(localTime))),
    sql,
    countLockWaits: () =>
      sql(`select from pg_stat_activity
        where datname = current_database() and wait_event_type = 'Lock'`).then(
        ({ length }) => length,
      ),
    runJobs,
    /** Runs the waiting jobs first. */
    async mailTo(address) {
      await runJobs();
      return services.inbox.mailTo(address);
    },
    /** Jobs run side by side, so a notice can arrive after a link that was asked for later. */
    async lastTokenOf(address) {
      return tokenIn((await this.mailTo(address)).findLast(({ text }) => text.includes('token=')));
    },
    async stop() {
      app.server.closeAllConnections();
      await app.close();
      context.mailer.close();
      await services.clear();
    },
  };
}
