import bell from '@iconify-icons/mdi/bell-outline';
import chevronRight from '@iconify-icons/mdi/chevron-right';
import clockAlert from '@iconify-icons/mdi/clock-alert-outline';
import drawPen from '@iconify-icons/mdi/draw-pen';
import type { Notice } from '@prumo/core/contracts/notices/notices';
import { screenIcons } from '../../../constants/screen-icons';
import { useCurrentDate } from '../../../hooks/time/useCurrentDate';
import { useFormat } from '../../../hooks/useFormat';
import { useTexts } from '../../../hooks/useTexts';
import { noticeTexts } from '../../../locales/notices/notices';
import { Avatar } from '../../common/Avatar';
import { Card } from '../../common/Card';
import { Icon, type Glyph } from '../../common/Icon';
import { Tag } from '../../common/Tag';
import { Text } from '../../common/Text';
import { Row, Stack } from '../../layouts/Stack';
import { Quote } from '../../requests/Quote';

const icons: Record<string, Glyph> = {
  leave_shortened: screenIcons.Requests,
  request_decided: screenIcons.Requests,
  vacation_decided: screenIcons.Vacations,
  plan_request_moved: screenIcons.Roster,
  plan_changed: screenIcons.Shifts,
  plans_changed: screenIcons.Shifts,
  shift_changed: screenIcons.Shifts,
  day_incomplete: clockAlert,
  day_questioned: clockAlert,
  month_to_sign: drawPen,
  signature_voided: drawPen,
};

export function NoticeCard({ notice, onPress }: { notice: Notice; onPress: () => void }) {
  const t = useTexts(noticeTexts);
  const format = useFormat();
  const { kind, tone, title, text, comment, link, createdAt, readAt } = notice;
  const isToday = format.dateOf(createdAt) === useCurrentDate();
  return (
    <Card
      stripe={readAt ? undefined : tone}
      onPress={onPress}
      style={{ padding: 12, paddingLeft: readAt ? 15 : 12 }}
    >
      <Row gap={12} align="flex-start">
        <Avatar icon={icons[kind] ?? bell} tone={readAt ? 'neutral' : tone} size={40} />
        <Stack fill gap={4}>
          <Row align="flex-start">
            <Text fill variant={readAt ? 'bodyLarge' : 'titleMedium'}>
              {title}
            </Text>
            {!readAt && <Tag tone="primary" label={t('unread')} />}
          </Row>
          <Text tone="neutral">{text}</Text>
          <Quote text={comment} />
          <Row wrap justify="space-between">
            <Text variant="bodySmall" tone="neutral">
              {isToday ? t('today', { time: format.time(createdAt) }) : format.dateTime(createdAt)}
            </Text>
            <Row gap={0} style={{ flexShrink: 1 }}>
              <Text variant="labelLarge" tone="primary">
                {link.label}
              </Text>
              <Icon icon={chevronRight} tone="primary" size={20} />
            </Row>
          </Row>
        </Stack>
      </Row>
    </Card>
  );
}
