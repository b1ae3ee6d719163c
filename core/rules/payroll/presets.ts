import type { DateFormat, LayoutColumn, LayoutField, PayrollLayout } from './layout';

const digits = (field: LayoutField, width: number): LayoutColumn => ({
  field,
  width,
  fill: 'zeros',
});

const letters = (field: LayoutField, width: number): LayoutColumn => ({
  field,
  width,
  fill: 'spaces_after',
});

const literal = (text: string): LayoutColumn => ({ ...letters('text', text.length), text });

const date = (field: LayoutField, dateFormat: DateFormat): LayoutColumn => ({
  ...digits(field, dateFormat.length),
  dateFormat,
});

const fixedWidths = (layout: Partial<PayrollLayout>): PayrollLayout => ({
  linePer: 'item',
  separator: '',
  decimalMark: '',
  decimals: 2,
  firstLine: '',
  columns: [],
  dateColumns: [],
  ...layout,
});

const DOMINIO_ENTRY = '10';
const DOMINIO_ABSENCE = '11';
const DOMINIO_MONTHLY_RUN = '11';

const dominio = (itemWidth: number) =>
  fixedWidths({
    columns: [
      literal(DOMINIO_ENTRY),
      digits('employeeCode', 10),
      date('month', 'YYYYMM'),
      digits('itemCode', itemWidth),
      literal(DOMINIO_MONTHLY_RUN),
      digits('quantity', 9),
      digits('companyCode', 10),
    ],
    dateColumns: [
      literal(DOMINIO_ABSENCE),
      date('absenceDate', 'YYYYMMDD'),
      digits('absenceKind', 1),
    ],
  });

const RM_NO_MONEY = literal('000000000000.00');
const RM_NOT_EDITED_NOR_VACATION = literal('NN');

// An RM event reads either the hours or the reference, so both are filled.
const totvsRm = fixedWidths({
  decimalMark: '.',
  columns: [
    letters('employeeCode', 16),
    date('payDate', 'DDMMYYYY'),
    letters('itemCode', 4),
    digits('hoursOnly', 6),
    digits('decimalHours', 15),
    RM_NO_MONEY,
    RM_NO_MONEY,
    RM_NOT_EDITED_NOR_VACATION,
  ],
});

const SAGE_NO_MONEY = literal('00000000000000');

const sage = (...more: LayoutColumn[]) =>
  fixedWidths({
    decimals: 6,
    columns: [
      digits('employeeCode', 6),
      digits('itemCode', 4),
      digits('quantity', 14),
      literal('  '),
      SAGE_NO_MONEY,
      ...more,
    ],
  });

export const presets = {
  dominio: dominio(9),
  'dominio-43': dominio(4),
  'totvs-rm': totvsRm,
  sage: sage(),
  'sage-50': sage(digits('companyCode', 4), date('month', 'MMYYYY')),
} satisfies Record<string, PayrollLayout>;

export type PresetId = keyof typeof presets;

export const presetIds = Object.keys(presets) as [PresetId, ...PresetId[]];

export const isPresetId = (id: string): id is PresetId => Object.hasOwn(presets, id);

export const looseColumn = (field: LayoutField): LayoutColumn => ({
  field,
  width: null,
  fill: 'spaces_after',
});

/** What a company's own layout starts as, unless it is copied from another. */
export const starterLayout: PayrollLayout = {
  ...fixedWidths({}),
  separator: ';',
  decimalMark: ',',
  columns: (['employeeCode', 'employeeName', 'itemCode', 'quantity'] as const).map(looseColumn),
};
