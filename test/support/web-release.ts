import { execSync } from 'node:child_process';

/** Set KEEP_BUILD to use the last export again, when only a test has changed. */
export default function exportRelease() {
  if (process.env.KEEP_BUILD) return;
  execSync('npm run build', { cwd: new URL('../../frontend', import.meta.url) });
}
