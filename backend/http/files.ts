import type { ServerResponse } from 'node:http';
import { finished } from 'node:stream/promises';
import { create as contentDisposition } from 'content-disposition';
import type { FastifyReply } from 'fastify';
import type { Download } from '../plumbing/download';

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
