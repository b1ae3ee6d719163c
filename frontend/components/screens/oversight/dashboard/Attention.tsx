import alert from '@iconify-icons/mdi/alert-outline';
import chevronRight from '@iconify-icons/mdi/chevron-right';
import clockRemove from '@iconify-icons/mdi/clock-remove-outline';
import type { Dashboard } from '@prumo/core/contracts/oversight/oversight';
import { Fragment } from 'react';
import { Divider } from 'react-native-paper';
import { screenIcons } from '../../../../constants/screen-icons';
import type { Tone } from '../../../../constants/theme';
import { useTopics, type Topic } from '../../../../hooks/oversight/useTopics';
import { useFormat } from '../../../../hooks/useFormat';
import { useTexts } from '../../../../hooks/useTexts';
import { dashboardTexts } from '../../../../locales/oversight/dashboard';
import { Avatar } from '../../../common/Avatar';
import { Callout } from '../../../common/Callout';
import { Card } from '../../../common/Card';
import { Icon, type Glyph } from '../../../common/Icon';
import { Heading, Text } from '../../../common/Text';
import { Touchable } from '../../../common/Touchable';
import { eventLooks } from '../../../hours/EventTags';
import { Row, Stack } from '../../../layouts/Stack';
import { presenceLooks } from '../PresenceTag';

interface Concern {
  topic: Topic;
  count: number;
  icon: Glyph;
  tone: Tone;
}

/** The most pressing first. */
const allConcernsOf = ({ presence, days, events, ...dashboard }: Dashboard): Concern[] => [
  { topic: 'absent', count: presence.absent, ...presenceLooks.absent },
  {
    topic: 'terminals',
    count: dashboard.silentTerminals,
    icon: screenIcons.Terminals,
    tone: 'danger',
  },
  { topic: 'refused', count: dashboard.refusedPunches, icon: clockRemove, tone: 'danger' },
  {
    topic: 'outdated_identification',
    count: events.outdated_identification,
    ...eventLooks.outdated_identification,
  },
  { topic: 'late', count: presence.late, ...eventLooks.late },
  {
    topic: 'requests',
    count: dashboard.pendingRequests,
    icon: screenIcons.Approvals,
    tone: 'primary',
  },
  { topic: 'unaccepted', count: events.unaccepted, ...eventLooks.unaccepted },
  { topic: 'incomplete', count: days.incomplete, icon: clockRemove, tone: 'warning' },
  { topic: 'absence', count: days.absence, ...presenceLooks.absent, tone: 'warning' },
  { topic: 'warning', count: days.warning, icon: alert, tone: 'warning' },
  { topic: 'mocked_position', count: events.mocked_position, ...eventLooks.mocked_position },
  { topic: 'off_site', count: events.off_site, ...eventLooks.off_site },
];

export const concernsOf = (dashboard: Dashboard) =>
  allConcernsOf(dashboard).filter(({ count }) => count > 0);

function ConcernRow({ topic, count, icon, tone }: Concern) {
  const { label, about, onPress } = useTopics()(topic);
  return (
    <Touchable
      onPress={onPress}
      style={{
        flexDirection: 'row',
        alignItems: 'center',
        gap: 12,
        paddingVertical: 10,
        paddingLeft: 12,
        paddingRight: 8,
      }}
    >
      <Avatar icon={icon} tone={tone} size={40} />
      <Stack fill gap={0}>
        <Text variant="titleSmall">{label}</Text>
        <Text variant="bodySmall" tone="neutral">
          {about}
        </Text>
      </Stack>
      <Row gap={2}>
        <Text variant="titleLarge" tone={tone}>
          {useFormat().number(count)}
        </Text>
        <Icon icon={chevronRight} />
      </Row>
    </Touchable>
  );
}

export const ConcernRows = ({ concerns }: { concerns: Concern[] }) =>
  concerns.map((concern, index) => (
    <Fragment key={concern.topic}>
      {index > 0 && <Divider />}
      <ConcernRow {...concern} />
    </Fragment>
  ));

export function Attention({ dashboard }: { dashboard: Dashboard }) {
  const t = useTexts(dashboardTexts);
  const concerns = concernsOf(dashboard);
  return (
    <Stack gap={8}>
      <Heading>{t('attention')}</Heading>
      {concerns.length === 0 ? (
        <Callout tone="success" text={t('allClear')} />
      ) : (
        <Card style={{ padding: 0, gap: 0, overflow: 'hidden' }}>
          <ConcernRows concerns={concerns} />
        </Card>
      )}
    </Stack>
  );
}
