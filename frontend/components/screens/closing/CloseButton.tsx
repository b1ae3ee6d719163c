import lock from '@iconify-icons/mdi/lock-outline';
import {
  acknowledgedKinds,
  closePeriods,
  countToAcknowledge,
} from '@prumo/core/contracts/closing/periods';
import { MINUTE_MS } from '@prumo/core/time/units';
import { useState } from 'react';
import { useApiMutation, useRefreshAll } from '../../../hooks/api/useApi';
import { countPeople, type Closing } from '../../../hooks/closing/useClosing';
import { useFormat } from '../../../hooks/useFormat';
import { useTexts } from '../../../hooks/useTexts';
import { closingTexts } from '../../../locales/closing/closing';
import { notify } from '../../../stores/notices';
import { Checkbox } from '../../choices/Toggles';
import { Button } from '../../common/Button';
import { Card } from '../../common/Card';
import { LabelledValue } from '../../common/Fact';
import { ConfirmDialog } from '../../modals/ConfirmDialog';

function CloseDialog({
  closing: { scope, open, counts },
  onClose,
}: {
  closing: Closing;
  onClose: () => void;
}) {
  const t = useTexts(closingTexts);
  const refreshAll = useRefreshAll();
  const { mutateAsync } = useApiMutation(closePeriods, { timeout: 10 * MINUTE_MS });
  // A count and not a tick, so that the box clears itself when more exceptions arrive.
  const [exceptionsSeen, setExceptionsSeen] = useState(0);
  const exceptions = countToAcknowledge(counts);

  async function close() {
    const body = { ...scope, acknowledged: exceptionsSeen > 0, exceptionsSeen };
    await mutateAsync({ body }, { onError: refreshAll });
    notify(t('closed'));
  }

  return (
    <ConfirmDialog
      title={t('closeTitle', { month: useFormat().month(scope.month) })}
      text={t('closeText', { count: countPeople(open, 'total') })}
      confirmLabel={t('confirmClose')}
      onConfirm={close}
      onClose={onClose}
    >
      {exceptions > 0 && (
        <>
          <Card stripe="warning">
            {acknowledgedKinds.map(
              (kind) =>
                counts[kind] > 0 && (
                  <LabelledValue
                    key={kind}
                    label={t(`view.${kind}`)}
                    value={String(counts[kind])}
                  />
                ),
            )}
          </Card>
          <Checkbox
            label={t('acknowledge')}
            hint={t('acknowledgeHint')}
            value={exceptionsSeen >= exceptions}
            onChange={(ticked) => setExceptionsSeen(ticked ? exceptions : 0)}
          />
        </>
      )}
    </ConfirmDialog>
  );
}

export function CloseButton({ closing, disabled }: { closing: Closing; disabled: boolean }) {
  const t = useTexts(closingTexts);
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button
        icon={lock}
        label={t(closing.periods.length > 1 ? 'closeAll' : 'close')}
        disabled={disabled}
        onPress={() => setAsking(true)}
      />
      {asking && <CloseDialog closing={closing} onClose={() => setAsking(false)} />}
    </>
  );
}
