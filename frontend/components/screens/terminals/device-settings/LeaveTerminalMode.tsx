import { useState } from 'react';
import { useOutboxStatus } from '../../../../hooks/sync/useOutbox';
import { useTexts } from '../../../../hooks/useTexts';
import { terminalSettingsTexts } from '../../../../locales/terminals/device-settings';
import { signOut } from '../../../../services/api/session-keeper';
import { waitingIn } from '../../../../services/outbox/status';
import { Button } from '../../../common/Button';
import { Callout } from '../../../common/Callout';
import { ConfirmDialog } from '../../../modals/ConfirmDialog';

export function LeaveTerminalMode() {
  const t = useTexts(terminalSettingsTexts);
  const unsent = waitingIn(useOutboxStatus());
  const [confirming, setConfirming] = useState(false);
  return (
    <>
      <Button
        mode="outlined"
        tone="danger"
        label={t('leave')}
        onPress={() => setConfirming(true)}
      />
      {confirming && (
        <ConfirmDialog
          tone="danger"
          title={t('leaveTitle')}
          text={t('leaveText')}
          confirmLabel={t('confirmLeave')}
          onConfirm={signOut}
          onClose={() => setConfirming(false)}
        >
          {unsent > 0 && <Callout tone="warning" text={t('leaveWithQueue')} />}
        </ConfirmDialog>
      )}
    </>
  );
}
