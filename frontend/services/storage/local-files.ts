import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import type { FileContent } from './file-content';

/** Reads what a picker or the camera gave. */
export const readLocalFile = async (uri: string, contentType: string): Promise<FileContent> => ({
  base64: await new File(uri).base64(),
  contentType,
});

export const discardLocalFile = (uri: string): void => new File(uri).delete();

/** React Native uploads only from a path, so the content is a file for as long as `send` runs. */
export async function withUploadForm<Result>(
  { base64, contentType }: FileContent,
  send: (form: FormData) => Promise<Result>,
): Promise<Result> {
  const file = new File(Paths.cache, randomUUID());
  file.create();
  try {
    file.write(base64, { encoding: 'base64' });
    const form = new FormData();
    form.append('file', { uri: file.uri, name: 'file', type: contentType } as unknown as Blob);
    return await send(form);
  } finally {
    file.delete();
  }
}
