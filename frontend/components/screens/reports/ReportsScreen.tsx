import download from '@iconify-icons/mdi/tray-arrow-down';
import { getReport, type Report } from '@prumo/core/contracts/reports/reports';
import { reportColumnsOf } from '@prumo/core/rules/reports/columns';
import { reportKinds, reportOutlines } from '@prumo/core/rules/reports/kinds';
import { useMemo, useState } from 'react';
import { useApiQuery } from '../../../hooks/api/useApi';
import { useFigureText } from '../../../hooks/reports/useFigureText';
import { useMonthAndTeam } from '../../../hooks/reports/useMonthAndTeam';
import { useFormat } from '../../../hooks/useFormat';
import { useParams } from '../../../hooks/useScreens';
import { useTexts } from '../../../hooks/useTexts';
import { reportTexts } from '../../../locales/reports/reports';
import { useLanguage } from '../../../stores/preferences';
import { Button } from '../../common/Button';
import { Figure } from '../../common/Fact';
import { Grid } from '../../layouts/Grid';
import { PageHead } from '../../layouts/Page';
import { columnOf, figureAlerts, toneOf } from '../../reports/figure-column';
import { LeftOut } from '../../reports/LeftOut';
import { MonthAndTeam, PeriodStatus } from '../../reports/MonthAndTeam';
import { PeopleTable } from '../../reports/PeopleTable';
import { ChartCard } from '../../charts/ChartCard';
import { BreachReport } from './breaches/BreachReport';
import { KindChoice } from './KindChoice';
import { RateCards } from './RateCards';
import { ReportExport } from './ReportExport';

function Overview({ report }: { report: Report }) {
  const t = useTexts(reportTexts);
  const language = useLanguage();
  const textOf = useFigureText();
  return (
    <>
      <PageHead intro={t(`about.${report.kind}`)} actions={<PeriodStatus {...report} />} />
      <Grid minColumnWidth={140}>
        {reportOutlines[report.kind].headline.map((key) => {
          const column = columnOf(key, language);
          const value = report.totals[key];
          return (
            <Figure
              key={key}
              label={column.name}
              value={textOf(value, column.unit)}
              tone={toneOf(column, value)}
            />
          );
        })}
      </Grid>
      <RateCards report={report} />
      <ChartCard days={report.series} figures={reportOutlines[report.kind].series} />
    </>
  );
}

function PeopleReport() {
  const t = useTexts(reportTexts);
  const format = useFormat();
  const language = useLanguage();
  const params = useParams<'Reports'>();
  const kind = reportKinds.find((each) => each === params.kind) ?? 'attendance';
  const query = useMonthAndTeam('current');
  const { data: report, error, refetch } = useApiQuery(getReport, { params: { kind }, query });
  const [exporting, setExporting] = useState(false);

  const columns = useMemo(() => {
    const hasRevisions = report?.rows.some(({ revisedMin }) => revisedMin);
    return (report ? reportColumnsOf(report, language) : [])
      .filter(({ key }) => key !== 'revisedMin' || hasRevisions)
      .map((column) => ({ ...column, alert: figureAlerts[column.key] }));
  }, [report, language]);
  const people = useMemo(
    () =>
      report?.rows.map((row) => {
        const { employeeId, name, registration, teamName, terminatedOn } = row;
        const left = terminatedOn ? [t('leftOn', { date: format.date(terminatedOn) })] : [];
        return {
          employeeId,
          name,
          figures: Object.fromEntries(columns.map(({ key, valueIn }) => [key, valueIn(row)])),
          caption: [registration, teamName, ...left].join(' · '),
        };
      }),
    [report, columns, t, format],
  );

  return (
    <>
      <PeopleTable
        people={{ data: people, error, refetch }}
        columns={columns}
        month={query.month}
        emptyText={t('nobodyHint')}
      >
        <KindChoice kind={kind} />
        <MonthAndTeam {...query}>
          <Button
            icon={download}
            label={t('export')}
            disabled={!people?.length}
            onPress={() => setExporting(true)}
          />
        </MonthAndTeam>
        <LeftOut names={report?.leftOut} />
        {report && report.rows.length > 0 && <Overview report={report} />}
      </PeopleTable>
      {exporting && report && (
        <ReportExport report={report} teamId={query.teamId} onClose={() => setExporting(false)} />
      )}
    </>
  );
}

export function ReportsScreen() {
  return useParams<'Reports'>().kind === 'breaches' ? <BreachReport /> : <PeopleReport />;
}
