import type { Instant, Minutes } from '../../../time/units';
import { distanceTo, lengthOf, pairUp, type Span } from '../spans';

/** Someone who clocks out this shortly before a planned pause has left for it. */
const EARLY_FOR_PAUSE_MIN = 30;

/** A coffee at another hour does not use up the lunch break. */
const takes = (gap: Span, pause: Span) =>
  (gap.start < pause.end && gap.end > pause.start) || lengthOf([gap]) * 2 >= lengthOf([pause]);

/** Of the pauses to punch, those after the person's arrival from which they have not come back. */
export function pausesLeft(pauses: readonly Span[], punches: readonly Instant[]): Span[] {
  const [arrivedAt = -Infinity, ...later] = punches;
  return pairUp(later).reduce(
    (left, gap) => {
      const taken = left.find((pause) => takes(gap, pause));
      return left.filter((pause) => pause !== taken);
    },
    pauses.filter(({ start }) => start > arrivedAt),
  );
}

interface ClockedOut {
  punches: readonly Instant[];
  /** The planned pauses that have to be punched. */
  pauses: readonly Span[];
  due: readonly Span[];
  missingMin: Minutes;
}

/** The pause that someone who has clocked out is taking, or nothing when they are gone for the day. */
export function pauseUnderWay({ punches, pauses, due, missingMin }: ClockedOut, now: Instant) {
  if (missingMin <= 0 || now >= (due.at(-1)?.end ?? now)) return undefined;
  const leftAt = Math.max(...punches);
  const isAtItsTime = (pause: Span) =>
    leftAt < pause.end && distanceTo(pause, leftAt) <= EARLY_FOR_PAUSE_MIN;
  return pausesLeft(pauses, punches)[0] ?? pauses.find(isAtItsTime);
}
