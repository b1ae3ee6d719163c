import arrowLeft from '@iconify-icons/mdi/arrow-left';
import type { TerminalConfig } from '@prumo/core/contracts/terminals/device';
import { MINUTE_MS } from '@prumo/core/time/units';
import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HEADER_HEIGHT } from '../../../../constants/theme';
import { useIdleTimer } from '../../../../hooks/terminals/useIdleTimer';
import { useAppTheme } from '../../../../hooks/useAppTheme';
import { useDevices } from '../../../../hooks/useDevices';
import { useTexts } from '../../../../hooks/useTexts';
import { screenTitles } from '../../../../locales/screen-titles';
import { terminalDeviceTexts } from '../../../../locales/terminals/device';
import { terminalSettingsTexts } from '../../../../locales/terminals/device-settings';
import type { TerminalRuntime } from '../../../../services/terminals/runtime';
import { useTerminalSettings } from '../../../../stores/terminal-settings';
import { IconButton } from '../../../common/Button';
import { Heading } from '../../../common/Text';
import { FormSection } from '../../../layouts/FormSection';
import { Page } from '../../../layouts/Page';
import { Row } from '../../../layouts/Stack';
import { SyncDetails } from '../device/SyncDetails';
import { AccessibilitySettings } from './AccessibilitySettings';
import { AdminPinGate } from './AdminPinGate';
import { LeaveTerminalMode } from './LeaveTerminalMode';
import { PrinterSettings } from './PrinterSettings';

interface Props {
  runtime: TerminalRuntime;
  config: TerminalConfig;
  onClose: () => void;
}

/** They close by themselves, since settings left open would stop the queue and be anyone's. */
function OpenSettings({ runtime, config, onClose }: Props) {
  const { printer } = useDevices();
  useIdleTimer(3 * MINUTE_MS, onClose, useTerminalSettings());
  return (
    <>
      <AccessibilitySettings />
      {printer && <PrinterSettings printer={printer} config={config} />}
      <FormSection legend={useTexts(terminalDeviceTexts)('sync')}>
        <SyncDetails runtime={runtime} config={config} />
      </FormSection>
      <LeaveTerminalMode />
    </>
  );
}

export function SettingsScreen(props: Props) {
  const { runtime, onClose } = props;
  const t = useTexts(terminalSettingsTexts);
  const titleOf = useTexts(screenTitles);
  const { colors } = useAppTheme();
  const { top, left } = useSafeAreaInsets();
  const [unlocked, setUnlocked] = useState(false);
  return (
    <>
      <View role="banner" style={{ paddingTop: top, backgroundColor: colors.brand }}>
        <Row style={{ minHeight: HEADER_HEIGHT, paddingHorizontal: left + 8 }}>
          <IconButton
            icon={arrowLeft}
            color={colors.onBrand}
            label={t('backToClock')}
            onPress={onClose}
          />
          <Heading aria-level={1} variant="titleLarge" color={colors.onBrand}>
            {titleOf('TerminalSettings')}
          </Heading>
        </Row>
      </View>
      <View role="main" style={{ flex: 1 }}>
        <Page width="narrow">
          {unlocked ? (
            <OpenSettings {...props} />
          ) : (
            <AdminPinGate
              runtime={runtime}
              onUnlock={() => setUnlocked(true)}
              onAbandon={onClose}
            />
          )}
        </Page>
      </View>
    </>
  );
}
