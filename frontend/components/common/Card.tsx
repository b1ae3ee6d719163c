import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Card as PaperCard } from 'react-native-paper';
import { GUTTER, radii, type Tone } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { splitStyle } from './paper-styles';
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
  const { surface, content } = splitStyle([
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
  ]);
  const inside = {
    ...props,
    style: [content, { flexGrow: 1, borderRadius: surface.borderRadius }],
  };
  return (
    <PaperCard mode="contained" style={surface}>
      {/* The card's own `onPress` would make a control with no role, name or ripple. */}
      {onPress ? <Touchable {...inside} onPress={onPress} /> : <View {...inside} />}
    </PaperCard>
  );
}
