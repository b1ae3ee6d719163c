import { randomUUID } from 'node:crypto';
import type { uploadFile } from '@prumo/core/contracts/files/files';
import type { QueryOf } from '@prumo/core/contracts/endpoint';
import { Refusal } from '@prumo/core/contracts/refusal';
import { eq } from 'drizzle-orm';
import { onlyRow } from '../../data/errors';
import { files } from '../../models/files';
import type { Caller } from '../actor';
import { attemptLimit } from '../attempts';
import type { Context } from '../context';
import { isPhotoOfPunch, uploaderOf } from './ownership';
import { renditionsOf, storageKeyOf } from './renditions';

type NewFile = Required<QueryOf<typeof uploadFile>>;

/** Keeps one account from filling the disk. A terminal sends days of photos at once, so it is exempt. */
const uploadsOfOnePerson = attemptLimit('upload', 600, 60);

const findFile = ({ db }: Context, id: string) => db.select().from(files).where(eq(files.id, id));

async function storeNew(
  context: Context,
  actor: Caller,
  { id, purpose }: NewFile,
  content: Buffer,
) {
  const { db, fileStore } = context;
  const { companyId } = actor;
  const accountId = uploaderOf(actor);
  if (accountId) await uploadsOfOnePerson.count(context, accountId);
  const { contentType, sizes } = await renditionsOf(content, purpose);
  const storageKey = `${companyId}/${actor.today}/${randomUUID()}`;
  const parts = Object.entries(sizes).map(([size, bytes]) => ({
    key: storageKeyOf(storageKey, size),
    bytes,
  }));
  await Promise.all(parts.map(({ key, bytes }) => fileStore.put(key, bytes)));

  const [stored] = await db
    .insert(files)
    .values({
      id,
      companyId,
      accountId,
      purpose,
      contentType,
      storageKey,
      createdAt: new Date(actor.now),
    })
    .onConflictDoNothing()
    .returning();
  if (stored) return stored;
  // A retry of this upload got there first.
  await Promise.all(parts.map(({ key }) => fileStore.remove(key)));
  return onlyRow(await findFile(context, id));
}

export async function storeFile(
  context: Context,
  actor: Caller,
  { id = randomUUID(), purpose }: QueryOf<typeof uploadFile>,
  content: Buffer,
) {
  if (
    actor.kind === 'leaver' &&
    !(purpose === 'photo' && (await isPhotoOfPunch(context.db, actor.employeeId, id)))
  ) {
    throw new Refusal('access_denied');
  }
  const [known] = await findFile(context, id);
  const file = known ?? (await storeNew(context, actor, { id, purpose }, content));
  if (file.companyId !== actor.companyId || file.accountId !== uploaderOf(actor)) {
    throw new Refusal('id_reused');
  }
  return file;
}
