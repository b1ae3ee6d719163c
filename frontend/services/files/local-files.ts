import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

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

/** Opens the share sheet, from which the file can be saved, printed or sent. */
export async function handOverFile({ name, mimeType, content }: FetchedFile): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(new Uint8Array(content));
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}
