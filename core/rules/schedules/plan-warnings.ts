import { addDays, datesIn, weekdayOf } from '../../time/calendar';
import { timeOfMinute } from '../../time/minutes';
import type { DateRange, LocalDate, Zone } from '../../time/units';
import { termsOn } from '../agreements/terms';
import { settleDay } from '../hours/day/settle-day';
import { LOOKBACK_DAYS } from '../hours/day/warnings';
import { MAX_SUNDAYS_IN_A_ROW } from '../hours/legal-limits';
import { spansOf } from '../hours/plan/shift-times';
import type { SettledDay, Warning, WarningCode } from '../hours/settled-day';
import { edgesOf, type Span } from '../hours/spans';
import type { Timesheet } from '../hours/timesheet';
import { isEmployedOn, planOf, plannedWorkOn } from './dated-plans';
import type { DayDuty } from './shift-definition';

/** How far one date's plan can bear on another's warnings: a run of Sundays is the longest. */
export const PLAN_REACH_DAYS = 7 * (MAX_SUNDAYS_IN_A_ROW + 1);

const HOURS_ONLY_START_MIN = 8 * 60;

/** An hours-only day is taken to start at 08:00. */
export function dutySpans(duty: DayDuty | null, date: LocalDate, zone: Zone): Span[] {
  if (duty?.times) return spansOf(duty.times, date, zone);
  if (!duty?.dailyMin) return [];
  const end = timeOfMinute(HOURS_ONLY_START_MIN + duty.dailyMin);
  return spansOf({ start: timeOfMinute(HOURS_ONLY_START_MIN), end }, date, zone);
}

function sundaysUpTo(timesheet: Timesheet, sunday: LocalDate) {
  let count = 0;
  while (count <= MAX_SUNDAYS_IN_A_ROW && plannedWorkOn(timesheet, addDays(sunday, -7 * count))) {
    count++;
  }
  return count;
}

/** The days as the engine would settle them, were each worked exactly as it is planned. */
export function daysAsPlanned(timesheet: Timesheet, range: DateRange): SettledDay[] {
  const { zone, absences } = timesheet;
  const days: SettledDay[] = [];
  for (const date of datesIn({ ...range, from: addDays(range.from, -LOOKBACK_DAYS) })) {
    const marks = edgesOf(dutySpans(plannedWorkOn(timesheet, date), date, zone));
    const input = {
      zone,
      plan: planOf(timesheet, date),
      punches: marks.map((at) => ({ id: '', at })),
      absences,
      terms: termsOn(timesheet, date),
      person: timesheet,
      sundaysInARow: weekdayOf(date) === 0 ? sundaysUpTo(timesheet, date) : 0,
      workedNearby: [],
    };
    days.push(settleDay(input, Infinity, days.slice(-LOOKBACK_DAYS)));
  }
  return days.filter(({ date }) => date >= range.from && isEmployedOn(timesheet, date));
}

/** The others are about the break, which a plan does not always place. */
const planCodes: WarningCode[] = [
  'short_rest',
  'short_weekly_rest',
  'few_rest_days',
  'days_in_a_row',
  'sundays_in_a_row',
  'long_week',
  'minor_at_night',
  'barred_overtime',
];

export type DatedWarning = Warning & { date: LocalDate };

export const planWarnings = (timesheet: Timesheet, range: DateRange): DatedWarning[] =>
  daysAsPlanned(timesheet, range).flatMap(({ date, warnings }) =>
    warnings.filter(({ code }) => planCodes.includes(code)).map((each) => ({ ...each, date })),
  );

/** The limits that a change to the plans of `range` breaks, and that held before it. */
export function addedWarnings(before: Timesheet, after: Timesheet, range: DateRange) {
  const reached = { from: range.from, to: addDays(range.to, PLAN_REACH_DAYS) };
  const keyOf = ({ date, code, actual }: DatedWarning) => `${date} ${code} ${actual}`;
  const known = new Set(planWarnings(before, reached).map(keyOf));
  return planWarnings(after, reached).filter((warning) => !known.has(keyOf(warning)));
}
