import { settleTerminal } from '@prumo/core/contracts/terminals/terminals';
import { useState } from 'react';
import { useApiMutation } from '../../../hooks/api/useApi';
import { useFormat } from '../../../hooks/useFormat';
import { useTexts } from '../../../hooks/useTexts';
import { terminalTexts } from '../../../locales/terminals/terminals';
import { Button } from '../../common/Button';
import { Callout } from '../../common/Callout';
import { ConfirmDialog } from '../../modals/ConfirmDialog';

export function StrandedNotice({ id, since }: { id: string; since: string }) {
  const t = useTexts(terminalTexts);
  const when = useFormat().dateTime(since);
  const [confirming, setConfirming] = useState(false);
  const { mutateAsync: settle } = useApiMutation(settleTerminal);
  return (
    <Callout tone="warning" text={t('strandedText', { when })}>
      <Button
        mode="outlined"
        tone="warning"
        label={t('settle')}
        onPress={() => setConfirming(true)}
      />
      {confirming && (
        <ConfirmDialog
          title={t('settleTitle')}
          text={t('settleText')}
          confirmLabel={t('confirmSettle')}
          onConfirm={() => settle({ params: { id } })}
          onClose={() => setConfirming(false)}
        />
      )}
    </Callout>
  );
}
