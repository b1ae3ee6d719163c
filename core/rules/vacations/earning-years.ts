import { addDays, addMonthsToDate, daysBetween, isWithin, laterOf } from '../../time/calendar';
import type { DateRange, LocalDate } from '../../time/units';

const FULL_YEAR_DAYS = 30;

export interface Booking extends DateRange {
  /** Days paid in cash with it, in place of being taken. */
  soldDays: number;
}

/** What a person's vacation rights follow from. */
export interface VacationRecord {
  hiredOn: LocalDate;
  /** What they took before this date is not known, unless `opening` says. */
  registeredOn: LocalDate;
  /** The days of completed years that they still had to take on a date. */
  opening: { date: LocalDate; days: number } | null;
  bookings: Booking[];
  /** Whole days that were deducted from pay as unexcused. */
  absences: LocalDate[];
}

/** Twelve months of work, and the vacation that they earn. */
export interface EarningYear extends DateRange {
  /** Days taken after this date are paid double. */
  deadline: LocalDate;
  absences: number;
  earnedDays: number;
  /** Before the opening figure. Null for a year that ended before the person was registered. */
  takenBefore: number | null;
  /** The part of each booking that it pays for. */
  parts: (DateRange & { booking: Booking })[];
  soldDays: number;
  daysLeft: number;
}

export const dayCountOf = ({ from, to }: DateRange): number =>
  Math.max(0, daysBetween(from, to) + 1);

/** CLT art. 130. */
const DAYS_BY_ABSENCES = [
  { upTo: 5, days: FULL_YEAR_DAYS },
  { upTo: 14, days: 24 },
  { upTo: 23, days: 18 },
  { upTo: 32, days: 12 },
];

const anniversary = (hiredOn: LocalDate, years: number) => addMonthsToDate(hiredOn, 12 * years);

function yearsCompletedBy(hiredOn: LocalDate, date: LocalDate): number {
  const years = Number(date.slice(0, 4)) - Number(hiredOn.slice(0, 4));
  return Math.max(0, anniversary(hiredOn, years) <= date ? years : years - 1);
}

export const mostDaysEarnedBy = (hiredOn: LocalDate, date: LocalDate): number =>
  FULL_YEAR_DAYS * yearsCompletedBy(hiredOn, date);

/** Nobody hired after this is past their first deadline on a date. The extra day is for 29 February. */
export const lastHireOverdueOn = (date: LocalDate) => addDays(anniversary(date, -2), 1);

function yearOf(hiredOn: LocalDate, index: number, absentOn: LocalDate[] = []): EarningYear {
  const [from, to] = [anniversary(hiredOn, index), addDays(anniversary(hiredOn, index + 1), -1)];
  const absences = absentOn.filter((date) => isWithin(date, { from, to })).length;
  const earnedDays = DAYS_BY_ABSENCES.find(({ upTo }) => absences <= upTo)?.days ?? 0;
  return {
    from,
    to,
    deadline: addDays(anniversary(hiredOn, index + 2), -1),
    absences,
    earnedDays,
    takenBefore: 0,
    parts: [],
    soldDays: 0,
    daysLeft: earnedDays,
  };
}

/**
 * An opening figure fills the latest completed years. Without one, older years count as taken, and
 * the latest as unknown: it can pay for a vacation, but is never shown as owed.
 */
function yearsBroughtIn({ hiredOn, opening }: VacationRecord, completed: number): EarningYear[] {
  if (!opening)
    return completed > 0 ? [{ ...yearOf(hiredOn, completed - 1), takenBefore: null }] : [];
  const count = Math.min(completed, Math.ceil(opening.days / FULL_YEAR_DAYS));
  return Array.from({ length: count }, (_, back) => {
    const daysLeft = Math.min(FULL_YEAR_DAYS, opening.days - back * FULL_YEAR_DAYS);
    return {
      ...yearOf(hiredOn, completed - 1 - back),
      takenBefore: FULL_YEAR_DAYS - daysLeft,
      daysLeft,
    };
  }).reverse();
}

/** In order, up to the one under way or the last that a booking needs. Bookings use the oldest first. */
export function earningYearsOf(record: VacationRecord, today: LocalDate): EarningYear[] {
  const { hiredOn, opening, absences } = record;
  let index = yearsCompletedBy(hiredOn, opening?.date ?? record.registeredOn);
  const countedFrom = opening?.date ?? anniversary(hiredOn, index);
  const years = yearsBroughtIn(record, index);
  const addYear = () => {
    const year = yearOf(hiredOn, index++, absences);
    years.push(year);
    return year;
  };
  const payingOn = (date: LocalDate): EarningYear => {
    const canPay = (year: EarningYear) =>
      year.daysLeft > 0 && (year.takenBefore !== null || date <= year.deadline);
    let year = years.find(canPay) ?? addYear();
    while (!canPay(year)) year = addYear();
    return year;
  };

  for (const booking of [...record.bookings].sort((a, b) => daysBetween(b.from, a.from))) {
    let toSell = booking.from < countedFrom ? 0 : booking.soldDays;
    let from = laterOf(booking.from, countedFrom);
    while (toSell > 0 || from <= booking.to) {
      const year = payingOn(booking.from);
      const sold = Math.min(toSell, year.daysLeft);
      const taken = Math.min(dayCountOf({ from, to: booking.to }), year.daysLeft - sold);
      if (taken > 0) year.parts.push({ from, to: addDays(from, taken - 1), booking });
      year.soldDays += sold;
      year.daysLeft -= sold + taken;
      toSell -= sold;
      from = addDays(from, taken);
    }
  }
  const underWay = yearsCompletedBy(hiredOn, today);
  while (index <= underWay) addYear();
  return years;
}

/** Of a part's days from `since` on, those that fall after the year's deadline. */
export const lateDaysOf = ({ deadline }: EarningYear, part: DateRange, since = part.from) =>
  dayCountOf({ from: [part.from, since, addDays(deadline, 1)].reduce(laterOf), to: part.to });
