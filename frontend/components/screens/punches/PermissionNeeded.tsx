import cameraOff from '@iconify-icons/mdi/camera-off-outline';
import mapMarkerOff from '@iconify-icons/mdi/map-marker-off-outline';
import type { Instant } from '@prumo/core/time/units';
import { useDevices } from '../../../hooks/useDevices';
import { useTexts } from '../../../hooks/useTexts';
import { punchTexts } from '../../../locales/punches/punch';
import { commonTexts } from '../../../locales/common';
import { Button } from '../../common/Button';
import { Page } from '../../layouts/Page';
import { Stack } from '../../layouts/Stack';
import { PageMessage } from '../../layouts/States';
import { CorrectionButton } from '../../sync/CorrectionButton';

const icons = { location: mapMarkerOff, camera: cameraOff };

interface Props {
  of: keyof typeof icons;
  at: Instant;
  onRetry: () => void;
}

export function PermissionNeeded({ of, at, onRetry }: Props) {
  const t = useTexts(punchTexts);
  const common = useTexts(commonTexts);
  const { openSettings } = useDevices();
  const why = t(`denied.${of}.why`);
  return (
    <Page width="narrow">
      <PageMessage
        icon={icons[of]}
        tone="warning"
        title={t(`denied.${of}`)}
        text={openSettings ? why : `${why} ${t('browserSettings')}`}
      >
        <Stack>
          {openSettings && <Button label={t('openSettings')} onPress={() => void openSettings()} />}
          <Button
            mode={openSettings ? 'tonal' : 'filled'}
            label={common('retry')}
            onPress={onRetry}
          />
          <CorrectionButton at={at} />
        </Stack>
      </PageMessage>
    </Page>
  );
}
