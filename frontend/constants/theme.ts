// Not MD3LightTheme or MD3DarkTheme, for which Paper's Babel plugin brings in the whole library.
import { configureFonts, DefaultTheme } from 'react-native-paper';

export const fontFamilies = { regular: 'Nunito_400Regular', bold: 'Nunito_700Bold' };

export const radii = { field: 8, card: 12, dialog: 16, pill: 999 };

export const GUTTER = 16;

export const TOUCH_TARGET = 48;

/** A row of the tables that are read by the screenful, with a mouse or keys. */
export const DESK_ROW = 32;

export const HEADER_HEIGHT = 64;

export type Tone = 'primary' | 'success' | 'warning' | 'danger' | 'neutral';

/** `color` is readable on the page, on a card and on its own `container`. */
const tone = (color: string, container: string) => ({ color, container });

const light = {
  isDark: false,
  brand: '#006CA5',
  onTone: '#FFFFFF',
  page: '#F7FAFD',
  card: '#FFFFFF',
  raised: '#EEF3F9',
  text: '#171C21',
  outline: '#707B86',
  divider: '#D5DEE7',
  selected: '#D6E9FF',
  onSelected: '#00263D',
  tones: {
    primary: tone('#006CA5', '#E1F0FF'),
    success: tone('#17722F', '#DFF4E4'),
    warning: tone('#865300', '#FFEFD2'),
    danger: tone('#B3261E', '#FCE6E4'),
    neutral: tone('#48535D', '#E7EDF3'),
  },
};

const dark: typeof light = {
  isDark: true,
  brand: '#00466D',
  onTone: '#06202F',
  page: '#0F1418',
  card: '#1A2127',
  raised: '#232B33',
  text: '#E0E5EB',
  outline: '#8793A0',
  divider: '#343E48',
  selected: '#0B4A70',
  onSelected: '#D6E9FF',
  tones: {
    primary: tone('#8ECDFF', '#12354C'),
    success: tone('#7FD99A', '#153822'),
    warning: tone('#F6BE5F', '#40300F'),
    danger: tone('#FFB4AB', '#4A1F1C'),
    neutral: tone('#B4BFCA', '#2A333C'),
  },
};

/** The same in both modes, as they sit on the blue. */
const onBrandColors = {
  onBrand: '#FFFFFF',
  onBrandMuted: '#DCEEFB',
  brandHover: 'rgba(0, 20, 40, 0.2)',
  brandLine: 'rgba(255, 255, 255, 0.22)',
  brandSelected: '#D6E9FF',
  onBrandSelected: '#00263D',
  brandAlert: '#A31912',
};

// Each weight is its own file, so bold is a family and never a `fontWeight`.
const fonts = configureFonts({
  config: Object.fromEntries(
    Object.entries(DefaultTheme.fonts).map(([variant, font]) => {
      const fontFamily = /^(body|default)/.test(variant) ? fontFamilies.regular : fontFamilies.bold;
      return [variant, { ...font, fontFamily, fontWeight: '400', letterSpacing: 0 }];
    }),
  ),
});

const themeOf = ({ tones, card, raised, ...palette }: typeof light) => ({
  ...DefaultTheme,
  dark: palette.isDark,
  fonts,
  tones,
  cardShadow: palette.isDark ? 'none' : '0 1px 3px rgba(16, 42, 67, 0.1)',
  colors: {
    ...DefaultTheme.colors,
    ...onBrandColors,
    brand: palette.brand,
    primary: tones.primary.color,
    onPrimary: palette.onTone,
    primaryContainer: palette.selected,
    onPrimaryContainer: palette.onSelected,
    secondary: tones.neutral.color,
    secondaryContainer: palette.selected,
    onSecondaryContainer: palette.onSelected,
    error: tones.danger.color,
    onError: palette.onTone,
    errorContainer: tones.danger.container,
    background: palette.page,
    onBackground: palette.text,
    surface: card,
    onSurface: palette.text,
    surfaceVariant: raised,
    onSurfaceVariant: tones.neutral.color,
    surfaceDisabled: `${palette.text}1F`,
    onSurfaceDisabled: `${palette.text}70`,
    outline: palette.outline,
    outlineVariant: palette.divider,
    backdrop: 'rgba(4, 14, 22, 0.6)',
  },
});

export const themes = { light: themeOf(light), dark: themeOf(dark) };

export type AppTheme = typeof themes.light;
