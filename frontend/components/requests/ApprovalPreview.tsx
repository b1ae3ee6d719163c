import { reviewRequest, type HoursRequest } from '@prumo/core/contracts/requests/requests';
import { usePreview } from '../../hooks/previews/usePreview';
import { useTexts } from '../../hooks/useTexts';
import { approvalTexts } from '../../locales/requests/approvals';
import { isFinalRefusal } from '../../services/api/errors';
import { Callout } from '../common/Callout';
import { EffectPreview } from '../previews/EffectPreview';

interface Props {
  request: HoursRequest;
  /** Why the reviewer's last try was refused. */
  refusal?: string;
}

/** What approval would do to the person's hours, or why it cannot be given. */
export function ApprovalPreview({ request: { id }, refusal }: Props) {
  const t = useTexts(approvalTexts);
  const preview = usePreview(reviewRequest, { params: { id }, body: { decision: 'approved' } });
  if (refusal) return <Callout tone="danger" text={refusal} />;
  // A request that has just been decided is about to leave the list.
  const decided = isFinalRefusal(preview.error) && preview.error.code === 'request_not_pending';
  return (
    <EffectPreview
      preview={decided ? { ...preview, error: null } : preview}
      afterTitle={t('after')}
    />
  );
}
