import lockOpen from '@iconify-icons/mdi/lock-open-variant-outline';
import { reopenPeriod, type Period } from '@prumo/core/contracts/closing/periods';
import { useState } from 'react';
import { useApiMutation } from '../../../hooks/api/useApi';
import { useTexts } from '../../../hooks/useTexts';
import { closingTexts } from '../../../locales/closing/closing';
import { notify } from '../../../stores/notices';
import { Button } from '../../common/Button';
import { ReasonDialog } from '../../modals/ReasonDialog';

export function ReopenButton({ period: { id, teamName } }: { period: Period }) {
  const t = useTexts(closingTexts);
  const [asking, setAsking] = useState(false);
  const { mutateAsync } = useApiMutation(reopenPeriod);
  return (
    <>
      <Button mode="outlined" icon={lockOpen} label={t('reopen')} onPress={() => setAsking(true)} />
      {asking && (
        <ReasonDialog
          title={t('reopenTitle', { team: teamName })}
          text={t('reopenText')}
          label={t('reopenReason')}
          rule={reopenPeriod.body.shape.reason}
          confirmLabel={t('confirmReopen')}
          onConfirm={(reason) =>
            mutateAsync({ params: { id }, body: { reason } }).then(() => notify(t('reopened')))
          }
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
