import type { Language } from '@prumo/core/contracts/language';
import {
  importHeadings,
  MAX_IMPORT_ROWS,
  type ColumnChoices,
  type ImportOptions,
  type ImportReport,
} from '@prumo/core/contracts/employees/import';
import type { Refusal } from '@prumo/core/contracts/refusal';
import { HIDDEN } from '../../edit-trail';
import { meaningOf } from './headings';
import { holdsCpf, joinWrappedRows, withoutPageLines, type PersonRow } from './paged-report';
import { readFile } from './read-file';
import {
  fileRefusal,
  HEADING_ROWS,
  MAX_COLUMNS,
  shownAs,
  type Sheet,
  type SheetRow,
} from './sheet';

type Column = ImportReport['columns'][number];

/** Where the people are in a file, and what each column holds. */
export interface Layout extends Pick<ImportReport, 'sheets' | 'sheet' | 'columns'> {
  rows: PersonRow[];
  /** How many cells a row may fill. */
  width: number;
  /** What the caller must settle before the rows can be read. */
  obstacle?: Refusal;
}

const fieldsNamedIn = ({ cells }: SheetRow) =>
  new Set(cells.flatMap((cell) => meaningOf(shownAs(cell))?.field ?? []));

/** Above the first person, the row that names the most fields or, failing that, fills the most cells. */
function headingRowOf({ rows }: Sheet): SheetRow {
  const top = rows.slice(0, HEADING_ROWS);
  const weightOf = (row: SheetRow) =>
    holdsCpf(row) ? 0 : fieldsNamedIn(row).size + row.cells.filter(Boolean).length;
  return (
    top.find((row) => fieldsNamedIn(row).has('cpf') && !holdsCpf(row)) ??
    top
      .slice(0, top.findIndex(holdsCpf) + 1 || undefined)
      .reduce((best, row) => (weightOf(row) > weightOf(best) ? row : best))
  );
}

function columnsOf(headings: SheetRow, rows: SheetRow[], choices: ColumnChoices): Column[] {
  const meanings = headings.cells.map((cell, index) => {
    const choice = choices[index + 1];
    return choice === undefined ? meaningOf(shownAs(cell)) : choice && { field: choice, rank: -1 };
  });
  return meanings
    .map((meaning, index) => {
      const outranked = meanings.some(
        (other) => meaning && other?.field === meaning.field && other.rank < meaning.rank,
      );
      const example = shownAs(rows.find(({ cells }) => cells[index] != null)?.cells[index]);
      return {
        column: index + 1,
        heading: shownAs(headings.cells[index]),
        example: example && meaning?.field === 'pin' ? HIDDEN : example,
        field: meaning && !outranked ? meaning.field : null,
      };
    })
    .filter(({ heading, example }) => heading || example);
}

function obstacleIn(columns: Column[], language: Language) {
  const fields = columns.flatMap((column) => column.field ?? []);
  const repeated = fields.find((name, index) => fields.indexOf(name) !== index);
  if (repeated)
    return fileRefusal('import_repeated_column', { heading: importHeadings[repeated][language] });
  return fields.includes('cpf') ? undefined : fileRefusal('import_no_cpf_column');
}

/** Nothing when several could be meant: they are often one for each branch. */
function chooseSheet(sheets: Sheet[], name: string | undefined) {
  if (sheets.length === 1) return sheets[0];
  const candidates = sheets.filter((sheet) =>
    name === undefined ? fieldsNamedIn(headingRowOf(sheet)).has('cpf') : sheet.name === name,
  );
  return candidates.length === 1 ? candidates[0] : undefined;
}

function tableIn(sheet: Sheet) {
  const headings = headingRowOf(sheet);
  if (headings.cells.length > MAX_COLUMNS)
    throw fileRefusal('import_too_wide', { limit: MAX_COLUMNS });
  if (sheet.rows.length - sheet.rows.indexOf(headings) - 1 > MAX_IMPORT_ROWS)
    throw fileRefusal('import_too_many_rows');
  if (holdsCpf(headings)) throw fileRefusal('import_no_headings', { row: headings.number });
  const rows = withoutPageLines(sheet.rows, headings);
  if (rows.length === 0) throw fileRefusal('import_empty');
  return { headings, rows };
}

export async function readSheetLayout(
  content: Buffer,
  options: Pick<ImportOptions, 'sheet' | 'mapping'>,
  language: Language,
): Promise<Layout> {
  const all = await readFile(content);
  const filled = all.filter(({ rows }) => rows.length > 0);
  if (filled.length === 0) throw fileRefusal('import_empty');

  const sheets = filled.flatMap(({ name }) => name ?? []);
  const sheet = chooseSheet(filled, options.sheet);
  if (!sheet) {
    const obstacle = fileRefusal('import_choose_sheet', { sheets: sheets.join(', ') });
    return { sheets, sheet: null, columns: [], rows: [], width: 0, obstacle };
  }
  const { headings, rows } = tableIn(sheet);
  const columns = columnsOf(headings, rows, options.mapping ?? {});
  const obstacle = obstacleIn(columns, language);
  return {
    sheets,
    sheet: sheet.name,
    columns,
    rows: joinWrappedRows(rows, columns),
    width: headings.cells.length,
    obstacle,
  };
}
