import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { radii, TOUCH_TARGET, type Tone } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  mode?: 'filled' | 'tonal' | 'outlined' | 'text';
  tone?: Tone;
  icon?: Glyph;
  busy?: boolean;
  disabled?: boolean;
  /** When several buttons share a label, what tells this one apart. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

const centred = {
  minHeight: TOUCH_TARGET,
  alignItems: 'center',
  justifyContent: 'center',
} as const;

/** Material's button, except that a long label or large text wraps instead of being cut. */
export function Button({
  label,
  mode = 'filled',
  tone = 'primary',
  icon,
  busy,
  style,
  ...props
}: Props) {
  const { tones, colors } = useAppTheme();
  const { color, container } = tones[tone];
  const ink = mode === 'filled' ? colors.onPrimary : color;
  const looks: Record<typeof mode, ViewStyle> = {
    filled: { backgroundColor: color },
    tonal: { backgroundColor: container },
    outlined: { borderWidth: 1, borderColor: tone === 'primary' ? colors.outline : color },
    text: { paddingHorizontal: 12 },
  };
  return (
    <Touchable
      aria-label={props.accessibilityLabel}
      aria-busy={busy}
      disabled={props.disabled}
      onPress={busy ? undefined : props.onPress}
      style={[
        centred,
        {
          flexDirection: 'row',
          gap: 8,
          maxWidth: '100%',
          paddingHorizontal: 20,
          paddingVertical: 4,
          borderRadius: TOUCH_TARGET / 2,
        },
        looks[mode],
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={ink} />
      ) : (
        icon && <Icon icon={icon} size={20} color={ink} />
      )}
      <Text variant="labelLarge" color={ink} center>
        {label}
      </Text>
    </Touchable>
  );
}

type IconButtonProps = Pick<Props, 'label' | 'onPress' | 'tone' | 'disabled'> & {
  icon: Glyph;
  color?: string;
};

export const IconButton = ({ label, icon, tone, color, ...props }: IconButtonProps) => (
  <Touchable
    {...props}
    aria-label={label}
    style={[centred, { width: TOUCH_TARGET, borderRadius: radii.pill }]}
  >
    <Icon icon={icon} tone={tone} color={color} />
  </Touchable>
);
