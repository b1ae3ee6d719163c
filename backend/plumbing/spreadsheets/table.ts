import type { LocalDate, Minutes } from '@prumo/core/time/units';

interface ColumnOf<Type, Row, Value> {
  header: string;
  type: Type;
  value: (row: Row) => Value | null | undefined;
}

/** A `code` is text that a spreadsheet would take for a number or a date, such as `00042`. */
export type Column<Row> =
  | ColumnOf<'text' | 'code', Row, string>
  | ColumnOf<'date', Row, LocalDate>
  | ColumnOf<'duration', Row, Minutes>
  | ColumnOf<'integer' | 'ratio', Row, number>;

export interface Table<Row> {
  /** The sheet's name: at most 31 characters, and none of `[]:*?/\`. */
  title: string;
  columns: readonly Column<Row>[];
  rows: readonly Row[];
}

type ValueOf<Type> = Type extends 'text' | 'code' | 'date' ? string : number;

export type CellWriters<Cell> = {
  [Type in Column<never>['type']]: (value: ValueOf<Type>) => Cell;
};

/** A row's cells in one format. An empty cell is null. */
export const cellsOf = <Row, Cell>(table: Table<Row>, row: Row, writers: CellWriters<Cell>) =>
  table.columns.map((column) => {
    const value = column.value(row);
    const write = writers[column.type] as (value: string | number) => Cell;
    return value == null ? null : write(value);
  });
