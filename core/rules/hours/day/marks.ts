import type { Minutes } from '../../../time/units';
import type { HourRules } from '../../agreements/parameters';
import type { DayPlan } from '../plan/day-plan';
import type { Mark } from '../settled-day';
import { gapsIn, lengthOf, longestOf, pairUp, without, type Span } from '../spans';
import type { CountedPunch } from '../timesheet';

export const workedSpansOf = (marks: readonly Pick<Mark, 'at'>[]): Span[] =>
  pairUp(marks.map(({ at }) => at));

/** The break that is not punched. Extra work on a day off has it like any other. */
export const preassignedBreakOf = ({ shift, presence }: DayPlan): Span | undefined =>
  shift?.breakMode === 'preassigned' ? gapsIn(presence)[0] : undefined;

/**
 * The day's punches, with a pre-assigned break put in where the person was clocked in right
 * through it. Someone who punched a break of that length anyway does not lose it twice.
 */
export function marksOf(
  plan: DayPlan,
  punches: readonly CountedPunch[],
  leaves: readonly { spans: readonly Span[] }[],
  toleranceMin: Minutes,
): Mark[] {
  const marks = punches.map(({ id, at }): Mark => ({ at, punchId: id }));
  const pause = preassignedBreakOf(plan);
  if (!pause) return marks;

  const worked = workedSpansOf(marks);
  const clockedInThrough = worked.some(({ start, end }) => start < pause.start && end > pause.end);
  const pauses = leaves.reduce<readonly Span[]>(
    (rest, { spans }) => without(rest, spans),
    gapsIn(worked),
  );
  const punchedInstead = pauses.some(
    (gap) => Math.abs(lengthOf([gap]) - lengthOf([pause])) <= toleranceMin,
  );
  if (!clockedInThrough || punchedInstead) return marks;
  marks.push({ at: pause.start, punchId: null }, { at: pause.end, punchId: null });
  return marks.sort((a, b) => a.at - b.at);
}

/** The pauses that count as work. A planned break that is as short as they are stays unpaid. */
export function paidPausesOf(plan: DayPlan, marks: readonly Mark[], rules: HourRules): Span[] {
  if (rules.paidPauseMin === 0) return [];
  const isShort = (pause: Span) => lengthOf([pause]) <= rules.paidPauseMin;
  const pauses = gapsIn(workedSpansOf(marks));
  const plannedBreak = gapsIn(plan.spans).some(isShort)
    ? pauses.find((pause) => lengthOf([pause]) === longestOf(pauses))
    : undefined;
  return pauses.filter((pause) => pause !== plannedBreak && isShort(pause));
}

/** The marks that start and end counted time. */
export const withoutPaidPauses = (marks: readonly Mark[], paidPauses: readonly Span[] = []) =>
  paidPauses.reduce((rest, { start, end }) => {
    const out = rest.findIndex(
      ({ at }, index) => index % 2 === 1 && at === start && rest[index + 1]?.at === end,
    );
    return rest.filter((_, index) => index !== out && index !== out + 1);
  }, marks);
