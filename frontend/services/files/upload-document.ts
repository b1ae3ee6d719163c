import { uploadFile } from '@prumo/core/contracts/files/files';
import { call } from '../api/client';
import type { FileContent } from '../storage/file-content';
import { withUploadForm } from './local-files';

/** Safe to repeat, since the id is the device's. */
export const uploadDocument = (id: string, content: FileContent) =>
  withUploadForm(content, (body) => call(uploadFile, { query: { id, purpose: 'document' }, body }));
