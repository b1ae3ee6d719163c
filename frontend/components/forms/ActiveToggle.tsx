import { useState } from 'react';
import { useAction } from '../../hooks/useAction';
import { useTexts } from '../../hooks/useTexts';
import { commonTexts } from '../../locales/common';
import { notify } from '../../stores/notices';
import { Button } from '../common/Button';
import { ConfirmDialog } from '../modals/ConfirmDialog';

export interface DeactivationTexts {
  action: string;
  title: string;
  text: string;
}

interface Props {
  active: boolean;
  setActive: (active: boolean) => Promise<unknown>;
  texts?: DeactivationTexts;
}

export function ActiveToggle({ active, setActive, texts }: Props) {
  const t = useTexts(commonTexts);
  const [confirming, setConfirming] = useState(false);
  const reactivate = useAction(() => setActive(true), t('reactivated'));
  const { action, ...question } = texts ?? {
    action: t('deactivate'),
    title: t('deactivateTitle'),
    text: t('deactivateText'),
  };
  return (
    <>
      {active ? (
        <Button mode="text" tone="danger" label={action} onPress={() => setConfirming(true)} />
      ) : (
        <Button
          mode="outlined"
          label={t('reactivate')}
          busy={reactivate.busy}
          onPress={reactivate.run}
        />
      )}
      {confirming && (
        <ConfirmDialog
          {...question}
          tone="danger"
          confirmLabel={action}
          onConfirm={() => setActive(false).then(() => notify(t('deactivated')))}
          onClose={() => setConfirming(false)}
        />
      )}
    </>
  );
}
