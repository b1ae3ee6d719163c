import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { noop } from 'es-toolkit/function/noop';
import { openBackOffice } from './back-office/back-office';
import { describeError } from './http/logging';
import { exportedWebApp } from './http/web-app';
import { runServer } from './run';
import { adaptersFor } from './services/external/adapters';
import { readSettings, StartupError } from './settings';

// This file runs as backend/dist/main.js.
const webRoot = fileURLToPath(new URL('../../frontend/dist', import.meta.url));

/** Service managers commonly kill after ten seconds. A job that is cut short runs again. */
const EXIT_WITHIN_MS = 8000;

// A full disk costs the log its lines, and nothing else.
for (const output of [process.stdout, process.stderr]) output.on('error', noop);

try {
  const settings = readSettings(process.env);
  const server = await runServer(
    settings,
    adaptersFor(settings),
    exportedWebApp(webRoot),
    openBackOffice,
  );
  await new Promise((resolve) => process.once('SIGTERM', resolve).once('SIGINT', resolve));
  await Promise.race([server.stop(), sleep(EXIT_WITHIN_MS)]);
  process.exit();
} catch (error) {
  const { message, stack } = describeError(error);
  console.error(`Prumo stopped.\n${message}`, error instanceof StartupError ? '' : `\n${stack}`);
  process.exit(1);
}
