import { Piscina } from 'piscina';
import { threadBeside } from '../../../../plumbing/threads';
import type { SheetsOrRefusal } from './import-thread';
import { fileRefusal, type Sheet } from './sheet';

const MAX_HEAP_MB = 320;
const TIME_LIMIT_MS = 30_000;

/**
 * The libraries parse without yielding, and a small file can cost them minutes or gigabytes. In a
 * thread of its own it holds up no punch, and running out of memory ends only that thread.
 */
const threads = new Piscina<Uint8Array, SheetsOrRefusal>({
  ...threadBeside(import.meta.url, 'import-thread'),
  minThreads: 0,
  // One more than a single caller can keep busy.
  maxThreads: 3,
  idleTimeout: 60_000,
  resourceLimits: { maxOldGenerationSizeMb: MAX_HEAP_MB },
});

export async function readFile(content: Buffer): Promise<Sheet[]> {
  const reading = await threads
    .run(new Uint8Array(content), { signal: AbortSignal.timeout(TIME_LIMIT_MS) })
    .catch(({ code, name }: NodeJS.ErrnoException) => {
      const gaveUp = code === 'ERR_WORKER_OUT_OF_MEMORY' || name === 'AbortError';
      throw fileRefusal(gaveUp ? 'import_workbook_too_large' : 'import_unreadable');
    });
  if ('code' in reading) throw fileRefusal(reading.code, reading.values);
  return reading;
}
