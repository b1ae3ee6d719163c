import { availableParallelism } from 'node:os';
import { Piscina } from 'piscina';
import { threadBeside } from '../threads';
import type { SignatureSpace, Template } from './draw-task';

/** Half the cores are left to the request loop and to PostgreSQL. */
export const PDF_THREADS = Math.min(3, Math.ceil(availableParallelism() / 2));

const { filename, execArgv } = threadBeside(import.meta.url, 'pdf-thread', '../..');

const threads = new Piscina<object, Uint8Array>({
  execArgv,
  minThreads: 0,
  maxThreads: PDF_THREADS,
  idleTimeout: 300_000,
  // With the default limits each thread lets some 130 MB of garbage gather.
  resourceLimits: { maxYoungGenerationSizeMb: 12, maxOldGenerationSizeMb: 384 },
});

/** Draws a template of `pdf-thread.ts` on another thread, so that no punch waits for a PDF. */
export async function renderPdf<Draw extends Template = never>(
  template: string,
  data: Parameters<Draw>[0],
  space?: SignatureSpace,
): Promise<Buffer> {
  // Named for each task, a file that cannot be loaded fails that task and not the whole process.
  return Buffer.from(await threads.run({ template, data, space }, { filename }));
}
