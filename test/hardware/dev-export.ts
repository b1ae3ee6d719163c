import { once } from 'node:events';
import { runExpo } from '@prumo/dev/server/metro';
import { needsExport } from '../support/web-release';

export default async function exportDevEntry() {
  if (!needsExport) return;
  const [exitCode] = await once(runExpo('dev', 'export', '--platform', 'web'), 'exit');
  if (exitCode !== 0) throw new Error('The dev entry did not build');
}
