import { fileSizes } from '@prumo/core/contracts/files/files';
import { eq, lt, sql } from 'drizzle-orm';
import { noop } from 'es-toolkit/function/noop';
import { prepared } from '../../data/prepared';
import { files, unfinishedFiles } from '../../models/files';
import type { Context } from '../context';
import type { FileStore } from '../external/file-store';
import type { Job } from '../job-queue';
import { storageKeyOf } from './renditions';

type NewFile = typeof files.$inferSelect;

/** Files stored by release 1.0 have a thumbnail beside them. */
export const removeBytes = (fileStore: FileStore, storageKey: string) =>
  Promise.all(fileSizes.map((size) => fileStore.remove(storageKeyOf(storageKey, size))));

const given = (name: keyof NewFile) => sql.placeholder(name);

const leaveNote = prepared(
  'note unfinished file',
  sql`insert into ${unfinishedFiles} (storage_key) values (${given('storageKey')})`,
);

/** Only one of finishing and discarding gets the note, so a file that has its row keeps its bytes. */
const finish = prepared(
  'finish file',
  sql`with saved as (
      insert into ${files} (id, company_id, account_id, purpose, content_type, created_at, storage_key)
      select ${given('id')}, ${given('companyId')}, ${given('accountId')}, ${given('purpose')},
        ${given('contentType')}, ${given('createdAt')}, storage_key
      from ${unfinishedFiles} where storage_key = ${given('storageKey')} for update
      on conflict do nothing returning storage_key)
    delete from ${unfinishedFiles} where storage_key = (select storage_key from saved) returning true`,
);

const discard = ({ db, fileStore }: Context, storageKey: string) =>
  db.transaction(async (tx) => {
    const note = await tx.delete(unfinishedFiles).where(eq(unfinishedFiles.storageKey, storageKey));
    if (note.rowCount === 1) await removeBytes(fileStore, storageKey);
  });

/** Saves the bytes with their row, or neither. False if the id is taken. */
export async function saveFile(context: Context, file: NewFile, bytes: Buffer) {
  const { storageKey } = file;
  await leaveNote(context.db, file);
  let isSaved = false;
  try {
    await context.fileStore.put(storageKeyOf(storageKey, 'full'), bytes);
    isSaved = (await finish(context.db, file)).length > 0;
  } finally {
    // What cannot be discarded now is left to the sweep.
    if (!isSaved) await discard(context, storageKey).catch(noop);
  }
  return isSaved;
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
