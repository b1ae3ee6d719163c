import * as z from 'zod';
import { endpoint } from '../endpoint';
import * as field from '../fields';

export const MAX_FILE_BYTES = 10 * 1024 * 1024;

export const USUAL_UPLOAD_LIMIT = { maxBytes: MAX_FILE_BYTES, tooLarge: 'file_too_large' } as const;

export const filePurposes = ['photo', 'document'] as const;
export type FilePurpose = (typeof filePurposes)[number];

export const fileSizes = ['full', 'thumbnail'] as const;
export type FileSize = (typeof fileSizes)[number];

/** The URL lasts at least five minutes. */
export const documentLink = z.object({ url: z.string(), contentType: z.string() });
export type DocumentLink = z.infer<typeof documentLink>;

export const uploadFile = endpoint({
  method: 'POST',
  path: '/files',
  summary: 'Store a punch’s photo or a document; the same id can be sent again',
  access: 'files:upload',
  query: z.object({ id: field.id.optional(), purpose: z.enum(filePurposes).default('photo') }),
  upload: true,
  response: z.object({ id: z.string(), contentType: z.string() }),
  status: 201,
});

export const downloadFile = endpoint({
  method: 'GET',
  path: '/files/:id/content',
  summary: 'Fetch a file through a signed URL that another answer gave',
  access: 'public',
  query: z.object({
    size: z.enum(fileSizes),
    expires: z.coerce.number<number>(),
    signature: z.string().max(100),
  }),
  download: true,
});
