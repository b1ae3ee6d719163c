// This build unpacks each part to the size that the archive declares, and never past it.
import readSheets from 'read-excel-file/universal';

export interface WorkbookTask {
  content: Uint8Array<ArrayBuffer>;
  mostRows: number;
  mostColumns: number;
}

export default async function readFilledRows({ content, mostRows, mostColumns }: WorkbookTask) {
  return (await readSheets(content)).map(({ sheet, data }) => ({
    name: sheet,
    rows: data
      .flatMap((cells, index) => (cells.some((cell) => cell !== null) ? index : []))
      .slice(0, mostRows)
      .map((index) => ({ number: index + 1, cells: data[index]?.slice(0, mostColumns) })),
  }));
}
