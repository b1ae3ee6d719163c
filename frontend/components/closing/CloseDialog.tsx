import {
  acknowledgedKinds,
  closePeriods,
  countToAcknowledge,
} from '@prumo/core/contracts/closing/periods';
import type { ClosingScope, ExceptionCounts } from '@prumo/core/contracts/closing/periods';
import { MINUTE_MS } from '@prumo/core/time/units';
import { useState, type ReactNode } from 'react';
import { useApiMutation, useRefreshAll } from '../../hooks/api/useApi';
import { useTexts } from '../../hooks/useTexts';
import { closingTexts } from '../../locales/closing/closing';
import { personClosingTexts } from '../../locales/closing/person';
import { refusalIn } from '../../services/api/explain-error';
import { notify } from '../../stores/notices';
import { Checkbox } from '../choices/Toggles';
import { Card } from '../common/Card';
import { LabelledValue } from '../common/Fact';
import { ConfirmDialog } from '../modals/ConfirmDialog';

interface Props {
  scope: ClosingScope & { employeeIds?: string[] };
  counts: ExceptionCounts;
  title: string;
  text: string;
  onClose: () => void;
  children?: ReactNode;
}

/** Confirms the closing of some teams, or of one person, and has its exceptions acknowledged. */
export function CloseDialog({ scope, counts, children, ...dialog }: Props) {
  const t = useTexts(closingTexts);
  const personal = useTexts(personClosingTexts);
  const refreshAll = useRefreshAll();
  const { mutateAsync } = useApiMutation(closePeriods, { timeout: 10 * MINUTE_MS });
  // A count and not a tick, so that the box clears itself when more exceptions arrive.
  const [exceptionsSeen, setExceptionsSeen] = useState(0);
  // Offered only once the caller turns out to have an incomplete day of their own.
  const [leaveOwnOpen, setLeaveOwnOpen] = useState<boolean>();
  const exceptions = countToAcknowledge(counts);

  function onError(error: unknown) {
    refreshAll();
    if (refusalIn(error)?.code === 'own_incomplete_day' && !scope.employeeIds)
      setLeaveOwnOpen(false);
  }

  async function close() {
    const body = { ...scope, leaveOwnOpen, acknowledged: exceptionsSeen > 0, exceptionsSeen };
    const { people } = await mutateAsync({ body }, { onError });
    notify(leaveOwnOpen || scope.employeeIds ? personal('closed', { count: people }) : t('closed'));
  }

  return (
    <ConfirmDialog {...dialog} confirmLabel={t('confirmClose')} onConfirm={close}>
      {children}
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
      {leaveOwnOpen !== undefined && (
        <Checkbox
          label={personal('leaveOwnOpen')}
          value={leaveOwnOpen}
          onChange={setLeaveOwnOpen}
        />
      )}
    </ConfirmDialog>
  );
}
