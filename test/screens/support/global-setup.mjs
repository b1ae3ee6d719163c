import { fork } from 'node:child_process';
import { join } from 'node:path';
import { env } from 'node:process';

/** The real server runs in a process of its own, which ends when Jest's does. */
export default function startBackend() {
  const backend = fork(join(import.meta.dirname, 'backend.ts'), { execArgv: ['--import', 'tsx'] });
  return new Promise((resolve, reject) => {
    backend.once('exit', () => reject(new Error('The server did not start')));
    backend.once('message', (details) => {
      env.BACKEND = JSON.stringify(details);
      backend.unref();
      backend.channel.unref();
      resolve();
    });
  });
}
