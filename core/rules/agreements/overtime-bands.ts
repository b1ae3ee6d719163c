import { weekdayOf } from '../../time/calendar';
import type { LocalDate, Minutes } from '../../time/units';

/** What a minute of overtime was worked on. A vacation counts as a rest day. */
export const overtimeDays = ['work', 'free', 'rest', 'holiday'] as const;
export type OvertimeDay = (typeof overtimeDays)[number];

export const isRestDayWork = (day: OvertimeDay): boolean => day === 'rest' || day === 'holiday';

/** A Sunday matches `sunday` as well as its own kind. */
export const bandDays = ['work', 'sunday', 'free', 'rest', 'holiday'] as const;
export type BandDay = (typeof bandDays)[number];

export const bandPeriods = ['day', 'month'] as const;
export const overtimeDestinations = ['bank', 'payroll'] as const;

/** One row of an overtime table. A minute takes the last row that matches it. */
export interface OvertimeBand {
  days: BandDay[];
  per: (typeof bandPeriods)[number];
  /** It starts once the workday, or the pay month, has this much overtime on `days`. */
  afterMin: Minutes;
  /** The premium over the ordinary hour. */
  percent: number;
  to: (typeof overtimeDestinations)[number];
  /** In place of the bank's own factor. */
  bankFactor?: number;
}

export const bandCovers = ({ days }: OvertimeBand, day: OvertimeDay, date: LocalDate): boolean =>
  days.includes(day) || (days.includes('sunday') && weekdayOf(date) === 0);

/** CLT art. 59 §1. */
export const ordinaryBand: OvertimeBand = {
  days: ['work', 'free'],
  per: 'day',
  afterMin: 0,
  percent: 50,
  to: 'bank',
};

/** Lei 605 art. 9. */
export const restDayBand: OvertimeBand = {
  ...ordinaryBand,
  days: ['rest', 'holiday'],
  percent: 100,
};

/** The rate of a working day's first minute of overtime. */
export const usualPercentOf = (bands: readonly OvertimeBand[]): number =>
  (
    bands.filter(({ days, afterMin }) => afterMin === 0 && days.includes('work')).at(-1) ??
    ordinaryBand
  ).percent;
