import type { MessageCode, MessageValues } from '@prumo/core/contracts/messages/index';
import type { ImportField, ImportOptions } from '@prumo/core/contracts/employees/import';
import { Refusal } from '@prumo/core/contracts/refusal';
import type { LocalDate } from '@prumo/core/time/units';
import { mapInTurns } from '../turns';
import { cellReaders, isBlank, type Conventions, type RowValues } from './cells';
import { dateOrderOf } from './dates';
import { balanceUnitOf } from './headings';
import type { Layout } from './layout';
import type { PersonRow } from './paged-report';
import { shownAs, type Value } from './sheet';

export interface Problem {
  /** Null when it is the whole row's. */
  field: ImportField | null;
  code: MessageCode;
  values?: MessageValues;
}

export interface StaffRow {
  number: number;
  /** As the file has them. An empty cell is null, and a field with no column is left out. */
  cells: Partial<Record<ImportField, Value | null>>;
  values: RowValues;
  /** A row with any is refused. */
  problems: Problem[];
}

const DATE_FIELDS = [
  'hiredOn',
  'trackedFrom',
  'terminatedOn',
  'birthDate',
  'openingExpiry',
] as const;

/** No field comes near it, so a longer cell is refused before any pattern runs on it. */
const LONGEST_CELL = 500;

function staffRowOf(
  { number, cells, mayContinue }: PersonRow,
  { columns, width }: Layout,
): StaffRow {
  const row: StaffRow = { number, cells: {}, values: {}, problems: [] };
  if (cells.slice(width).some(Boolean))
    row.problems.push({ field: null, code: 'import_extra_cells' });
  if (mayContinue) {
    const { field, ...values } = mayContinue;
    row.problems.push({ field, code: 'import_may_continue', values });
  }
  for (const { column, field } of columns) {
    if (!field) continue;
    const cell = cells[column - 1] ?? null;
    const isTooLong = typeof cell === 'string' && cell.length > LONGEST_CELL;
    if (isTooLong) row.problems.push({ field, code: 'invalid_value' });
    row.cells[field] = cell === null || isTooLong || isBlank(cell) ? null : cell;
  }
  return row;
}

const FORMULA_ERROR = /^#(N\/[AD]|[A-ZÚ/0]+[!?]|#+)$/;

function readValues(row: StaffRow, conventions: Conventions) {
  for (const [field, cell] of Object.entries(row.cells) as [ImportField, Value | null][]) {
    if (cell === null) continue;
    try {
      if (FORMULA_ERROR.test(String(cell))) throw new Refusal('import_formula_error');
      const value = cellReaders[field](cell, conventions);
      if (value !== undefined) Object.assign(row.values, { [field]: value });
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      row.problems.push({ field, code: error.code, values: error.values });
    }
  }
}

export async function readStaffRows(
  layout: Layout,
  options: Pick<ImportOptions, 'dateOrder' | 'balanceUnit'>,
  today: LocalDate,
): Promise<StaffRow[]> {
  const rows = await mapInTurns(layout.rows, (row) => staffRowOf(row, layout));
  const dates = rows.flatMap(({ cells }) => DATE_FIELDS.flatMap((field) => cells[field] ?? []));
  const balanceColumn = layout.columns.find(({ field }) => field === 'openingBalance');
  const conventions = {
    today,
    mIsWoman: rows.some(({ cells }) => /^h$/i.test(shownAs(cells.sex))),
    dateOrder: options.dateOrder ?? dateOrderOf(dates),
    balanceUnit: options.balanceUnit ?? balanceUnitOf(balanceColumn?.heading ?? ''),
  };
  await mapInTurns(rows, (row) => readValues(row, conventions));
  return rows;
}
