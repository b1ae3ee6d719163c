import type { Language } from '@prumo/core/contracts/language';
import type { Report, TableFileQuery } from '@prumo/core/contracts/reports/reports';
import { figureText, type FigureUnit } from '@prumo/core/rules/reports/figures';
import { describeIdsOf } from '@prumo/core/rules/tax-ids';
import { dayFirst, rangeText } from '@prumo/core/time/calendar';
import type { Queryable } from '../../data/database';
import type { Download } from '../../plumbing/download';
import type { drawTable } from '../../plumbing/pdf/draw-table';
import { renderPdf } from '../../plumbing/pdf/render';
import { spreadsheetDownload } from '../../plumbing/spreadsheets/download';
import type { Column, Table } from '../../plumbing/spreadsheets/table';
import type { Actor } from '../actor';
import { fileNameOf, readFileScope } from './file-name';

const wording = {
  pt: {
    from: 'De',
    to: 'Até',
    allTeams: 'Todas as equipes',
    provisional: 'Provisório: os valores ainda podem mudar',
    closed: 'Período fechado',
    issued: 'Emitido em',
    leftOut: 'Ficaram de fora, por estarem hoje em outra equipe:',
  },
  en: {
    from: 'From',
    to: 'To',
    allTeams: 'All teams',
    provisional: 'Provisional: the figures can still change',
    closed: 'Closed period',
    issued: 'Issued on',
    leftOut: 'Left out, since they are in another team today:',
  },
};

const cellTypes = {
  count: 'integer',
  minutes: 'duration',
  balance: 'duration',
  ratio: 'ratio',
} as const;

type Figure = number | null | undefined;

/** A month's figures, with a row for each person or team. */
interface MonthTable<Row> extends Pick<
  Report,
  'month' | 'from' | 'to' | 'provisional' | 'leftOut'
> {
  title: string;
  rows: Row[];
  /** Who each row is about. */
  labels: Extract<Column<Row>, { type: 'text' | 'code' }>[];
  figures: { name: string; unit: FigureUnit; valueIn: (row: Row) => Figure; total: Figure }[];
  /** Last in a spreadsheet, and not printed. */
  details?: Column<Row>[];
}

function sheetOf<Row>(table: MonthTable<Row>, language: Language): Table<Row> {
  const figures = table.figures.map(({ name, unit, valueIn }): Column<Row> => ({
    header: name,
    type: cellTypes[unit],
    value: valueIn,
  }));
  const dates = (['from', 'to'] as const).map((end): Column<Row> => ({
    header: wording[language][end],
    type: 'date',
    value: () => table[end],
  }));
  return { ...table, columns: [...table.labels, ...figures, ...dates, ...(table.details ?? [])] };
}

function printedCellsOf<Row>({ labels, figures, rows }: MonthTable<Row>, language: Language) {
  const number = (value: number, decimals = 0) =>
    value.toFixed(decimals).replace('.', language === 'pt' ? ',' : '.');
  return {
    columns: [
      ...labels.map(({ header }) => ({ header, isFigure: false })),
      ...figures.map(({ name }) => ({ header: name, isFigure: true })),
    ],
    rows: rows.map((row) => [
      ...labels.map(({ value }) => value(row) ?? ''),
      ...figures.map(({ unit, valueIn }) => figureText(valueIn(row), unit, number)),
    ]),
    totals: [
      ...labels.map((_, index) => (index === 0 ? 'Total' : '')),
      ...figures.map(({ unit, total }) => figureText(total, unit, number)),
    ],
  };
}

export async function downloadMonthTable<Row>(
  db: Queryable,
  actor: Actor,
  { format, teamId }: TableFileQuery,
  table: MonthTable<Row>,
): Promise<Download> {
  const { language } = actor;
  const scope = await readFileScope(db, actor, teamId);
  const name = fileNameOf(table.title, scope, table, language);
  if (format !== 'pdf') return spreadsheetDownload(name, format, sheetOf(table, language));

  const words = wording[language];
  const { company, teamNames } = scope;
  const status = table.provisional ? words.provisional : words.closed;
  const content = await renderPdf<typeof drawTable>('table', {
    title: table.title,
    captions: [
      [company.name, describeIdsOf(company), teamNames || words.allTeams],
      [rangeText(table), status, `${words.issued} ${dayFirst(actor.today)}`],
    ].map((parts) => parts.join('  ·  ')),
    ...printedCellsOf(table, language),
    note: table.leftOut.length > 0 ? `${words.leftOut} ${table.leftOut.join(', ')}.` : '',
    lang: language,
  });
  return { filename: `${name}.pdf`, contentType: 'application/pdf', content };
}
