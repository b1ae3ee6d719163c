import { parentPort, workerData } from 'node:worker_threads';
// This build unpacks each part to the size that the archive declares, and never past it.
import readSheets from 'read-excel-file/universal';

export interface WorkbookTask {
  content: Uint8Array<ArrayBuffer>;
  mostRows: number;
  mostColumns: number;
}

const { content, mostRows, mostColumns } = workerData as WorkbookTask;

parentPort?.postMessage(
  (await readSheets(content)).map(({ sheet, data }) => ({
    name: sheet,
    rows: data
      .flatMap((cells, index) => (cells.some((cell) => cell !== null) ? index : []))
      .slice(0, mostRows)
      .map((index) => ({ number: index + 1, cells: data[index]?.slice(0, mostColumns) })),
  })),
);
