import { fileSizes, type FileSize } from '@prumo/core/contracts/files/files';
import { eq, lt, sql } from 'drizzle-orm';
import { noop } from 'es-toolkit/function/noop';
import type { Transaction } from '../../data/database';
import { files, unfinishedFiles } from '../../models/files';
import type { Context } from '../context';
import type { FileStore } from '../external/file-store';
import type { Job } from '../job-queue';
import { storageKeyOf } from './renditions';

type NewFile = typeof files.$inferInsert;

type Sizes = Partial<Record<FileSize, Buffer>>;

export const removeBytes = (fileStore: FileStore, storageKey: string) =>
  Promise.all(fileSizes.map((size) => fileStore.remove(storageKeyOf(storageKey, size))));

/** Fails only once every write has ended, so that none can land after the clean-up. */
async function writeBytes(fileStore: FileStore, storageKey: string, sizes: Sizes) {
  const writes = Object.entries(sizes).map(([size, bytes]) =>
    fileStore.put(storageKeyOf(storageKey, size), bytes),
  );
  await Promise.allSettled(writes);
  await Promise.all(writes);
}

/** Only one of finishing and discarding gets the note, so a file that has its row keeps its bytes. */
async function takeNote(tx: Transaction, storageKey: string) {
  const taken = await tx.delete(unfinishedFiles).where(eq(unfinishedFiles.storageKey, storageKey));
  return taken.rowCount === 1;
}

const finish = ({ db }: Context, file: NewFile) =>
  db.transaction(async (tx) => {
    const [saved] = await tx.insert(files).values(file).onConflictDoNothing().returning();
    if (saved && !(await takeNote(tx, file.storageKey))) throw new Error('The file was discarded');
    return saved;
  });

const discard = ({ db, fileStore }: Context, storageKey: string) =>
  db.transaction(async (tx) => {
    if (await takeNote(tx, storageKey)) await removeBytes(fileStore, storageKey);
  });

/** Saves the bytes with their row, or neither. Gives nothing if the id is taken. */
export async function saveFile(context: Context, file: NewFile, sizes: Sizes) {
  const { storageKey } = file;
  await context.db.insert(unfinishedFiles).values({ storageKey });
  let saved;
  try {
    await writeBytes(context.fileStore, storageKey, sizes);
    saved = await finish(context, file);
  } finally {
    // What cannot be discarded now is left to the sweep.
    if (!saved) await discard(context, storageKey).catch(noop);
  }
  return saved;
}

export const sweepUnfinishedFiles: Job = {
  name: 'sweep-unfinished-files',
  schedule: '47 * * * *',
  async run(context) {
    const left = await context.db
      .select()
      .from(unfinishedFiles)
      .where(lt(unfinishedFiles.startedAt, sql`now() - interval '1 hour'`));
    for (const { storageKey } of left) await discard(context, storageKey);
  },
};
