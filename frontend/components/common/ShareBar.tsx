import { View } from 'react-native';
import { radii, type Tone } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { Row } from '../layouts/Stack';

interface Props {
  total: number;
  shares: { tone: Tone; amount: number }[];
}

/** Parts of a whole. Decorative: the figures stand beside it as text. */
export function ShareBar({ total, shares }: Props) {
  const { tones, colors } = useAppTheme();
  return (
    <Row
      aria-hidden
      gap={2}
      align="stretch"
      style={{
        height: 8,
        overflow: 'hidden',
        borderRadius: radii.pill,
        backgroundColor: colors.outlineVariant,
      }}
    >
      {shares
        .filter(({ amount }) => amount > 0)
        .map(({ tone, amount }) => (
          <View
            key={tone}
            style={{
              width: `${(100 * amount) / total}%`,
              flexShrink: 1,
              backgroundColor: tones[tone].color,
            }}
          />
        ))}
    </Row>
  );
}
