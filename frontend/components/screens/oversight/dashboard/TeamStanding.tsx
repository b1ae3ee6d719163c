import { getDashboard } from '@prumo/core/contracts/oversight/oversight';
import { useApiQuery } from '../../../../hooks/api/useApi';
import { useLive } from '../../../../hooks/oversight/useLive';
import { useRecentTime } from '../../../../hooks/oversight/useRecentTime';
import { useFormat } from '../../../../hooks/useFormat';
import { useScreens } from '../../../../hooks/useScreens';
import { useTexts } from '../../../../hooks/useTexts';
import { commonTexts } from '../../../../locales/common';
import { dashboardTexts } from '../../../../locales/oversight/dashboard';
import { Button } from '../../../common/Button';
import { Card } from '../../../common/Card';
import { Heading, Text } from '../../../common/Text';
import { Row, Stack } from '../../../layouts/Stack';
import { ConcernRows, concernsOf } from './Attention';

const MOST_CONCERNS = 3;

/** For a leader's Home. Without an answer it shows nothing, since Home must work offline. */
export function TeamStanding() {
  const t = useTexts(dashboardTexts);
  const common = useTexts(commonTexts);
  const screens = useScreens();
  const { number } = useFormat();
  const timeOf = useRecentTime();
  const { data, isError } = useApiQuery(getDashboard, { query: {} }, useLive());
  if (!data?.headcount) return null;

  const { presence, headcount, asOf } = data;
  const concerns = concernsOf(data);
  const atWork = t('atWork', {
    present: number(presence.present + presence.on_break),
    headcount: number(headcount),
  });
  return (
    <Stack gap={0}>
      <Row wrap justify="space-between">
        <Heading>{t('yourTeam')}</Heading>
        <Button
          mode="text"
          label={t('openDashboard')}
          onPress={() => screens.navigate('Dashboard')}
        />
      </Row>
      <Card style={{ padding: 0, gap: 0, overflow: 'hidden' }}>
        <Stack gap={0} style={{ padding: 12 }}>
          <Text variant="headlineSmall" tone="primary">
            {atWork}
          </Text>
          <Text tone="neutral">{t('atWorkCaption')}</Text>
          {concerns.length === 0 && <Text tone="success">{t('allClear')}</Text>}
          {isError && <Text tone="warning">{common('staleSince', { time: timeOf(asOf) })}</Text>}
        </Stack>
        <ConcernRows concerns={concerns.slice(0, MOST_CONCERNS)} />
        {concerns.length > MOST_CONCERNS && (
          <Text variant="bodySmall" tone="neutral" style={{ padding: 12, paddingTop: 0 }}>
            {t('moreConcerns', { count: concerns.length - MOST_CONCERNS })}
          </Text>
        )}
      </Card>
    </Stack>
  );
}
