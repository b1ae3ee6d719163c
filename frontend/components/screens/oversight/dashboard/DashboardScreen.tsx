import refresh from '@iconify-icons/mdi/refresh';
import { getDashboard, TREND_DAYS } from '@prumo/core/contracts/oversight/oversight';
import { useApiQuery } from '../../../../hooks/api/useApi';
import { useLive } from '../../../../hooks/oversight/useLive';
import { useRecentTime } from '../../../../hooks/oversight/useRecentTime';
import { useParams } from '../../../../hooks/useScreens';
import { useTexts } from '../../../../hooks/useTexts';
import { commonTexts } from '../../../../locales/common';
import { dashboardTexts } from '../../../../locales/oversight/dashboard';
import { ChartCard } from '../../../charts/ChartCard';
import { TeamFilter } from '../../../choices/TeamFilter';
import { IconButton } from '../../../common/Button';
import { Text } from '../../../common/Text';
import { Grid } from '../../../layouts/Grid';
import { Page } from '../../../layouts/Page';
import { Row } from '../../../layouts/Stack';
import { Loaded } from '../../../layouts/States';
import { RosterLink } from '../../../rosters/RosterLink';
import { Attention } from './Attention';
import { BankFigures, PresenceFigures } from './Figures';
import { Timeline } from './Timeline';

function Freshness({
  asOf,
  stale,
  onRefresh,
}: {
  asOf: string;
  stale: boolean;
  onRefresh: () => void;
}) {
  const t = useTexts(dashboardTexts);
  const common = useTexts(commonTexts);
  const time = useRecentTime()(asOf);
  return (
    <Row gap={0} style={{ flexShrink: 1 }}>
      <Text variant="bodySmall" bold={stale} tone={stale ? 'warning' : 'neutral'}>
        {stale ? common('staleSince', { time }) : t('updatedAt', { time })}
      </Text>
      <IconButton icon={refresh} label={t('refresh')} onPress={onRefresh} />
    </Row>
  );
}

export function DashboardScreen() {
  const t = useTexts(dashboardTexts);
  const { teamId } = useParams<'Dashboard'>();
  const query = useApiQuery(getDashboard, { query: { teamId } }, useLive());
  return (
    <Page width="full">
      <Row wrap justify="space-between" gap={0} style={{ marginVertical: -8 }}>
        <Row wrap gap={0} style={{ columnGap: 8, flexShrink: 1 }}>
          <TeamFilter />
          <RosterLink />
        </Row>
        {query.data && (
          <Freshness
            asOf={query.data.asOf}
            stale={query.isError}
            onRefresh={() => void query.refetch()}
          />
        )}
      </Row>
      <Loaded query={query}>
        {(dashboard) => (
          <>
            <Grid minColumnWidth={400} gap={20}>
              <Attention dashboard={dashboard} />
              <PresenceFigures dashboard={dashboard} />
            </Grid>
            <BankFigures bank={dashboard.bank} />
            <ChartCard
              title={t('trend', { days: TREND_DAYS })}
              days={dashboard.trend}
              figures={['absentDays', 'lateDays']}
            />
            {dashboard.headcount > 0 && <Timeline asOf={dashboard.asOf} />}
          </>
        )}
      </Loaded>
    </Page>
  );
}
