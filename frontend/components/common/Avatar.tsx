import { Image, View } from 'react-native';
import type { Tone } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';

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
  const backgroundColor = useAppTheme().tones[tone].container;
  const disc = { width: size, height: size, borderRadius: size / 2 };
  return (
    <View
      aria-hidden
      style={[disc, { backgroundColor, alignItems: 'center', justifyContent: 'center' }]}
    >
      {icon ? (
        <Icon icon={icon} tone={tone} size={size * 0.54} />
      ) : (
        <Text
          bold
          tone={tone}
          allowFontScaling={false}
          style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
        >
          {initialsOf(name)}
        </Text>
      )}
      {photoUrl ? (
        <Image source={{ uri: photoUrl }} style={[disc, { position: 'absolute' }]} />
      ) : null}
    </View>
  );
}
