import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { scratchFolder } from './programs';

const page = readFileSync('docs/deployment/backup.md', 'utf8');
const [backUp, restore] = [...page.matchAll(/```sh\n(.*?)```/gs)].map(([, commands]) => commands);

/** The backup page's own commands, to run on an installation. */
export function backupCommands() {
  const cwd = scratchFolder();
  const follow =
    (commands) =>
    ({ environment }) =>
      execFileSync('bash', ['-ec', commands], { cwd, env: { ...process.env, ...environment } });
  return { backUp: follow(backUp), restore: follow(restore) };
}
