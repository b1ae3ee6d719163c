import { execSync } from 'node:child_process';

/** While writing a test, point this at a running `npm run dev`. */
export const { WEB_APP_URL } = process.env;

/** Set KEEP_BUILD to use the last export again, when only a test has changed. */
export const needsExport = !WEB_APP_URL && !process.env.KEEP_BUILD;

/** Global set-up: browser tests use the web app as it ships. */
export default function exportWebApp() {
  if (needsExport) execSync('npm run build', { cwd: new URL('../../frontend', import.meta.url) });
}
