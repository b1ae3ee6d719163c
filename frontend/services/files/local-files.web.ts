import type { FetchedFile, LocalFile } from './local-files';

const DOWNLOAD_START_MS = 60_000;

export async function uploadFormOf({ uri, name }: LocalFile): Promise<FormData> {
  const form = new FormData();
  form.append('file', await (await fetch(uri)).blob(), name);
  return form;
}

export function handOverFile({ name, mimeType, content }: FetchedFile): Promise<void> {
  const href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
  return Promise.resolve();
}
