import { addMonths as addCalendarMonths } from 'date-fns/addMonths';
import { DAY_MS, type DateRange, type LocalDate, type Month } from './units';

/** Before and after every date that the API accepts. */
export const EARLIEST_DATE: LocalDate = '1900-01-01';
export const LATEST_DATE: LocalDate = '2999-12-31';

// Remembered, because settling a month asks for the same few dates once per punch.
const datesByDayNumber = new Map<number, LocalDate>();
const dayNumbersByDate = new Map<LocalDate, number>();

/** Days since 1970-01-01. Counting in UTC keeps the machine's own zone out of every result. */
export const dayNumberOf = (date: LocalDate): number =>
  dayNumbersByDate.get(date) ?? Date.parse(date) / DAY_MS;

export function dateOfDayNumber(dayNumber: number): LocalDate {
  let date = datesByDayNumber.get(dayNumber);
  if (date === undefined) {
    date = new Date(dayNumber * DAY_MS).toISOString().slice(0, 10);
    datesByDayNumber.set(dayNumber, date);
    dayNumbersByDate.set(date, dayNumberOf(date));
  }
  return date;
}

export const addDays = (date: LocalDate, days: number): LocalDate =>
  dateOfDayNumber(dayNumberOf(date) + days);

export const daysBetween = (from: LocalDate, to: LocalDate): number =>
  dayNumberOf(to) - dayNumberOf(from);

const FIRST_SUNDAY = 3;

/** 0 is Sunday. */
export const weekdayOf = (date: LocalDate): number =>
  (((dayNumberOf(date) - FIRST_SUNDAY) % 7) + 7) % 7;

/** Weeks run from Monday to Sunday. */
export const daysSinceMonday = (date: LocalDate): number => (weekdayOf(date) + 6) % 7;

export const mondayOf = (date: LocalDate): LocalDate => addDays(date, -daysSinceMonday(date));

export function datesIn({ from, to }: DateRange): LocalDate[] {
  const dates: LocalDate[] = [];
  const last = dayNumberOf(to);
  for (let day = dayNumberOf(from); day <= last; day++) dates.push(dateOfDayNumber(day));
  return dates;
}

export const isWithin = (date: LocalDate, { from, to }: DateRange): boolean =>
  date >= from && date <= to;

export const earlierOf = (a: LocalDate, b: LocalDate): LocalDate => (a < b ? a : b);

export const laterOf = (a: LocalDate, b: LocalDate): LocalDate => (a > b ? a : b);

/** A day that the target month lacks becomes its last: 31 August + 6 is 28 February. */
export function addMonthsToDate(date: LocalDate, months: number): LocalDate {
  const moved = addCalendarMonths(`${date}T12:00`, months);
  return dateOfDayNumber(Date.UTC(moved.getFullYear(), moved.getMonth(), moved.getDate()) / DAY_MS);
}

export const monthOf = (date: LocalDate): Month => date.slice(0, 7);

export const addMonths = (month: Month, months: number): Month =>
  monthOf(addMonthsToDate(`${month}-01`, months));

export const calendarMonth = (month: Month): DateRange => ({
  from: `${month}-01`,
  to: addDays(`${addMonths(month, 1)}-01`, -1),
});

/** `01/03/2027`, as Brazil writes dates. */
export const dayFirst = (date: LocalDate): string => date.split('-').reverse().join('/');

/** `01/03`. */
export const dayAndMonth = (date: LocalDate): string => dayFirst(date).slice(0, 5);

/** Both ends, or the one date when they are the same. */
export const rangeText = ({ from, to }: DateRange, write = dayFirst): string =>
  from === to ? write(from) : `${write(from)} – ${write(to)}`;
