import { useState } from 'react';
import { useTexts } from '../../hooks/useTexts';
import { requestTexts } from '../../locales/requests/requests';
import { notify } from '../../stores/notices';
import { Button } from '../common/Button';
import { ConfirmDialog } from '../modals/ConfirmDialog';

/** Takes back a pending request of any kind, after asking. */
export function CancelRequestButton({ onCancel }: { onCancel: () => Promise<unknown> }) {
  const t = useTexts(requestTexts);
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button mode="text" tone="danger" label={t('cancel')} onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmDialog
          title={t('cancelTitle')}
          text={t('cancelText')}
          tone="danger"
          confirmLabel={t('cancel')}
          closeLabel={t('keep')}
          onConfirm={() => onCancel().then(() => notify(t('cancelled')))}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
