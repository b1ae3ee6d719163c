import { downloadFile, type FileSize } from '@prumo/core/contracts/files/files';
import { urlOf, type QueryOf } from '@prumo/core/contracts/endpoint';
import { Refusal } from '@prumo/core/contracts/refusal';
import { SECOND_MS } from '@prumo/core/time/units';
import { eq } from 'drizzle-orm';
import { files } from '../../models/files';
import type { Context } from '../context';
import type { Download } from '../../plumbing/download';
import { sameSecret, signFor } from '../secrets';
import { storageKeyOf, thumbnailOf } from './renditions';

/** A link lasts one to two steps. Within a step it stays the same, so browsers can cache the picture. */
const STEP_SECONDS = 300;

const signatureOf = (context: Context, id: string, size: FileSize, expires: number) =>
  signFor(context, 'file link', `${id} ${size} ${expires}`);

/** Give it only to someone who may see the record that the file belongs to. */
export function signedFileUrl(context: Context, id: string, size: FileSize): string {
  const step = Math.floor(context.clock.now() / SECOND_MS / STEP_SECONDS);
  const expires = (step + 2) * STEP_SECONDS;
  const query = { size, expires, signature: signatureOf(context, id, size, expires) };
  return `${context.settings.PUBLIC_URL}/api${urlOf(downloadFile, { params: { id }, query })}`;
}

export async function readSignedFile(
  context: Context,
  id: string,
  { size, expires, signature }: QueryOf<typeof downloadFile>,
): Promise<Download> {
  if (!sameSecret(signature, signatureOf(context, id, size, expires)))
    throw new Refusal('access_denied');
  if (expires * SECOND_MS <= context.clock.now()) throw new Refusal('link_expired');
  const [file] = await context.db.select().from(files).where(eq(files.id, id));
  if (!file) throw new Refusal('not_found');
  const isImage = file.contentType === 'image/jpeg';
  const full = await context.fileStore.get(storageKeyOf(file.storageKey, 'full'));
  return {
    filename: `${file.purpose}.${isImage ? 'jpg' : 'pdf'}`,
    contentType: file.contentType,
    content: size === 'thumbnail' ? await thumbnailOf(full) : full,
    inline: isImage,
    headers: { 'cache-control': `private, max-age=${STEP_SECONDS}` },
  };
}
