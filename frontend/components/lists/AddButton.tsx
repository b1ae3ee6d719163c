import plus from '@iconify-icons/mdi/plus';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FLOATING_SHADOW, GUTTER, radii } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useLayout } from '../../hooks/useLayout';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

/** The floating button of a list. */
export function AddButton({ label, onPress }: { label: string; onPress: () => void }) {
  const { colors } = useAppTheme();
  const { wide } = useLayout();
  const margin = wide ? 2 * GUTTER : GUTTER;
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={{
        position: 'absolute',
        right: margin,
        bottom: margin + useSafeAreaInsets().bottom,
        flexDirection: 'row',
        alignItems: 'center',
        padding: GUTTER,
        borderRadius: radii.dialog,
        backgroundColor: colors.primary,
        boxShadow: FLOATING_SHADOW,
      }}
    >
      <Icon icon={plus} color={colors.onPrimary} />
      {wide && (
        <Text variant="labelLarge" color={colors.onPrimary} style={{ marginHorizontal: 8 }}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}
