import { useDeferredValue, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

interface Props {
  /** The least that a row can have. */
  rowHeight: number;
  children: ReactElement[];
}

/** For rows inside a page: those that could be in view are shown before the others are drawn. */
export function ScreenfulFirst({ rowHeight, children }: Props) {
  const screenful = Math.ceil(useWindowDimensions().height / rowHeight);
  return children.slice(0, useDeferredValue(Infinity, screenful));
}
