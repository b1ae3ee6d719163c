import { sumBy } from 'es-toolkit/math/sumBy';
import { addDays, datesIn, weekdayOf } from '../../time/calendar';
import type { LocalDate } from '../../time/units';
import { termsOn } from '../agreements/terms';
import * as law from '../hours/legal-limits';
import { countTime, nightRuleOf } from '../hours/night';
import { shiftOn } from '../hours/plan/day-plan';
import type { WarningCode } from '../hours/settled-day';
import { extentOf, minutesBetween, type Span } from '../hours/spans';
import type { Timesheet } from '../hours/timesheet';
import { standingPlan } from '../schedules/dated-plans';
import type { RosterMonth } from './roster';
import { mostWorkdaysIn, weeksOf, wholeWeeksOf } from './weeks';

/** The weights of the dates that a person works may add up to `most`. */
export interface Limit {
  code: Exclude<WarningCode, `${string}${'break' | 'overtime' | 'work' | 'night'}`>;
  terms: [date: LocalDate, weight: number][];
  most: number;
}

const atMost = (code: Limit['code'], most: number, dates: LocalDate[]): Limit => ({
  code,
  most,
  terms: dates.map((date) => [date, 1]),
});

const endingOn = (last: LocalDate, length: number, step = 1) =>
  Array.from({ length }, (_, index) => addDays(last, (index - length + 1) * step));

/** The strictest of the roster's own rule, the person's agreement and the law for women. */
export function sundayLimits(roster: RosterMonth, timesheet: Timesheet): Limit[] {
  const { from, to } = roster.range;
  return datesIn({ from, to: addDays(to, 7 * law.MAX_SUNDAYS_IN_A_ROW) })
    .filter((date) => weekdayOf(date) === 0)
    .map((sunday) => {
      const lawful = law.mostSundaysInARow(timesheet.sex, termsOn(timesheet, sunday).rules);
      const most = Math.min(lawful, roster.sundayOffEveryWeeks - 1);
      return atMost('sundays_in_a_row', most, endingOn(sunday, most + 1, 7));
    });
}

/** The time that the person would work on a date, were they to work on it. */
type SpansOn = (date: LocalDate) => Span[];

function restLimits(date: LocalDate, spansOn: SpansOn, mustWork: (date: LocalDate) => boolean) {
  const restSince = (days: number) => {
    const [before, own] = [addDays(date, -days), date].map((each) => extentOf(spansOn(each)));
    return before && own ? minutesBetween(before.end, own.start) : Infinity;
  };
  const limits: Limit[] = [];
  if (restSince(1) < law.MIN_REST_BETWEEN_DAYS_MIN) {
    limits.push(atMost('short_rest', 1, endingOn(date, 2)));
  }
  if (restSince(2) < law.MIN_WEEKLY_REST_MIN && !mustWork(addDays(date, -1))) {
    limits.push(atMost('short_weekly_rest', 1, endingOn(date, 2, 2)));
  }
  return limits;
}

/** None where every choice of workdays fits, or none does: only other times could mend that. */
function hoursLimit(timesheet: Timesheet, week: LocalDate[], spansOn: SpansOn): Limit[] {
  const terms = week.map((date): Limit['terms'][number] => {
    const { rules } = termsOn(timesheet, date);
    const night = nightRuleOf(rules, shiftOn(timesheet, date).shift, timesheet.zone);
    return [date, countTime(spansOn(date), night).countedMin];
  });
  const most = Math.min(...week.map((date) => law.weeklyLimitsOn(date).weekMin));
  const sorted = [...terms].sort((a, b) => a[1] - b[1]);
  const fits = (some: typeof terms) => sumBy(some, ([, minutes]) => minutes) <= most;
  const workdays = mostWorkdaysIn(week);
  const binds = fits(sorted.slice(0, workdays)) && !fits(sorted.slice(-workdays));
  return binds ? [{ code: 'long_week', terms, most }] : [];
}

/** The legal limits over one person's choice of workdays. */
export function limitsOf(
  roster: RosterMonth,
  timesheet: Timesheet,
  spansOn: SpansOn,
  mustWork: (date: LocalDate) => boolean,
): Limit[] {
  const run = law.MAX_WORKDAYS_IN_A_ROW;
  const dates = datesIn({ ...roster.range, to: addDays(wholeWeeksOf(roster.range).to, run) });
  // Extra work is paid for, so it takes no other day from its week.
  const weeks = weeksOf(roster.range).map((week) =>
    week.filter((date) => !(mustWork(date) && standingPlan(timesheet, date).extra)),
  );
  return [
    ...weeks.map((week) => atMost('few_rest_days', mostWorkdaysIn(week), week)),
    ...dates.map((date) => atMost('days_in_a_row', run, endingOn(date, run + 1))),
    ...sundayLimits(roster, timesheet),
    ...dates.flatMap((date) => restLimits(date, spansOn, mustWork)),
    ...weeks.flatMap((week) => hoursLimit(timesheet, week, spansOn)),
  ];
}

export const loadOf = ({ terms }: Pick<Limit, 'terms'>, works: (date: LocalDate) => boolean) =>
  sumBy(terms, ([date, weight]) => (works(date) ? weight : 0));

export const keepsTo = (limits: readonly Limit[], workdays: ReadonlySet<LocalDate>) =>
  limits.every((limit) => loadOf(limit, (date) => workdays.has(date)) <= limit.most);

/** Adds up to `count` of the dates, earliest first, as far as the limits allow. */
export function fillWithin(
  limits: readonly Limit[],
  workdays: Set<LocalDate>,
  dates: readonly LocalDate[],
  count = dates.length,
): number {
  let added = 0;
  for (const date of dates) {
    if (added === count) break;
    if (keepsTo(limits, workdays.add(date))) added++;
    else workdays.delete(date);
  }
  return added;
}

/** The limits over the open dates alone. One that is broken already is not broken further. */
export const narrowedTo = (
  limits: readonly Limit[],
  open: readonly LocalDate[],
  mustWork: (date: LocalDate) => boolean,
): Limit[] =>
  limits
    .map((limit) => ({
      code: limit.code,
      terms: limit.terms.filter(([date]) => open.includes(date)),
      most: Math.max(0, limit.most - loadOf(limit, mustWork)),
    }))
    .filter((limit) => loadOf(limit, () => true) > limit.most);
