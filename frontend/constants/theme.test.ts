import { describe, expect, test, vi } from 'vitest';
import { highContrastTheme } from './terminal-theme';
import { themes } from './theme';

// Paper cannot load in Node, and every colour below is our own.
vi.mock('react-native-paper', () => {
  const blank = { fonts: {}, colors: {} };
  return { DefaultTheme: blank, configureFonts: () => ({}) };
});

/** Relative luminance, as WCAG defines it. */
function luminance(hex) {
  const [red, green, blue] = [...Buffer.from(hex.slice(1), 'hex')]
    .map((channel) => channel / 255)
    .map((share) => (share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...pair) {
  const [darker, lighter] = pair.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

function expectReadable(ink, grounds, least = 4.5) {
  for (const ground of grounds)
    expect(contrast(ink, ground), `${ink} on ${ground}`).toBeGreaterThanOrEqual(least);
}

test('contrast is 21 for black on white, and just short of 4.5 for #777777', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrast('#777777', '#FFFFFF')).toBeCloseTo(4.48);
});

describe.each(Object.entries({ ...themes, highContrastTheme }))('%s', (_, { colors, tones }) => {
  const surfaces = [colors.background, colors.surface, colors.surfaceVariant];
  const containers = Object.values(tones).map(({ container }) => container);

  test('text and secondary text are readable on every surface and tint', () => {
    expectReadable(colors.onSurface, [...surfaces, ...containers]);
    expectReadable(colors.onSurfaceVariant, [...surfaces, ...containers]);
  });

  test.each(Object.entries(tones))('%s is readable as text and as a fill', (_, { color }) => {
    expectReadable(color, [...surfaces, ...containers, colors.onPrimary]);
  });

  test('text is readable on the blue, and on what is selected', () => {
    expectReadable(colors.onBrand, [colors.brand, colors.brandAlert]);
    expectReadable(colors.onBrandMuted, [colors.brand]);
    expectReadable(colors.onBrandSelected, [colors.brandSelected]);
    expectReadable(colors.onSecondaryContainer, [colors.secondaryContainer]);
  });

  test('the outline of a field stands out by 3 to 1', () => {
    expectReadable(colors.outline, surfaces, 3);
  });
});
