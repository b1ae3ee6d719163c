import { addDays } from '../../../time/calendar';
import type { LocalDate } from '../../../time/units';
import { termsOn } from '../../agreements/terms';
import type { Span } from '../spans';
import type { Schedule } from '../timesheet';
import { spansOf } from './shift-times';

const WHOLE_WORKDAY: Span = { start: -Infinity, end: Infinity };
const WHOLE_DATE = { start: '00:00', end: '00:00' };

/** All of a workday that starts on a holiday or, where midnight splits it, what falls on one. */
export function holidayTimeOf(schedule: Schedule, date: LocalDate): Span[] {
  const near = [addDays(date, -1), date, addDays(date, 1)].filter(
    (each) => each in schedule.holidays,
  );
  if (near.length === 0) return [];
  if (termsOn(schedule, date).rules.holidaySplitsAtMidnight) {
    return near.flatMap((holiday) => spansOf(WHOLE_DATE, holiday, schedule.zone));
  }
  return near.includes(date) ? [WHOLE_WORKDAY] : [];
}
