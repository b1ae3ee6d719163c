import cash from '@iconify-icons/mdi/cash-clock';
import timerSand from '@iconify-icons/mdi/timer-sand';
import trendingDown from '@iconify-icons/mdi/trending-down';
import trendingUp from '@iconify-icons/mdi/trending-up';
import {
  bankGroups,
  presenceGroups,
  type Dashboard,
  type PresenceGroup,
} from '@prumo/core/contracts/oversight/oversight';
import { formatBalance, formatDuration } from '@prumo/core/time/minutes';
import type { Minutes } from '@prumo/core/time/units';
import { useTopics } from '../../../../hooks/oversight/useTopics';
import { useAppTheme } from '../../../../hooks/useAppTheme';
import { useFormat } from '../../../../hooks/useFormat';
import { useTexts } from '../../../../hooks/useTexts';
import { dashboardTexts } from '../../../../locales/oversight/dashboard';
import { Card } from '../../../common/Card';
import { Figure } from '../../../common/Fact';
import { Heading, Text } from '../../../common/Text';
import { eventLooks } from '../../../hours/EventTags';
import { Grid } from '../../../layouts/Grid';
import { Stack } from '../../../layouts/Stack';
import { presenceLooks } from '../PresenceTag';

const groupLooks = { ...presenceLooks, late: eventLooks.late };

const ALWAYS_SHOWN: PresenceGroup[] = ['present', 'on_break', 'absent', 'late', 'off', 'vacation'];

export function PresenceFigures({ dashboard: { presence, headcount } }: { dashboard: Dashboard }) {
  const t = useTexts(dashboardTexts);
  const { number } = useFormat();
  const { colors } = useAppTheme();
  const topicOf = useTopics();
  const groups = new Set([
    ...ALWAYS_SHOWN,
    ...presenceGroups.filter((group) => presence[group] > 0),
  ]);
  return (
    <Stack gap={8}>
      <Heading>{t('now')}</Heading>
      <Card brand onPress={topicOf('everyone').onPress} style={{ gap: 0, paddingVertical: 14 }}>
        <Text variant="headlineMedium" color={colors.onBrand}>
          {t('atWork', {
            present: number(presence.present + presence.on_break),
            headcount: number(headcount),
          })}
        </Text>
        <Text color={colors.onBrandMuted}>{t('atWorkCaption')}</Text>
      </Card>
      <Grid minColumnWidth={140} gap={8}>
        {[...groups].map((group) => (
          <Figure
            key={group}
            {...topicOf(group)}
            icon={groupLooks[group].icon}
            tone={presence[group] > 0 ? groupLooks[group].tone : 'neutral'}
            value={number(presence[group])}
          />
        ))}
      </Grid>
    </Stack>
  );
}

export const bankLooks = {
  credit: { icon: trendingUp, tone: 'success', write: formatBalance },
  debt: {
    icon: trendingDown,
    tone: 'danger',
    write: (minutes: Minutes) => formatBalance(-minutes),
  },
  expiring: { icon: timerSand, tone: 'warning', write: formatDuration },
  due: { icon: cash, tone: 'danger', write: formatDuration },
} as const;

export function BankFigures({ bank }: Pick<Dashboard, 'bank'>) {
  const t = useTexts(dashboardTexts);
  const topicOf = useTopics();
  return (
    <Stack gap={8}>
      <Heading>{t('bank')}</Heading>
      <Grid minColumnWidth={150} gap={8}>
        {bankGroups.map((group) => {
          const { icon, tone, write } = bankLooks[group];
          const { minutes, people } = bank[group];
          return (
            <Figure
              key={group}
              {...topicOf(group)}
              icon={icon}
              tone={minutes > 0 ? tone : 'neutral'}
              value={write(minutes)}
              caption={t('people', { count: people })}
            />
          );
        })}
      </Grid>
    </Stack>
  );
}
