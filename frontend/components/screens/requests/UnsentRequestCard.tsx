import type { RequestDraft } from '@prumo/core/contracts/requests/requests';
import { useState } from 'react';
import { useReasons } from '../../../hooks/requests/useReasons';
import { useOutbox } from '../../../hooks/sync/useOutbox';
import { useScreens } from '../../../hooks/useScreens';
import { useTexts } from '../../../hooks/useTexts';
import { commonTexts } from '../../../locales/common';
import { requestTexts } from '../../../locales/requests/requests';
import type { OutboxItem } from '../../../services/outbox/items';
import { Button } from '../../common/Button';
import { Callout } from '../../common/Callout';
import { Row } from '../../layouts/Stack';
import { ConfirmDialog } from '../../modals/ConfirmDialog';
import { StripedRequest } from '../../requests/RequestSummary';

/** A request that is still on the device: waiting for a connection, or refused once it had one. */
export function UnsentRequestCard({ item }: { item: OutboxItem<'request'> }) {
  const t = useTexts(requestTexts);
  const discard = useTexts(commonTexts)('discard');
  const screens = useScreens();
  const outbox = useOutbox();
  const [discarding, setDiscarding] = useState(false);
  const draft = item.payload as RequestDraft;
  const request = {
    ...draft,
    companyReason: useReasons().find(({ id }) => id === draft.reasonCode),
  };
  if (item.state !== 'refused') return <StripedRequest request={request} status="queued" />;
  return (
    <StripedRequest request={request} status="refused">
      <Callout tone="danger" text={item.lastError?.message} />
      <Row wrap justify="flex-end">
        <Button mode="text" tone="danger" label={discard} onPress={() => setDiscarding(true)} />
        <Button
          mode="tonal"
          label={t('editAndResend')}
          onPress={() => screens.navigate('NewRequest', { draftId: item.id })}
        />
      </Row>
      {discarding && (
        <ConfirmDialog
          title={t('discardTitle')}
          text={t('discardText')}
          tone="danger"
          confirmLabel={discard}
          onConfirm={() => outbox?.dismiss(item.id)}
          onClose={() => setDiscarding(false)}
        />
      )}
    </StripedRequest>
  );
}
