import { addDays, addMonths, calendarMonth, earlierOf, monthOf } from './calendar';
import type { DateRange, LocalDate, Month } from './units';

export interface PayCalendar {
  /** The last day of each period, or null for calendar months. */
  closingDay: number | null;
  /** Months closed under another closing day. They keep their dates, even when reopened. */
  closed: Readonly<Record<string, DateRange>>;
}

function lastDayOf(month: Month, { closingDay, closed }: PayCalendar): LocalDate {
  const own = closed[month];
  if (own) return own.to;
  const next = closed[addMonths(month, 1)];
  if (next) return addDays(next.from, -1);
  const { to } = calendarMonth(month);
  if (closingDay === null) return to;
  return earlierOf(`${month}-${String(closingDay).padStart(2, '0')}`, to);
}

/** Each period starts where the one before it ends, so every date is in exactly one. */
export const payPeriod = (month: Month, calendar: PayCalendar): DateRange => ({
  from: addDays(lastDayOf(addMonths(month, -1), calendar), 1),
  to: lastDayOf(month, calendar),
});

export function payMonthOf(date: LocalDate, calendar: PayCalendar): Month {
  const month = monthOf(date);
  return date > lastDayOf(month, calendar) ? addMonths(month, 1) : month;
}

export const payPeriodOn = (date: LocalDate, calendar: PayCalendar): DateRange =>
  payPeriod(payMonthOf(date, calendar), calendar);

/** The whole periods that hold a range's first date, its last, and those between. */
export function payPeriodsIn({ from, to }: DateRange, calendar: PayCalendar) {
  const lastMonth = payMonthOf(to, calendar);
  const periods: (DateRange & { month: Month })[] = [];
  for (let month = payMonthOf(from, calendar); month <= lastMonth; month = addMonths(month, 1)) {
    periods.push({ month, ...payPeriod(month, calendar) });
  }
  return periods;
}
