import type { ServerResponse } from 'node:http';
import { finished } from 'node:stream/promises';
import { MAX_FILE_BYTES } from '@prumo/core/contracts/files/files';
import { Refusal } from '@prumo/core/contracts/refusal';
import { create as contentDisposition } from 'content-disposition';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Download } from '../plumbing/download';
import type { Upload } from './route';

const MULTIPART_OVERHEAD_BYTES = 64 * 1024;

export const uploadLimits = { fileSize: MAX_FILE_BYTES, files: 1, fields: 10, fieldSize: 1024 };

export async function readUpload(request: FastifyRequest): Promise<Upload> {
  const tooLarge = () => new Refusal('file_too_large', { field: 'file' });
  const declaredBytes = Number(request.headers['content-length']);
  if (declaredBytes > MAX_FILE_BYTES + MULTIPART_OVERHEAD_BYTES) throw tooLarge();
  try {
    const part = request.isMultipart() ? await request.file() : undefined;
    if (part) return { filename: part.filename, content: await part.toBuffer() };
  } catch (error) {
    throw error instanceof request.server.multipartErrors.RequestFileTooLargeError
      ? tooLarge()
      : new Refusal('malformed_request');
  }
  throw new Refusal('file_missing', { field: 'file' });
}

const STALLED_AFTER_MS = 2000;
const ABANDONED_AFTER_MS = 30_000;

/** Settles when bytes have waited that long for the reader, however slowly they are made. */
const stalledFor = (response: ServerResponse, ms: number) =>
  new Promise<void>((resolve) =>
    response.setTimeout(ms, () => {
      if (response.writableLength > 0) resolve();
    }),
  );

/** Settles when the file is sent, or its reader has left or stalled. Awaiting `reply` sees only the first. */
export async function sendDownload(reply: FastifyReply, download: Download) {
  const type = download.inline ? 'inline' : 'attachment';
  reply
    .type(download.contentType)
    .header('content-disposition', contentDisposition(download.filename, { type }))
    .headers(download.headers ?? {})
    .send(download.content);
  const stalled = stalledFor(reply.raw, STALLED_AFTER_MS);
  void stalled
    .then(() => stalledFor(reply.raw, ABANDONED_AFTER_MS))
    .then(() => reply.raw.destroy());
  await Promise.race([stalled, Promise.allSettled([finished(reply.raw)])]);
}
