import { Readable } from 'node:stream';
import type { SpreadsheetFormat } from '@prumo/core/contracts/spreadsheets';
import type { Download } from '../download';
import { csvChunks } from './csv';
import type { Table } from './table';
import { xlsxOf } from './xlsx';

const contentTypes: Record<SpreadsheetFormat, string> = {
  csv: 'text/csv; charset=utf-8',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

/** `name` is the file's, without its extension. */
export const spreadsheetDownload = async <Row>(
  name: string,
  format: SpreadsheetFormat,
  table: Table<Row>,
): Promise<Download> => ({
  filename: `${name}.${format}`,
  contentType: contentTypes[format],
  content: format === 'csv' ? Readable.from(csvChunks(table)) : await xlsxOf(table),
});
