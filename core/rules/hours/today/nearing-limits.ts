import { MINUTE_MS, type Instant, type Minutes } from '../../../time/units';
import { preassignedBreakOf } from '../day/marks';
import type { DayInput } from '../day/measure-day';
import {
  MAX_BANKED_DAY_MIN,
  MAX_OVERTIME_MIN,
  MAX_WORK_WITHOUT_MEAL_MIN,
  MIN_REST_BETWEEN_DAYS_MIN,
} from '../legal-limits';
import { extentOf, lengthOf } from '../spans';
import { whenWorked } from './projection';

const NOTICE_MS = 30 * MINUTE_MS;

/** A legal limit that is broken by staying clocked in past `at`. */
export interface NearingLimit {
  code: 'overtime' | 'short_break' | 'short_rest';
  at: Instant;
  passed: boolean;
}

function mealDueAt({ plan, punches, terms }: DayInput, now: Instant): Instant | null {
  const [arrival, ...later] = punches;
  if (!arrival || later.length > 0 || preassignedBreakOf(plan)) return null;
  // A six-hour shift ends at the limit every day, which is no news until the person stays on.
  const shift = extentOf(plan.spans);
  const onTime = shift && now <= shift.end + terms.rules.toleranceMin * MINUTE_MS;
  if (onTime && lengthOf(plan.spans) <= MAX_WORK_WITHOUT_MEAL_MIN) return null;
  return arrival.at + MAX_WORK_WITHOUT_MEAL_MIN * MINUTE_MS;
}

/** The limits that someone who is clocked in has passed, or will within half an hour. */
export function nearingLimits(
  clockedIn: DayInput,
  expectedMin: Minutes,
  nextShiftAt: Instant | null,
  now: Instant,
): NearingLimit[] {
  const longestMin =
    clockedIn.plan.kind === 'work' ? expectedMin + MAX_OVERTIME_MIN : MAX_BANKED_DAY_MIN;
  const limits = [
    ['short_break', mealDueAt(clockedIn, now)],
    ['overtime', whenWorked(clockedIn, longestMin)],
    [
      'short_rest',
      nextShiftAt === null ? null : nextShiftAt - MIN_REST_BETWEEN_DAYS_MIN * MINUTE_MS,
    ],
  ] as const;
  return limits.flatMap(([code, at]) =>
    at !== null && at - now <= NOTICE_MS ? [{ code, at, passed: now > at }] : [],
  );
}
