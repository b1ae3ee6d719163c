import { StyleSheet, type TextStyle } from 'react-native';

type Choice = string | number | boolean | undefined;

/**
 * For a style that hundreds of elements share, and that depends on a few choices. A browser gets it
 * as CSS classes, made once, instead of converting it and writing it into each element.
 */
export function sheetStyle<Choices extends Choice[], Style extends TextStyle>(
  styleOf: (...choices: Choices) => Style,
) {
  const made: Record<string, Style> = {};
  return (...choices: Choices): Style =>
    (made[choices.join()] ??= StyleSheet.create({ style: styleOf(...choices) }).style);
}
