import cameraOff from '@iconify-icons/mdi/camera-off-outline';
import nfc from '@iconify-icons/mdi/nfc-variant';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { TerminalCamera } from '../../../../hooks/terminals/useTerminalCamera';
import { useTerminalLayout } from '../../../../hooks/terminals/useTerminalLayout';
import { useSpoken } from '../../../../hooks/terminals/useSpeech';
import type { TagReading } from '../../../../hooks/terminals/useTagReader';
import { useAppTheme } from '../../../../hooks/useAppTheme';
import { useDevices } from '../../../../hooks/useDevices';
import { useTexts } from '../../../../hooks/useTexts';
import { terminalDeviceTexts } from '../../../../locales/terminals/device';
import { Button } from '../../../common/Button';
import { Icon } from '../../../common/Icon';
import { Heading, Text } from '../../../common/Text';
import { Row, Stack } from '../../../layouts/Stack';

const CORNERS =
  'M10 26V16a6 6 0 0 1 6-6h10M74 10h10a6 6 0 0 1 6 6v10M90 74v10a6 6 0 0 1-6 6H74M26 90H16a6 6 0 0 1-6-6V74';

interface ViewfinderProps {
  camera: TerminalCamera;
  onQrCode: (text: string) => void;
}

function Viewfinder({ camera, onQrCode }: ViewfinderProps) {
  const { Preview } = useDevices().camera;
  const { colors } = useAppTheme();
  const { clockSize, large } = useTerminalLayout();
  const size = Math.round(clockSize * (large ? 2 : 1.7));
  return (
    <Stack
      aria-hidden
      align="center"
      justify="center"
      style={{
        width: size,
        height: size,
        overflow: 'hidden',
        borderRadius: size / 8,
        backgroundColor: colors.brandHover,
      }}
    >
      {camera.state === 'broken' && (
        <Icon icon={cameraOff} size={size / 3} color={colors.onBrandMuted} />
      )}
      {camera.state === 'on' && (
        <Preview
          ref={camera.ref}
          onQrCode={onQrCode}
          onFailure={camera.onFailure}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size} viewBox="0 0 100 100">
          <Path
            d={CORNERS}
            fill="none"
            stroke={colors.onBrand}
            strokeWidth={2}
            strokeLinecap="round"
          />
        </Svg>
      </View>
    </Stack>
  );
}

function instructionsFor(readsTags: boolean, sees: boolean) {
  if (readsTags) return ['tapBadge', sees ? 'orAimQrCode' : 'noCamera'] as const;
  return sees ? (['showBadge', 'aimQrCode'] as const) : (['useKeypad', 'noCamera'] as const);
}

/** The camera's view, and how to use a badge with the hardware that works right now. */
export function BadgeWindow({
  tags,
  busy,
  ...viewfinder
}: ViewfinderProps & { tags: TagReading; busy: boolean }) {
  const t = useTexts(terminalDeviceTexts);
  const { colors } = useAppTheme();
  const { large, tight } = useTerminalLayout();
  const sees = viewfinder.camera.state !== 'broken';
  const [title, hint] = instructionsFor(tags.state === 'on' && tags.handsFree, sees);
  const onPhone = tight ? 'titleMedium' : 'titleLarge';
  useSpoken(sees ? null : t('noCamera'));

  return (
    <Row gap={large ? 28 : 16} justify="center" style={{ padding: tight ? 4 : 8 }}>
      <Viewfinder {...viewfinder} />
      <Stack fill gap={large ? 8 : 2} style={{ maxWidth: 320 }}>
        <Heading variant={large ? 'headlineLarge' : onPhone} color={colors.onBrand}>
          {t(busy ? 'checking' : title)}
        </Heading>
        {!tight && (
          <Text variant={large ? 'bodyLarge' : 'bodyMedium'} color={colors.onBrandMuted}>
            {t(hint)}
          </Text>
        )}
        {tags.state === 'on' && !tags.handsFree && (
          <Button mode="tonal" icon={nfc} label={t('readTag')} onPress={tags.readOne} />
        )}
      </Stack>
    </Row>
  );
}
