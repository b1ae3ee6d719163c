import type { Minutes } from '../../../time/units';
import type { DayPlan } from '../plan/day-plan';
import type { Mark } from '../settled-day';
import { gapsIn, lengthOf, pairUp, without, type Span } from '../spans';
import type { CountedPunch } from '../timesheet';

export const workedSpansOf = (marks: readonly Pick<Mark, 'at'>[]): Span[] =>
  pairUp(marks.map(({ at }) => at));

/**
 * The day's punches, with a pre-assigned break put in where the person was clocked in right
 * through it. Someone who punched a break of that length anyway does not lose it twice.
 */
export function marksOf(
  plan: DayPlan,
  punches: readonly CountedPunch[],
  leave: readonly Span[],
  toleranceMin: Minutes,
): Mark[] {
  const marks = punches.map(({ id, at }): Mark => ({ at, punchId: id }));
  const [pause] = plan.shift?.breakMode === 'preassigned' ? gapsIn(plan.spans) : [];
  if (!pause) return marks;

  const worked = workedSpansOf(marks);
  const clockedInThrough = worked.some(({ start, end }) => start < pause.start && end > pause.end);
  const punchedInstead = without(gapsIn(worked), leave).some(
    (gap) => Math.abs(lengthOf([gap]) - lengthOf([pause])) <= toleranceMin,
  );
  if (!clockedInThrough || punchedInstead) return marks;
  marks.push({ at: pause.start, punchId: null }, { at: pause.end, punchId: null });
  return marks.sort((a, b) => a.at - b.at);
}
