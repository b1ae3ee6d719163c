/** The default of Windows and macOS, and longer than a phone's double tap. */
export const DOUBLE_PRESS_MS = 500;

/** How far from the first press the second may land. */
export const reachOf = { finger: 24, mouse: 4 };

/** A keyboard's or a screen reader's press has no position. */
export interface Press {
  pageX?: number;
  pageY?: number;
  pointerType?: string;
}
