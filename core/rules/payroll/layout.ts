import type { PayItem } from './pay-items';

/**
 * For 630 minutes: `quantity` follows the company's hour format; the others are always `10.50`,
 * `10:30` and `630`. All four give a count of days as it is.
 */
const quantityFields = ['quantity', 'decimalHours', 'clockHours', 'wholeMinutes'] as const;
export type QuantityField = (typeof quantityFields)[number];

const personFields = ['employeeCode', 'cpf', 'pis', 'employeeName'] as const;

const dateFields = ['month', 'periodStart', 'periodEnd', 'payDate'] as const;

/** `hoursOnly` is `clockHours`, but zero for a count of days. */
export const lineFields = [
  ...personFields,
  'itemCode',
  ...quantityFields,
  'hoursOnly',
  'companyCode',
  'cnpj',
  'caepfOrCno',
  ...dateFields,
  'lineNumber',
  'text',
] as const;

/** `absenceKind` is 1 for an absent day and 2 for a lost rest. */
export const layoutFields = [...lineFields, 'absenceDate', 'absenceKind'] as const;
export type LayoutField = (typeof layoutFields)[number];

const among = (fields: readonly LayoutField[]) => (field: LayoutField) => fields.includes(field);
export const isQuantityField = among(quantityFields);
export const isPersonField = among(personFields);
export const isDateField = among([...dateFields, 'absenceDate']);
/** The fields that say something about one pay item. */
export const isItemField = among([...quantityFields, 'hoursOnly', 'itemCode']);

export const dateFormats = [
  'DD/MM/YYYY',
  'DDMMYYYY',
  'DDMMYY',
  'YYYYMMDD',
  'YYYY-MM-DD',
  'MM/YYYY',
  'MMYYYY',
  'YYYYMM',
] as const;
export type DateFormat = (typeof dateFormats)[number];

export const fills = ['zeros', 'spaces_after', 'spaces_before'] as const;
export const separators = ['', ';', ',', '|', '\t'] as const;
export const decimalMarks = ['', '.', ','] as const;
export const lineKinds = ['item', 'employee'] as const;

export interface LayoutColumn {
  field: LayoutField;
  /** Null lets the column be as wide as its value, which needs a separator. */
  width: number | null;
  fill: (typeof fills)[number];
  text?: string;
  dateFormat?: DateFormat;
  /** Whose quantity or code this is, where a line holds all of an employee's items. */
  item?: PayItem | null;
}

export interface PayrollLayout {
  linePer: (typeof lineKinds)[number];
  /** Empty for fixed widths. */
  separator: (typeof separators)[number];
  /** Empty for implied decimals. */
  decimalMark: (typeof decimalMarks)[number];
  decimals: number;
  /** A heading, written as it is. Empty for none. */
  firstLine: string;
  columns: LayoutColumn[];
  /** The columns of one more line for each date behind a count of days. Empty for none. */
  dateColumns: LayoutColumn[];
}

/** Such a column writes `50` and `0050` alike. */
export const isZeroFilled = ({ width, fill }: LayoutColumn) => width !== null && fill === 'zeros';

export const usesField = (layout: PayrollLayout, field: LayoutField) =>
  layout.columns.some((column) => column.field === field);

/** Where a column of a fixed-width line stands, counting from 1. Null while a width is missing. */
export function positionsOf(columns: readonly LayoutColumn[], index: number) {
  let [first, last] = [0, 0];
  for (const { width } of columns.slice(0, index + 1)) {
    if (!width) return null;
    [first, last] = [last + 1, last + width];
  }
  return { first, last };
}
