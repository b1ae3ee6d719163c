import plus from '@iconify-icons/mdi/plus';
import { FAB } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useLayout } from '../../hooks/useLayout';
import { iconSource } from '../common/Icon';

/** The floating button of a list. */
export function AddButton({ label, onPress }: { label: string; onPress: () => void }) {
  const { colors } = useAppTheme();
  const { wide } = useLayout();
  const margin = wide ? 2 * GUTTER : GUTTER;
  return (
    <FAB
      icon={iconSource(plus)}
      animated={false}
      label={wide ? label : undefined}
      accessibilityLabel={label}
      color={colors.onPrimary}
      onPress={() => onPress()}
      style={{
        position: 'absolute',
        right: margin,
        bottom: margin + useSafeAreaInsets().bottom,
        backgroundColor: colors.primary,
      }}
    />
  );
}
