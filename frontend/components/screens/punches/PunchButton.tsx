import { ActivityIndicator } from 'react-native-paper';
import { screenIcons } from '../../../constants/screen-icons';
import { radii } from '../../../constants/theme';
import { useAppTheme } from '../../../hooks/useAppTheme';
import { Icon } from '../../common/Icon';
import { Text } from '../../common/Text';
import { Touchable } from '../../common/Touchable';

interface Props {
  label: string;
  /** Null disables it. */
  onPress: (() => void) | null;
  busy?: boolean;
  /** It sits on the blue card. */
  onBrand?: boolean;
}

/** The app's one large button. */
export function PunchButton({ label, onPress, busy, onBrand }: Props) {
  const { colors } = useAppTheme();
  const [backgroundColor, ink] = onBrand
    ? [colors.onBrand, colors.brand]
    : [colors.primary, colors.onPrimary];
  return (
    <Touchable
      aria-busy={busy}
      disabled={!onPress}
      onPress={busy ? undefined : (onPress ?? undefined)}
      style={{
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 12,
        minHeight: 64,
        paddingHorizontal: 24,
        borderRadius: radii.pill,
        backgroundColor,
      }}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={ink} />
      ) : (
        <Icon icon={screenIcons.Punch} size={28} color={ink} />
      )}
      <Text variant="titleLarge" color={ink}>
        {label}
      </Text>
    </Touchable>
  );
}
