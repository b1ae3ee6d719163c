import type { Instant, Minutes } from '../../../time/units';
import type { HourRules } from '../../agreements/parameters';
import type { DayPlan } from '../plan/day-plan';
import type { DayExplanation, Mark, SettledDay, ToleranceVerdict } from '../settled-day';
import { edgesOf, gapsIn, minutesBetween } from '../spans';
import type { MeasuredDay } from './measure-day';

type Distances = DayExplanation['distances'];

function distancesOf(plan: DayPlan, due: readonly Instant[], marks: readonly Mark[]): Distances {
  const movable = plan.shift?.breakMode === 'fixed' ? undefined : gapsIn(plan.spans)[0];
  const breakIndex = due.findIndex(
    (at, index) => at === movable?.start && due[index + 1] === movable.end,
  );
  const offsets = marks.map(({ at }, index) => minutesBetween(due[index] ?? at, at));
  return offsets.map((offset, index) => {
    if (index === breakIndex) return null;
    const breakMovedBy = index === breakIndex + 1 ? (offsets[breakIndex] ?? 0) : 0;
    return Math.abs(offset - breakMovedBy);
  });
}

export const totalDistance = (distances: Distances): Minutes =>
  distances.reduce<Minutes>((total, distance) => total + (distance ?? 0), 0);

export const isTolerated = (verdict: ToleranceVerdict): boolean =>
  verdict === 'within' || verdict === 'total_within';

/** CLT art. 58 §1. It is all or nothing: past either limit, every minute of the day counts. */
export function judgeTolerance(
  plan: DayPlan,
  measured: MeasuredDay,
  { toleranceMin, dailyToleranceMin }: HourRules,
): Pick<DayExplanation, 'verdict' | 'distances'> {
  const { countedMarks: marks, dueMin, worked, holidayWorkMin } = measured;
  if (dueMin === 0) return { verdict: 'nothing_expected', distances: [] };
  if (plan.dailyMin !== null) {
    const offMin = Math.abs(worked.countedMin - holidayWorkMin - dueMin);
    return {
      verdict: offMin > dailyToleranceMin || marks.length === 0 ? 'total_too_far' : 'total_within',
      distances: [],
    };
  }
  const due = edgesOf(measured.due);
  if (marks.length !== due.length) return { verdict: 'other_mark_count', distances: [] };
  const distances = distancesOf(plan, due, marks);
  if (distances.some((distance) => distance !== null && distance > toleranceMin)) {
    return { verdict: 'mark_too_far', distances };
  }
  const verdict = totalDistance(distances) > dailyToleranceMin ? 'sum_too_far' : 'within';
  return { verdict, distances };
}

export function latenessOf(
  dueAt: Instant | undefined,
  arrival: Mark | undefined,
  { toleranceMin }: HourRules,
): Pick<SettledDay, 'lateMin' | 'latePunchId'> {
  const lateMin = arrival && dueAt !== undefined ? minutesBetween(dueAt, arrival.at) : 0;
  return arrival && lateMin > toleranceMin
    ? { lateMin, latePunchId: arrival.punchId }
    : { lateMin: 0, latePunchId: null };
}
