import { execSync } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { exportedWebApp } from '@prumo/backend/http/web-app';
import { bundledWebApp, runExpo } from '@prumo/dev/server/metro';

const pathOf = (folder) => fileURLToPath(new URL(`../../../${folder}`, import.meta.url));

const workspaces = { release: 'frontend', dev: 'dev' };

/** While writing a test, point this at a running `npm run dev` to skip the builds. */
const { WEB_APP_URL } = process.env;

export const webAppOf = (entry) =>
  WEB_APP_URL ? bundledWebApp(WEB_APP_URL) : exportedWebApp(pathOf(`${workspaces[entry]}/dist`));

/** Set KEEP_BUILD to use the last exports again, when only a test has changed. */
export default async function buildWebApps() {
  if (WEB_APP_URL || process.env.KEEP_BUILD) return;
  execSync('npm run build', { cwd: pathOf(workspaces.release) });
  const [exitCode] = await once(runExpo('dev', 'export', '--platform', 'web'), 'exit');
  if (exitCode !== 0) throw new Error('The dev entry did not build');
}
