import { join } from 'node:path';
import { runServer } from '@prumo/backend/run';
import { adaptersFor } from '@prumo/backend/services/external/adapters';
import { readSettings } from '@prumo/backend/settings';
import getPort from 'get-port';
import { MailDev } from 'maildev';
import { databaseName, databaseUrl, ensureDatabase, PostgresUnreachable } from './databases';
import { bundledWebApp, startMetro } from './metro';
import { ensureSampleCompany, sampleLogins } from './sample/index';
import { standInAdapters } from './stand-ins';

await ensureDatabase(databaseName).catch((error: unknown) => {
  console.error(error instanceof PostgresUnreachable ? error.message : error);
  process.exit(1);
});
for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => process.exit());

const loopback = '127.0.0.1';
const [port, smtp, web] = await Promise.all(
  [Number(process.env.PORT ?? 3000), 1025, 1080].map((preferred) => getPort({ port: preferred })),
);
await new MailDev({ ip: loopback, smtp, webIp: loopback, web, silent: true }).start();

const settings = readSettings({
  APP_SECRET: 'only-for-development-0123456789-abcdefghij',
  PUBLIC_URL: `http://localhost:${port}`,
  FILES_DIR: join('data', databaseName),
  LOG_LEVEL: 'warn',
  SIGN_UP: 'true',
  ...process.env,
  DATABASE_URL: databaseUrl,
  PORT: String(port),
  SMTP_URL: `smtp://${loopback}:${smtp}?ignoreTLS=true`,
});
// The bundler hands this address to a development build on a phone.
process.env.PUBLIC_URL = settings.PUBLIC_URL;
const adapters = { ...adaptersFor(settings), ...standInAdapters() };

console.log('Starting Prumo. The first start also builds the sample company.');
const [metroUrl] = await Promise.all([startMetro(), ensureSampleCompany(settings, adapters)]);
const { context } = await runServer(settings, adapters, bundledWebApp(metroUrl));

console.log(`
  App            ${settings.PUBLIC_URL}
  API reference  ${settings.PUBLIC_URL}/api/docs
  Mail inbox     http://localhost:${web}
  Phone bundler  ${metroUrl}

  ${(await sampleLogins(context)).join('\n  ')}

Ctrl-C stops everything.`);
