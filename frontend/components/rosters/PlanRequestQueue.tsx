import type { Review } from '@prumo/core/contracts/requests/requests';
import { reviewPlanRequest, type PlanRequest } from '@prumo/core/contracts/rosters/requests';
import { monthOf } from '@prumo/core/time/calendar';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { screenIcons } from '../../constants/screen-icons';
import { useApiMutation } from '../../hooks/api/useApi';
import { usePreview } from '../../hooks/previews/usePreview';
import { useScreens } from '../../hooks/useScreens';
import { useTexts } from '../../hooks/useTexts';
import { approvalTexts } from '../../locales/requests/approvals';
import { planRequestTexts } from '../../locales/rosters/requests';
import { notify } from '../../stores/notices';
import { IconButton } from '../common/Button';
import { Row } from '../layouts/Stack';
import { MoreButton } from '../lists/MoreButton';
import { ReviewButtons } from '../requests/ReviewButtons';
import { PlanCheck } from '../schedules/PlanEdits';
import { PlanRequestCard } from './PlanRequestCard';

function PlanApprovalCard({ request }: { request: PlanRequest }) {
  const t = useTexts(planRequestTexts);
  const approvals = useTexts(approvalTexts);
  const screens = useScreens();
  const { id, kind, teamId, date, askerName } = request;
  const { mutateAsync } = useApiMutation(reviewPlanRequest);
  const preview = usePreview(reviewPlanRequest, { params: { id }, body: { decision: 'approved' } });
  async function decide(_: string[], body: Review) {
    await mutateAsync({ params: { id }, body });
    notify(approvals(body.decision, { count: 1 }));
  }
  return (
    <PlanRequestCard request={request} waitsForReader>
      <PlanCheck preview={preview} />
      <Row wrap justify="space-between">
        <IconButton
          tone="primary"
          icon={screenIcons.Roster}
          label={t('openRoster')}
          onPress={() => screens.navigate('Roster', { teamId, month: monthOf(date) })}
        />
        <ReviewButtons
          ids={[id]}
          reviewing={{ decide, refusals: {} }}
          about={`${askerName}, ${t(`kind.${kind}`)}`}
        />
      </Row>
    </PlanRequestCard>
  );
}

/** The day-off and swap requests at the head of the approval queue. */
export function PlanRequestQueue({ queue }: { queue: UseInfiniteQueryResult<PlanRequest[]> }) {
  const t = useTexts(planRequestTexts);
  return (
    <>
      {queue.data?.map((request) => (
        <PlanApprovalCard key={request.id} request={request} />
      ))}
      <MoreButton list={queue} label={t('moreRequests')} />
    </>
  );
}
