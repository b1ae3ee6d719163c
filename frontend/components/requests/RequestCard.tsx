import {
  cancelRequest,
  revokeRequest,
  type HoursRequest,
} from '@prumo/core/contracts/requests/requests';
import { useState, type ReactNode } from 'react';
import { useApiMutation } from '../../hooks/api/useApi';
import { useFormat } from '../../hooks/useFormat';
import { useTexts } from '../../hooks/useTexts';
import { approvalTexts } from '../../locales/requests/approvals';
import { requestTexts } from '../../locales/requests/requests';
import { notify } from '../../stores/notices';
import { Button } from '../common/Button';
import { Callout } from '../common/Callout';
import { Text } from '../common/Text';
import { Row, Stack } from '../layouts/Stack';
import { ReasonDialog } from '../modals/ReasonDialog';
import { CancelRequestButton } from './CancelRequestButton';
import { DocumentButton } from './DocumentButton';
import { EndLeaveButton } from './EndLeaveButton';
import { StripedRequest } from './RequestSummary';

interface Props {
  request: HoursRequest;
}

function RevokeButton({ request: { id } }: Props) {
  const t = useTexts(requestTexts);
  const approvals = useTexts(approvalTexts);
  const [asking, setAsking] = useState(false);
  const { mutateAsync } = useApiMutation(revokeRequest);
  return (
    <>
      <Button mode="text" tone="danger" label={t('revoke')} onPress={() => setAsking(true)} />
      {asking && (
        <ReasonDialog
          title={t('revoke')}
          text={t('revokeText')}
          label={approvals('comment')}
          readers="personByMail"
          rule={revokeRequest.body.shape.comment}
          confirmLabel={t('revoke')}
          onConfirm={(comment) =>
            mutateAsync({ params: { id }, body: { comment } }).then(() => notify(t('revoked')))
          }
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

/** Who filed it and who decided it, beside the card's buttons. */
export function RequestFoot({ request, children }: Props & { children: ReactNode }) {
  const t = useTexts(requestTexts);
  const format = useFormat();
  const cancel = useApiMutation(cancelRequest);
  const { id, filedByName, reviewerName, reviewedAt } = request;
  const at = format.dateTime(request.createdAt);
  return (
    <Row wrap justify="flex-end">
      <Stack gap={0} fill style={{ minWidth: 140 }}>
        <Text variant="bodySmall" tone="neutral">
          {filedByName ? t('filedBy', { name: filedByName, at }) : t('filed', { at })}
        </Text>
        {reviewerName && reviewedAt ? (
          <Text variant="bodySmall" tone="neutral">
            {t('reviewedBy', {
              status: t(`status.${request.status}`),
              name: reviewerName,
              at: format.dateTime(reviewedAt),
            })}
          </Text>
        ) : null}
      </Stack>
      {request.cancellable && (
        <CancelRequestButton onCancel={() => cancel.mutateAsync({ params: { id } })} />
      )}
      {children}
    </Row>
  );
}

export function RequestCard({ request, mayRevoke }: Props & { mayRevoke?: boolean }) {
  const t = useTexts(requestTexts);
  const { status } = request;
  return (
    <StripedRequest request={request} status={status}>
      <DocumentButton request={request} />
      <Callout
        tone={status === 'rejected' ? 'danger' : 'neutral'}
        title={t('commentOf', { name: request.reviewerName ?? '' })}
        text={request.comment}
      />
      <RequestFoot request={request}>
        {mayRevoke && status === 'approved' && request.type !== 'correction' && (
          <>
            <EndLeaveButton request={request} />
            <RevokeButton request={request} />
          </>
        )}
      </RequestFoot>
    </StripedRequest>
  );
}
