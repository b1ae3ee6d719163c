import { useEffect, type RefObject } from 'react';
import type { TextInput } from 'react-native';

/** Keeps a hardware keyboard typing into the input. On a tablet, touching a key takes no focus. */
export function useKeyboardCapture(input: RefObject<TextInput | null>): void {
  useEffect(() => input.current?.focus(), [input]);
}
