import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { freePort } from './free-port';

const THIS_CHECKOUT = fileURLToPath(new URL('../..', import.meta.url));

/** The built server as a process of its own, once it answers. If it exits first, its output is thrown. */
export async function startRelease(
  environment: Record<string, string>,
  logDescriptor?: number,
  checkout = THIS_CHECKOUT,
) {
  const PORT = environment.PORT ?? String(await freePort());
  const child = spawn(process.execPath, [join(checkout, 'backend/dist/main.js')], {
    env: { ...environment, PORT },
    stdio: ['ignore', logDescriptor ?? 'pipe', 'pipe'],
  });
  const closed = once(child, 'close') as Promise<[exitCode: number | null]>;
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream?.on('data', (text) => (output += text));

  const origin = `http://127.0.0.1:${PORT}`;
  while (!(await fetch(`${origin}/api/health`).catch(() => null))?.ok) {
    if (await Promise.race([closed, sleep(100)])) throw new Error(output);
  }
  return {
    origin,
    pid: child.pid,
    output: () => output,
    /** Resolves to the exit code. */
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return (await closed)[0];
    },
  };
}
