import { MIN_REST_BETWEEN_DAYS_MIN } from '../legal-limits';
import type { DayPlan } from '../plan/day-plan';
import type { SettledDay } from '../settled-day';
import { gapsIn, overlapOf } from '../spans';
import type { MeasuredDay } from './measure-day';
import { restBefore } from './rests';

/**
 * The pairs lie mostly outside the plan, and either the pauses fit the plan better or the first
 * punch could close a pair that the day before left open.
 */
export function looksInverted(
  plan: DayPlan,
  measured: MeasuredDay,
  earlier: readonly SettledDay[],
): boolean {
  const { workedSpans, worked } = measured;
  const inPlanMin = overlapOf(workedSpans, plan.spans);
  if (inPlanMin * 2 >= worked.clockMin) return false;
  if (overlapOf(gapsIn(workedSpans), plan.spans) > inPlanMin) return true;
  const eve = earlier.at(-1);
  const isLeftOpen = eve !== undefined && (eve.incomplete || eve.inverted);
  return isLeftOpen && restBefore(measured, earlier) < MIN_REST_BETWEEN_DAYS_MIN;
}
