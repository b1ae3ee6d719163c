import { sumBy } from 'es-toolkit/math/sumBy';
import { unzipSync, zipSync } from 'fflate';
import readSheets from 'read-excel-file/universal';
import { fileRefusal, MAX_COLUMNS, ROWS_WORTH_READING, type Sheet, type SheetRow } from './sheet';

/** Room for the most rows that an import takes, with some sixty columns each. */
const MAX_UNPACKED_BYTES = 64 * 1024 * 1024;

export const isWorkbook = (content: Buffer) => content.toString('latin1', 0, 4) === 'PK\x03\x04';

function declaredBytesOf(content: Buffer): number {
  let total = 0;
  unzipSync(content, {
    filter({ originalSize }) {
      total += originalSize;
      return false;
    },
  });
  return total;
}

/** Cells can share one text in the file, but each gets its own copy on leaving the thread. */
const copiedBytesOf = (sheets: Sheet[]) =>
  sumBy(
    sheets.flatMap(({ rows }) => rows),
    ({ cells }) => sumBy(cells, (cell) => String(cell).length),
  );

function assertFits(bytes: number) {
  if (bytes > MAX_UNPACKED_BYTES) throw fileRefusal('import_workbook_too_large');
}

/**
 * The library reads a failed formula as an empty cell, which would drop a balance unnoticed. Marked
 * as text, its `#N/A` comes through. No part is unpacked past the size that the archive declares.
 */
function withErrorsAsText(content: Uint8Array) {
  const parts = unzipSync(content, { filter: ({ name }) => /\.(xml|rels)$/.test(name) });
  for (const [name, bytes] of Object.entries(parts)) {
    const xml = Buffer.from(bytes).toString('latin1');
    parts[name] = Buffer.from(xml.replaceAll(' t="e"', ' t="str"'), 'latin1');
  }
  return zipSync(parts, { level: 0 });
}

export async function readWorkbook(content: Buffer): Promise<Sheet[]> {
  assertFits(declaredBytesOf(content));
  const sheets = (await readSheets(withErrorsAsText(content))).map(({ sheet, data }) => ({
    name: sheet,
    rows: data
      .flatMap((cells, index) => (cells.some((cell) => cell !== null) ? index : []))
      .slice(0, ROWS_WORTH_READING)
      .map(
        (index) =>
          ({ number: index + 1, cells: data[index]?.slice(0, MAX_COLUMNS + 1) }) as SheetRow,
      ),
  }));
  assertFits(copiedBytesOf(sheets));
  return sheets;
}
