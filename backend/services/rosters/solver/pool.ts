import { MessageChannel } from 'node:worker_threads';
import type { Problem } from '@prumo/core/rules/rosters/problem';
import { Piscina } from 'piscina';
import { threadBeside } from '../../../plumbing/threads';
import type { SolverTask } from './roster-thread';
import type { Solution } from './solve-problems';

const TIME_LIMIT_MS = 60_000;

export const SOLVER_THREADS = 2;

const { filename, execArgv } = threadBeside(import.meta.url, 'roster-thread');

/** WebAssembly never gives memory back, so an idle thread is soon ended. */
const threads = new Piscina<SolverTask, Solution>({
  execArgv,
  minThreads: 0,
  maxThreads: SOLVER_THREADS,
  idleTimeout: 30_000,
});

/** The solver never yields, so it has a thread of its own. */
export async function solveOffThread(problems: Problem[], onProgress: (done: number) => void) {
  const { port1, port2: progressPort } = new MessageChannel();
  port1.on('message', onProgress);
  try {
    return await threads.run(
      { problems, timeLimitMs: TIME_LIMIT_MS, progressPort },
      { filename, transferList: [progressPort] },
    );
  } finally {
    port1.close();
  }
}
