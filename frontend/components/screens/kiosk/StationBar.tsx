import alert from '@iconify-icons/mdi/alert-outline';
import cloudCheck from '@iconify-icons/mdi/cloud-check-outline';
import cloudOff from '@iconify-icons/mdi/cloud-off-outline';
import cloudUpload from '@iconify-icons/mdi/cloud-upload-outline';
import cog from '@iconify-icons/mdi/cog-outline';
import type { Station } from '@prumo/core/contracts/clock/station';
import { SECOND_MS } from '@prumo/core/time/units';
import { useState } from 'react';
import { radii, TOUCH_TARGET } from '../../../constants/theme';
import { useOutboxStatus } from '../../../hooks/sync/useOutbox';
import { useIdleTimer } from '../../../hooks/terminal/useIdleTimer';
import { useIsCutOff } from '../../../hooks/terminal/useKiosk';
import { useKioskLayout } from '../../../hooks/terminal/useKioskLayout';
import { useSpeech } from '../../../hooks/terminal/useSpeech';
import { useAppTheme } from '../../../hooks/useAppTheme';
import { useFormat } from '../../../hooks/useFormat';
import { useTexts } from '../../../hooks/useTexts';
import { screenTitles } from '../../../locales/screen-titles';
import { kioskTexts } from '../../../locales/terminal/kiosk';
import type { Kiosk } from '../../../services/terminal/kiosk';
import { IconButton } from '../../common/Button';
import { Icon } from '../../common/Icon';
import { Heading, Text } from '../../common/Text';
import { Touchable } from '../../common/Touchable';
import { Row, Stack } from '../../layouts/Stack';
import { Dialog } from '../../modals/Dialog';
import { SyncDetails } from './SyncDetails';

interface Props {
  kiosk: Kiosk;
  station: Station;
}

function useStationStatus(kiosk: Kiosk) {
  const t = useTexts(kioskTexts);
  const format = useFormat();
  const { waitingPunches, refused } = useOutboxStatus();
  const cutOff = useIsCutOff(kiosk);
  const facts = [
    refused > 0 && { icon: alert, text: t('refused', { count: refused }) },
    cutOff && { icon: cloudOff, text: t('offline') },
    waitingPunches > 0 && {
      icon: cloudUpload,
      text: t('toSend', { number: format.number(waitingPunches) }),
    },
  ].filter((fact) => fact !== false);
  return {
    icon: facts[0]?.icon ?? cloudCheck,
    text: facts.map(({ text }) => text).join(' · ') || t('synced'),
  };
}

function SyncDialog({ onClose, ...terminal }: Props & { onClose: () => void }) {
  useIdleTimer(45 * SECOND_MS, onClose);
  return (
    <Dialog title={useTexts(kioskTexts)('sync')} onClose={onClose}>
      <SyncDetails {...terminal} readOnly />
    </Dialog>
  );
}

type BarProps = Props & { punching: boolean; onSettings: () => void };

export function StationBar({ kiosk, station, punching, onSettings }: BarProps) {
  const titleOf = useTexts(screenTitles);
  const { colors } = useAppTheme();
  const { large } = useKioskLayout();
  const say = useSpeech();
  const sync = useStationStatus(kiosk);
  const [inDetails, setInDetails] = useState(false);
  // A dialog left open would hide the next person's confirmation.
  if (punching && inDetails) setInDetails(false);

  return (
    <Row gap={4}>
      <Stack fill gap={0} style={{ paddingLeft: 8 }}>
        <Heading
          aria-level={1}
          numberOfLines={1}
          variant={large ? 'titleLarge' : 'titleMedium'}
          color={colors.onBrand}
        >
          {station.terminalName}
        </Heading>
        <Text
          numberOfLines={1}
          variant={large ? 'bodyLarge' : 'bodySmall'}
          color={colors.onBrandMuted}
        >
          {station.company.name}
        </Text>
      </Stack>
      <Touchable
        onPress={() => {
          say(sync.text);
          setInDetails(true);
        }}
        style={{ maxWidth: '50%', borderRadius: radii.pill, backgroundColor: colors.brandHover }}
      >
        <Row style={{ minHeight: TOUCH_TARGET, paddingHorizontal: 14 }}>
          <Icon icon={sync.icon} size={20} color={colors.onBrand} />
          <Text variant={large ? 'labelLarge' : 'labelMedium'} color={colors.onBrand}>
            {sync.text}
          </Text>
        </Row>
      </Touchable>
      <IconButton
        icon={cog}
        color={colors.onBrand}
        label={titleOf('TerminalSettings')}
        onPress={onSettings}
      />
      {inDetails && (
        <SyncDialog kiosk={kiosk} station={station} onClose={() => setInDetails(false)} />
      )}
    </Row>
  );
}
