import type { FilePurpose, FileSize } from '@prumo/core/contracts/files/files';
import { Refusal } from '@prumo/core/contracts/refusal';
import sharp from 'sharp';
import type { files } from '../../models/files';

interface Renditions {
  contentType: typeof files.$inferSelect.contentType;
  /** A PDF has no thumbnail. */
  sizes: Partial<Record<FileSize, Buffer>>;
}

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];
const MAX_PIXELS = 64_000_000;
const THUMBNAIL_SIDE = 160;

/** A certificate's small print needs more pixels than a face. */
const longestSides: Record<FilePurpose, number> = { photo: 1280, document: 2600 };

export const storageKeyOf = (storageKey: string, size: string) => `${storageKey}.${size}`;

/** Encoding again proves that it is a picture, and drops its metadata, which may hold a position. */
async function encodeImage(content: Buffer, purpose: FilePurpose): Promise<Renditions> {
  const image = sharp(content, { limitInputPixels: MAX_PIXELS, autoOrient: true, failOn: 'error' });
  const { format } = await image.metadata();
  if (!ACCEPTED_FORMATS.includes(format)) throw new Error(`Unsupported format ${format}`);
  const side = longestSides[purpose];
  const full = await image
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer();
  const thumbnail = await sharp(full).resize(THUMBNAIL_SIDE, THUMBNAIL_SIDE).jpeg().toBuffer();
  return { contentType: 'image/jpeg', sizes: { full, thumbnail } };
}

/** Goes by the bytes; the name and type that the sender gives are not trusted. */
export async function renditionsOf(content: Buffer, purpose: FilePurpose): Promise<Renditions> {
  if (purpose === 'document' && content.toString('latin1', 0, 5) === '%PDF-') {
    return { contentType: 'application/pdf', sizes: { full: content } };
  }
  return encodeImage(content, purpose).catch(() => {
    throw new Refusal(purpose === 'photo' ? 'not_an_image' : 'not_a_document', { field: 'file' });
  });
}
