import alertCircle from '@iconify-icons/mdi/alert-circle-outline';
import cancel from '@iconify-icons/mdi/cancel';
import checkCircle from '@iconify-icons/mdi/check-circle-outline';
import clock from '@iconify-icons/mdi/clock-outline';
import closeCircle from '@iconify-icons/mdi/close-circle-outline';
import cloudUpload from '@iconify-icons/mdi/cloud-upload-outline';
import tag from '@iconify-icons/mdi/tag-outline';
import timerSand from '@iconify-icons/mdi/timer-sand';
import type { HoursRequest, RequestDraft } from '@prumo/core/contracts/requests/requests';
import { reasonNameOf } from '@prumo/core/rules/requests/reason-names';
import { effectOf } from '@prumo/core/rules/requests/reasons';
import { daysBetween, weekdayOf, rangeText } from '@prumo/core/time/calendar';
import type { ReactNode } from 'react';
import { useFormat } from '../../hooks/useFormat';
import { useTexts } from '../../hooks/useTexts';
import { reasonTexts } from '../../locales/requests/reasons';
import { requestTexts } from '../../locales/requests/requests';
import { useLanguage } from '../../stores/preferences';
import { Card } from '../common/Card';
import { Fact } from '../common/Fact';
import { Tag } from '../common/Tag';
import { Text } from '../common/Text';
import { Row, Stack } from '../layouts/Stack';
import { LeaveWarnings } from './LeaveWarnings';
import { Quote } from './Quote';

/** A request on the server, or one still on the device. */
type SummarisedRequest = RequestDraft &
  Partial<Pick<HoursRequest, 'annulTimes' | 'companyReason' | 'warnings'>>;

export function useRequestDates({ date, endDate }: SummarisedRequest) {
  const format = useFormat();
  return endDate && endDate !== date
    ? rangeText({ from: date, to: endDate }, format.date)
    : `${format.shortWeekday(weekdayOf(date))}, ${format.date(date)}`;
}

function useTimesText({
  type,
  date,
  endDate,
  times,
  annulPunchIds,
  annulTimes,
}: SummarisedRequest) {
  const t = useTexts(requestTexts);
  const [start, end] = times;
  if (type === 'correction') {
    const count = annulPunchIds.length;
    const annuls = annulTimes
      ? t('annuls', { times: annulTimes.join(', ') })
      : t('annulsCount', { count });
    return [start && t('adds', { times: times.join(', ') }), count > 0 && annuls]
      .filter(Boolean)
      .join(' · ');
  }
  if (start) return end ? t('between', { start, end }) : t('untilShiftEnds', { start });
  return t('wholeDays', { count: daysBetween(date, endDate ?? date) + 1 });
}

/** What is asked for, and why. */
export function RequestSummary({ request }: { request: SummarisedRequest }) {
  const reasons = useTexts(reasonTexts);
  const reason = reasonNameOf(request.reasonCode, request.companyReason?.name, useLanguage());
  const effect = reasons(`effect.${effectOf(request)}`);
  return (
    <>
      <Stack gap={4}>
        <Fact icon={clock} text={useTimesText(request)} />
        <Fact icon={tag} text={request.type === 'correction' ? reason : `${reason} · ${effect}`} />
      </Stack>
      <Quote text={request.text} />
      <LeaveWarnings warnings={request.warnings} />
    </>
  );
}

const statusLooks = {
  pending: { tone: 'neutral', icon: timerSand },
  approved: { tone: 'success', icon: checkCircle },
  rejected: { tone: 'danger', icon: closeCircle },
  cancelled: { tone: 'neutral', icon: cancel },
  queued: { tone: 'warning', icon: cloudUpload },
  refused: { tone: 'danger', icon: alertCircle },
} as const;

interface Props {
  request: SummarisedRequest;
  status: keyof typeof statusLooks;
  children?: ReactNode;
}

export function StripedRequest({ request, status, children }: Props) {
  const t = useTexts(requestTexts);
  return (
    <Card stripe={statusLooks[status].tone}>
      <Row wrap justify="space-between" align="flex-start">
        <Stack gap={0}>
          <Text variant="titleMedium">{t(`type.${request.type}`)}</Text>
          <Text>{useRequestDates(request)}</Text>
        </Stack>
        <Tag {...statusLooks[status]} label={t(`status.${status}`)} />
      </Row>
      <RequestSummary request={request} />
      {children}
    </Card>
  );
}
