import type { TerminalConfig } from '@prumo/core/contracts/terminals/device';
import { MINUTE_MS } from '@prumo/core/time/units';
import { useState } from 'react';
import { useIdleTimer } from '../../../../hooks/terminals/useIdleTimer';
import { useDevices } from '../../../../hooks/useDevices';
import { useTexts } from '../../../../hooks/useTexts';
import { screenTitles } from '../../../../locales/screen-titles';
import { terminalDeviceTexts } from '../../../../locales/terminals/device';
import type { TerminalRuntime } from '../../../../services/terminals/runtime';
import { useTerminalSettings } from '../../../../stores/terminal-settings';
import { FormSection } from '../../../layouts/FormSection';
import { Page } from '../../../layouts/Page';
import { DevicePage } from '../device/DevicePage';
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
  const [unlocked, setUnlocked] = useState(false);
  return (
    <DevicePage title={useTexts(screenTitles)('TerminalSettings')} onClose={onClose}>
      <Page width="narrow">
        {unlocked ? (
          <OpenSettings {...props} />
        ) : (
          <AdminPinGate runtime={runtime} onUnlock={() => setUnlocked(true)} onAbandon={onClose} />
        )}
      </Page>
    </DevicePage>
  );
}
