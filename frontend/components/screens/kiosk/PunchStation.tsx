import type { Station } from '@prumo/core/contracts/clock/station';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useKioskCamera } from '../../../hooks/terminal/useKioskCamera';
import { useKioskLayout } from '../../../hooks/terminal/useKioskLayout';
import { useOncePerShowing } from '../../../hooks/terminal/useOncePerShowing';
import { useTagReader } from '../../../hooks/terminal/useTagReader';
import { useTerminalPunch } from '../../../hooks/terminal/useTerminalPunch';
import { useAppTheme } from '../../../hooks/useAppTheme';
import { useTexts } from '../../../hooks/useTexts';
import { kioskTexts } from '../../../locales/terminal/kiosk';
import type { Kiosk } from '../../../services/terminal/kiosk';
import type { PrintQueue } from '../../../services/terminal/slips/print-queue';
import { Stack } from '../../layouts/Stack';
import { BadgeWindow } from './BadgeWindow';
import { Confirmation } from './Confirmation';
import { KioskNotices } from './KioskNotices';
import { RegistrationEntry } from './RegistrationEntry';
import { StationBar } from './StationBar';
import { WallClock } from './WallClock';

const CURVE = 40;

/** The blue half with the clock and the half with the keypad, side by side or one over the other. */
function useHalves() {
  const { colors } = useAppTheme();
  const { landscape, large, panelWidth } = useKioskLayout();
  const { top, left, right, bottom } = useSafeAreaInsets();
  const padding = large ? 28 : 14;
  return {
    both: { flexGrow: 1, flexDirection: landscape ? 'row' : 'column' } as const,
    clock: {
      padding,
      paddingTop: padding + top,
      paddingLeft: padding + left,
      backgroundColor: colors.brand,
      borderBottomRightRadius: CURVE,
      ...(landscape
        ? { width: panelWidth, paddingBottom: padding + bottom, borderTopRightRadius: CURVE }
        : { flexGrow: 0.4, borderBottomLeftRadius: CURVE }),
    },
    keypad: {
      flexGrow: 1,
      padding,
      paddingRight: padding + right,
      paddingBottom: padding + bottom,
      ...(landscape && { flexBasis: 0, paddingTop: padding + top }),
    },
  };
}

interface Props {
  kiosk: Kiosk;
  station: Station;
  printQueue: PrintQueue;
  onSettings: () => void;
}

export function PunchStation({ kiosk, station, printQueue, onSettings }: Props) {
  const t = useTexts(kioskTexts);
  const halves = useHalves();
  const camera = useKioskCamera();
  const hasLetters = useStore(kiosk.status, ({ roster }) => roster?.hasLetters ?? false);
  const zone = station.utcOffset;
  const punch = useTerminalPunch({ kiosk, zone, printQueue, takePhoto: camera.takePhoto });
  const onQrCode = useOncePerShowing((value) => punch.present({ method: 'qr', value }));
  const tags = useTagReader({
    always: true,
    prompt: t('tapBadge'),
    onTag: (value) => punch.present({ method: 'nfc', value }),
  });

  return (
    <>
      <ScrollView
        role="main"
        keyboardShouldPersistTaps="always"
        contentContainerStyle={halves.both}
      >
        <Stack gap={4} style={halves.clock}>
          <StationBar
            kiosk={kiosk}
            station={station}
            punching={punch.busy || punch.shown !== null}
            onSettings={onSettings}
          />
          <Stack justify="space-evenly" style={{ flexGrow: 1 }}>
            <WallClock zone={zone} />
            <BadgeWindow camera={camera} tags={tags} busy={punch.busy} onQrCode={onQrCode} />
          </Stack>
          <KioskNotices printQueue={printQueue} nfcOff={tags.state === 'off'} />
        </Stack>
        <Stack justify="center" style={halves.keypad}>
          <RegistrationEntry
            offersLetters={hasLetters}
            onTyping={punch.clear}
            onClaim={punch.present}
          />
        </Stack>
      </ScrollView>
      {/* Not a modal: the camera, the tag reader and the keyboard go on working under it. */}
      {punch.shown && (
        <Confirmation key={punch.shown.serial} announcement={punch.shown} onClear={punch.clear} />
      )}
    </>
  );
}
