import { useEffect, type RefObject } from 'react';
import type { TextInput } from 'react-native';

/** A click anywhere takes the focus, so the input takes it back at the next character. */
export function useKeyboardCapture(input: RefObject<TextInput | null>): void {
  useEffect(() => {
    function onKeyDown({ key }: KeyboardEvent) {
      if (/^(\w|Backspace)$/.test(key)) input.current?.focus();
    }
    input.current?.focus();
    document.addEventListener('keydown', onKeyDown, true);
    return () => document.removeEventListener('keydown', onKeyDown, true);
  }, [input]);
}
