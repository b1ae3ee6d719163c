import { memo } from 'react';
import { Chip } from 'react-native-paper';
import type { Tone } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { iconSource, type Glyph } from './Icon';
import { LARGEST_LABEL, wrappingLabel } from './paper-styles';

export interface TagProps {
  label: string;
  tone?: Tone;
  icon?: Glyph;
}

/** A tinted status chip. It cannot be pressed. */
export const Tag = memo(function Tag({ label, tone = 'neutral', icon }: TagProps) {
  const { tones, fonts } = useAppTheme();
  const { color, container } = tones[tone];
  return (
    <Chip
      accessible
      accessibilityRole="text"
      icon={icon && iconSource(icon, { size: 16, color })}
      maxFontSizeMultiplier={LARGEST_LABEL}
      style={{ maxWidth: '100%', borderWidth: 0, backgroundColor: container }}
      textStyle={[
        fonts.labelMedium,
        wrappingLabel,
        { color, marginVertical: 5, marginLeft: icon ? 4 : 8, marginRight: 8 },
      ]}
    >
      {label}
    </Chip>
  );
});
