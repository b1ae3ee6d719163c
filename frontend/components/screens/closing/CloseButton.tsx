import lock from '@iconify-icons/mdi/lock-outline';
import { countPeople } from '@prumo/core/contracts/closing/periods';
import { useState } from 'react';
import type { ClosingProgress } from '../../../hooks/closing/useClosing';
import { useFormat } from '../../../hooks/useFormat';
import { useTexts } from '../../../hooks/useTexts';
import { closingTexts } from '../../../locales/closing/closing';
import { CloseDialog } from '../../closing/CloseDialog';
import { Button } from '../../common/Button';

export function CloseButton({
  closing,
  disabled,
}: {
  closing: ClosingProgress;
  disabled: boolean;
}) {
  const t = useTexts(closingTexts);
  const format = useFormat();
  const [asking, setAsking] = useState(false);
  const { scope, periods, open, counts } = closing;
  return (
    <>
      <Button
        icon={lock}
        label={t(periods.length > 1 ? 'closeAll' : 'close')}
        disabled={disabled}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <CloseDialog
          scope={scope}
          counts={counts}
          title={t('closeTitle', { month: format.month(scope.month) })}
          text={t('closeText', { count: countPeople(open, 'total') - countPeople(open, 'closed') })}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
