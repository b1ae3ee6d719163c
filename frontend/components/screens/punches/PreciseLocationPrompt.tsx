import crosshairs from '@iconify-icons/mdi/crosshairs-gps';
import { useDevices } from '../../../hooks/useDevices';
import { useTexts } from '../../../hooks/useTexts';
import { punchTexts } from '../../../locales/punches/punch';
import { Button } from '../../common/Button';
import { Callout } from '../../common/Callout';

export function PreciseLocationPrompt() {
  const t = useTexts(punchTexts);
  const { openSettings } = useDevices();
  return (
    <Callout tone="warning" icon={crosshairs} title={t('approximate')} text={t('approximate.why')}>
      {openSettings && (
        <Button mode="outlined" label={t('openSettings')} onPress={() => void openSettings()} />
      )}
    </Callout>
  );
}
