import { EARLIEST_DATE } from '../../time/calendar';
import type { LocalDate, Minutes } from '../../time/units';
import type { Sex } from '../employees/person';
import { valueOn, type Version } from '../versions';

/** CLT art. 59. */
export const MAX_OVERTIME_MIN = 120;
/** CLT art. 59 §2: no day may be made up for later beyond this length. */
export const MAX_BANKED_DAY_MIN = 600;
/** CLT art. 66. */
export const MIN_REST_BETWEEN_DAYS_MIN = 660;
/** CLT art. 67: those 11 hours, and 24 more. */
export const MIN_WEEKLY_REST_MIN = 35 * 60;
/** The most that an agreement can allow, and so how far back Sundays are counted. */
export const MAX_SUNDAYS_IN_A_ROW = 6;
/** CLT art. 404. */
export const MIN_AGE_FOR_NIGHT_WORK = 18;
/** CLT art. 71. */
export const MAX_WORK_WITHOUT_MEAL_MIN = 360;
/** TST Tema 14. */
export const IGNORED_BREAK_SHORTFALL_MIN = 5;
export const MAX_WORKDAYS_IN_A_ROW = 6;

/** CLT art. 71, by the minutes worked, night hours converted. */
export function requiredBreakMin(countedMin: Minutes, mealMin: Minutes): Minutes {
  if (countedMin > MAX_WORK_WITHOUT_MEAL_MIN) return mealMin;
  return countedMin > 240 ? 15 : 0;
}

/** A woman has every second Sunday off (CLT art. 386). */
export const mostSundaysInARow = (sex: Sex | null, rules: { maxSundaysInARow: number }): number =>
  sex === 'female' ? 1 : rules.maxSundaysInARow;

interface WeeklyLimits {
  weekMin: Minutes;
  restDays: number;
}

/** Constitution art. 7, as Amendment 141 changed it. */
const weeklyLimits: Version<WeeklyLimits>[] = [
  { effectiveFrom: EARLIEST_DATE, value: { weekMin: 44 * 60, restDays: 1 } },
  { effectiveFrom: '2026-12-16', value: { weekMin: 42 * 60, restDays: 2 } },
  { effectiveFrom: '2027-12-16', value: { weekMin: 40 * 60, restDays: 2 } },
];

export const weeklyLimitsOn = (date: LocalDate): WeeklyLimits => valueOn(weeklyLimits, date);
