import chevronRight from '@iconify-icons/mdi/chevron-right';
import clockAlert from '@iconify-icons/mdi/clock-alert-outline';
import cloudAlert from '@iconify-icons/mdi/cloud-alert';
import drawPen from '@iconify-icons/mdi/draw-pen';
import { getReminders } from '@prumo/core/contracts/punches/reminders';
import { screenIcons } from '../../../../constants/screen-icons';
import type { Tone } from '../../../../constants/theme';
import { useOwnEmployeeId } from '../../../../hooks/punches/useToday';
import { usePendingReviews } from '../../../../hooks/requests/usePendingReviews';
import { useKeptQuery } from '../../../../hooks/sync/useKeptQuery';
import { useOutboxStatus } from '../../../../hooks/sync/useOutbox';
import { useFormat } from '../../../../hooks/useFormat';
import { useScreens } from '../../../../hooks/useScreens';
import { useTexts } from '../../../../hooks/useTexts';
import { homeTexts } from '../../../../locales/punches/home';
import { syncTexts } from '../../../../locales/punches/sync';
import { Card } from '../../../common/Card';
import { Icon, type Glyph } from '../../../common/Icon';
import { Text } from '../../../common/Text';
import { Row, Stack } from '../../../layouts/Stack';

interface ReminderProps {
  icon: Glyph;
  tone: Tone;
  title: string;
  hint: string;
  onPress: () => void;
}

const Reminder = ({ icon, tone, title, hint, onPress }: ReminderProps) => (
  <Card stripe={tone} onPress={onPress} style={{ padding: 12 }}>
    <Row gap={12}>
      <Icon icon={icon} tone={tone} />
      <Stack fill gap={0}>
        <Text bold>{title}</Text>
        <Text tone="neutral">{hint}</Text>
      </Stack>
      <Icon icon={chevronRight} />
    </Row>
  </Card>
);

/** Whatever waits for this person to act, the most pressing first. */
export function Reminders() {
  const t = useTexts(homeTexts);
  const sync = useTexts(syncTexts);
  const format = useFormat();
  const screens = useScreens();
  const employeeId = useOwnEmployeeId();
  const { refused } = useOutboxStatus();
  const toReview = usePendingReviews() ?? 0;
  const { incompleteDates = [], monthsToSign = [] } =
    useKeptQuery(getReminders, { params: { id: employeeId } }).data ?? {};

  if (refused + toReview + incompleteDates.length + monthsToSign.length === 0) return null;
  return (
    <Stack gap={8}>
      {refused > 0 && (
        <Reminder
          icon={cloudAlert}
          tone="danger"
          title={sync('refused', { count: refused })}
          hint={t('refusedHint')}
          onPress={() => screens.navigate('Sync')}
        />
      )}
      {incompleteDates.map((date) => (
        <Reminder
          key={date}
          icon={clockAlert}
          tone="warning"
          title={t('incompleteDay', { date: format.dayAndMonth(date) })}
          hint={t('incompleteDayHint')}
          onPress={() => screens.navigate('Day', { employeeId, date })}
        />
      ))}
      {monthsToSign.map((month) => (
        <Reminder
          key={month}
          icon={drawPen}
          tone="primary"
          title={t('monthToSign', { month: format.month(month) })}
          hint={t('monthToSignHint')}
          onPress={() => screens.navigate('Mirror', { month })}
        />
      ))}
      {toReview > 0 && (
        <Reminder
          icon={screenIcons.Approvals}
          tone="primary"
          title={t('toReview', { count: toReview })}
          hint={t('toReviewHint')}
          onPress={() => screens.navigate('Approvals')}
        />
      )}
    </Stack>
  );
}
