import type { LocalDate, LocalTime } from '../../time/units';

/** One day's planned times. A time that is not after `start` falls on the next calendar date. */
export interface DayTimes {
  start: LocalTime;
  end: LocalTime;
  breakStart: LocalTime | null;
  breakEnd: LocalTime | null;
}

/** Work and rest days that repeat from a date, such as 12x36 (1 and 1) or 4x2. */
export interface Cycle {
  workDays: number;
  restDays: number;
  startsOn: LocalDate;
  /** On a holiday the cycle carries on as on any other day. */
  holidaysAreOrdinary: boolean;
}

/**
 * - `fixed`: the break's two marks are compared with the planned times;
 * - `flexible`: only its length is compared;
 * - `preassigned`: it is not punched.
 */
export const breakModes = ['fixed', 'flexible', 'preassigned'] as const;
export type BreakMode = (typeof breakModes)[number];

/** Everything about a shift that can change from a date on. */
export interface ShiftDefinition extends DayTimes {
  /** 0 is Sunday. Unused when there is a cycle. */
  weekDays: number[];
  /** Other times for some of `weekDays`, such as a short Saturday. */
  weekdayTimes: (DayTimes & { weekday: number })[];
  cycle: Cycle | null;
  breakMode: BreakMode;
  siteLat: number | null;
  siteLng: number | null;
  radiusM: number;
}
