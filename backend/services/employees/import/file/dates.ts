import type { ImportOptions } from '@prumo/core/contracts/employees/import';
import { Refusal } from '@prumo/core/contracts/refusal';
import { SECOND_MS, type LocalDate } from '@prumo/core/time/units';
import { folded } from '@prumo/core/folded';
import type { Value } from './sheet';

/** `doubtful` is a file that looks month-first, though nobody said that it is. */
export type DateOrder = NonNullable<ImportOptions['dateOrder']> | 'doubtful';

const MONTHS = 'jan fev|feb mar abr|apr mai|may jun jul ago|aug set|sep out|oct nov dez|dec'
  .split(' ')
  .map((names) => new RegExp(`^(${names})`));

const TIME_OF_DAY = /[t ]\d{1,2}:\d\d.*$/;

function partsOf(cell: Value): string[] {
  const text = folded(String(cell)).replace(TIME_OF_DAY, '');
  const compact =
    /^((?:19|20)\d\d)(0\d|1[0-2])(\d\d)$/.exec(text) ?? /^(\d\d)(\d\d)(\d{4})$/.exec(text);
  return compact?.slice(1) ?? text.split(/(?:[\s,./-]|\bde\b)+/);
}

/** Day first, as Brazil writes, unless as many of the dates can only be read month first. */
export function dateOrderOf(cells: Value[]): DateOrder {
  const evidence = { dayFirst: 0, monthFirst: 0 };
  for (const cell of cells) {
    if (cell instanceof Date) continue;
    const [first = 0, second = 0] = partsOf(cell).map(Number);
    if (first > 12 && first <= 31 && second <= 12) evidence.dayFirst += 1;
    if (second > 12 && second <= 31 && first <= 12) evidence.monthFirst += 1;
  }
  return evidence.monthFirst >= Math.max(1, evidence.dayFirst) ? 'doubtful' : 'day_first';
}

/** Two digits are the latest year that is not past next year. */
function fullYear(year: string, today: LocalDate) {
  if (year.length !== 2) return year;
  return Number(`20${year}`) <= Number(today.slice(0, 4)) + 1 ? `20${year}` : `19${year}`;
}

const isMonthName = (part: string) => /^[a-z]/.test(part);

function dayAndMonth(first: string, second: string, order: DateOrder): [string, string] {
  if (isMonthName(second)) return [first, second];
  if (isMonthName(first) || order === 'month_first') return [second, first];
  if (order === 'doubtful' && Number(first) <= 12 && Number(first) !== Number(second))
    throw new Refusal('import_ambiguous_date');
  return [first, second];
}

/** The cell as `YYYY-MM-DD`. The caller checks that such a date exists. */
export function dateTextOf(cell: Value, order: DateOrder, today: LocalDate): string {
  // A workbook's dates have no zone, and come as UTC. A formula can leave one just short of midnight.
  if (cell instanceof Date)
    return new Date(cell.getTime() + SECOND_MS / 2).toJSON()?.slice(0, 10) ?? '';
  // A day count, or 1/3/27 without its slashes? Even a count depends on the workbook's day zero.
  if (/^\d{5}([.,]\d+)?$/.test(String(cell))) throw new Refusal('import_date_as_number');
  const [first, second, third, ...rest] = partsOf(cell);
  if (!first || !second || !third || rest.length > 0) return '';
  const [day, month, year] = /^\d{4}$/.test(first)
    ? [third, second, first]
    : [...dayAndMonth(first, second, order), fullYear(third, today)];
  const monthNumber = isMonthName(month) ? MONTHS.findIndex((name) => name.test(month)) + 1 : month;
  return `${year}-${String(monthNumber).padStart(2, '0')}-${day.padStart(2, '0')}`;
}
