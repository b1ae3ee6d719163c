import type { FastifyPluginAsync } from 'fastify';
import type { BackOffice } from './back-office/back-office';
import { migrateDatabase } from './data/migrate';
import { startWorker } from './jobs/worker';
import { createServer } from './server';
import type { Adapters } from './services/context';
import type { Settings } from './settings';

/** Then a call is cut off, which its caller sees as a failure and never as a short file. */
const CALLS_MAY_FINISH_MS = 5000;

/**
 * Migrates, then serves and works as `PROCESS_ROLE` says. `stop` finishes the work in hand. Adapters
 * cannot cross threads, so an entry point with stand-ins gives no back office, and all runs here.
 */
export async function runServer(
  settings: Settings,
  adapters: Adapters,
  webApp?: FastifyPluginAsync,
  openBackOffice?: (settings: Settings) => BackOffice,
) {
  await migrateDatabase(settings.DATABASE_URL);
  const backOffice = openBackOffice?.(settings);
  const { app, context } = await createServer(settings, adapters, webApp, backOffice);
  const worker = backOffice || settings.PROCESS_ROLE === 'api' ? undefined : startWorker(context);
  if (settings.PROCESS_ROLE !== 'worker') {
    await app.listen({ host: settings.HOST, port: settings.PORT });
  }
  return {
    context,
    async stop() {
      await worker?.stop();
      // A kept-alive connection that was busy at this moment would otherwise hold the exit up.
      const sweep = setInterval(() => app.server.closeIdleConnections(), 100);
      const cutOff = setTimeout(() => app.server.closeAllConnections(), CALLS_MAY_FINISH_MS);
      await app.close();
      clearInterval(sweep);
      clearTimeout(cutOff);
      await backOffice?.stop();
      adapters.mailer.close();
    },
  };
}
