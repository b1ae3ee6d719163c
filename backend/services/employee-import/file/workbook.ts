import { unzipSync } from 'fflate';
import { Piscina } from 'piscina';
import { threadBeside } from '../../threads';
import { fileRefusal, MAX_COLUMNS, ROWS_WORTH_READING, type Sheet } from './sheet';
import type { WorkbookTask } from './workbook-thread';

/** Room for the most rows that an import takes, with some sixty columns each. */
const MAX_UNPACKED_BYTES = 64 * 1024 * 1024;
const MAX_HEAP_MB = 320;
const TIME_LIMIT_MS = 30_000;

/**
 * The library parses without yielding, and fills every gap up to the farthest cell. In a thread of
 * its own it holds up no punch, and running out of memory ends only that thread.
 */
const threads = new Piscina<WorkbookTask, Sheet[]>({
  ...threadBeside(import.meta.url, 'workbook-thread'),
  minThreads: 0,
  maxThreads: 2,
  idleTimeout: 60_000,
  resourceLimits: { maxOldGenerationSizeMb: MAX_HEAP_MB },
});

export const isWorkbook = (content: Buffer) => content.toString('latin1', 0, 4) === 'PK\x03\x04';

function declaredBytesOf(content: Buffer): number {
  let total = 0;
  unzipSync(content, {
    filter({ originalSize }) {
      total += originalSize;
      return false;
    },
  });
  return total;
}

/** Null when it would unpack past the limit. */
async function readInThread(content: Buffer): Promise<Sheet[] | null> {
  if (declaredBytesOf(content) > MAX_UNPACKED_BYTES) return null;
  return await threads.run(
    {
      content: new Uint8Array(content),
      mostRows: ROWS_WORTH_READING,
      mostColumns: MAX_COLUMNS + 1,
    },
    { signal: AbortSignal.timeout(TIME_LIMIT_MS) },
  );
}

export async function readWorkbook(content: Buffer): Promise<Sheet[]> {
  const sheets = await readInThread(content).catch(({ code, name }: NodeJS.ErrnoException) => {
    if (code === 'ERR_WORKER_OUT_OF_MEMORY' || name === 'AbortError') return null;
    throw fileRefusal('import_unreadable');
  });
  if (!sheets) throw fileRefusal('import_workbook_too_large');
  return sheets;
}
