import { sumBy } from 'es-toolkit/math/sumBy';
import { weekdayOf } from '../../../time/calendar';
import type { Minutes } from '../../../time/units';
import {
  IGNORED_BREAK_SHORTFALL_MIN,
  MAX_BANKED_DAY_MIN,
  MAX_OVERTIME_MIN,
  MAX_WORKDAYS_IN_A_ROW,
  MIN_REST_BETWEEN_DAYS_MIN,
  requiredBreakMin,
  weeklyLimitsOn,
} from '../legal-limits';
import type { DayPlan } from '../plan/day-plan';
import { plannedWeekMinOf } from '../plan/shift-load';
import type { SettledDay, Warning, WarningCode } from '../settled-day';
import { gapsIn, lengthOf, minutesBetween, type Span } from '../spans';
import { workedSpansOf } from './marks';

/** How many earlier days a day's warnings look at. */
export const LOOKBACK_DAYS = MAX_WORKDAYS_IN_A_ROW;

const above = (code: WarningCode, actual: number, limit: number): Warning | null =>
  actual > limit ? { code, actual, limit } : null;

const below = (code: WarningCode, actual: number, limit: number): Warning | null =>
  actual < limit ? { code, actual, limit } : null;

const attended = (day: SettledDay) => day.marks.length > 0;

/** The part of the legal break that was not taken, which is owed as its own pay item. */
export function missingBreakOf(worked: readonly Span[], clockMin: Minutes): Minutes {
  const missingMin = requiredBreakMin(clockMin) - lengthOf(gapsIn(worked));
  return missingMin > IGNORED_BREAK_SHORTFALL_MIN ? missingMin : 0;
}

/** With nothing planned, the limit is that of any day: eight hours and two more. */
const overtime = (day: SettledDay) =>
  above('overtime', day.balanceMin, day.kind === 'work' ? MAX_OVERTIME_MIN : MAX_BANKED_DAY_MIN);

function shortBreak({ marks, missingBreakMin }: SettledDay) {
  if (missingBreakMin === 0) return null;
  const takenMin = lengthOf(gapsIn(workedSpansOf(marks)));
  return below('short_break', takenMin, takenMin + missingBreakMin);
}

function shortRest({ marks: [arrival] }: SettledDay, earlier: readonly SettledDay[]) {
  const departure = earlier.at(-1)?.marks.at(-1) ?? earlier.at(-2)?.marks.at(-1);
  if (!arrival || !departure) return null;
  return below('short_rest', minutesBetween(departure.at, arrival.at), MIN_REST_BETWEEN_DAYS_MIN);
}

function fewRestDays(day: SettledDay, earlier: readonly SettledDay[], week: readonly SettledDay[]) {
  if (!attended(day)) return null;
  if (earlier.length >= MAX_WORKDAYS_IN_A_ROW && earlier.every(attended)) {
    return above('days_in_a_row', earlier.length + 1, MAX_WORKDAYS_IN_A_ROW);
  }
  const restDaysLeft = 6 - week.filter(attended).length;
  return below('few_rest_days', restDaysLeft, weeklyLimitsOn(day.date).restDays);
}

/** Raised on the day that takes the week past the limit; for a cycle's average, on its first. */
function longWeek(day: SettledDay, { shift }: DayPlan, week: readonly SettledDay[]) {
  if (day.plannedMin === 0) return null;
  const soFarMin = sumBy(week, ({ plannedMin }) => plannedMin);
  if (shift?.cycle && soFarMin > 0) return null;
  const weekMin = shift?.cycle ? plannedWeekMinOf(shift) : soFarMin + day.plannedMin;
  return above('long_week', weekMin, weeklyLimitsOn(day.date).weekMin);
}

/** `earlier` are the days just before, oldest first. Weeks run from Monday to Sunday. */
export function warningsOf(
  day: SettledDay,
  plan: DayPlan,
  earlier: readonly SettledDay[],
): Warning[] {
  const daysSinceMonday = (weekdayOf(day.date) + 6) % 7;
  const week = earlier.slice(Math.max(0, earlier.length - daysSinceMonday));
  return [
    overtime(day),
    shortBreak(day),
    shortRest(day, earlier),
    fewRestDays(day, earlier, week),
    longWeek(day, plan, week),
  ].filter((warning) => warning !== null);
}
