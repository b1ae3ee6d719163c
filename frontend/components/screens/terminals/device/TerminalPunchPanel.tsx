import type { TerminalConfig } from '@prumo/core/contracts/terminals/device';
import { ScrollView, View, type ViewStyle } from 'react-native';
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
import { TerminalBar, type TerminalPage } from './TerminalBar';
import { WallClock } from './WallClock';

const CURVE = 40;

/**
 * The blue half with the clock and the half with the keypad, side by side or one over the other.
 * Short of room, the blue half scrolls and the keypad stays whole.
 */
function useHalves() {
  const { colors } = useAppTheme();
  const { landscape, large, tight, panelWidth } = useTerminalLayout();
  const { top, left, right, bottom } = useSafeAreaInsets();
  const padding = (large ? 2 : 1) * (tight ? 10 : 14);
  return {
    both: { flex: 1, flexDirection: landscape ? 'row' : 'column' },
    clock: {
      backgroundColor: colors.brand,
      borderBottomRightRadius: CURVE,
      ...(landscape
        ? { flexGrow: 0, width: panelWidth, borderTopRightRadius: CURVE }
        : { flexGrow: 0.4, borderBottomLeftRadius: CURVE }),
    },
    inClock: {
      flexGrow: 1,
      gap: 4,
      padding,
      paddingTop: padding + top,
      paddingLeft: padding + left,
      ...(landscape && { paddingBottom: padding + bottom }),
    },
    keypad: landscape ? { flexBasis: 0 } : { flexShrink: 0, maxHeight: '80%' },
    inKeypad: {
      flexGrow: 1,
      justifyContent: 'center',
      padding,
      paddingRight: padding + right,
      paddingBottom: padding + bottom,
      ...(landscape && { paddingTop: padding + top }),
    },
  } satisfies Record<string, ViewStyle>;
}

interface Props {
  runtime: TerminalRuntime;
  config: TerminalConfig;
  printQueue: PrintQueue;
  onOpen: (page: TerminalPage) => void;
}

export function TerminalPunchPanel({ runtime, config, printQueue, onOpen }: Props) {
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
      <View role="main" style={halves.both}>
        <ScrollView
          keyboardShouldPersistTaps="always"
          style={halves.clock}
          contentContainerStyle={halves.inClock}
        >
          <TerminalBar
            runtime={runtime}
            config={config}
            punching={punch.busy || punch.shown !== null}
            onOpen={onOpen}
          />
          <TerminalNotices punch={punch} printQueue={printQueue} nfcOff={tags.state === 'off'} />
          <Stack gap={0} justify="space-evenly" style={{ flexGrow: 1 }}>
            <WallClock zone={zone} />
            <BadgeWindow camera={camera} tags={tags} busy={punch.busy} onQrCode={onQrCode} />
          </Stack>
        </ScrollView>
        <ScrollView
          keyboardShouldPersistTaps="always"
          style={halves.keypad}
          contentContainerStyle={halves.inKeypad}
        >
          {/* Someone who starts to type and then finds their badge leaves nothing behind. */}
          <RegistrationEntry
            key={punch.turn}
            offersLetters={hasLetters}
            invitation={t('askRegistration')}
            submitLabel={t('punch')}
            onTyping={punch.clear}
            onClaim={punch.present}
          />
        </ScrollView>
      </View>
      {/* Not a modal: the camera, the tag reader and the keyboard go on working under it. */}
      {punch.shown && (
        <Confirmation key={punch.turn} announcement={punch.shown} onClear={punch.clear} />
      )}
    </>
  );
}
