import { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { ZipFile } from 'yazl';

export interface ZipEntry {
  name: string;
  /** Produced only as fast as it is read. */
  content: AsyncIterable<Buffer> | Buffer;
  /** False for what is compressed already, such as a photo. */
  compress?: boolean;
}

/**
 * Asks for each file only when the one before it has been read. A reader who leaves stops the work,
 * and a file that fails breaks the download, so that no partial zip passes for a whole one.
 */
export function zipOf(files: AsyncIterable<ZipEntry>, mtime: Date): Readable {
  const zip = new ZipFile();
  const output = zip.outputStream as Readable;
  const reading = new AbortController();
  output.once('close', () => reading.abort());

  async function addAll() {
    // yazl keeps whatever it is given until the zip ends, so it is given only a way to the current file.
    let entry: Readable;
    for await (const { name, content, compress = true } of files) {
      entry = Readable.from(content, { objectMode: false, signal: reading.signal });
      zip.addReadStreamLazy(name, { mtime, compress }, (take) => take(null, entry));
      await finished(entry);
    }
    zip.end();
  }
  addAll().catch((error: Error) => output.destroy(error));
  return output;
}
