import type { ComponentProps } from 'react';
import { Text as PaperText } from 'react-native-paper';
import { fontFamilies, fonts, type Tone } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { sheetStyle } from './sheet-style';

type Variant = Exclude<`${keyof typeof fonts}`, 'default'>;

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

const lookOf = sheetStyle(
  (variant: Variant, color: string, bold?: boolean, center?: boolean, fill?: boolean) => ({
    ...fonts[variant],
    color,
    // In a browser, a word longer than the line would otherwise push its box off the page.
    flexShrink: 1,
    minWidth: 0,
    maxWidth: '100%',
    ...(bold && { fontFamily: fontFamilies.bold }),
    ...(center && { textAlign: 'center' }),
    ...(fill && { flex: 1 }),
  }),
);

export function Text({ variant = 'bodyMedium', tone, color, bold, center, fill, ...props }: Props) {
  const { tones, colors } = useAppTheme();
  const ink = color ?? (tone ? tones[tone].color : colors.onSurface);
  return (
    <PaperText
      {...props}
      variant={variant}
      style={[lookOf(variant, ink, bold, center, fill), props.style]}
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
