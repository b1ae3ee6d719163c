import type { ComponentProps } from 'react';
import { Text as PaperText } from 'react-native-paper';
import { fontFamilies, type AppTheme, type Tone } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { sheetStyle } from './sheet-style';

type Variant = Exclude<`${keyof AppTheme['fonts']}`, 'default'>;

type Props = Omit<ComponentProps<typeof PaperText>, 'variant'> & {
  variant?: Variant;
  /** `neutral` is secondary text. */
  tone?: Tone;
  color?: string;
  bold?: boolean;
  center?: boolean;
  /** Takes the free width of a row. */
  fill?: boolean;
};

type Font = AppTheme['fonts'][Variant];

/** Paper would write the theme's font, which a terminal enlarges, into each element. */
const fontOf = sheetStyle(
  (
    fontFamily: string,
    fontWeight: Font['fontWeight'],
    fontSize: number,
    lineHeight: number,
    letterSpacing: number,
  ) => ({ fontFamily, fontWeight, fontSize, lineHeight, letterSpacing }),
);

const lookOf = sheetStyle((color: string, center?: boolean, fill?: boolean) => ({
  color,
  // In a browser, a word longer than the line would otherwise push its box off the page.
  flexShrink: 1,
  minWidth: 0,
  maxWidth: '100%',
  ...(center && { textAlign: 'center' }),
  ...(fill && { flex: 1 }),
}));

export function Text({ variant = 'bodyMedium', tone, color, bold, center, fill, ...props }: Props) {
  const { tones, colors, fonts } = useAppTheme();
  const ink = color ?? (tone ? tones[tone].color : colors.onSurface);
  const { fontFamily, fontWeight, fontSize, lineHeight, letterSpacing } = fonts[variant];
  const family = bold ? fontFamilies.bold : fontFamily;
  const font = fontOf(family, fontWeight, fontSize, lineHeight, letterSpacing);
  return (
    <PaperText
      {...props}
      variant={variant}
      style={[font, lookOf(ink, center, fill), props.style]}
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
