import { themes, type AppTheme } from './theme';

export const textSizes = ['normal', 'large', 'largest'] as const;
export type TextSize = (typeof textSizes)[number];

export const textScales: Record<TextSize, number> = { normal: 1, large: 1.25, largest: 1.5 };

const BLACK = '#000000';
const WHITE = '#FFFFFF';
const YELLOW = '#FFE600';

const onBlack = (color: string) => ({ color, container: '#1C1C1C' });

export const highContrastTheme: AppTheme = {
  ...themes.dark,
  tones: {
    primary: onBlack(YELLOW),
    success: onBlack('#5CFF8A'),
    warning: onBlack(YELLOW),
    danger: onBlack('#FF7A6E'),
    neutral: onBlack(WHITE),
  },
  colors: {
    ...themes.dark.colors,
    brand: BLACK,
    brandLine: WHITE,
    onBrandMuted: YELLOW,
    primary: YELLOW,
    onPrimary: BLACK,
    secondaryContainer: YELLOW,
    onSecondaryContainer: BLACK,
    background: BLACK,
    surface: BLACK,
    surfaceVariant: BLACK,
    onSurface: WHITE,
    onSurfaceVariant: WHITE,
    outline: WHITE,
    outlineVariant: WHITE,
  },
};

export function withTextScale(theme: AppTheme, scale: number): AppTheme {
  const scaled = Object.entries(theme.fonts).map(([variant, font]) => [
    variant,
    'fontSize' in font
      ? { ...font, fontSize: font.fontSize * scale, lineHeight: font.lineHeight * scale }
      : font,
  ]);
  return { ...theme, fonts: Object.fromEntries(scaled) as AppTheme['fonts'] };
}
