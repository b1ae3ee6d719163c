import { createReadStream } from 'node:fs';

/** About 5,000 punches. */
const BYTES_AT_ONCE = 192 * 1024;

/** Far past the longest record, so that a file with no line ends is never held whole. */
const LONGEST_LINE = 1000;

export interface NumberedLine {
  line: number;
  text: string;
}

/** Byte-order marks and DOS's end-of-file mark, which joining files leaves in the middle too. */
// eslint-disable-next-line no-control-regex -- The end-of-file mark is one.
const MARKS = /^(?:\xef\xbb\xbf|\xff\xfe|\xfe\xff|\x1a)+|\x1a$/g;

const tidy = (text: string) => text.slice(0, LONGEST_LINE).replace(MARKS, '').trim();

/** A file's lines that are not blank, a few thousand at a time, with one character for each byte. */
export async function* readLines(path: string): AsyncGenerator<NumberedLine[]> {
  let count = 0;
  const numbered = (texts: string[]) =>
    texts.map((text) => ({ line: ++count, text: tidy(text) })).filter(({ text }) => text);

  let unfinished = '';
  const chunks = createReadStream(path, { encoding: 'latin1', highWaterMark: BYTES_AT_ONCE });
  for await (const chunk of chunks as AsyncIterable<string>) {
    // A CR that ends the chunk may be half of a CR LF.
    const texts = (unfinished + chunk.replaceAll('\0', '')).split(/\r?\n|\r(?!$)/);
    unfinished = (texts.pop() ?? '').slice(-LONGEST_LINE);
    yield numbered(texts);
  }
  yield numbered([unfinished]);
}
