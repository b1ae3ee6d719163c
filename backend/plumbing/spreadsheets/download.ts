import { Readable } from 'node:stream';
import type { SpreadsheetFormat } from '@prumo/core/contracts/spreadsheets';
import { Piscina } from 'piscina';
import type { Download } from '../download';
import { threadBeside } from '../threads';
import { csvChunks } from './csv';
import type { Table } from './table';
import type { XlsxTask } from './xlsx-thread';

const contentTypes: Record<SpreadsheetFormat, string> = {
  csv: 'text/csv; charset=utf-8',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

const { filename, execArgv } = threadBeside(import.meta.url, 'xlsx-thread');

const thread = new Piscina<XlsxTask, Uint8Array>({
  execArgv,
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: 60_000,
  // Each collection runs on every core, so short ones hold punches up less.
  resourceLimits: { maxYoungGenerationSizeMb: 6 },
});

/** The library does not yield, and ten thousand rows would hold up other calls for a second. */
async function xlsxInThread<Row>({ title, columns, rows }: Table<Row>) {
  const task = {
    title,
    columns: columns.map(({ header, type }) => ({ header, type })),
    rows: rows.map((row) => columns.map((column) => column.value(row))),
  };
  return Buffer.from(await thread.run(task, { filename }));
}

/** `name` is the file's, without its extension. */
export const spreadsheetDownload = async <Row>(
  name: string,
  format: SpreadsheetFormat,
  table: Table<Row>,
): Promise<Download> => ({
  filename: `${name}.${format}`,
  contentType: contentTypes[format],
  content: format === 'csv' ? Readable.from(csvChunks(table)) : await xlsxInThread(table),
});
