import { createHash, randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { MultipartFile } from '@fastify/multipart';
import type { Endpoint, UploadLimit } from '@prumo/core/contracts/endpoint';
import { MAX_FILE_BYTES, USUAL_UPLOAD_LIMIT } from '@prumo/core/contracts/files/files';
import { Refusal } from '@prumo/core/contracts/refusal';
import type { FastifyRequest } from 'fastify';
import type { StreamedUpload, Upload } from './route';

const MULTIPART_OVERHEAD_BYTES = 64 * 1024;

export const uploadLimits = { fileSize: MAX_FILE_BYTES, files: 1, fields: 10, fieldSize: 1024 };

/** A full disk is no fault of the caller's. */
const isSystemError = (error: unknown) => error instanceof Error && 'syscall' in error;

async function readPart<Read>(
  request: FastifyRequest,
  limit: UploadLimit,
  read: (part: MultipartFile) => Promise<Read>,
) {
  const tooLarge = () => new Refusal(limit.tooLarge, { field: 'file' });
  function refuse(error: unknown): never {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) throw tooLarge();
    throw isSystemError(error) ? error : new Refusal('malformed_request');
  }
  const declaredBytes = Number(request.headers['content-length']);
  if (declaredBytes > limit.maxBytes + MULTIPART_OVERHEAD_BYTES) throw tooLarge();
  const limits = { ...uploadLimits, fileSize: limit.maxBytes };
  const part = request.isMultipart() && (await request.file({ limits }).catch(refuse));
  if (!part) throw new Refusal('file_missing', { field: 'file' });
  const result = await read(part).catch(refuse);
  if (part.file.truncated) throw tooLarge();
  return result;
}

const intoMemory = async (part: MultipartFile): Promise<Upload> => ({
  filename: part.filename,
  content: await part.toBuffer(),
});

async function ontoDisk({ file }: MultipartFile, path: string): Promise<StreamedUpload> {
  const digest = createHash('sha256');
  const written = pipeline(file, createWriteStream(path, { flags: 'wx', mode: 0o600 }));
  file.on('data', (chunk: Buffer) => digest.update(chunk));
  await written;
  return { path, sha256: digest.digest('hex') };
}

/** Gives `work` the call's file, if it takes one. A streamed file lasts until `work` is done. */
export async function withUpload(
  { upload, streamed }: Endpoint,
  request: FastifyRequest,
  work: (received: { upload?: Upload; streamed?: StreamedUpload }) => unknown,
): Promise<unknown> {
  if (!upload) return work({});
  if (!streamed) return work({ upload: await readPart(request, USUAL_UPLOAD_LIMIT, intoMemory) });
  const path = join(tmpdir(), `prumo-upload-${randomUUID()}`);
  try {
    return await work({
      streamed: await readPart(request, streamed, (part) => ontoDisk(part, path)),
    });
  } finally {
    await rm(path, { force: true });
  }
}
