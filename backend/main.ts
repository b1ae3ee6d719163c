import { fileURLToPath } from 'node:url';
import { openBackOffice } from './back-office/back-office';
import { describeError } from './http/logging';
import { exportedWebApp } from './http/web-app';
import { runServer } from './run';
import { adaptersFor } from './services/external/adapters';
import { readSettings, StartupError } from './settings';

// This file runs as backend/dist/main.js.
const webRoot = fileURLToPath(new URL('../../frontend/dist', import.meta.url));

try {
  const settings = readSettings(process.env);
  const server = await runServer(
    settings,
    adaptersFor(settings),
    exportedWebApp(webRoot),
    openBackOffice,
  );
  await new Promise((resolve) => process.once('SIGTERM', resolve).once('SIGINT', resolve));
  await server.stop();
} catch (error) {
  const { message, stack } = describeError(error);
  console.error(`Prumo stopped.\n${message}`, error instanceof StartupError ? '' : `\n${stack}`);
  process.exit(1);
}
