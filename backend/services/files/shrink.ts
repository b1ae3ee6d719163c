import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { noop } from 'es-toolkit/function/noop';
import sharp from 'sharp';
import { threadBeside } from '../../plumbing/threads';

// No picture is seen twice, so its cache would only hold memory.
sharp.cache(false);

/** A JPEG without the picture's metadata, which may hold a position. A broken one gives no bytes. */
export const shrink = (content: Buffer, longestSide: number): Promise<Buffer> =>
  sharp(content, { autoOrient: true, failOn: 'error' })
    .resize(longestSide, longestSide, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    // Optimised tables take a second pass, a third of the whole cost, to save a tenth of the bytes.
    .jpeg({ quality: 75, optimiseCoding: false })
    .toBuffer()
    .catch(() => Buffer.alloc(0));

const { filename, execArgv = [] } = threadBeside(import.meta.url, 'shrink-process');

const MOST_OUTPUT_BYTES = 32 * 1024 * 1024;

/** For a picture that is decoded whole: our own process would never give that memory back. */
export async function shrinkInOwnProcess(content: Buffer, longestSide: number): Promise<Buffer> {
  const running = promisify(execFile)(
    process.execPath,
    [...execArgv, fileURLToPath(filename), String(longestSide)],
    { encoding: 'buffer', maxBuffer: MOST_OUTPUT_BYTES },
  );
  running.child.stdin?.on('error', noop).end(content);
  return (await running).stdout;
}
