import { daysBetween } from '@prumo/core/time/calendar';
import { DAY_MIN } from '@prumo/core/time/units';
import writeXlsxFile, { type Cell, type Feature, type FileContent } from 'write-excel-file/node';
import { cellsOf, type CellWriters, type Column, type Table } from './table';
import { rowsLikeModel, type CellValue } from './xlsx-rows';

const WIDEST_COLUMN = 45;
const FILTER_BUTTON_WIDTH = 4;

/** Excel shows a negative time as `####` unless the workbook counts its days from 1904. */
const daysFrom1904: Feature<FileContent | string> = {
  files: {
    transform: {
      'xl/workbook.xml': {
        transformElementAttributes: (tag, attributes) =>
          tag === 'workbookPr' ? { ...attributes, date1904: 1 } : attributes,
      },
    },
  },
};

const hasNegativeTime = <Row>({ columns, rows }: Table<Row>) =>
  columns.some(
    (column) => column.type === 'duration' && rows.some((row) => (column.value(row) ?? 0) < 0),
  );

const models: Record<Column<never>['type'], Cell> = {
  text: { value: '-', format: '@' },
  code: { value: '-', format: '@' },
  date: { value: 0, format: 'dd/mm/yyyy' },
  integer: { value: 0, format: '0' },
  duration: { value: 0, format: '[hh]:mm' },
  ratio: { value: 0, format: '0.0%' },
};

const writersFrom = (dayZero: string): CellWriters<CellValue> => ({
  text: String,
  code: String,
  date: (date) => daysBetween(dayZero, date),
  integer: Number,
  duration: (minutes) => minutes / DAY_MIN,
  ratio: Number,
});

function widthOf<Row>(column: Column<Row>, rows: readonly Row[]) {
  const longest = rows.reduce((most, row) => {
    const value = column.value(row);
    return typeof value === 'string' ? Math.max(most, value.length) : most;
  }, column.header.length);
  return Math.min(longest + FILTER_BUTTON_WIDTH, WIDEST_COLUMN);
}

export function xlsxOf<Row>(table: Table<Row>): Promise<Buffer> {
  const { title, columns, rows } = table;
  const from1904 = hasNegativeTime(table);
  const writers = writersFrom(from1904 ? '1904-01-01' : '1899-12-30');
  const body = rowsLikeModel(rows.map((row) => cellsOf(table, row, writers)));
  return writeXlsxFile(
    [
      columns.map(({ header }): Cell => ({ value: header, fontWeight: 'bold' })),
      columns.map(({ type }) => models[type]),
    ],
    {
      sheet: title,
      columns: columns.map((column) => ({ width: widthOf(column, rows) })),
      stickyRowsCount: 1,
      autoFilter: {
        from: { row: 1, column: 1 },
        to: { row: rows.length + 1, column: columns.length },
      },
    },
    { features: from1904 ? [body, daysFrom1904] : [body] },
  ).toBuffer();
}
