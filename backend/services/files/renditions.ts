import type { FilePurpose } from '@prumo/core/contracts/files/files';
import { Refusal } from '@prumo/core/contracts/refusal';
import pLimit from 'p-limit';
import sharp, { type Metadata } from 'sharp';
import type { files } from '../../models/files';
import { bareJpegOf } from './bare-jpeg';
import { shrink, shrinkInOwnProcess } from './shrink';

interface Rendition {
  contentType: typeof files.$inferSelect.contentType;
  bytes: Buffer;
}

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];
const MAX_PIXELS = 64_000_000;
const THUMBNAIL_SIDE = 160;

/** A certificate's small print needs more pixels than a face. */
const longestSides: Record<FilePurpose, number> = { photo: 1280, document: 2600 };

export const storageKeyOf = (storageKey: string, size: string) => `${storageKey}.${size}`;

/** Pictures share Node's four helper threads with password hashes and files, and leave one free. */
const queues = { ordinary: pLimit(2), large: pLimit(1) };
const MAX_ORDINARY_PIXELS = 4_000_000;

/** Room for 64 megapixels as cameras save them. */
const MAX_DECODED_BYTES = MAX_PIXELS * 3;

/** A progressive picture is decoded whole, where others go by in strips. A JPEG's samples take two bytes. */
function fitsInMemory(picture: Metadata) {
  const samples = picture.chromaSubsampling === '4:2:0' ? 1.5 : picture.channels;
  const sampleBytes = picture.format === 'jpeg' || picture.depth === 'ushort' ? 2 : 1;
  const decodedBytes = picture.width * picture.height * samples * sampleBytes;
  return !picture.isProgressive || decodedBytes <= MAX_DECODED_BYTES;
}

/** Twice what our own encoding takes for a grainy picture. */
const MOST_BYTES_A_PIXEL = 0.5;

/** As the app's photos are. Encoding one again would more than double its cost, and only blur it. */
const isFitToKeep = (content: Buffer, picture: Metadata, longestSide: number) =>
  picture.format === 'jpeg' &&
  picture.chromaSubsampling === '4:2:0' &&
  (picture.orientation ?? 1) === 1 &&
  Math.max(picture.width, picture.height) <= longestSide &&
  content.length <= picture.width * picture.height * MOST_BYTES_A_PIXEL;

/** Its mean colour is the cheapest thing that needs all of it. */
const decodesCleanly = (jpeg: Buffer) =>
  sharp(jpeg, { failOn: 'warning' })
    .resize(1, 1, { fit: 'fill' })
    .raw()
    .toBuffer()
    .then(Boolean, () => false);

async function keepOrShrink(content: Buffer, picture: Metadata, longestSide: number) {
  const bare = isFitToKeep(content, picture, longestSide) && bareJpegOf(content);
  return bare && (await decodesCleanly(bare)) ? bare : shrink(content, longestSide);
}

function shrinkInTurn(content: Buffer, picture: Metadata, longestSide: number) {
  if (!fitsInMemory(picture)) throw new Refusal('picture_too_heavy', { field: 'file' });
  return picture.width * picture.height <= MAX_ORDINARY_PIXELS
    ? queues.ordinary(keepOrShrink, content, picture, longestSide)
    : queues.large(picture.isProgressive ? shrinkInOwnProcess : shrink, content, longestSide);
}

const readMetadata = async (content: Buffer) =>
  sharp(content, { limitInputPixels: MAX_PIXELS, failOn: 'error' }).metadata();

/** Goes by the bytes; the name and type that the sender gives are not trusted. */
export async function renditionOf(content: Buffer, purpose: FilePurpose): Promise<Rendition> {
  if (purpose === 'document' && content.toString('latin1', 0, 5) === '%PDF-') {
    return { contentType: 'application/pdf', bytes: content };
  }
  const picture = await readMetadata(content).catch(() => null);
  const isAccepted = picture && ACCEPTED_FORMATS.includes(picture.format);
  const full = isAccepted ? await shrinkInTurn(content, picture, longestSides[purpose]) : null;
  if (!full?.length) {
    throw new Refusal(purpose === 'photo' ? 'not_an_image' : 'not_a_document', { field: 'file' });
  }
  return { contentType: 'image/jpeg', bytes: full };
}

/** Made when it is asked for, since most photos are never looked at. */
export const thumbnailOf = (full: Buffer) =>
  queues.ordinary(() => sharp(full).resize(THUMBNAIL_SIDE, THUMBNAIL_SIDE).jpeg().toBuffer());
