import { SECOND_MS, type Zone } from '@prumo/core/time/units';
import { localTimeWithSecondsOf } from '@prumo/core/time/zone';
import { useTerminalLayout } from '../../../../hooks/terminals/useTerminalLayout';
import { useNow } from '../../../../hooks/time/useNow';
import { useAppTheme } from '../../../../hooks/useAppTheme';
import { useFormat } from '../../../../hooks/useFormat';
import { Text } from '../../../common/Text';
import { Stack } from '../../../layouts/Stack';

export function WallClock({ zone }: { zone: Zone }) {
  const now = useNow(SECOND_MS);
  const format = useFormat(zone);
  const { colors } = useAppTheme();
  const { clockSize, large, tight } = useTerminalLayout();
  const time = localTimeWithSecondsOf(now, zone);
  const lineHeight = Math.round(clockSize * 1.15);
  return (
    <Stack gap={0} align="center">
      <Text
        role="timer"
        bold
        allowFontScaling={false}
        color={colors.onBrand}
        style={{ fontSize: clockSize, lineHeight }}
      >
        {time.slice(0, 5)}
        <Text bold color={colors.onBrandMuted} style={{ fontSize: clockSize / 2, lineHeight }}>
          {time.slice(5)}
        </Text>
      </Text>
      {!tight && (
        <Text center variant={large ? 'titleLarge' : 'bodyLarge'} color={colors.onBrandMuted}>
          {format.longDate(format.dateOf(now))}
        </Text>
      )}
    </Stack>
  );
}
