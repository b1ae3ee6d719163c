import type { MessageCode, MessageValues } from '@prumo/core/contracts/messages/index';
import { MAX_IMPORT_ROWS } from '@prumo/core/contracts/employees/import';
import { Refusal } from '@prumo/core/contracts/refusal';
import { dayFirst } from '@prumo/core/time/calendar';

/** A workbook keeps numbers and dates as such. In a CSV everything is text. */
export type Value = string | number | boolean | Date;

export interface SheetRow {
  /** As the spreadsheet numbers it, empty rows included. */
  number: number;
  cells: (Value | null)[];
}

export interface Sheet {
  /** Null for a CSV. */
  name: string | null;
  /** Only those that hold something. */
  rows: SheetRow[];
}

/** The headings are among this many first rows, below any title. */
export const HEADING_ROWS = 30;

/** A reader may stop here: wherever the headings are, the sheet is over the limit. */
export const ROWS_WORTH_READING = HEADING_ROWS + MAX_IMPORT_ROWS + 1;

export const MAX_COLUMNS = 250;

export const fileRefusal = (code: MessageCode, values?: MessageValues) =>
  new Refusal(code, { ...values, field: 'file' });

const LONGEST_SHOWN = 80;

/** A cell as it is quoted back to the user. */
export const shownAs = (cell: Value | null | undefined): string =>
  cell instanceof Date
    ? dayFirst(cell.toJSON()?.slice(0, 10) ?? '')
    : String(cell ?? '').slice(0, LONGEST_SHOWN);
