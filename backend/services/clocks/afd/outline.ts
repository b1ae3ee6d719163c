import { MOST_LISTED } from '@prumo/core/contracts/clocks/import';
import { Refusal } from '@prumo/core/contracts/refusal';
import type { Zone } from '@prumo/core/time/units';
import { readLines } from './read-lines';
import { parseRecord, type AfdRecord } from './records';

/** A header, and the lines that it speaks for. */
export type Section = Extract<AfdRecord, { type: 'header' }> & {
  line: number;
  firstLine: number;
  lastLine: number;
};

/** An AFD has shown a record long before this. */
const MOST_LINES_WITHOUT_RECORD = 1000;

/** The tenth character is a record's type. A trailer's is the first digit of a count. */
const mayBePunch = (text: string) => text[9] === '3' || text[9] === '7';

/**
 * A first reading, for all but the punches. It must come first, because a header can follow its
 * trailer, and a worker's name their punches.
 */
export async function readOutline(path: string, zone: Zone) {
  const sections: Section[] = [];
  const names = new Map<string, string>();
  let [isAfd, lastPunchLine] = [false, 0];

  for await (const lines of readLines(path)) {
    for (const { line, text } of lines) {
      if (isAfd && mayBePunch(text) && /^\d{14}/.test(text)) {
        lastPunchLine = line;
        continue;
      }
      const record = parseRecord(text, zone);
      isAfd ||= record.type !== 'damaged' && record.type !== 'other';
      if (record.type === 'worker') names.set(record.workerId, record.name);
      const open = sections.at(-1);
      if (open && (record.type === 'header' || record.type === 'trailer')) {
        open.lastLine = Math.min(open.lastLine, line);
      }
      if (record.type === 'header') {
        sections.push({ ...record, line, firstLine: line, lastLine: Infinity });
      }
      if (isAfd ? sections.length > MOST_LISTED : line > MOST_LINES_WITHOUT_RECORD) {
        throw new Refusal('not_an_afd', { field: 'file' });
      }
    }
  }
  if (!isAfd) throw new Refusal('not_an_afd', { field: 'file' });

  // A clock that writes its header last leaves no punch after the last one.
  const [first] = sections;
  if (first && first.line > 1 && sections.some(({ line }) => line > lastPunchLine)) {
    for (const [place, section] of sections.entries()) {
      Object.assign(section, { firstLine: sections[place - 1]?.line ?? 1, lastLine: section.line });
    }
  }
  return { sections, names };
}
