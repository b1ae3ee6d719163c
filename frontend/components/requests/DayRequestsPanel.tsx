import plus from '@iconify-icons/mdi/plus';
import wrench from '@iconify-icons/mdi/wrench-outline';
import type { MirrorDay } from '@prumo/core/contracts/hours/mirror';
import {
  listRequests,
  listReviewQueue,
  type HoursRequest,
} from '@prumo/core/contracts/requests/requests';
import { likelyMissingTimes } from '@prumo/core/rules/hours/corrections';
import { MINUTE_MS, type Zone } from '@prumo/core/time/units';
import { localTimeOf } from '@prumo/core/time/zone';
import { useApiQuery } from '../../hooks/api/useApi';
import { useReview } from '../../hooks/requests/useReview';
import { useFormat } from '../../hooks/useFormat';
import { useMember } from '../../hooks/useMember';
import { useScreens } from '../../hooks/useScreens';
import { useTexts } from '../../hooks/useTexts';
import { requestTexts } from '../../locales/requests/requests';
import { DayHistory } from '../change-log/DayHistory';
import { Button } from '../common/Button';
import { Callout } from '../common/Callout';
import { Heading, Text } from '../common/Text';
import { Row, Stack } from '../layouts/Stack';
import { Loaded } from '../layouts/States';
import { ApprovalCard } from './ApprovalCard';
import { RequestCard } from './RequestCard';

interface Props {
  employeeId: string;
  day: MirrorDay;
}

const useDayRequests = ({ employeeId, day: { date } }: Props) =>
  useApiQuery(listRequests, { query: { employeeId, date } });

/** On an open, incomplete day with no correction pending: a request with the likely time filled in. */
export function FixDayPrompt({ employeeId, day }: Props) {
  const t = useTexts(requestTexts);
  const screens = useScreens();
  const times = likelyMissingTimes(day, useFormat().zone);
  const isAsked = useDayRequests({ employeeId, day }).data?.items.some(
    ({ type, status }) => type === 'correction' && status === 'pending',
  );
  if (!day.incomplete || day.frozen || isAsked) return null;
  const params = { type: 'correction', date: day.date, time: times.join(), employeeId };
  return (
    <Callout
      tone="warning"
      text={times.length === 1 ? t('likelyMissing', { times: times.join() }) : t('oddPunches')}
    >
      <Button
        icon={wrench}
        label={t('fixDay')}
        onPress={() => screens.navigate('NewRequest', params)}
      />
    </Callout>
  );
}

function DayRequests({
  employeeId,
  day: { date },
  requests,
}: Props & { requests: HoursRequest[] }) {
  const member = useMember();
  const reviewing = useReview();
  const leads = member.can('hours:change');
  const queue = useApiQuery(listReviewQueue, { query: { employeeId, date } }, { enabled: leads });
  const mayRevoke = leads && (employeeId !== member.employeeId || member.role === 'admin');
  return requests.map((request) =>
    request.status === 'pending' && queue.data?.items.some(({ id }) => id === request.id) ? (
      <ApprovalCard key={request.id} request={request} reviewing={reviewing} />
    ) : (
      <RequestCard key={request.id} request={request} mayRevoke={mayRevoke} />
    ),
  );
}

function likelyRequest({ incomplete, absent, lateMin, marks: [arrival] }: MirrorDay, zone: Zone) {
  if (!arrival || lateMin === 0 || incomplete) return { type: absent ? 'absence' : 'correction' };
  const missed = [arrival.at - lateMin * MINUTE_MS, arrival.at];
  return { type: 'justification', time: missed.map((at) => localTimeOf(at, zone)).join() };
}

/** A workday's requests, and every change made to it. */
export function DayRequestsPanel({ employeeId, day }: Props) {
  const t = useTexts(requestTexts);
  const screens = useScreens();
  const { zone } = useFormat();
  const requests = useDayRequests({ employeeId, day });
  const ask = () =>
    screens.navigate('NewRequest', { ...likelyRequest(day, zone), date: day.date, employeeId });
  return (
    <>
      <Stack gap={8}>
        <Row wrap justify="space-between">
          <Heading>{t('ofDay')}</Heading>
          {!day.frozen && <Button mode="text" icon={plus} label={t('new')} onPress={ask} />}
        </Row>
        <Loaded query={requests}>
          {({ items }) =>
            items.length > 0 ? (
              <DayRequests employeeId={employeeId} day={day} requests={items} />
            ) : (
              <Text tone="neutral">{t(day.frozen ? 'dayClosed' : 'noneOfDay')}</Text>
            )
          }
        </Loaded>
      </Stack>
      {requests.data && <DayHistory employeeId={employeeId} date={day.date} />}
    </>
  );
}
