import type { MessagePort } from 'node:worker_threads';
import type { Problem } from '@prumo/core/rules/rosters/problem';
import { solveProblems } from './solve-problems';

export interface SolverTask {
  problems: Problem[];
  timeLimitMs: number;
  progressPort: MessagePort;
}

export default ({ problems, timeLimitMs, progressPort }: SolverTask) =>
  solveProblems(problems, timeLimitMs, (done) => progressPort.postMessage(done));
