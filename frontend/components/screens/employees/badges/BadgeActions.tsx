import qrCode from '@iconify-icons/mdi/qrcode';
import { printBadges, reissueQrToken } from '@prumo/core/contracts/employees/badges';
import { employeeEndpoints, type Employee } from '@prumo/core/contracts/employees/employees';
import { useState } from 'react';
import { useApiMutation } from '../../../../hooks/api/useApi';
import { useDownload } from '../../../../hooks/api/useDownload';
import { useTexts } from '../../../../hooks/useTexts';
import { badgeTexts } from '../../../../locales/employees/badges';
import { notify } from '../../../../stores/notices';
import { Button } from '../../../common/Button';
import { Row } from '../../../layouts/Stack';
import { ConfirmDialog } from '../../../modals/ConfirmDialog';

export function BadgeActions({ employee: { id, name, hasPin } }: { employee: Employee }) {
  const t = useTexts(badgeTexts);
  const download = useDownload(printBadges);
  const reissue = useApiMutation(reissueQrToken);
  const update = useApiMutation(employeeEndpoints.update);
  const actions = {
    reissue: () => reissue.mutateAsync({ params: { id } }),
    removePin: () => update.mutateAsync({ params: { id }, body: { pin: null } }),
  };
  const [asking, setAsking] = useState<keyof typeof actions>();

  return (
    <Row wrap>
      <Button
        mode="tonal"
        icon={qrCode}
        label={t('print')}
        busy={download.busy}
        onPress={() => download.start({ body: { employeeIds: [id] } })}
      />
      <Button mode="text" label={t('reissue')} onPress={() => setAsking('reissue')} />
      {hasPin && (
        <Button mode="text" label={t('removePin')} onPress={() => setAsking('removePin')} />
      )}
      {asking && (
        <ConfirmDialog
          tone="danger"
          title={t(`${asking}Title`)}
          text={t(`${asking}Text`, { name })}
          confirmLabel={t(asking)}
          onConfirm={() => actions[asking]().then(() => notify(t(`${asking}Done`)))}
          onClose={() => setAsking(undefined)}
        />
      )}
    </Row>
  );
}
