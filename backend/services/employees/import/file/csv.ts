import { isUtf8 } from 'node:buffer';
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import Papa from 'papaparse';
import { unguarded } from '../../../../plumbing/spreadsheets/csv';
import { fileRefusal, MAX_COLUMNS, ROWS_WORTH_READING, type Sheet, type SheetRow } from './sheet';

/** Excel can write a line of separators for every row that a sheet has. */
const MOST_LINES = 2 ** 20 + 1;

/**
 * What the accents of Excel's MS-DOS and Macintosh files look like in Windows-1252, as in JoÆo, JOÇO
 * and "M rcia". Others pass for letters, so one such sign refuses the whole file.
 */
const OLD_CODE_PAGE = [
  /[a-z][‡‚ƒˆÆ¡¢‹Ž]|[A-Za-z][‡‚ƒˆ€£¡¢“¶µ][A-Za-z]|[\x8D\x90]/,
  /[µ¶][A-Za-z]{3}|[A-Z][àâåé][A-Z]|(JO|TI|[DMSTV])ÇO/,
  /(?<=[A-Za-z])(?<!\bd[aeo]s?)\xA0(?!d[aeo]s?\b)[a-z]/,
];

export function readCsv(content: Buffer): Sheet {
  const text = legacyHookDecode(content, isUtf8(content) ? 'utf-8' : 'windows-1252').replace(
    /\r+\n?/g,
    '\n',
  );
  if (text.includes('\0')) throw fileRefusal('import_unreadable');
  if (!isUtf8(content) && OLD_CODE_PAGE.some((sign) => sign.test(text)))
    throw fileRefusal('import_dos_csv');

  // Empty lines mislead the library's choice of separator, but row numbers must count them.
  const { delimiter } = Papa.parse(text, {
    preview: 1,
    skipEmptyLines: 'greedy',
    fastMode: false,
  }).meta;
  const rows: SheetRow[] = [];
  let number = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    fastMode: false,
    step({ data, errors }) {
      number += 1;
      if (errors.length > 0) throw fileRefusal('import_open_quote', { row: number });
      if (data.length > MAX_COLUMNS) throw fileRefusal('import_too_wide', { limit: MAX_COLUMNS });
      if (rows.length >= ROWS_WORTH_READING || number > MOST_LINES)
        throw fileRefusal('import_too_many_rows');
      const cells = data.map((cell) => unguarded(cell.trim()) || null);
      if (cells.some(Boolean)) rows.push({ number, cells });
    },
  });
  return { name: null, rows };
}
