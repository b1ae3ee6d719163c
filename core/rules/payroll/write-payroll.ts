import { cellOf, fileFields, type Entry, type PayrollFile } from './cells';
import { isQuantityField, isZeroFilled, type LayoutColumn, type PayrollLayout } from './layout';
import { isCountedItem, payItemsAmong, type PayItem } from './pay-items';
import { itemsWithTotals, type PaidPerson } from './pay-run';
import type { PayrollProblem } from './problems';
import { itemsByCode, settingOf, withoutLeadingZeros } from './settings';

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

/** Compared as written, because `042` and `42` differ only until they are padded. */
function codeClashes(file: PayrollFile, people: Iterable<PaidPerson>): PayrollProblem[] {
  const column = file.layout.columns.find(({ field }) => field === 'employeeCode');
  if (!column) return [];
  const written = (person: PaidPerson, code: string) =>
    cellOf(file, { person: { ...person, code }, items: [] }, column, 0);
  const holders = new Map<string, [PaidPerson, ...PaidPerson[]]>();
  for (const person of people) {
    const cell = written(person, person.code);
    if (typeof cell !== 'string') continue;
    const others = holders.get(cell);
    holders.set(cell, others ? [...others, person] : [person]);
  }
  return [...holders].flatMap(([cell, [owner, ...others]]): PayrollProblem[] => {
    const value = cell.trim();
    if (others.length === 0 && owner.lookalikeCodes?.some((code) => written(owner, code) === cell))
      return [
        {
          code: 'payroll_code_of_another',
          value,
          people: [owner.name],
          employeeId: owner.employeeId,
        },
      ];
    return others.map(({ name, employeeId }) => ({
      code: 'payroll_code_shared',
      value,
      people: [owner.name, name],
      employeeId,
    }));
  });
}

/** The one writer of every payroll layout. Zero totals get no line. */
export function writePayroll(file: PayrollFile): WrittenPayroll {
  const { layout, settings, run } = file;
  const items = payItemsAmong([...Object.keys(settings.items), ...itemsWithTotals(run.people)]);
  const padsCodes = layout.columns.some((each) => each.field === 'itemCode' && isZeroFilled(each));
  const groups = itemsByCode(settings, items, padsCodes ? withoutLeadingZeros : undefined);
  const entries = run.people.flatMap((person) => entriesOf(person, groups, layout));
  const lines = layout.firstLine ? [[layout.firstLine]] : [];
  const problems = new Map<string, PayrollProblem>();
  const withoutCode = new Set<PayItem>();

  function report(problem: PayrollProblem) {
    if (problem.code !== 'payroll_item_without_code')
      problems.set(JSON.stringify(problem), problem);
    else problem.items?.forEach((item) => withoutCode.add(item));
  }

  const repeated = new Map<LayoutColumn, string>();
  function write(entry: Entry, column: LayoutColumn, line: number) {
    const cell = cellOf(file, entry, column, line);
    if (typeof cell !== 'string') report(cell);
    const text = typeof cell === 'string' ? cell : '?'.repeat(column.width ?? 1);
    if (fileFields.has(column.field)) repeated.set(column, text);
    return text;
  }

  entries.forEach((entry, index) => {
    const columns = entry.date ? layout.dateColumns : layout.columns;
    lines.push(columns.map((column) => repeated.get(column) ?? write(entry, column, index + 1)));
  });

  const uncoded = payItemsAmong(withoutCode);
  return {
    lines,
    problems: [
      ...naming('payroll_item_without_code', uncoded),
      ...naming('payroll_item_without_column', itemsWithoutColumn(file)),
      ...problems.values(),
      ...codeClashes(file, new Set(entries.map(({ person }) => person))),
    ],
  };
}
