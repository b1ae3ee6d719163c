import { randomUUID } from 'node:crypto';
import type { uploadFile } from '@prumo/core/contracts/files/files';
import type { QueryOf } from '@prumo/core/contracts/endpoint';
import { Refusal } from '@prumo/core/contracts/refusal';
import { eq, sql } from 'drizzle-orm';
import { builtOnce } from '../../data/built-once';
import { onlyRow } from '../../data/errors';
import { files } from '../../models/files';
import type { Caller } from '../actor';
import { attemptLimit } from '../attempts';
import type { Context } from '../context';
import { isPhotoOfPunch, uploaderOf } from './ownership';
import { renditionOf } from './renditions';
import { saveFile } from './save';

type NewFile = Required<QueryOf<typeof uploadFile>>;

/** Keeps one account from filling the disk. A terminal sends days of photos at once, so it is exempt. */
const uploadsOfOnePerson = attemptLimit('upload', 600, 60);

const findFile = builtOnce((db) =>
  db
    .select()
    .from(files)
    .where(eq(files.id, sql.placeholder('id'))),
);

async function storeNew(
  context: Context,
  actor: Caller,
  { id, purpose }: NewFile,
  content: Buffer,
) {
  const { companyId } = actor;
  const accountId = uploaderOf(actor);
  if (accountId) await uploadsOfOnePerson.count(context, accountId);
  const { contentType, bytes } = await renditionOf(content, purpose);
  const storageKey = `${companyId}/${actor.today}/${randomUUID()}`;
  const createdAt = new Date(actor.now);
  const file = { id, companyId, accountId, purpose, contentType, storageKey, createdAt };
  // Nothing is saved if a retry of this upload got there first.
  return (await saveFile(context, file, bytes))
    ? file
    : onlyRow(await findFile(context.db, { id }));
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
  const [known] = await findFile(context.db, { id });
  const file = known ?? (await storeNew(context, actor, { id, purpose }, content));
  if (file.companyId !== actor.companyId || file.accountId !== uploaderOf(actor)) {
    throw new Refusal('id_reused');
  }
  return file;
}
