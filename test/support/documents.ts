import { unzipSync } from 'fflate';
import { extractText } from 'unpdf';

/** A successful download, with the name that the server gave it. */
export async function download(client, path) {
  const { status, headers, bytes } = await client.attempt('GET', path);
  if (status !== 200) throw new Error(`GET ${path} answered ${status} ${bytes}`);
  return { name: /filename="?([^";]+)/.exec(headers.get('content-disposition'))[1], bytes };
}

/** The lines of an inspection file. A last line without its CR LF is lost, and so fails a test. */
export const linesOf = (bytes) => bytes.toString('latin1').split('\r\n').slice(0, -1);

export const unzip = (bytes) =>
  Object.fromEntries(
    Object.entries(unzipSync(bytes)).map(([name, content]) => [name, Buffer.from(content)]),
  );

/** Each page's words, with single spaces between them. */
export async function pagesOf(pdf) {
  const { text } = await extractText(new Uint8Array(pdf));
  return text.map((page) => page.replace(/\s+/g, ' '));
}
