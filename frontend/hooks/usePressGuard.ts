import type { Press } from '../services/presses/double-press';
import { isShielded, shieldSpot } from '../services/presses/press-shield';

/**
 * A control's press handler. The second half of a double press reaches neither it nor whatever has
 * moved into its place, unless it `repeats`, as a keypad's key or a stepper does.
 */
export const usePressGuard =
  (onPress: (() => void) | undefined, repeats = false) =>
  (event?: { nativeEvent?: Press }): void => {
    const press = event?.nativeEvent ?? {};
    if (isShielded(press)) return;
    if (!repeats) shieldSpot(press);
    onPress?.();
  };
