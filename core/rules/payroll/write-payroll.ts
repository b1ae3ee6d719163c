import { cellOf, type Entry, type PayrollFile } from './cells';
import { isQuantityField, type PayrollLayout } from './layout';
import { isCountedItem, payItemsAmong, type PayItem } from './pay-items';
import { itemsWithTotals, type PaidPerson } from './pay-run';
import type { PayrollProblem } from './problems';
import { itemsByCode, settingOf } from './settings';

interface WrittenPayroll {
  /** Each line's columns. One that could not be written has question marks, for the preview. */
  lines: string[][];
  /** With any, the lines must not be handed to payroll. */
  problems: PayrollProblem[];
}

function entriesOf(person: PaidPerson, groups: PayItem[][], layout: PayrollLayout): Entry[] {
  const owed = groups.filter((items) => items.some((item) => person.totals[item]));
  if (layout.linePer === 'employee') return owed.length > 0 ? [{ person, items: [] }] : [];
  const datesOf = (item: PayItem): Entry[] =>
    layout.dateColumns.length > 0 && isCountedItem(item)
      ? person.dates[item].map((date) => ({ person, items: [item], date }))
      : [];
  return owed.flatMap((items) => [{ person, items }, ...items.flatMap(datesOf)]);
}

function itemsWithoutColumn({ layout, settings, run }: PayrollFile): PayItem[] {
  if (layout.linePer === 'item') return [];
  return itemsWithTotals(run.people).filter(
    (item) =>
      settingOf(settings, item).sent &&
      !layout.columns.some((column) => column.item === item && isQuantityField(column.field)),
  );
}

const naming = (code: PayrollProblem['code'], items: PayItem[]): PayrollProblem[] =>
  items.length > 0 ? [{ code, items }] : [];

/** The one writer of every payroll layout. Zero totals get no line. */
export function writePayroll(file: PayrollFile): WrittenPayroll {
  const { layout, settings, run } = file;
  const items = payItemsAmong([...Object.keys(settings.items), ...itemsWithTotals(run.people)]);
  const groups = itemsByCode(settings, items);
  const lines = layout.firstLine ? [[layout.firstLine]] : [];
  const problems = new Map<string, PayrollProblem>();
  const withoutCode = new Set<PayItem>();
  const codeOwners = new Map<string, PaidPerson>();

  function report(problem: PayrollProblem) {
    if (problem.code !== 'payroll_item_without_code')
      problems.set(JSON.stringify(problem), problem);
    else problem.items?.forEach((item) => withoutCode.add(item));
  }

  // Compared as written, because `042` and `42` differ only until they are padded.
  function claim(code: string, person: PaidPerson) {
    const owner = codeOwners.get(code) ?? person;
    codeOwners.set(code, owner);
    if (owner === person) return;
    report({ code: 'payroll_code_shared', value: code.trim(), people: [owner.name, person.name] });
  }

  run.people
    .flatMap((person) => entriesOf(person, groups, layout))
    .forEach((entry, index) => {
      const cells = (entry.date ? layout.dateColumns : layout.columns).map((column) => {
        const cell = cellOf(file, entry, column, index + 1);
        if (typeof cell !== 'string') report(cell);
        else if (column.field === 'employeeCode') claim(cell, entry.person);
        return typeof cell === 'string' ? cell : '?'.repeat(column.width ?? 1);
      });
      lines.push(cells);
    });

  const uncoded = payItemsAmong(withoutCode);
  return {
    lines,
    problems: [
      ...naming('payroll_item_without_code', uncoded),
      ...naming('payroll_item_without_column', itemsWithoutColumn(file)),
      ...problems.values(),
    ],
  };
}
