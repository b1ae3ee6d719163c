import type { Instant, LocalDate, LocalTime, Minutes } from '../../time/units';
import type { OvertimeClass } from './bank/movements';
import type { ReasonCode, ReasonEffect } from '../requests/reasons';
import type { BreakMode, DayTimes } from '../schedules/shift-definition';
import type { DayKind } from './plan/day-plan';

/** Marks alternate in and out. One with no punch is an end of a pre-assigned break. */
export interface Mark {
  at: Instant;
  punchId: string | null;
}

/** `few_rest_days` and `days_in_a_row` measure days; the others, minutes. */
export const warningCodes = [
  'overtime',
  'short_break',
  'short_rest',
  'few_rest_days',
  'days_in_a_row',
  'long_week',
] as const;
export type WarningCode = (typeof warningCodes)[number];

/** A legal limit that the day broke. */
export interface Warning {
  code: WarningCode;
  actual: number;
  limit: number;
}

export const toleranceVerdicts = [
  'within',
  'mark_too_far',
  'sum_too_far',
  'other_mark_count',
  'nothing_expected',
] as const;
export type ToleranceVerdict = (typeof toleranceVerdicts)[number];

/** What one approved request did to the day. */
export interface AppliedLeave {
  reasonCode: ReasonCode;
  effect: ReasonEffect;
  minutes: Minutes;
}

/** The steps between the punches and the figures, for "why this balance?". */
export interface DayExplanation {
  /** The marks that were due, once approved leave is taken out of the plan. */
  dueTimes: LocalTime[];
  verdict: ToleranceVerdict;
  /**
   * How far each mark is from its due time; empty when the counts differ. Where only a break's
   * length is compared, its first mark has null and its second the difference in length.
   */
  distances: (Minutes | null)[];
  toleranceMin: Minutes;
  dailyToleranceMin: Minutes;
  /** Worked time before night hours are converted. */
  clockMin: Minutes;
  leaves: AppliedLeave[];
  /** The longest day whose credit is banked; null with the bank off. */
  bankLimitMin: Minutes | null;
}

/**
 * Where a finished day's balance goes. Every minute goes to exactly one place:
 * balance = bank + both overtimes − deficit − absence.
 */
export interface Destinations {
  bankMin: Minutes;
  payrollOvertime50Min: Minutes;
  payrollOvertime100Min: Minutes;
  /** Deducted from pay for part of a day: lateness, leaving early, unpaid hours. */
  payrollDeficitMin: Minutes;
  /** Deducted from pay for the whole planned day, which payroll counts as one absent day. */
  payrollAbsenceMin: Minutes;
}

export interface SettledDay extends Destinations {
  date: LocalDate;
  kind: DayKind;
  shiftId: string | null;
  /** The planned times of a `work` day. */
  times: DayTimes | null;
  breakMode: BreakMode;
  planChanged: boolean;
  holidayName: string | null;
  marks: Mark[];

  /** When the day stops being provisional, unless another punch arrives. */
  endsAt: Instant;
  /** Not over yet, so neither incomplete nor absent, and nothing is banked or paid. */
  provisional: boolean;
  /** Over, with an odd number of punches. It has no balance until it is corrected. */
  incomplete: boolean;
  /** Over with no punch, and not wholly excused or taken from the bank. */
  absent: boolean;

  /** The plan's length, night hours converted. */
  plannedMin: Minutes;
  excusedMin: Minutes;
  /** Planned less excused. */
  expectedMin: Minutes;
  /** Complete pairs only, night hours converted. */
  workedMin: Minutes;
  /** Worked at night, by the clock. */
  nightMin: Minutes;
  balanceMin: Minutes;
  /** A finished day's balance by sign, wherever it goes. Both are zero or more. */
  overtimeMin: Minutes;
  deficitMin: Minutes;
  /** The time missed on an absent day, wherever it goes. */
  absenceMin: Minutes;
  /** Approved leave without pay, and approved time off against the bank. */
  unpaidMin: Minutes;
  bankLeaveMin: Minutes;
  missingBreakMin: Minutes;
  /** Zero for an arrival within tolerance. */
  lateMin: Minutes;
  latePunchId: string | null;

  overtimeClass: OvertimeClass;
  /** When the day's bank credit falls due. */
  bankExpiresOn: LocalDate | null;
  warnings: Warning[];
  explanation: DayExplanation;
}
