import type { LocalDate, LocalTime, Minutes } from '../../time/units';
import { ordinaryBand, restDayBand, type OvertimeBand } from './overtime-bands';

/** How much of the night must be worked for the hours after it to count as night too. */
export const nightExtensions = ['never', 'mostly', 'whole'] as const;

/** Which unexcused time, once deducted from pay, also costs the week's paid rest. */
export const restLosses = ['nothing', 'absence', 'absence_or_lateness'] as const;

export interface HourRules {
  toleranceMin: Minutes;
  dailyToleranceMin: Minutes;
  overtime: OvertimeBand[];

  nightStart: LocalTime;
  nightEnd: LocalTime;
  /** Each 52 min 30 s of night count as an hour. */
  nightReduced: boolean;
  nightRunsOn: (typeof nightExtensions)[number];

  bankEnabled: boolean;
  /** How long a credit lasts, or the length of a cycle. */
  bankExpiryMonths: number;
  /** A rolling term in days, in place of the months. */
  bankExpiryDays: number | null;
  /** The first date of any one cycle, whose credits all expire when it ends. Null is a rolling term. */
  bankCycleStart: LocalDate | null;
  /** The minutes of credit that one minute of overtime earns. */
  bankFactor: number;
  /** Overtime that would take the balance past this is paid. */
  bankCapMin: Minutes | null;
  bankTakesAbsences: boolean;
  bankTakesLateness: boolean;

  /** Of a day of over six hours. */
  minBreakMin: Minutes;
  maxBreakMin: Minutes;
  /** The break taken is the sum of the pauses, and not the longest of them. */
  pausesAddUp: boolean;
  /** A pause up to this long counts as work. */
  paidPauseMin: Minutes;

  /** A holiday is its calendar date, and not the workday that starts on it. */
  holidaySplitsAtMidnight: boolean;
  restLostBy: (typeof restLosses)[number];
  maxSundaysInARow: number;
}

/** What it leaves out follows the company's parameters. */
export type AgreementRules = Partial<WorkParameters>;

/** The company's settings that can change from a date on. They are its default agreement. */
export interface WorkParameters extends HourRules {
  geofenceRequired: boolean;
  photoRequired: boolean;
}

/** CLT arts. 58, 59, 71 and 73, and Lei 605. */
export const legalRules: HourRules = {
  toleranceMin: 5,
  dailyToleranceMin: 10,
  overtime: [ordinaryBand, restDayBand],
  nightStart: '22:00',
  nightEnd: '05:00',
  nightReduced: true,
  nightRunsOn: 'mostly',
  bankEnabled: true,
  bankExpiryMonths: 6,
  bankExpiryDays: null,
  bankCycleStart: null,
  bankFactor: 1,
  bankCapMin: null,
  bankTakesAbsences: true,
  bankTakesLateness: true,
  minBreakMin: 60,
  maxBreakMin: 120,
  pausesAddUp: false,
  paidPauseMin: 0,
  holidaySplitsAtMidnight: false,
  restLostBy: 'absence_or_lateness',
  maxSundaysInARow: 3,
};

export const defaultParameters: WorkParameters = {
  ...legalRules,
  geofenceRequired: false,
  photoRequired: true,
};
