import chevronRight from '@iconify-icons/mdi/chevron-right';
import clockAlert from '@iconify-icons/mdi/clock-alert-outline';
import cloudAlert from '@iconify-icons/mdi/cloud-alert';
import drawPen from '@iconify-icons/mdi/draw-pen';
import { getReminders } from '@prumo/core/contracts/punches/reminders';
import type { RequestDraft } from '@prumo/core/contracts/requests/requests';
import { screenIcons } from '../../../../constants/screen-icons';
import type { Tone } from '../../../../constants/theme';
import { useOwnEmployeeId } from '../../../../hooks/punches/useToday';
import { usePendingReviews } from '../../../../hooks/requests/usePendingReviews';
import { useKeptQuery } from '../../../../hooks/sync/useKeptQuery';
import { useOutboxStatus } from '../../../../hooks/sync/useOutbox';
import { useUnsentItems } from '../../../../hooks/sync/useOutboxItems';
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

/** Where the missing punch is clear, it opens a correction that only has to be sent. */
function IncompleteDay({ date, forgot }: { date: string; forgot?: string | null }) {
  const t = useTexts(homeTexts);
  const screens = useScreens();
  const employeeId = useOwnEmployeeId();
  const day = useFormat().dayAndMonth(date);
  return (
    <Reminder
      icon={clockAlert}
      tone="warning"
      title={forgot ? t('forgot', { time: forgot, date: day }) : t('incompleteDay', { date: day })}
      hint={t(forgot ? 'forgotHint' : 'incompleteDayHint')}
      onPress={() =>
        forgot
          ? screens.navigate('NewRequest', { date, forgot })
          : screens.navigate('Day', { employeeId, date })
      }
    />
  );
}

/** Whatever waits for this person to act, the most pressing first. */
export function Reminders() {
  const t = useTexts(homeTexts);
  const sync = useTexts(syncTexts);
  const format = useFormat();
  const screens = useScreens();
  const employeeId = useOwnEmployeeId();
  const { refused } = useOutboxStatus();
  const toReview = usePendingReviews() ?? 0;
  const {
    incompleteDates = [],
    forgottenTimes = {},
    monthsToSign = [],
  } = useKeptQuery(getReminders, { params: { id: employeeId } }).data ?? {};
  const queuedDates = useUnsentItems('request').map(
    ({ payload }) => (payload as RequestDraft).date,
  );
  const toCorrect = incompleteDates.filter((date) => !queuedDates.includes(date));

  if (refused + toReview + toCorrect.length + monthsToSign.length === 0) return null;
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
      {toCorrect.map((date) => (
        <IncompleteDay key={date} date={date} forgot={forgottenTimes[date]} />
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
