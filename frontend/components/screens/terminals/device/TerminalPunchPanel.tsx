import type { TerminalConfig } from '@prumo/core/contracts/terminals/device';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useTerminalCamera } from '../../../../hooks/terminals/useTerminalCamera';
import { useTerminalLayout } from '../../../../hooks/terminals/useTerminalLayout';
import { useOncePerShowing } from '../../../../hooks/terminals/useOncePerShowing';
import { useTagReader } from '../../../../hooks/terminals/useTagReader';
import { useTerminalPunch } from '../../../../hooks/terminals/useTerminalPunch';
import { useAppTheme } from '../../../../hooks/useAppTheme';
import { useTexts } from '../../../../hooks/useTexts';
import { terminalDeviceTexts } from '../../../../locales/terminals/device';
import type { TerminalRuntime } from '../../../../services/terminals/runtime';
import type { PrintQueue } from '../../../../services/terminals/slips/print-queue';
import { Stack } from '../../../layouts/Stack';
import { BadgeWindow } from './BadgeWindow';
import { Confirmation } from './Confirmation';
import { TerminalNotices } from './TerminalNotices';
import { RegistrationEntry } from './RegistrationEntry';
import { TerminalBar } from './TerminalBar';
import { WallClock } from './WallClock';

const CURVE = 40;

/** The blue half with the clock and the half with the keypad, side by side or one over the other. */
function useHalves() {
  const { colors } = useAppTheme();
  const { landscape, large, panelWidth } = useTerminalLayout();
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
  runtime: TerminalRuntime;
  config: TerminalConfig;
  printQueue: PrintQueue;
  onSettings: () => void;
}

export function TerminalPunchPanel({ runtime, config, printQueue, onSettings }: Props) {
  const t = useTexts(terminalDeviceTexts);
  const halves = useHalves();
  const camera = useTerminalCamera();
  const hasLetters = useStore(runtime.status, ({ peopleList }) => peopleList?.hasLetters ?? false);
  const zone = config.utcOffset;
  const punch = useTerminalPunch({ runtime, zone, printQueue, takePhoto: camera.takePhoto });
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
          <TerminalBar
            runtime={runtime}
            config={config}
            punching={punch.busy || punch.shown !== null}
            onSettings={onSettings}
          />
          <Stack justify="space-evenly" style={{ flexGrow: 1 }}>
            <WallClock zone={zone} />
            <BadgeWindow camera={camera} tags={tags} busy={punch.busy} onQrCode={onQrCode} />
          </Stack>
          <TerminalNotices printQueue={printQueue} nfcOff={tags.state === 'off'} />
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
