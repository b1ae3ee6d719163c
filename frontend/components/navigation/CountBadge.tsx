import { Badge } from 'react-native-paper';
import { useAppTheme } from '../../hooks/useAppTheme';

const LARGEST_SHOWN = 99;

const SIZE = 22;

/** Decorative: the control that it sits on says the count in its name. */
export function CountBadge({ count }: { count: number | undefined }) {
  const { colors, fonts } = useAppTheme();
  if (!count) return null;
  return (
    <Badge
      aria-hidden
      size={SIZE}
      allowFontScaling={false}
      style={{
        ...fonts.labelMedium,
        lineHeight: SIZE - 2,
        alignSelf: 'center',
        flexShrink: 0,
        paddingHorizontal: 5,
        borderWidth: 1,
        borderColor: colors.onBrand,
        color: colors.onBrand,
        backgroundColor: colors.brandAlert,
      }}
    >
      {count > LARGEST_SHOWN ? `${LARGEST_SHOWN}+` : count}
    </Badge>
  );
}
