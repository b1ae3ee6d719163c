import { addDays } from '../../../time/calendar';
import type { DateRange } from '../../../time/units';

/**
 * How many calendar dates from its own a workday's punches can lie. An arrival just before midnight
 * can be for tomorrow's shift, and a 24 h shift that starts late reaches the second date after.
 */
export const WORKDAY_REACH = { before: 1, after: 2 } as const;

/** The calendar dates that can hold a punch of these workdays. */
export const datesReachedBy = ({ from, to }: DateRange): DateRange => ({
  from: addDays(from, -WORKDAY_REACH.before),
  to: addDays(to, WORKDAY_REACH.after),
});

/** The workdays that a punch on these calendar dates can belong to. */
export const workdaysReaching = ({ from, to }: DateRange): DateRange => ({
  from: addDays(from, -WORKDAY_REACH.after),
  to: addDays(to, WORKDAY_REACH.before),
});
