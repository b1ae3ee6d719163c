import type { ImportField, ImportReport } from '@prumo/core/contracts/employees/import';
import * as field from '@prumo/core/contracts/fields';
import { folded } from '@prumo/core/folded';
import { shownAs, type SheetRow } from './sheet';

// A report saved from a payroll system was laid out for paper. Its title and headings come again on
// every page, it has section lines and totals, and a long name wraps onto a row of its own.

export const holdsCpf = ({ cells }: SheetRow) =>
  cells.some((cell) => field.cpf.safeParse(shownAs(cell)).success);

const textsOf = ({ cells }: SheetRow) =>
  cells.flatMap((cell) => (cell === null ? [] : folded(shownAs(cell))));

/** The same on every page, whatever its number and hour. */
const shapeOf = (texts: string[]) => texts.join().replace(/\d+/g, '0');

const TOTAL = /^(sub-?|grand )?tota(l|is)\b/;
const PAGE = /\b(pag(ina)?|page|folha|fls?)[\s.:]*\d+( ?(\/|de|of) ?\d+)?$/;
const LABEL = /^[a-z][a-z ./]+:/;
const RULE = /^[\p{P}\p{S} ]+$/u;
const SECTION =
  /^(\d[\d.]* ?- ?[a-z]|(departamento|depto|setor|secao|centro de custo|c\. ?custo|lotacao|filial|empresa|estabelecimento|emitido|gerado|impresso|continua|fim d[oa])\b)/;
const LIKE_A_CPF = /^\d{2,3}\.?\d{3}\.?\d{3}-?\d\d$/;

/** It has a CPF, even a mistyped one. */
const isOfAPerson = (row: SheetRow) =>
  row.cells.some((cell) => LIKE_A_CPF.test(shownAs(cell))) || holdsCpf(row);

function isLayoutLine(texts: string[]) {
  const [first = ''] = texts;
  const line = texts.join(' ');
  return (
    TOTAL.test(first) ||
    LABEL.test(first) ||
    RULE.test(line) ||
    PAGE.test(line) ||
    PAGE.test(first) ||
    (texts.length === 1 && SECTION.test(first))
  );
}

/** The rows under the headings. A person's is never skipped. */
export function withoutPageLines(rows: SheetRow[], headings: SheetRow) {
  const top = rows.slice(0, rows.indexOf(headings) + 1);
  const repeated = new Set(top.map((row) => shapeOf(textsOf(row))));
  return rows.slice(top.length).filter((row) => {
    if (isOfAPerson(row)) return true;
    const texts = textsOf(row);
    return !(repeated.has(shapeOf(texts)) || isLayoutLine(texts));
  });
}

export interface PersonRow extends SheetRow {
  /** A later row that may be the rest of this one, or a section's title, or somebody else. */
  mayContinue?: { field: ImportField; row: number };
}

const wrappedFields: ImportField[] = ['name', 'team', 'position', 'shift', 'agreement'];

export const ENDS_UNFINISHED = / d[aeo]s?$/i;
const STARTS_MIDWAY = /^d[aeo]s? /i;
const ONLY_WORDS = /^[\p{L}\p{M} .'’-]+$/u;

/** Only a word such as "de" proves that a text goes on. */
const goesOn = (above: SheetRow, below: SheetRow, index: number) =>
  ENDS_UNFINISHED.test(shownAs(above.cells[index])) ||
  STARTS_MIDWAY.test(shownAs(below.cells[index]));

export function joinWrappedRows(rows: SheetRow[], columns: ImportReport['columns']) {
  const kept: PersonRow[] = [];
  let lastPerson: PersonRow | undefined;
  for (const row of rows) {
    if (isOfAPerson(row)) {
      lastPerson = { ...row, cells: [...row.cells] };
      kept.push(lastPerson);
      continue;
    }
    const filled = columns.flatMap(({ column, field }) =>
      field && row.cells[column - 1] != null ? { field, index: column - 1 } : [],
    );
    const [first] = filled;
    if (!first) continue;
    const isWords = ONLY_WORDS.test(shownAs(row.cells[first.index]));
    const canWrap = filled.every(({ field }) => wrappedFields.includes(field));
    const isSectionTitle = filled.length === 1 && isWords && !canWrap;
    if (isSectionTitle) continue;

    const above = canWrap && (isWords || first.field !== 'name') ? lastPerson : undefined;
    if (above && above === kept.at(-1) && filled.some(({ index }) => goesOn(above, row, index))) {
      for (const { index } of filled)
        above.cells[index] = [above.cells[index], row.cells[index]].join(' ');
    } else {
      if (above) above.mayContinue ??= { field: first.field, row: row.number };
      kept.push(row);
    }
  }
  return kept;
}
