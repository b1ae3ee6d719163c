import { radii } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { Text } from '../common/Text';

const LARGEST_SHOWN = 99;

/** Decorative: the control that it sits on says the count in its name. */
export function CountBadge({ count }: { count: number | undefined }) {
  const { colors } = useAppTheme();
  if (!count) return null;
  return (
    <Text
      aria-hidden
      variant="labelMedium"
      center
      color={colors.onBrand}
      style={{
        flexShrink: 0,
        minWidth: 22,
        paddingHorizontal: 5,
        paddingVertical: 2,
        overflow: 'hidden',
        borderRadius: radii.pill,
        borderWidth: 1,
        borderColor: colors.onBrand,
        backgroundColor: colors.brandAlert,
      }}
    >
      {count > LARGEST_SHOWN ? `${LARGEST_SHOWN}+` : count}
    </Text>
  );
}
