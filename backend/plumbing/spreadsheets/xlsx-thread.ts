import type { Column } from './table';
import { xlsxOf } from './xlsx';

type Values = (string | number | null | undefined)[];

/** A table as plain data, which is all that can cross to a thread. */
export interface XlsxTask {
  title: string;
  columns: Pick<Column<never>, 'header' | 'type'>[];
  rows: Values[];
}

export default function writeWorkbook({ title, columns, rows }: XlsxTask) {
  const readers = columns.map((column, index) => ({
    ...column,
    value: (row: Values) => row[index],
  }));
  return xlsxOf({ title, rows, columns: readers as Column<Values>[] });
}
