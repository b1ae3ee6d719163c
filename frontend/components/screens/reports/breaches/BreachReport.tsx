import shieldCheck from '@iconify-icons/mdi/shield-check-outline';
import downloadIcon from '@iconify-icons/mdi/tray-arrow-down';
import {
  exportBreaches,
  getBreaches,
  type BreachSummary,
} from '@prumo/core/contracts/reports/breaches';
import type { ReportQuery } from '@prumo/core/contracts/reports/reports';
import { breachKinds, breachNames, type BreachKind } from '@prumo/core/rules/reports/breaches';
import { addMonths } from '@prumo/core/time/calendar';
import { useState } from 'react';
import { useApiQuery } from '../../../../hooks/api/useApi';
import { useDownload } from '../../../../hooks/api/useDownload';
import { useMonthAndTeam } from '../../../../hooks/reports/useMonthAndTeam';
import { useFormat } from '../../../../hooks/useFormat';
import { useScreens } from '../../../../hooks/useScreens';
import { useTexts } from '../../../../hooks/useTexts';
import { breachTexts } from '../../../../locales/reports/breaches';
import { reportTexts } from '../../../../locales/reports/reports';
import { useLanguage } from '../../../../stores/preferences';
import { Button } from '../../../common/Button';
import { Figure } from '../../../common/Fact';
import { Heading } from '../../../common/Text';
import { Grid } from '../../../layouts/Grid';
import { Page, PageHead } from '../../../layouts/Page';
import { Loaded, PageMessage } from '../../../layouts/States';
import { useShowMore } from '../../../lists/useShowMore';
import { ExportDialog, tableFormats } from '../../../reports/ExportDialog';
import { LeftOut } from '../../../reports/LeftOut';
import { MonthAndTeam, PeriodStatus } from '../../../reports/MonthAndTeam';
import { KindChoice } from '../KindChoice';
import { TeamBreaches } from './TeamBreaches';

/** Those with the most breaches, in whole rows of two, three or four. */
const TEAMS_AT_FIRST = 12;

function Counts({ summary, teamId }: { summary: BreachSummary; teamId?: string }) {
  const t = useTexts(breachTexts);
  const language = useLanguage();
  const format = useFormat();
  const screens = useScreens();
  const { month, totals, teams } = summary;
  const before = useApiQuery(getBreaches, { query: { month: addMonths(month, -1), teamId } }).data;
  const { shown, moreButton } = useShowMore(teams, TEAMS_AT_FIRST);
  const kinds = breachKinds.filter((kind) => totals[kind] > 0);
  const open = (kind: BreachKind, ofTeam?: string) =>
    screens.navigate('Breaches', { kind, month, teamId: ofTeam });

  if (kinds.length === 0)
    return <PageMessage icon={shieldCheck} tone="success" title={t('none')} text={t('noneHint')} />;
  return (
    <>
      <Grid minColumnWidth={150}>
        {kinds.map((kind) => (
          <Figure
            key={kind}
            tone="warning"
            label={breachNames[kind][language]}
            value={format.number(totals[kind])}
            caption={t('monthBefore', {
              figure: before ? format.number(before.totals[kind]) : '…',
            })}
            onPress={() => open(kind, teamId)}
          />
        ))}
      </Grid>
      <Heading>{t('byTeam')}</Heading>
      <Grid minColumnWidth={300}>
        {shown.map((team) => (
          <TeamBreaches key={team.teamId} team={team} onOpen={(kind) => open(kind, team.teamId)} />
        ))}
      </Grid>
      {moreButton}
    </>
  );
}

function BreachExport({ query, onClose }: { query: ReportQuery; onClose: () => void }) {
  const [format, setFormat] = useState<(typeof tableFormats)[number]>('xlsx');
  const download = useDownload(exportBreaches, { showsError: true });
  return (
    <ExportDialog
      formats={tableFormats}
      format={format}
      onChoose={setFormat}
      download={download}
      onExport={() => download.start({ query: { ...query, format } })}
      onClose={onClose}
    />
  );
}

export function BreachReport() {
  const t = useTexts(reportTexts);
  const query = useMonthAndTeam('current');
  const report = useApiQuery(getBreaches, { query });
  const [exporting, setExporting] = useState(false);
  return (
    <Page width="full">
      <KindChoice kind="breaches" />
      <MonthAndTeam {...query}>
        <Button
          icon={downloadIcon}
          label={t('export')}
          disabled={!report.data?.teams.length}
          onPress={() => setExporting(true)}
        />
      </MonthAndTeam>
      <Loaded query={report}>
        {(summary) => (
          <>
            <LeftOut names={summary.leftOut} />
            <PageHead intro={t('about.breaches')} actions={<PeriodStatus {...summary} />} />
            <Counts summary={summary} teamId={query.teamId} />
          </>
        )}
      </Loaded>
      {exporting && <BreachExport query={query} onClose={() => setExporting(false)} />}
    </Page>
  );
}
