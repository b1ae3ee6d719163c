import { existsSync } from 'node:fs';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

/** Private bytes, under keys that only the server chooses. */
export interface FileStore {
  put(key: string, content: Buffer): Promise<void>;
  get(key: string): Promise<Buffer>;
  has(key: string): Promise<boolean>;
  /** Removing what is not there succeeds. */
  remove(key: string): Promise<void>;
}

export const createDiskFileStore = (directory: string): FileStore => ({
  async put(key, content) {
    const path = join(directory, key);
    // The device deletes its copy once we answer, so the bytes must be on disk by then.
    const write = () => writeFile(path, content, { mode: 0o600, flush: true });
    const makeFolder = () => mkdir(dirname(path), { recursive: true, mode: 0o700 });
    await write().catch(() => makeFolder().then(write));
  },
  get: (key) => readFile(join(directory, key)),
  has: (key) => Promise.resolve(existsSync(join(directory, key))),
  remove: (key) => rm(join(directory, key), { force: true }),
});
