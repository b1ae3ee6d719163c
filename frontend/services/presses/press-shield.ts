import { DOUBLE_PRESS_MS, reachOf, type Press } from './double-press';

let shield: { x: number; y: number; until: number } | undefined;

/** For the time of a double tap, nothing at this spot can be pressed, whatever comes to be there. */
export function shieldSpot({ pageX: x, pageY: y }: Press): void {
  if (x && y) shield = { x, y, until: performance.now() + DOUBLE_PRESS_MS };
}

export function isShielded({ pageX: x, pageY: y }: Press): boolean {
  if (!x || !y || !shield || performance.now() >= shield.until) return false;
  return Math.hypot(x - shield.x, y - shield.y) <= reachOf.finger;
}
