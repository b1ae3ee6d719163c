import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';

export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'prumo-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

export function runUntilTestEnds(program, args, cwd) {
  const child = spawn(program, args, { cwd, stdio: 'ignore' });
  const exited = once(child, 'exit');
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await exited;
  });
}

function megabytesOf(pid, field) {
  try {
    return (
      new RegExp(`${field}:\\s*(\\d+)`).exec(readFileSync(`/proc/${pid}/status`, 'utf8'))[1] / 1024
    );
  } catch {
    // It has just ended.
    return 0;
  }
}

/** Gives a reader of the process's peak, plus the most that a child of it has held of its own. */
export function watchMegabytes({ pid }) {
  let ofChild = 0;
  const sampler = setInterval(() => {
    const children = readFileSync(`/proc/${pid}/task/${pid}/children`, 'utf8').match(/\d+/g) ?? [];
    ofChild = Math.max(ofChild, ...children.map((child) => megabytesOf(child, 'RssAnon')));
  }, 20);
  onTestFinished(() => clearInterval(sampler));
  return () => megabytesOf(pid, 'VmHWM') + ofChild;
}
