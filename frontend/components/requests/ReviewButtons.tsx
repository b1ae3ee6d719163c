import check from '@iconify-icons/mdi/check';
import { reviewComment } from '@prumo/core/contracts/requests/requests';
import { useState } from 'react';
import type { Reviewing } from '../../hooks/requests/useReview';
import { useAction } from '../../hooks/useAction';
import { useTexts } from '../../hooks/useTexts';
import { approvalTexts } from '../../locales/requests/approvals';
import { Button } from '../common/Button';
import { Row } from '../layouts/Stack';
import { ReasonDialog } from '../modals/ReasonDialog';

interface Props {
  ids: string[];
  reviewing: Reviewing;
  /** Names the one request, for a screen reader. Without it the buttons show how many they decide. */
  about?: string;
}

export function ReviewButtons({ ids, reviewing: { decide }, about }: Props) {
  const t = useTexts(approvalTexts);
  const [rejecting, setRejecting] = useState(false);
  const approval = useAction(() => decide(ids, { decision: 'approved' }));
  const count = ids.length;
  const named = (verb: 'approve' | 'reject') =>
    about
      ? { label: t(verb), accessibilityLabel: `${t(verb)}: ${about}` }
      : { label: t(`${verb}Count`, { count }) };
  return (
    <Row wrap justify="flex-end">
      <Button
        {...named('reject')}
        mode="outlined"
        tone="danger"
        disabled={approval.busy}
        onPress={() => setRejecting(true)}
      />
      <Button
        {...named('approve')}
        tone="success"
        icon={check}
        busy={approval.busy}
        onPress={approval.run}
      />
      {rejecting && (
        <ReasonDialog
          title={t('rejectTitle', { count })}
          text={t('rejectText')}
          label={t('comment')}
          readers={count > 1 ? 'eachPerson' : 'personByMail'}
          rule={reviewComment}
          confirmLabel={t('reject')}
          onConfirm={(comment) => decide(ids, { decision: 'rejected', comment })}
          onClose={() => setRejecting(false)}
        />
      )}
    </Row>
  );
}
