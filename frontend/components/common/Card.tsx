import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { GUTTER, radii, type Tone } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { Touchable, type TouchableProps } from './Touchable';

type Props = Pick<TouchableProps, 'role' | 'aria-label' | 'aria-checked' | 'testID'> & {
  children: ReactNode;
  /** The status stripe on the left edge. */
  stripe?: Tone;
  /** Today, or the chosen option. */
  selected?: boolean;
  /** The solid blue summary card. Its text takes `colors.onBrand`. */
  brand?: boolean;
  /** Makes the whole card one control, which must then hold no other. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
};

export function Card({ stripe, selected, brand, onPress, style, ...props }: Props) {
  const { colors, tones, cardShadow } = useAppTheme();
  const look: StyleProp<ViewStyle> = [
    {
      padding: GUTTER,
      gap: 8,
      borderRadius: radii.card,
      borderWidth: 1,
      borderColor: colors.outlineVariant,
      backgroundColor: colors.surface,
      boxShadow: cardShadow,
    },
    stripe && { borderLeftWidth: 4, borderLeftColor: tones[stripe].color },
    selected && { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
    brand && {
      padding: 20,
      borderWidth: 0,
      borderRadius: radii.dialog,
      backgroundColor: colors.brand,
    },
    style,
  ];
  return onPress ? (
    <Touchable {...props} onPress={onPress} style={look} />
  ) : (
    <View {...props} style={look} />
  );
}
