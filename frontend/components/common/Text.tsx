import type { ComponentProps } from 'react';
import { Text as PaperText } from 'react-native-paper';
import { fontFamilies, type Tone } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';

type Props = ComponentProps<typeof PaperText> & {
  /** `neutral` is secondary text. */
  tone?: Tone;
  color?: string;
  bold?: boolean;
  center?: boolean;
  /** Takes the free width of a row. */
  fill?: boolean;
};

/** In a browser, a word longer than the line would otherwise push its box off the page. */
const wrapping = { flexShrink: 1, minWidth: 0, maxWidth: '100%' } as const;

export function Text({ tone, color, bold, center, fill, style, ...props }: Props) {
  const { tones, colors } = useAppTheme();
  return (
    <PaperText
      variant="bodyMedium"
      {...props}
      style={[
        { color: color ?? (tone ? tones[tone].color : colors.onSurface) },
        wrapping,
        bold && { fontFamily: fontFamilies.bold },
        center && { textAlign: 'center' },
        fill && { flex: 1 },
        style,
      ]}
    />
  );
}

/** Past this many characters, a name in large type would fill a phone's screen. */
const LONG_HEADING = 60;

/** Heads a part of a page. */
export function Heading({ variant, ...props }: Props) {
  const isLong = typeof props.children === 'string' && props.children.length > LONG_HEADING;
  const size = variant && !isLong ? variant : 'titleMedium';
  return <Text role="heading" aria-level={2} variant={size} {...props} />;
}
