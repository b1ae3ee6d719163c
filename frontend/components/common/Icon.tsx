import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Tone } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';

/** An icon of `@iconify-icons/mdi`. Each is its own module, so the app ships only those it shows. */
export interface Glyph {
  body: string;
}

interface Props {
  icon: Glyph;
  size?: number;
  tone?: Tone;
  color?: string;
}

const styles = StyleSheet.create({ icon: { flexShrink: 0 } });

/** Decorative: whatever holds it carries the name. */
export const Icon = memo(function Icon({ icon, size = 24, tone = 'neutral', color }: Props) {
  const { tones } = useAppTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24" style={styles.icon}>
      <Path d={/ d="([^"]+)"/.exec(icon.body)?.[1]} fill={color ?? tones[tone].color} />
    </Svg>
  );
});

/** For the `icon` of Paper's components, which would look a name up in an icon font. */
export const iconSource = (icon: Glyph, look?: Omit<Props, 'icon'>) =>
  function draw({ size, color }: { size: number; color: string }) {
    return <Icon icon={icon} size={size} color={color} {...look} />;
  };
