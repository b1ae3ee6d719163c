import type { QueryOf } from '@prumo/core/contracts/endpoint';
import type { exportReport, ReportRow } from '@prumo/core/contracts/reports/reports';
import { reportColumnsOf } from '@prumo/core/rules/reports/columns';
import { reportOutlines, type ReportKind } from '@prumo/core/rules/reports/kinds';
import type { Actor } from '../actor';
import type { Context } from '../context';
import { spreadsheetDownload } from '../../plumbing/spreadsheets/download';
import type { Column } from '../../plumbing/spreadsheets/table';
import { fileNameOf } from './file-name';
import { readReportTable } from './read-report';

const headers = {
  pt: {
    registration: 'Matrícula',
    name: 'Nome',
    team: 'Equipe',
    from: 'De',
    to: 'Até',
    left: 'Desligamento',
  },
  en: {
    registration: 'Registration',
    name: 'Name',
    team: 'Team',
    from: 'From',
    to: 'To',
    left: 'Last day',
  },
};

const cellTypes = {
  count: 'integer',
  minutes: 'duration',
  balance: 'duration',
  ratio: 'ratio',
} as const;

export async function downloadReport(
  context: Context,
  actor: Actor,
  kind: ReportKind,
  query: QueryOf<typeof exportReport>,
) {
  const { language } = actor;
  const report = await readReportTable(context, actor, kind, query);
  const outline = reportOutlines[kind];
  const header = headers[language];
  const columns: Column<ReportRow>[] = [
    { header: header.registration, type: 'code', value: (row) => row.registration },
    { header: header.name, type: 'text', value: (row) => row.name },
    { header: header.team, type: 'text', value: (row) => row.teamName },
    ...reportColumnsOf(report, language).map(({ name, unit, valueIn }): Column<ReportRow> => ({
      header: name,
      type: cellTypes[unit],
      value: valueIn,
    })),
    { header: header.from, type: 'date', value: () => report.from },
    { header: header.to, type: 'date', value: () => report.to },
    { header: header.left, type: 'date', value: (row) => row.terminatedOn },
  ];
  const title = outline.name[language];
  const table = { title, columns, rows: report.rows };
  return spreadsheetDownload(fileNameOf(title, report, language), query.format, table);
}
