import { sumBy } from 'es-toolkit/math/sumBy';
import { addDays, addMonthsToDate, daysSinceMonday } from '../../../time/calendar';
import type { LocalDate } from '../../../time/units';
import {
  MAX_BANKED_DAY_MIN,
  MAX_OVERTIME_MIN,
  MAX_WORK_WITHOUT_MEAL_MIN,
  MAX_WORKDAYS_IN_A_ROW,
  MIN_AGE_FOR_NIGHT_WORK,
  MIN_REST_BETWEEN_DAYS_MIN,
  MIN_WEEKLY_REST_MIN,
  mostSundaysInARow,
  weeklyLimitsOn,
} from '../legal-limits';
import { plannedWeekMinOf } from '../plan/shift-load';
import type { SettledDay, Warning, WarningCode } from '../settled-day';
import { distanceTo, gapsIn, lengthOf, longestOf, within, without, type Span } from '../spans';
import type { DayInput, MeasuredDay } from './measure-day';
import { attended, breakTakenOf, followsSixWorkdays, restBefore, restShortfallOf } from './rests';

/** How many earlier days a day looks at. */
export const LOOKBACK_DAYS = MAX_WORKDAYS_IN_A_ROW;

interface Facts {
  day: SettledDay;
  input: DayInput;
  measured: MeasuredDay;
  /** The days just before, oldest first. */
  earlier: readonly SettledDay[];
}

type Check = (facts: Facts) => Warning | null;

const above = (code: WarningCode, actual: number, limit: number): Warning | null =>
  actual > limit ? { code, actual, limit } : null;

const below = (code: WarningCode, actual: number, limit: number): Warning | null =>
  actual < limit ? { code, actual, limit } : null;

const weekSoFar = ({ day, earlier }: Facts) =>
  earlier.slice(Math.max(0, earlier.length - daysSinceMonday(day.date)));

/** Minutes that tolerance set aside break no limit. */
const asJudged = (spans: readonly Span[], { day, measured }: Facts) =>
  day.explanation.verdict === 'within' ? within(spans, measured.due) : spans;

/** With nothing planned, the limit is that of any day: eight hours and two more. */
const overtime: Check = ({ day, measured }) =>
  day.kind === 'work'
    ? above('overtime', day.balanceMin - measured.holidayWorkMin, MAX_OVERTIME_MIN)
    : above('overtime', day.balanceMin, MAX_BANKED_DAY_MIN);

const barredOvertime: Check = ({ day, input }) =>
  input.terms.regime === 'standard' ? null : above('barred_overtime', day.overtimeMin, 0);

const shortBreak: Check = ({ day, input, measured }) => {
  if (day.missingBreakMin === 0) return null;
  const takenMin = breakTakenOf(measured, input.terms.rules);
  return below('short_break', takenMin, takenMin + day.missingBreakMin);
};

/** Neither approved leave nor the wait for a call-out is a break. */
const longBreak: Check = ({ day, input: { plan, terms }, measured }) => {
  const { maxBreakMin } = terms.rules;
  const pauses = gapsIn(measured.workedSpans);
  if (day.incomplete || longestOf(pauses) <= maxBreakMin) return null;
  const breaks = pauses.filter(({ end }) => plan.onCall.every((span) => distanceTo(span, end) > 0));
  const leave = without(plan.spans, measured.due);
  return above('long_break', longestOf(without(breaks, leave)), maxBreakMin);
};

const unbrokenWork: Check = (facts) => {
  const worked = facts.measured.punchedSpans;
  if (facts.day.incomplete || longestOf(worked) <= MAX_WORK_WITHOUT_MEAL_MIN) return null;
  const { verdict } = facts.day.explanation;
  const mostMin = verdict === 'total_within' ? facts.measured.dueMin : Infinity;
  const longestMin = Math.min(mostMin, longestOf(asJudged(worked, facts)));
  return above('unbroken_work', longestMin, MAX_WORK_WITHOUT_MEAL_MIN);
};

const shortRest: Check = ({ day, earlier }) =>
  restShortfallOf(day, earlier) > 0
    ? below('short_rest', restBefore(day, earlier), MIN_REST_BETWEEN_DAYS_MIN)
    : null;

const shortWeeklyRest: Check = ({ day, earlier }) => {
  const eve = earlier.at(-1);
  return eve?.kind === 'rest' && !attended(eve)
    ? below('short_weekly_rest', restBefore(day, earlier), MIN_WEEKLY_REST_MIN)
    : null;
};

const fewRestDays: Check = (facts) => {
  const { day, earlier } = facts;
  if (!attended(day)) return null;
  if (followsSixWorkdays(earlier)) {
    return above('days_in_a_row', earlier.length + 1, MAX_WORKDAYS_IN_A_ROW);
  }
  const restDaysLeft = 6 - weekSoFar(facts).filter(attended).length;
  return below('few_rest_days', restDaysLeft, weeklyLimitsOn(day.date).restDays);
};

const sundaysInARow: Check = ({ input }) => {
  const limit = mostSundaysInARow(input.person.sex, input.terms.rules);
  // The count stops at the first one too many, so it does not depend on how much history is in view.
  return above('sundays_in_a_row', Math.min(input.sundaysInARow, limit + 1), limit);
};

/** Counting days decides for nearly everyone, and is far quicker than finding the birthday. */
const isOfAge = (birthDate: LocalDate, date: LocalDate) =>
  birthDate < addDays(date, -MIN_AGE_FOR_NIGHT_WORK * 366) ||
  date >= addMonthsToDate(birthDate, MIN_AGE_FOR_NIGHT_WORK * 12);

const minorAtNight: Check = (facts) => {
  const { day, input, measured } = facts;
  const { birthDate } = input.person;
  if (day.nightMin === 0 || birthDate === null || isOfAge(birthDate, day.date)) return null;
  return above('minor_at_night', lengthOf(asJudged(measured.worked.night, facts)), 0);
};

/** Raised on the day that takes the week past the limit; for a cycle's average, on its first. */
const longWeek: Check = (facts) => {
  const { day, input } = facts;
  const { shift } = input.plan;
  if (day.plannedMin === 0) return null;
  const soFarMin = sumBy(weekSoFar(facts), ({ plannedMin }) => plannedMin);
  if (shift?.cycle && soFarMin > 0) return null;
  const weekMin = shift?.cycle
    ? plannedWeekMinOf(shift, input.terms.rules)
    : soFarMin + day.plannedMin;
  return above('long_week', weekMin, weeklyLimitsOn(day.date).weekMin);
};

const checks = [
  overtime,
  barredOvertime,
  shortBreak,
  longBreak,
  unbrokenWork,
  shortRest,
  shortWeeklyRest,
  fewRestDays,
  sundaysInARow,
  minorAtNight,
  longWeek,
];

export function warningsOf(facts: Facts): Warning[] {
  const warnings: Warning[] = [];
  for (const check of checks) {
    const warning = check(facts);
    if (warning) warnings.push(warning);
  }
  return warnings;
}
