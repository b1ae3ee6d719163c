import { execSync } from 'node:child_process';

/** Set KEEP_BUILD to walk the last export again, when only the walk itself has changed. */
export default function exportRelease() {
  if (process.env.KEEP_BUILD) return;
  execSync('npm run build', { cwd: new URL('../../../frontend', import.meta.url) });
}
