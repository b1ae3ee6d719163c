import { execSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { exportedWebApp } from '@prumo/backend/http/web-app';
import { bundledWebApp } from '@prumo/dev/server/metro';

const pathOf = (folder) => fileURLToPath(new URL(`../../../${folder}`, import.meta.url));

const workspaces = { release: 'frontend', dev: 'dev' };

/** While writing a test, point this at a running `npm run dev` to skip the builds. */
const { WEB_APP_URL } = process.env;

export const webAppOf = (entry) =>
  WEB_APP_URL ? bundledWebApp(WEB_APP_URL) : exportedWebApp(pathOf(`${workspaces[entry]}/dist`));

export default function buildWebApps() {
  if (WEB_APP_URL) return;
  for (const workspace of Object.values(workspaces)) {
    execSync('npm run build', {
      cwd: pathOf(workspace),
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    });
  }
}
