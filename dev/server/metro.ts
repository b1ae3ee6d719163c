import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import proxy from '@fastify/http-proxy';
import type { FastifyPluginAsync } from 'fastify';
import getPort from 'get-port';

export const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Under it, Expo's command line makes no call to Expo's services. */
export const expoEnvironment = () => ({
  ...process.env,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
});

export function runExpo(workspace: 'dev' | 'frontend', ...args: string[]) {
  return spawn(process.execPath, [EXPO_CLI, ...args], {
    cwd: fileURLToPath(new URL(`../../${workspace}`, import.meta.url)),
    stdio: ['ignore', 'ignore', 'inherit'],
    env: expoEnvironment(),
  });
}

/** Metro bundles on the first request. Asking now has that done while the sample company is built. */
async function warmUp(url: string) {
  const page = await (await fetch(url, { headers: { accept: 'text/html' } })).text();
  for (const [, script] of page.matchAll(/<script src="([^"]+)"/g))
    await fetch(`${url}${script}`, { method: 'HEAD' });
}

/** The bundler of the dev entry, in dev/app. */
export async function startMetro() {
  const port = await getPort({ port: 8081 });
  const metro = runExpo('dev', 'start', '--port', String(port));
  process.once('exit', () => metro.kill());
  const url = `http://localhost:${port}`;
  while (!(await fetch(`${url}/status`).catch(() => null))) {
    if (metro.exitCode !== null) throw new Error('The bundler did not start');
    await sleep(250);
  }
  // The browser's own request shows whatever went wrong.
  warmUp(url).catch(() => {});
  return url;
}

/** Puts the bundler behind the API's address, so that cookies and links work as in the release. */
export const bundledWebApp =
  (upstream: string): FastifyPluginAsync =>
  async (app) => {
    // Fast refresh evaluates code, which the release's policy forbids.
    app.addHook('onRequest', (_request, reply, done) => {
      reply.removeHeader('content-security-policy');
      done();
    });
    await app.register(proxy, {
      upstream,
      websocket: true,
      replyOptions: {
        timeout: 600_000,
        rewriteRequestHeaders: (_request, { origin, ...headers }) => headers,
      },
    });
  };
