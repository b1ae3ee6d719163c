import * as api from '@prumo/core/contracts/rosters/requests';
import { useApiMutation } from '../../../../hooks/api/useApi';
import { useAction } from '../../../../hooks/useAction';
import { useMember } from '../../../../hooks/useMember';
import { useTexts } from '../../../../hooks/useTexts';
import { planRequestTexts } from '../../../../locales/rosters/requests';
import { Button } from '../../../common/Button';
import { Row } from '../../../layouts/Stack';
import { PlanRequestCard, WithdrawButton } from '../../../rosters/PlanRequestCard';

export function OwnRequestCard({ request }: { request: api.PlanRequest }) {
  const t = useTexts(planRequestTexts);
  const { employeeId } = useMember();
  const { mutateAsync } = useApiMutation(api.answerPlanRequest);
  const { id, status, askerId, colleagueId } = request;
  const answer = useAction(
    (accepted: boolean) => mutateAsync({ params: { id }, body: { accepted } }),
    t('answered'),
  );
  const waitsForMe = status === 'offered' && colleagueId === employeeId;
  return (
    <PlanRequestCard request={request} waitsForReader={waitsForMe}>
      {waitsForMe && (
        <Row wrap justify="flex-end">
          <Button
            mode="outlined"
            label={t('decline')}
            disabled={answer.busy}
            onPress={() => answer.run(false)}
          />
          <Button label={t('accept')} busy={answer.busy} onPress={() => answer.run(true)} />
        </Row>
      )}
      {(status === 'offered' || status === 'pending') && askerId === employeeId && (
        <Row justify="flex-end">
          <WithdrawButton request={request} />
        </Row>
      )}
    </PlanRequestCard>
  );
}
