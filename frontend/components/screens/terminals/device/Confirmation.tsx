import check from '@iconify-icons/mdi/check-bold';
import clockCheck from '@iconify-icons/mdi/clock-check-outline';
import cross from '@iconify-icons/mdi/close-thick';
import { useEffect, useState } from 'react';
import { Animated, Image, Platform, Pressable, ScrollView, StyleSheet } from 'react-native';
import { highContrastTheme } from '../../../../constants/terminal-theme';
import { themes } from '../../../../constants/theme';
import { useIdleTimer } from '../../../../hooks/terminals/useIdleTimer';
import { useTerminalLayout } from '../../../../hooks/terminals/useTerminalLayout';
import type { Announcement } from '../../../../hooks/terminals/useTerminalPunch';
import { usePressGuard } from '../../../../hooks/usePressGuard';
import { useTexts } from '../../../../hooks/useTexts';
import { terminalDeviceTexts } from '../../../../locales/terminals/device';
import { useTerminalSettings } from '../../../../stores/terminal-settings';
import { Icon } from '../../../common/Icon';
import { Text } from '../../../common/Text';
import { Row, Stack } from '../../../layouts/Stack';

const looks = {
  success: { tone: 'success', icon: check, showMs: 3500 },
  warning: { tone: 'warning', icon: clockCheck, showMs: 4500 },
  error: { tone: 'danger', icon: cross, showMs: 6500 },
} as const;

/** Dark mode's pastel red would not read as a refusal from across a room. */
const useSignalTheme = () =>
  useTerminalSettings(({ highContrast }) => (highContrast ? highContrastTheme : themes.light));

/** The tone's visible twin: one fading pulse, which unlike a blink is safe for everyone. */
function Flash() {
  const backgroundColor = useSignalTheme().colors.onBrand;
  const [opacity] = useState(() => new Animated.Value(0.9));
  useEffect(() => {
    const useNativeDriver = Platform.OS !== 'web';
    Animated.timing(opacity, { toValue: 0, duration: 450, useNativeDriver }).start();
  }, [opacity]);
  return (
    <Animated.View
      style={[StyleSheet.absoluteFill, { backgroundColor, opacity, pointerEvents: 'none' }]}
    />
  );
}

function Emblem({ signal, photo }: Announcement) {
  const t = useTexts(terminalDeviceTexts);
  const { colors, tones } = useSignalTheme();
  const { tone, icon } = looks[signal];
  const size = Math.round(useTerminalLayout().clockSize * 1.6);
  const disc = {
    width: size,
    height: size,
    borderRadius: size / 2,
    borderWidth: 5,
    borderColor: tones[tone].color,
  };
  return (
    <Row gap={0}>
      {photo && (
        <Image
          accessibilityLabel={t('photo')}
          source={{ uri: `data:${photo.contentType};base64,${photo.base64}` }}
          style={[disc, { marginRight: -size / 6 }]}
        />
      )}
      <Stack align="center" justify="center" style={[disc, { backgroundColor: colors.onPrimary }]}>
        <Icon icon={icon} size={size * 0.55} color={tones[tone].color} />
      </Stack>
    </Row>
  );
}

interface Props {
  announcement: Announcement;
  onClear: () => void;
}

/** Fills the screen, then clears itself. A touch, a key or the next badge clears it sooner. */
export function Confirmation({ announcement, onClear }: Props) {
  const { signal, title, name, time, hint } = announcement;
  const { colors, tones } = useSignalTheme();
  const { large, landscape, clockSize } = useTerminalLayout();
  const { tone, showMs } = looks[signal];
  const words = { center: true, color: colors.onPrimary };
  useIdleTimer(showMs, onClear);

  return (
    <Stack role="alert" style={[StyleSheet.absoluteFill, { backgroundColor: tones[tone].color }]}>
      <ScrollView keyboardShouldPersistTaps="always" contentContainerStyle={{ flexGrow: 1 }}>
        <Pressable
          role="button"
          onPress={usePressGuard(onClear)}
          style={[styles.content, { flexDirection: landscape && !large ? 'row' : 'column' }]}
        >
          <Emblem {...announcement} />
          <Stack gap={large ? 12 : 8} style={{ flexShrink: 1, maxWidth: '100%' }}>
            <Text {...words} variant={large ? 'displayLarge' : 'headlineLarge'}>
              {title}
            </Text>
            {time && (
              <Text
                {...words}
                bold
                allowFontScaling={false}
                style={{ fontSize: clockSize, lineHeight: Math.round(clockSize * 1.15) }}
              >
                {time}
              </Text>
            )}
            {name && (
              <Text {...words} variant={large ? 'displayMedium' : 'headlineSmall'}>
                {name}
              </Text>
            )}
            {hint && (
              <Text {...words} variant={large ? 'headlineSmall' : 'titleMedium'}>
                {hint}
              </Text>
            )}
          </Stack>
        </Pressable>
      </ScrollView>
      <Flash />
    </Stack>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 28, padding: 32 },
});
