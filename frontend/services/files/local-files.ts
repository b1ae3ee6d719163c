import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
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

export const discardLocalFile = (uri: string): void => new File(uri).delete();

/** Opens the share sheet, from which the file can be saved, printed or sent. */
export async function handOverFile({ name, mimeType, content }: FetchedFile): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(new Uint8Array(content));
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}
