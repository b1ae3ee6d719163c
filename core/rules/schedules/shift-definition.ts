import type { LocalDate, LocalTime, Minutes } from '../../time/units';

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

/** Days off that differ from week to week, and then repeat. */
export interface Rotation {
  /** Any date of the first week, which runs from Monday to Sunday. */
  startsOn: LocalDate;
  /** For each week, those of the shift's weekdays that are not worked. */
  daysOff: number[][];
}

/**
 * - `fixed`: the break's two marks are compared with the planned times;
 * - `flexible`: only its length is compared;
 * - `preassigned`: it is not punched.
 */
export const breakModes = ['fixed', 'flexible', 'preassigned'] as const;
export type BreakMode = (typeof breakModes)[number];

/** Everything about a shift that can change from a date on. */
export interface ShiftDefinition extends Record<keyof DayTimes, LocalTime | null> {
  /** What each working day expects of an hours-only shift, whose times are all null. */
  dailyMin: Minutes | null;
  /** 0 is Sunday. Unused when there is a cycle. */
  weekDays: number[];
  /** Other times for some of `weekDays`, such as a short Saturday. */
  weekdayTimes: (DayTimes & { weekday: number })[];
  cycle: Cycle | null;
  rotation?: Rotation | null;
  breakMode: BreakMode;
  siteIds: string[];
  /** The last one given, which a shift with no site keeps for when it gets coordinates. */
  radiusM: number;
}

/** What a date asks for: fixed times, or hours only. With neither, it is a day off. */
export interface DayDuty {
  times: DayTimes | null;
  dailyMin?: Minutes | null;
}

/** One person's plan for one date, in place of the shift's. */
export interface DatedPlan extends DayDuty {
  /** The duty stands on a holiday: a no-show is an absence, and the work keeps the holiday's rate. */
  worksHoliday?: boolean;
  /** An end that is not after the start falls on the next calendar date. */
  onCall?: Pick<DayTimes, 'start' | 'end'> | null;
  /** Work agreed for a day off. The day stays one, so all of that work earns its rate. */
  extra?: DayDuty | null;
}
