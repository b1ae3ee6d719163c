import { radii } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { Text } from '../common/Text';

/** Somebody's own words, in an inset. */
export function Quote({ text }: { text: string | null }) {
  const backgroundColor = useAppTheme().colors.surfaceVariant;
  if (!text) return null;
  return (
    <Text
      style={{
        backgroundColor,
        paddingHorizontal: 12,
        paddingVertical: 8,
        borderRadius: radii.field,
      }}
    >
      {text}
    </Text>
  );
}
