import { payPeriodOn, type PayCalendar } from '../../time/pay-period';
import type { LocalDate, Minutes } from '../../time/units';
import type { AgreementRules } from '../agreements/parameters';
import type { RuleBook } from '../agreements/terms';
import type { OvertimePart } from './settled-day';

/** What one day adds to the month's overtime and to the bank. */
export interface DayTally {
  date: LocalDate;
  bankMin: Minutes;
  overtime: Pick<OvertimePart, 'day' | 'minutes'>[];
}

/** What monthly bands and the bank's cap need to know of the days that are not being settled. */
export interface CarriedTotals {
  /** The first date to be settled. */
  from: LocalDate;
  calendar: PayCalendar;
  /** The balance before any of `days` and `entries`. */
  bankMin: Minutes;
  /** In date order: the days of the pay month before `from`, and closed days after it. */
  days: DayTally[];
  entries: { date: LocalDate; minutes: Minutes }[];
}

/** Where things stand as a day begins. */
export interface RunningTotals {
  bankMin: Minutes;
  /** The earlier days of its pay month. */
  month: readonly DayTally[];
}

export const nothingCarried = (from: LocalDate): CarriedTotals => ({
  from,
  calendar: { closingDay: null, closed: {} },
  bankMin: 0,
  days: [],
  entries: [],
});

const looksBack = ({ bankCapMin, overtime = [] }: AgreementRules) =>
  bankCapMin != null || overtime.some(({ per }) => per === 'month');

export const needsRunningTotals = ({ parameters, agreementIds, agreements }: RuleBook): boolean =>
  [parameters, ...agreementIds.map(({ value }) => (value === null ? [] : agreements[value]))].some(
    (versions) => versions?.some(({ value }) => looksBack(value)),
  );

/** Keeps count while days are settled in date order. A carried day stands in place of a settled one. */
export function runningTotalsFrom({ from, calendar, days, entries, bankMin }: CarriedTotals) {
  const tallies = [...days];
  const carriedDates = new Set(days.map(({ date }) => date));
  let period = { from: '', to: '' };
  return {
    before(date: LocalDate): RunningTotals {
      if (date > period.to) period = payPeriodOn(date, calendar);
      const totals = { bankMin, month: [] as DayTally[] };
      for (const day of tallies) {
        if (day.date >= date) continue;
        totals.bankMin += day.bankMin;
        if (day.date >= period.from) totals.month.push(day);
      }
      // A payout makes room only from the next day on, so that posting it leaves its own day alone.
      for (const entry of entries) {
        if (entry.minutes > 0 ? entry.date <= date : entry.date < date)
          totals.bankMin += entry.minutes;
      }
      return totals;
    },
    add(day: DayTally) {
      const counts = day.bankMin !== 0 || day.overtime.length > 0;
      if (counts && day.date >= from && !carriedDates.has(day.date)) tallies.push(day);
    },
  };
}
