import type { FilePurpose, FileSize } from '@prumo/core/contracts/files/files';
import { Refusal } from '@prumo/core/contracts/refusal';
import pLimit from 'p-limit';
import sharp, { type Metadata, type Sharp } from 'sharp';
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

// No picture is seen twice, so its cache would only hold memory.
sharp.cache(false);

/** Pictures share Node's four helper threads with password hashes and files, and leave one free. */
const queues = { ordinary: pLimit(2), large: pLimit(1) };
const MAX_ORDINARY_PIXELS = 4_000_000;

/** Room for 64 megapixels in RGB. */
const MAX_DECODED_BYTES = MAX_PIXELS * 6;

/** A progressive picture is decoded whole, where others go by in strips. A JPEG's samples take two bytes. */
function fitsInMemory({ isProgressive, width, height, channels, format, depth }: Metadata) {
  const sampleBytes = format === 'jpeg' || depth === 'ushort' ? 2 : 1;
  return !isProgressive || width * height * channels * sampleBytes <= MAX_DECODED_BYTES;
}

/** Encoding again proves that it is a picture, and drops its metadata, which may hold a position. */
async function encodeImage(image: Sharp, purpose: FilePurpose): Promise<Renditions> {
  const side = longestSides[purpose];
  const full = await image
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer();
  const thumbnail = await sharp(full).resize(THUMBNAIL_SIDE, THUMBNAIL_SIDE).jpeg().toBuffer();
  return { contentType: 'image/jpeg', sizes: { full, thumbnail } };
}

async function encodeInTurn(content: Buffer, purpose: FilePurpose) {
  const image = sharp(content, { limitInputPixels: MAX_PIXELS, autoOrient: true, failOn: 'error' });
  const metadata = await image.metadata();
  if (!ACCEPTED_FORMATS.includes(metadata.format) || !fitsInMemory(metadata)) {
    throw new Error('Unsupported picture');
  }
  const isLarge = metadata.width * metadata.height > MAX_ORDINARY_PIXELS;
  return queues[isLarge ? 'large' : 'ordinary'](encodeImage, image, purpose);
}

/** Goes by the bytes; the name and type that the sender gives are not trusted. */
export async function renditionsOf(content: Buffer, purpose: FilePurpose): Promise<Renditions> {
  if (purpose === 'document' && content.toString('latin1', 0, 5) === '%PDF-') {
    return { contentType: 'application/pdf', sizes: { full: content } };
  }
  return encodeInTurn(content, purpose).catch(() => {
    throw new Refusal(purpose === 'photo' ? 'not_an_image' : 'not_a_document', { field: 'file' });
  });
}
