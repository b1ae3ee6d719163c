import { sumBy } from 'es-toolkit/math/sumBy';
import type { LocalDate } from '../../time/units';
import { taxIdOf } from '../tax-ids';
import {
  isZeroFilled,
  type DateFormat,
  type LayoutColumn,
  type LayoutField,
  type PayrollLayout,
} from './layout';
import { isCountedItem, type PayItem } from './pay-items';
import type { PaidPerson, PayRun } from './pay-run';
import type { PayrollProblem } from './problems';
import { writeQuantity } from './quantities';
import { settingOf, withoutLeadingZeros, type PayrollSettings } from './settings';

export interface PayrollFile {
  layout: PayrollLayout;
  settings: PayrollSettings;
  run: PayRun;
}

/** What one line is about. */
export interface Entry {
  person: PaidPerson;
  /** Empty where the columns name their own items. */
  items: PayItem[];
  date?: LocalDate;
}

type Cell = string | PayrollProblem;
type About = Pick<PayrollProblem, 'people' | 'items' | 'employeeId'>;

/** They say something of the whole file, and nothing of a line. */
export const fileFields = new Set<LayoutField>([
  'text',
  'companyCode',
  'cnpj',
  'caepfOrCno',
  'month',
  'periodStart',
  'periodEnd',
  'payDate',
]);

export const PRINTABLE_ASCII = /^[ -~]*$/;

const writeDate = (date: LocalDate, format: DateFormat = 'DD/MM/YYYY') =>
  format
    .replace('YYYY', date.slice(0, 4))
    .replace('YY', date.slice(2, 4))
    .replace('MM', date.slice(5, 7))
    .replace('DD', date.slice(8));

/** Keeps only what no reader can take for a separator, a quote, a line break or a formula. */
const plainName = (name: string) =>
  name
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[^A-Za-z0-9.'-]+/g, ' ')
    .replace(/^[ '-]+| $/g, '');

function fit(value: string, { width, fill }: LayoutColumn, about: About = {}): Cell {
  if (width === null) return value;
  if (value.length > width) return { code: 'payroll_value_too_wide', value, width, ...about };
  if (fill === 'spaces_after') return value.padEnd(width);
  return value.padStart(width, fill === 'zeros' ? '0' : ' ');
}

function fitCode(value: string, column: LayoutColumn, layout: PayrollLayout, about?: About): Cell {
  if (isZeroFilled(column)) {
    return /^\d+$/.test(value)
      ? fit(withoutLeadingZeros(value), column, about)
      : { code: 'payroll_code_not_numeric', value, ...about };
  }
  const misread = layout.separator && (value.includes(layout.separator) || /^[=+@-]|"/.test(value));
  return misread || !PRINTABLE_ASCII.test(value)
    ? { code: 'payroll_code_not_writable', value, ...about }
    : fit(value, column, about);
}

function itemCodeCell(file: PayrollFile, column: LayoutColumn, items: PayItem[]): Cell {
  const code = items[0] && settingOf(file.settings, items[0]).code;
  return code
    ? fitCode(code, column, file.layout, { items })
    : { code: 'payroll_item_without_code', items };
}

/** A name is the one value that is shortened to fit, since payroll finds people by their code. */
export function cellOf(file: PayrollFile, entry: Entry, column: LayoutColumn, line: number): Cell {
  const { layout, settings, run } = file;
  const { person } = entry;
  const items = column.item && layout.linePer === 'employee' ? [column.item] : entry.items;
  const people = [person.name];
  const { employeeId } = person;
  const fitDate = (date: LocalDate) => fit(writeDate(date, column.dateFormat), column);

  switch (column.field) {
    case 'text':
      return fit(column.text ?? '', column);
    case 'lineNumber':
      return fit(String(line), column);
    case 'companyCode':
      return settings.companyCode
        ? fitCode(settings.companyCode, column, layout)
        : { code: 'payroll_company_without_code' };
    case 'cnpj':
      return fit(taxIdOf(run), column);
    case 'caepfOrCno':
      return fit(run.caepfOrCno ?? '', column);
    case 'employeeCode':
      return fitCode(person.code, column, layout, { people, employeeId });
    case 'employeeName':
      return fit(plainName(person.name).slice(0, column.width ?? undefined), column);
    case 'cpf':
      return fit(person.cpf, column, { people });
    case 'pis':
      return person.pis
        ? fit(person.pis, column, { people })
        : { code: 'payroll_person_without_pis', people, employeeId };
    case 'itemCode':
      return itemCodeCell(file, column, items);
    case 'month':
      return fitDate(`${run.month}-01`);
    case 'periodStart':
      return fitDate(run.from);
    case 'periodEnd':
      return fitDate(run.to);
    case 'payDate':
      return fitDate(run.payDate);
    case 'absenceDate':
      return fitDate(entry.date ?? run.to);
    case 'absenceKind':
      return fit(items.includes('lostRest') ? '2' : '1', column);
    default: {
      const sent = items.filter((item) => settingOf(settings, item).sent);
      const amount = sumBy(sent, (item) => person.totals[item] ?? 0);
      const quantity = { amount, counted: items.some(isCountedItem) };
      const written = writeQuantity(quantity, column.field, settings.hourFormat, layout);
      return fit(written, column, { people, items });
    }
  }
}
