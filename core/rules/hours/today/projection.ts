import { MINUTE_MS, type Instant, type Minutes } from '../../../time/units';
import { preassignedBreakOf } from '../day/marks';
import { measureDay, type DayInput } from '../day/measure-day';
import { judgeTolerance } from '../day/tolerance';
import { gapsIn, type Span } from '../spans';

/** The day as it would be with more punches. */
export const withPunchesAt = (input: DayInput, ...instants: Instant[]): DayInput => ({
  ...input,
  punches: [...input.punches, ...instants.map((at) => ({ id: '', at }))],
});

/** When someone who is clocked in, and stays so, will have worked this much. */
export function whenWorked(clockedIn: DayInput, targetMin: Minutes): Instant {
  let at = Math.max(...clockedIn.punches.map((punch) => punch.at));
  for (;;) {
    const missingMin = targetMin - measureDay(withPunchesAt(clockedIn, at)).worked.countedMin;
    if (missingMin <= 0) return at;
    // A step that would not overshoot even if all of it were night.
    at += Math.max(1, Math.floor((missingMin * 7) / 8)) * MINUTE_MS;
  }
}

/** The pauses between due spans that the person has to punch. */
export function pausesToPunch({ plan }: DayInput, due: readonly Span[]): Span[] {
  const unpunched = preassignedBreakOf(plan);
  return gapsIn(due).filter(
    ({ start, end }) => start !== unpunched?.start || end !== unpunched.end,
  );
}

/** Adds the pauses that are still ahead, unless the day's work would be done before them. */
export function withPausesTaken(
  clockedIn: DayInput,
  pauses: readonly Span[],
  dueMin: Minutes,
  now: Instant,
): DayInput {
  return pauses.reduce((day, pause) => {
    const start = Math.max(pause.start, now, ...day.punches.map(({ at }) => at));
    if (whenWorked(day, dueMin) <= start) return day;
    return withPunchesAt(day, start, start + pause.end - pause.start);
  }, clockedIn);
}

/** The planned end if tolerance would forgive the day, or else when the due time is worked. */
export function whenBalanced(clockedIn: DayInput, due: readonly Span[], dueMin: Minutes): Instant {
  const plannedEnd = due.at(-1)?.end;
  if (plannedEnd === undefined) return whenWorked(clockedIn, dueMin);
  const measured = measureDay(withPunchesAt(clockedIn, plannedEnd));
  const { verdict } = judgeTolerance(
    clockedIn.plan,
    { ...measured, due, dueMin },
    clockedIn.terms.rules,
  );
  return verdict === 'within' ? plannedEnd : whenWorked(clockedIn, dueMin);
}
