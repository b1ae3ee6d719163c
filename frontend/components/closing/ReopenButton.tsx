import lockOpen from '@iconify-icons/mdi/lock-open-variant-outline';
import { reopenPeriod, type Period } from '@prumo/core/contracts/closing/periods';
import { useState } from 'react';
import { useApiMutation } from '../../hooks/api/useApi';
import { useTexts } from '../../hooks/useTexts';
import { closingTexts } from '../../locales/closing/closing';
import { personClosingTexts } from '../../locales/closing/person';
import { notify } from '../../stores/notices';
import { Button } from '../common/Button';
import { ReasonDialog } from '../modals/ReasonDialog';

interface Props {
  period: Period;
  /** Without it, the whole team. */
  employeeId?: string;
}

export function ReopenButton({ period: { id, teamName }, employeeId }: Props) {
  const t = useTexts(closingTexts);
  const personal = useTexts(personClosingTexts);
  const [asking, setAsking] = useState(false);
  const { mutateAsync } = useApiMutation(reopenPeriod);
  const say = (key: 'reopen' | 'reopenText') => (employeeId ? personal(key) : t(key));
  async function reopen(reason: string) {
    const employeeIds = employeeId ? [employeeId] : undefined;
    await mutateAsync({ params: { id }, body: { reason, employeeIds } });
    notify(t('reopened'));
  }
  return (
    <>
      <Button
        mode="outlined"
        icon={lockOpen}
        label={say('reopen')}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ReasonDialog
          title={employeeId ? personal('reopenTitle') : t('reopenTitle', { team: teamName })}
          text={say('reopenText')}
          readers="admins"
          label={t('reopenReason')}
          rule={reopenPeriod.body.shape.reason}
          confirmLabel={t('confirmReopen')}
          onConfirm={reopen}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
