import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { FileContent } from '../storage/file-content';

/** A file on the device, as the pickers and the camera give it. */
export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
}

export interface FetchedFile {
  name: string;
  mimeType: string;
  content: ArrayBuffer;
}

/** The body of an upload. React Native's own FormData reads the file from its address. */
export function uploadFormOf({ uri, name, mimeType }: LocalFile): Promise<FormData> {
  const form = new FormData();
  form.append('file', { uri, name, type: mimeType } as unknown as Blob);
  return Promise.resolve(form);
}

/** A phone uploads only from an address, so the content is a file for as long as `send` runs. */
export async function withUploadForm<Result>(
  { base64, contentType }: FileContent,
  send: (form: FormData) => Promise<Result>,
): Promise<Result> {
  const file = new File(Paths.cache, randomUUID());
  file.create();
  try {
    file.write(base64, { encoding: 'base64' });
    return await send(await uploadFormOf({ uri: file.uri, name: 'file', mimeType: contentType }));
  } finally {
    file.delete();
  }
}

export const readLocalFile = async (uri: string, contentType: string): Promise<FileContent> => ({
  base64: await new File(uri).base64(),
  contentType,
});

export function describeLocalFile(uri: string): Promise<{ mimeType: string; size: number }> {
  const { type, size } = new File(uri);
  return Promise.resolve({ mimeType: type, size });
}

export const discardLocalFile = (uri: string): void => new File(uri).delete();

function cachedUriOf({ name, content }: FetchedFile): string {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(new Uint8Array(content));
  return file.uri;
}

/** Opens the share sheet, from which the file can be saved or sent. */
export const handOverFile = (file: FetchedFile): Promise<void> =>
  shareAsync(cachedUriOf(file), { mimeType: file.mimeType, dialogTitle: file.name });

/** Opens the system's print dialog for a PDF. Browsers have none for a file. */
export const printFile: typeof handOverFile | undefined = (file) =>
  printAsync({ uri: cachedUriOf(file) }).catch((error: Error & { code?: string }) => {
    // That is how iOS reports that the dialog was closed.
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  });
