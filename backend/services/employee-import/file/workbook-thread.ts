import { unzipSync, zipSync } from 'fflate';
import readSheets from 'read-excel-file/universal';

export interface WorkbookTask {
  content: Uint8Array<ArrayBuffer>;
  mostRows: number;
  mostColumns: number;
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

export default async function readFilledRows({ content, mostRows, mostColumns }: WorkbookTask) {
  return (await readSheets(withErrorsAsText(content))).map(({ sheet, data }) => ({
    name: sheet,
    rows: data
      .flatMap((cells, index) => (cells.some((cell) => cell !== null) ? index : []))
      .slice(0, mostRows)
      .map((index) => ({ number: index + 1, cells: data[index]?.slice(0, mostColumns) })),
  }));
}
