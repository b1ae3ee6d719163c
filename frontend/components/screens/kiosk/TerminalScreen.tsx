import { useKeepAwake } from 'expo-keep-awake';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { useStore } from 'zustand';
import { highContrastTheme, textScales, withTextScale } from '../../../constants/terminal-theme';
import { useHardwareBack } from '../../../hooks/terminal/useHardwareBack';
import { useCheckIn, useKiosk } from '../../../hooks/terminal/useKiosk';
import { usePrintQueue } from '../../../hooks/terminal/usePrinting';
import { useAppTheme } from '../../../hooks/useAppTheme';
import { useTexts } from '../../../hooks/useTexts';
import { kioskTexts } from '../../../locales/terminal/kiosk';
import { useConnectivity } from '../../../services/connectivity';
import type { Kiosk } from '../../../services/terminal/kiosk';
import { useTerminalSettings } from '../../../stores/terminal-settings';
import { ErrorState, Loading } from '../../layouts/States';
import { WelcomeLayout } from '../../layouts/WelcomeLayout';
import { StorageNotice } from '../../sync/StorageNotice';
import { SettingsScreen } from '../kiosk-settings/SettingsScreen';
import { PunchStation } from './PunchStation';

/** A browser drops the lock when the page is hidden, so this is mounted anew on each return. */
function KeepAwake() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

function Preparing({ checkIn }: { checkIn?: ReturnType<typeof useCheckIn> }) {
  return (
    <WelcomeLayout title={useTexts(kioskTexts)('preparing')}>
      <StorageNotice />
      {checkIn?.error ? (
        <ErrorState error={checkIn.error} onRetry={checkIn.refetch} />
      ) : (
        <Loading />
      )}
    </WelcomeLayout>
  );
}

/** The settings have no address of their own, so no link, reload or history gets past the PIN. */
function OpenTerminal({ kiosk }: { kiosk: Kiosk }) {
  const { station, roster } = useStore(kiosk.status);
  const checkIn = useCheckIn(kiosk);
  const printQueue = usePrintQueue(kiosk);
  const [inSettings, setInSettings] = useState(false);
  useHardwareBack(() => setInSettings(false));

  if (!station || !roster) return <Preparing checkIn={checkIn} />;
  return inSettings ? (
    <SettingsScreen kiosk={kiosk} station={station} onClose={() => setInSettings(false)} />
  ) : (
    <PunchStation
      kiosk={kiosk}
      station={station}
      printQueue={printQueue}
      onSettings={() => setInSettings(true)}
    />
  );
}

export function TerminalScreen() {
  const kiosk = useKiosk();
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
        {kiosk ? <OpenTerminal kiosk={kiosk} /> : <Preparing />}
      </View>
    </ThemeProvider>
  );
}
