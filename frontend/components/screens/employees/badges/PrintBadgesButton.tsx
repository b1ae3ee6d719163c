import qrCode from '@iconify-icons/mdi/qrcode';
import { printBadges } from '@prumo/core/contracts/employees/badges';
import { useState } from 'react';
import { useDownload } from '../../../../hooks/api/useDownload';
import { useTexts } from '../../../../hooks/useTexts';
import { commonTexts } from '../../../../locales/common';
import { badgeTexts } from '../../../../locales/employees/badges';
import { explainError } from '../../../../services/api/explain-error';
import { RecordSelect } from '../../../choices/RecordSelect';
import { Button } from '../../../common/Button';
import { Text } from '../../../common/Text';
import { Dialog } from '../../../modals/Dialog';

function BadgeSheetDialog({ onClose }: { onClose: () => void }) {
  const t = useTexts(badgeTexts);
  const common = useTexts(commonTexts);
  const [teamId, setTeamId] = useState<string | null>(null);
  const { start, busy, error } = useDownload(printBadges, { showsError: true });
  const onPress = () => start({ body: { teamId: teamId || undefined } });
  return (
    <Dialog
      title={t('printMany')}
      action={{ label: t('download'), busy, onPress }}
      failure={error ? explainError(error) : undefined}
      closeLabel={common('close')}
      onClose={onClose}
    >
      <Text variant="bodyLarge">{t('sheetText')}</Text>
      <RecordSelect
        kind="team"
        label={common('team')}
        noneLabel={common('allTeams')}
        value={teamId}
        onChange={setTeamId}
      />
    </Dialog>
  );
}

export function PrintBadgesButton() {
  const t = useTexts(badgeTexts);
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button mode="tonal" icon={qrCode} label={t('printMany')} onPress={() => setOpen(true)} />
      {open && <BadgeSheetDialog onClose={() => setOpen(false)} />}
    </>
  );
}
