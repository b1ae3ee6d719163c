import type { StyleProp, ViewStyle } from 'react-native';
import {
  ActivityIndicator,
  Button as PaperButton,
  IconButton as PaperIconButton,
} from 'react-native-paper';
import { TOUCH_TARGET, type Tone } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { usePressGuard } from '../../hooks/usePressGuard';
import { iconSource, type Glyph } from './Icon';
import { LARGEST_LABEL, splitStyle, wrappingLabel } from './paper-styles';

const modes = {
  filled: 'contained',
  tonal: 'contained-tonal',
  outlined: 'outlined',
  text: 'text',
} as const;

interface Props {
  label: string;
  onPress: () => void;
  mode?: keyof typeof modes;
  tone?: Tone;
  icon?: Glyph;
  busy?: boolean;
  /** A stepper takes presses as fast as they come. */
  repeats?: boolean;
  disabled?: boolean;
  /** When several buttons share a label, what tells this one apart. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

const borderRadius = TOUCH_TARGET / 2;

/** Paper's own is a progress bar with no name. The button already says that it is busy. */
const spinner = ({ color }: { color: string }) => (
  <ActivityIndicator aria-hidden size={18} color={color} />
);

export function Button({
  label,
  onPress,
  mode = 'filled',
  tone = 'primary',
  icon,
  busy,
  repeats,
  style,
  ...props
}: Props) {
  const { tones, colors } = useAppTheme();
  const { color, container } = tones[tone];
  const fills: Partial<Record<typeof mode, string>> = { filled: color, tonal: container };
  const { surface, content } = splitStyle(style);
  return (
    <PaperButton
      {...props}
      compact
      mode={modes[mode]}
      icon={busy ? spinner : icon && iconSource(icon, { size: 20 })}
      aria-busy={busy}
      buttonColor={fills[mode]}
      textColor={mode === 'filled' ? colors.onPrimary : color}
      maxFontSizeMultiplier={LARGEST_LABEL}
      onPress={usePressGuard(busy ? undefined : onPress, repeats)}
      style={[
        { maxWidth: '100%', justifyContent: 'center', borderRadius },
        tone !== 'primary' && !props.disabled && { borderColor: color },
        surface,
      ]}
      contentStyle={[
        { minHeight: TOUCH_TARGET, paddingHorizontal: mode === 'text' ? 4 : 12 },
        content,
      ]}
      labelStyle={[wrappingLabel, { marginVertical: 4 }]}
    >
      {label}
    </PaperButton>
  );
}

export type IconButtonProps = Pick<Props, 'label' | 'onPress' | 'tone' | 'disabled' | 'repeats'> & {
  icon: Glyph;
  color?: string;
};

export const roundTarget = { width: TOUCH_TARGET, height: TOUCH_TARGET, margin: 0, borderRadius };

export function IconButton({ label, icon, tone = 'neutral', color, ...props }: IconButtonProps) {
  const { tones } = useAppTheme();
  return (
    <PaperIconButton
      icon={iconSource(icon)}
      iconColor={color ?? tones[tone].color}
      accessibilityLabel={label}
      disabled={props.disabled}
      onPress={usePressGuard(props.onPress, props.repeats)}
      style={roundTarget}
    />
  );
}
