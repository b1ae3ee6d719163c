import { fromByteArray } from 'base64-js';
import { dataUrlOf, type FileContent } from '../storage/file-content';
import type { FetchedFile, LocalFile } from './local-files';

const DOWNLOAD_START_MS = 60_000;

export async function uploadFormOf({ uri, name }: LocalFile): Promise<FormData> {
  const form = new FormData();
  form.append('file', await (await fetch(uri)).blob(), name);
  return form;
}

export const withUploadForm = async <Result>(
  content: FileContent,
  send: (form: FormData) => Promise<Result>,
): Promise<Result> =>
  send(
    await uploadFormOf({ uri: dataUrlOf(content), name: 'file', mimeType: content.contentType }),
  );

export async function readLocalFile(uri: string, contentType: string): Promise<FileContent> {
  const bytes = new Uint8Array(await (await fetch(uri)).arrayBuffer());
  return { base64: fromByteArray(bytes), contentType };
}

export async function describeLocalFile(uri: string) {
  const { type, size } = await (await fetch(uri)).blob();
  return { mimeType: type, size };
}

export const discardLocalFile = (uri: string): void => URL.revokeObjectURL(uri);

export function handOverFile({ name, mimeType, content }: FetchedFile): Promise<void> {
  const href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
  return Promise.resolve();
}

export const printFile = undefined;
