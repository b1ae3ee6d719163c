import { useKeepAwake } from 'expo-keep-awake';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { useStore } from 'zustand';
import { highContrastTheme, textScales, withTextScale } from '../../../../constants/terminal-theme';
import { useHardwareBack } from '../../../../hooks/terminals/useHardwareBack';
import {
  useCatchUp,
  useCheckIn,
  useTerminalRuntime,
} from '../../../../hooks/terminals/useTerminalRuntime';
import { usePrintQueue } from '../../../../hooks/terminals/usePrinting';
import { useAppTheme } from '../../../../hooks/useAppTheme';
import { useTexts } from '../../../../hooks/useTexts';
import { terminalDeviceTexts } from '../../../../locales/terminals/device';
import { useConnectivity } from '../../../../services/connectivity';
import type { TerminalRuntime } from '../../../../services/terminals/runtime';
import { useTerminalSettings } from '../../../../stores/terminal-settings';
import { ErrorState, Loading } from '../../../layouts/States';
import { WelcomeLayout } from '../../../layouts/WelcomeLayout';
import { StorageNotice } from '../../../sync/StorageNotice';
import { SettingsScreen } from '../device-settings/SettingsScreen';
import { SigningScreen } from '../signing/SigningScreen';
import type { TerminalPage } from './TerminalBar';
import { TerminalPunchPanel } from './TerminalPunchPanel';

/** A browser drops the lock when the page is hidden, so this is mounted anew on each return. */
function KeepAwake() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

function Preparing({ checkIn }: { checkIn?: ReturnType<typeof useCheckIn> }) {
  return (
    <WelcomeLayout title={useTexts(terminalDeviceTexts)('preparing')}>
      <StorageNotice />
      {checkIn?.error ? (
        <ErrorState error={checkIn.error} onRetry={checkIn.refetch} />
      ) : (
        <Loading />
      )}
    </WelcomeLayout>
  );
}

/** Its pages have no address of their own, so no link, reload or history gets past a PIN. */
function OpenTerminal({ runtime }: { runtime: TerminalRuntime }) {
  const { config, peopleList } = useStore(runtime.status);
  const checkIn = useCheckIn(runtime);
  const printQueue = usePrintQueue(runtime);
  const [page, setPage] = useState<TerminalPage>();
  const showClock = () => setPage(undefined);
  useCatchUp(runtime);
  useHardwareBack(showClock);

  if (!config || !peopleList) return <Preparing checkIn={checkIn} />;
  if (page === 'signing')
    return <SigningScreen runtime={runtime} zone={config.utcOffset} onClose={showClock} />;
  return page === 'settings' ? (
    <SettingsScreen runtime={runtime} config={config} onClose={showClock} />
  ) : (
    <TerminalPunchPanel
      runtime={runtime}
      config={config}
      printQueue={printQueue}
      onOpen={setPage}
    />
  );
}

export function TerminalScreen() {
  const runtime = useTerminalRuntime();
  const appTheme = useAppTheme();
  const { highContrast, textSize } = useTerminalSettings();
  const foreground = useConnectivity((connectivity) => connectivity.foreground);
  const theme = useMemo(
    () => withTextScale(highContrast ? highContrastTheme : appTheme, textScales[textSize]),
    [appTheme, highContrast, textSize],
  );
  return (
    <ThemeProvider theme={theme}>
      {foreground && <KeepAwake />}
      <View style={{ flex: 1, backgroundColor: theme.colors.background }}>
        {runtime ? <OpenTerminal runtime={runtime} /> : <Preparing />}
      </View>
    </ThemeProvider>
  );
}
