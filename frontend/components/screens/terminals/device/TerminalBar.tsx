import alert from '@iconify-icons/mdi/alert-outline';
import cloudCheck from '@iconify-icons/mdi/cloud-check-outline';
import cloudOff from '@iconify-icons/mdi/cloud-off-outline';
import cloudUpload from '@iconify-icons/mdi/cloud-upload-outline';
import cog from '@iconify-icons/mdi/cog-outline';
import drawPen from '@iconify-icons/mdi/draw-pen';
import type { TerminalConfig } from '@prumo/core/contracts/terminals/device';
import { SECOND_MS } from '@prumo/core/time/units';
import { useState } from 'react';
import { radii, TOUCH_TARGET } from '../../../../constants/theme';
import { useOutboxStatus } from '../../../../hooks/sync/useOutbox';
import { useIdleTimer } from '../../../../hooks/terminals/useIdleTimer';
import { useIsCutOff } from '../../../../hooks/terminals/useTerminalRuntime';
import { useTerminalLayout } from '../../../../hooks/terminals/useTerminalLayout';
import { useSpeech } from '../../../../hooks/terminals/useSpeech';
import { useAppTheme } from '../../../../hooks/useAppTheme';
import { useFormat } from '../../../../hooks/useFormat';
import { useTexts } from '../../../../hooks/useTexts';
import { terminalSigningTexts } from '../../../../locales/closing/terminal-signing';
import { screenTitles } from '../../../../locales/screen-titles';
import { terminalDeviceTexts } from '../../../../locales/terminals/device';
import type { TerminalRuntime } from '../../../../services/terminals/runtime';
import { IconButton } from '../../../common/Button';
import { Icon } from '../../../common/Icon';
import { Heading, Text } from '../../../common/Text';
import { Touchable } from '../../../common/Touchable';
import { Row, Stack } from '../../../layouts/Stack';
import { Dialog } from '../../../modals/Dialog';
import { SyncDetails } from './SyncDetails';

interface Props {
  runtime: TerminalRuntime;
  config: TerminalConfig;
}

function useSyncStatus(runtime: TerminalRuntime) {
  const t = useTexts(terminalDeviceTexts);
  const format = useFormat();
  const { waitingPunches, refused } = useOutboxStatus();
  const cutOff = useIsCutOff(runtime);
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
    <Dialog title={useTexts(terminalDeviceTexts)('sync')} onClose={onClose}>
      <SyncDetails {...terminal} readOnly />
    </Dialog>
  );
}

export type TerminalPage = 'settings' | 'signing';

type BarProps = Props & { punching: boolean; onOpen: (page: TerminalPage) => void };

export function TerminalBar({ runtime, config, punching, onOpen }: BarProps) {
  const titleOf = useTexts(screenTitles);
  const { colors } = useAppTheme();
  const { large } = useTerminalLayout();
  const say = useSpeech();
  const sync = useSyncStatus(runtime);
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
          {config.terminalName}
        </Heading>
        <Text
          numberOfLines={1}
          variant={large ? 'bodyLarge' : 'bodySmall'}
          color={colors.onBrandMuted}
        >
          {config.company.name}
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
        icon={drawPen}
        color={colors.onBrand}
        label={useTexts(terminalSigningTexts)('title')}
        onPress={() => onOpen('signing')}
      />
      <IconButton
        icon={cog}
        color={colors.onBrand}
        label={titleOf('TerminalSettings')}
        onPress={() => onOpen('settings')}
      />
      {inDetails && (
        <SyncDialog runtime={runtime} config={config} onClose={() => setInDetails(false)} />
      )}
    </Row>
  );
}
