import type { Minutes } from '../../../time/units';
import type { HourRules } from '../../agreements/parameters';
import {
  IGNORED_BREAK_SHORTFALL_MIN,
  MAX_WORKDAYS_IN_A_ROW,
  MIN_REST_BETWEEN_DAYS_MIN,
  requiredBreakMin,
} from '../legal-limits';
import type { SettledDay } from '../settled-day';
import { gapsIn, lengthOf, longestOf, minutesBetween } from '../spans';
import type { MeasuredDay } from './measure-day';
import { isTolerated } from './tolerance';

// `earlier` are the days just before, oldest first.

export const attended = (day: SettledDay): boolean => day.marks.length > 0;

export const followsSixWorkdays = (earlier: readonly SettledDay[]): boolean =>
  earlier.length >= MAX_WORKDAYS_IN_A_ROW && earlier.every(attended);

export const breakTakenOf = (
  { punchedSpans, workedSpans }: MeasuredDay,
  rules: HourRules,
): Minutes =>
  Math.max(longestOf(gapsIn(punchedSpans)), rules.pausesAddUp ? lengthOf(gapsIn(workedSpans)) : 0);

/** The part of the break that was not taken, which is owed as its own pay item. */
export function missingBreakOf(measured: MeasuredDay, countedMin: Minutes, rules: HourRules) {
  const missingMin =
    requiredBreakMin(countedMin, rules.minBreakMin) - breakTakenOf(measured, rules);
  return missingMin > IGNORED_BREAK_SHORTFALL_MIN ? missingMin : 0;
}

/** Infinite with no arrival, or no work in the two days before. */
export function restBefore(
  { marks }: Pick<SettledDay, 'marks'>,
  earlier: readonly SettledDay[],
): Minutes {
  const arrival = marks[0];
  const departure = earlier.at(-1)?.marks.at(-1) ?? earlier.at(-2)?.marks.at(-1);
  return arrival && departure ? minutesBetween(departure.at, arrival.at) : Infinity;
}

/** What is missing of the 11 hours. Minutes that tolerance set aside on both days are not work. */
export function restShortfallOf(
  day: Pick<SettledDay, 'marks' | 'explanation'>,
  earlier: readonly SettledDay[],
): Minutes {
  const missingMin = MIN_REST_BETWEEN_DAYS_MIN - restBefore(day, earlier);
  if (missingMin <= 0) return 0;
  const asPlanned = [day, ...earlier.slice(-1)].every(({ explanation }) =>
    isTolerated(explanation.verdict),
  );
  return asPlanned && missingMin <= day.explanation.dailyToleranceMin ? 0 : missingMin;
}
