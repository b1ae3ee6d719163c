import type { Clock, Instant } from '@prumo/core/time/units';

export interface MovableClock extends Clock {
  /** Time runs on from there. */
  moveTo(instant: Instant): void;
}

export function createMovableClock(): MovableClock {
  let shiftMs = 0;
  return {
    now: () => Date.now() + shiftMs,
    moveTo(instant) {
      shiftMs = instant - Date.now();
    },
  };
}
