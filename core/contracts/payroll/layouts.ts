import * as z from 'zod';
import { PRINTABLE_ASCII } from '../../rules/payroll/cells';
import * as layouts from '../../rules/payroll/layout';
import type { LayoutColumn, LayoutField, PayrollLayout } from '../../rules/payroll/layout';
import * as field from '../fields';
import type { MessageCode } from '../messages/index';
import { searchQuery } from '../paging';
import { changeOf, recordEndpoints, setupAccess } from '../records';
import { problem } from '../refusal';
import { payItem } from './pay-item';

export const MOST_LAYOUT_COLUMNS = 40;

const plainText = (maxLength: number) =>
  z.string().max(maxLength).regex(PRINTABLE_ASCII, problem('layout_text_not_plain'));

const columnsOf = (fields: readonly [LayoutField, ...LayoutField[]]) =>
  z
    .array(
      z.object({
        field: z.enum(fields),
        width: z.number().int().min(1).max(200).nullable(),
        fill: z.enum(layouts.fills),
        text: plainText(200).optional(),
        dateFormat: z.enum(layouts.dateFormats).optional(),
        item: payItem.nullish(),
      }),
    )
    .max(MOST_LAYOUT_COLUMNS);

const layoutShape = z.object({
  linePer: z.enum(layouts.lineKinds),
  separator: z.enum(layouts.separators),
  decimalMark: z.enum(layouts.decimalMarks),
  decimals: z.number().int().min(2).max(6),
  firstLine: plainText(500),
  columns: columnsOf(layouts.lineFields),
  dateColumns: columnsOf(layouts.layoutFields),
});

const fixedLengths: Partial<Record<LayoutField, number>> = { cnpj: 14, cpf: 11, pis: 11 };

function leastWidthOf({ field: content, text = '', dateFormat }: LayoutColumn) {
  if (content === 'text') return text.length;
  return layouts.isDateField(content) ? (dateFormat?.length ?? 1) : (fixedLengths[content] ?? 1);
}

type Fault = [holds: boolean, code: MessageCode, ...path: (string | number)[]];

function columnFaults(layout: PayrollLayout, list: 'columns' | 'dateColumns'): Fault[] {
  const { separator, linePer } = layout;
  return layout[list].flatMap((column, index): Fault[] => {
    const { field: content, width, text = '', item, dateFormat } = column;
    const holdsSeparator = content === 'text' && separator !== '' && text.includes(separator);
    const needsItem = linePer === 'employee' && layouts.isItemField(content);
    return [
      [width === null && separator === '', 'required', list, index, 'width'],
      [(width ?? Infinity) < leastWidthOf(column), 'layout_width_too_small', list, index, 'width'],
      [holdsSeparator, 'layout_clashes_with_separator', list, index, 'text'],
      [layouts.isDateField(content) && !dateFormat, 'required', list, index, 'dateFormat'],
      [needsItem && !item, 'required', list, index, 'item'],
    ];
  });
}

function faultsOf(layout: PayrollLayout): Fault[] {
  const { separator, decimalMark, linePer } = layout;
  const fields = layout.columns.map((column) => column.field);
  return [
    [separator === ',' && decimalMark === ',', 'layout_clashes_with_separator', 'decimalMark'],
    [!fields.some(layouts.isPersonField), 'layout_without_person', 'columns'],
    [linePer === 'item' && !fields.includes('itemCode'), 'layout_without_item', 'columns'],
    [!fields.some(layouts.isQuantityField), 'layout_without_quantity', 'columns'],
    ...columnFaults(layout, 'columns'),
    ...columnFaults(layout, 'dateColumns'),
  ];
}

export const layoutDefinition = layoutShape.superRefine((layout, context) => {
  for (const [holds, message, ...path] of faultsOf(layout)) {
    if (holds) context.addIssue({ code: 'custom', message, path });
  }
});

const customLayout = z.object({
  id: z.string(),
  name: z.string(),
  active: z.boolean(),
  definition: layoutShape,
});

export const customLayoutFields = z.object({ name: field.line(60), definition: layoutDefinition });

export const payrollLayoutEndpoints = recordEndpoints({
  path: '/payroll/layouts',
  noun: 'a payroll layout',
  access: { ...setupAccess, list: 'exports:team', read: 'exports:team' },
  record: customLayout,
  query: searchQuery,
  create: customLayoutFields,
  change: changeOf(customLayoutFields),
});
