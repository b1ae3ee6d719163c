import type { Review } from '@prumo/core/contracts/requests/requests';
import { reviewVacation } from '@prumo/core/contracts/vacations/requests';
import type { Vacation } from '@prumo/core/contracts/vacations/vacations';
import { monthOf } from '@prumo/core/time/calendar';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { screenIcons } from '../../constants/screen-icons';
import { useApiMutation } from '../../hooks/api/useApi';
import { usePreview } from '../../hooks/previews/usePreview';
import { useCurrentDate } from '../../hooks/time/useCurrentDate';
import { useScreens } from '../../hooks/useScreens';
import { useTexts } from '../../hooks/useTexts';
import { useVacationFacts } from '../../hooks/vacations/useVacationFacts';
import { approvalTexts } from '../../locales/requests/approvals';
import { vacationTexts } from '../../locales/vacations/vacations';
import { notify } from '../../stores/notices';
import { Avatar } from '../common/Avatar';
import { IconButton } from '../common/Button';
import { Card } from '../common/Card';
import { Fact } from '../common/Fact';
import { Text } from '../common/Text';
import { Row, Stack } from '../layouts/Stack';
import { MoreButton } from '../lists/MoreButton';
import { EffectPreview } from '../previews/EffectPreview';
import { ReviewButtons } from '../requests/ReviewButtons';
import { DaysLeft } from './DaysLeft';
import { VacationWarnings } from './VacationWarnings';

function VacationApprovalCard({ vacation }: { vacation: Vacation }) {
  const t = useTexts(vacationTexts);
  const approvals = useTexts(approvalTexts);
  const screens = useScreens();
  const { id, employeeId, employeeName, start, end, soldDays } = vacation;
  const { dates, length } = useVacationFacts(vacation);
  const { mutateAsync } = useApiMutation(reviewVacation);
  // Only days that have come can change anyone's figures.
  const hasBegun = start <= useCurrentDate();
  const preview = usePreview(
    reviewVacation,
    hasBegun ? { params: { id }, body: { decision: 'approved' } } : undefined,
  );

  async function decide(_: string[], body: Review) {
    await mutateAsync({ params: { id }, body });
    notify(approvals(body.decision, { count: 1 }));
  }

  return (
    <Card>
      <Row gap={12}>
        <Avatar name={employeeName} />
        <Stack fill gap={0}>
          <Text variant="titleMedium">{employeeName}</Text>
          <Text>{`${t('away.vacation')} · ${dates}`}</Text>
        </Stack>
      </Row>
      <Stack gap={4}>
        <Fact icon={screenIcons.Vacations} text={length} />
        <DaysLeft employeeId={employeeId} />
      </Stack>
      <VacationWarnings {...{ employeeId, start, end, soldDays }} vacationId={id} />
      {hasBegun && <EffectPreview preview={preview} afterTitle={approvals('after')} />}
      <Row wrap justify="space-between">
        <IconButton
          icon={screenIcons.Records}
          tone="primary"
          label={t('view.calendar')}
          onPress={() => screens.navigate('Vacations', { view: 'calendar', month: monthOf(start) })}
        />
        <ReviewButtons
          ids={[id]}
          reviewing={{ decide, refusals: {} }}
          about={`${employeeName}, ${dates}`}
        />
      </Row>
    </Card>
  );
}

/** The vacation requests at the head of the approval queue. */
export function VacationQueue({ queue }: { queue: UseInfiniteQueryResult<Vacation[]> }) {
  const t = useTexts(vacationTexts);
  return (
    <>
      {queue.data?.map((vacation) => (
        <VacationApprovalCard key={vacation.id} vacation={vacation} />
      ))}
      <MoreButton list={queue} label={t('moreRequests')} />
    </>
  );
}
