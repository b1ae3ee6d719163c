import { chunk } from 'es-toolkit/array/chunk';
import { addDays, datesIn, mondayOf } from '../../time/calendar';
import type { DateRange, LocalDate } from '../../time/units';
import { weeklyLimitsOn } from '../hours/legal-limits';
import { shiftOn } from '../hours/plan/day-plan';
import { isDayOff, shiftDutyOn } from '../hours/plan/shift-times';
import type { Schedule } from '../hours/timesheet';

export const wholeWeeksOf = ({ from, to }: DateRange): DateRange => ({
  from: mondayOf(from),
  to: addDays(mondayOf(to), 6),
});

/** Monday to Sunday, with the days on either side of the range that complete them. */
export const weeksOf = (range: DateRange): LocalDate[][] => chunk(datesIn(wholeWeeksOf(range)), 7);

export const weekOf = (date: LocalDate) => datesIn(wholeWeeksOf({ from: date, to: date }));

export const mostWorkdaysIn = (week: readonly LocalDate[]): number =>
  7 - Math.max(...week.map((date) => weeklyLimitsOn(date).restDays));

export function isShiftWorkday(schedule: Schedule, date: LocalDate): boolean {
  const { shift } = shiftOn(schedule, date);
  return shift !== null && !isDayOff(shiftDutyOn(shift, date));
}

/** As many as the person's shift has in that week, or as the law allows if that is fewer. */
export const workdaysDueIn = (schedule: Schedule, week: readonly LocalDate[]): number =>
  Math.min(mostWorkdaysIn(week), week.filter((date) => isShiftWorkday(schedule, date)).length);
