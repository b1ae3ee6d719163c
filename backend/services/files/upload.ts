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
import { renditionOf } from './renditions';
import { saveFile } from './save';

/** Keeps one account from filling the disk. A terminal sends days of photos at once, so it is exempt. */
const uploadsOfOnePerson = attemptLimit('upload', 600, 60);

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
  const { companyId } = actor;
  const accountId = uploaderOf(actor);
  if (accountId) await uploadsOfOnePerson.count(context, accountId);
  const { contentType, bytes } = await renditionOf(content, purpose);
  const storageKey = `${companyId}/${actor.today}/${randomUUID()}`;
  const createdAt = new Date(actor.now);
  const file = { id, companyId, accountId, purpose, contentType, storageKey, createdAt };
  if (await saveFile(context, file, bytes)) return file;

  // A repeat is too rare to be looked for beforehand.
  const first = onlyRow(await context.db.select().from(files).where(eq(files.id, id)));
  if (first.companyId !== companyId || first.accountId !== accountId)
    throw new Refusal('id_reused');
  return first;
}
