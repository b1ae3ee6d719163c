import { View } from 'react-native';
import { Avatar as PaperAvatar } from 'react-native-paper';
import { fontFamilies, type Tone } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { iconSource, type Glyph } from './Icon';

interface Props {
  name?: string;
  photoUrl?: string | null;
  icon?: Glyph;
  tone?: Tone;
  size?: number;
}

function initialsOf(name: string): string {
  const [first = '', ...others] = name.split(' ').map(([letter = '']) => letter);
  return (first + (others.at(-1) ?? '')).toUpperCase();
}

/** A pale disc with an icon, or a person's photo over their initials. */
export function Avatar({ name = '', photoUrl, icon, tone = 'primary', size = 44 }: Props) {
  const { color, container } = useAppTheme().tones[tone];
  const disc = { size, color, style: { backgroundColor: container } };
  return (
    <View aria-hidden>
      {icon ? (
        <PaperAvatar.Icon {...disc} icon={iconSource(icon, { size: size * 0.54 })} />
      ) : (
        <PaperAvatar.Text
          {...disc}
          label={initialsOf(name)}
          maxFontSizeMultiplier={1}
          labelStyle={{
            fontFamily: fontFamilies.bold,
            fontSize: size * 0.36,
            lineHeight: size / 2,
          }}
        />
      )}
      {photoUrl ? (
        <PaperAvatar.Image
          size={size}
          source={{ uri: photoUrl }}
          style={{ position: 'absolute', backgroundColor: 'transparent' }}
        />
      ) : null}
    </View>
  );
}
