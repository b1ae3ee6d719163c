import { dayFirst } from '@prumo/core/time/calendar';
import { chunk } from 'es-toolkit/array/chunk';
import Papa from 'papaparse';
import { cellsOf, type CellWriters, type Table } from './table';

/** Without it, Excel reads UTF-8 as Windows-1252. */
const BYTE_ORDER_MARK = '\uFEFF';
const ROWS_PER_CHUNK = 500;

const FORMULA = /^'*\s*[=+\-@]/;
const NUMBER_OR_DATE = /^\d[\d.,/:eE-]*$/;
const SAFE_NUMBER = /^(0|[1-9]\d{0,10})$/;

const asText = (text: string) => (FORMULA.test(text) ? `'${text}` : text);

/** CSV has no types, and a constant formula is the only spelling that Excel leaves as it is. */
const asCode = (code: string) =>
  NUMBER_OR_DATE.test(code) && !SAFE_NUMBER.test(code) ? `="${code}"` : asText(code);

/** Undoes both guards, for reading back a file that was written here. */
export const unguarded = (cell: string): string =>
  /^="([^"]*)"$/.exec(cell)?.[1] ?? (FORMULA.test(cell) ? cell.replace(/^'/, '') : cell);

const withComma = (value: number, decimals: number) => value.toFixed(decimals).replace('.', ',');

const writers: CellWriters<string> = {
  text: asText,
  code: asCode,
  date: dayFirst,
  integer: String,
  // Decimal hours, because Excel takes `-01:30` for a formula.
  duration: (minutes) => withComma(minutes / 60, 2),
  ratio: (ratio) => `${withComma(ratio * 100, 1)}%`,
};

const linesOf = (rows: (string | null)[][]) => `${Papa.unparse(rows, { delimiter: ';' })}\r\n`;

/** As Excel expects it in Brazil: semicolons, decimal commas and the day first. */
export function* csvChunks<Row>(table: Table<Row>): Generator<string> {
  const headers = table.columns.map(({ header, type }) =>
    type === 'duration' ? `${header} (h)` : header,
  );
  yield BYTE_ORDER_MARK + linesOf([headers.map(asText)]);
  for (const rows of chunk(table.rows, ROWS_PER_CHUNK)) {
    yield linesOf(rows.map((row) => cellsOf(table, row, writers)));
  }
}
