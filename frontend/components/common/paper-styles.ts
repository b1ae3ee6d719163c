import { omitBy } from 'es-toolkit/object/omitBy';
import { pickBy } from 'es-toolkit/object/pickBy';
import { Platform, StyleSheet, type StyleProp, type TextStyle, type ViewStyle } from 'react-native';

const arrangesContent = (_: unknown, property: string) =>
  /^(padding|gap|rowGap|columnGap|flexDirection|flexWrap|alignItems|justifyContent)/.test(property);

/** Paper styles a component's surface and its content apart. Our wrappers take one style for both. */
export function splitStyle(style: StyleProp<ViewStyle>): Record<'surface' | 'content', ViewStyle> {
  const flat = StyleSheet.flatten(style) ?? {};
  return { surface: omitBy(flat, arrangesContent), content: pickBy(flat, arrangesContent) };
}

/** Paper holds a label to one line. A browser lets a style undo that; a phone does not. */
export const wrappingLabel: TextStyle = {
  flexShrink: 1,
  ...Platform.select<object>({
    web: { whiteSpace: 'normal', wordWrap: 'break-word', maxWidth: 'none' },
  }),
};

/** So on a phone such a label follows the text size only this far, and keeps its words. */
export const LARGEST_LABEL = 1.3;
