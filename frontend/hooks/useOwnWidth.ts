import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';

/** A view's width: the window's until it is measured, and its last one while it is hidden. */
export function useOwnWidth() {
  const [width, setWidth] = useState(useWindowDimensions().width);
  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (layout.width > 0) setWidth(layout.width);
  }
  return { width, onLayout };
}
