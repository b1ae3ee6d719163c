import type { TableFileQuery } from '@prumo/core/contracts/reports/reports';
import { reportColumnsOf } from '@prumo/core/rules/reports/columns';
import { reportOutlines, type ReportKind } from '@prumo/core/rules/reports/kinds';
import type { Actor } from '../actor';
import type { Context } from '../context';
import { downloadMonthTable } from './month-table';
import { readReportTable } from './read-report';

const headers = {
  pt: { registration: 'Matrícula', name: 'Nome', team: 'Equipe', left: 'Desligamento' },
  en: { registration: 'Registration', name: 'Name', team: 'Team', left: 'Last day' },
};

export async function downloadReport(
  context: Context,
  actor: Actor,
  kind: ReportKind,
  query: TableFileQuery,
) {
  const { language } = actor;
  const report = await readReportTable(context, actor, kind, query);
  const header = headers[language];
  return downloadMonthTable(context.db, actor, query, {
    ...report,
    title: reportOutlines[kind].name[language],
    labels: [
      { header: header.registration, type: 'code', value: (row) => row.registration },
      { header: header.name, type: 'text', value: (row) => row.name },
      { header: header.team, type: 'text', value: (row) => row.teamName },
    ],
    figures: reportColumnsOf(report, language).map((column) => ({
      ...column,
      total: column.valueIn(report.totals),
    })),
    details: [{ header: header.left, type: 'date', value: (row) => row.terminatedOn }],
  });
}
