import type { Instant, LocalDate, LocalTime, Minutes } from '../../time/units';
import type { OvertimeBand, OvertimeDay } from '../agreements/overtime-bands';
import type { HourRules } from '../agreements/parameters';
import type { ReasonEffect } from '../requests/reasons';
import type { BreakMode, DayDuty, DayTimes } from '../schedules/shift-definition';
import type { DayKind } from './plan/day-plan';
import type { Span } from './spans';

/** Marks alternate in and out. One with no punch is an end of a pre-assigned break. */
export interface Mark {
  at: Instant;
  punchId: string | null;
}

/** `few_rest_days`, `days_in_a_row` and `sundays_in_a_row` measure days; the others, minutes. */
export const warningCodes = [
  'overtime',
  'barred_overtime',
  'short_break',
  'long_break',
  'unbroken_work',
  'short_rest',
  'short_weekly_rest',
  'few_rest_days',
  'days_in_a_row',
  'sundays_in_a_row',
  'minor_at_night',
  'long_week',
] as const;
export type WarningCode = (typeof warningCodes)[number];

/** A legal limit that the day broke. */
export interface Warning {
  code: WarningCode;
  actual: number;
  limit: number;
}

/** An hours-only day has no times, so its total is judged. */
export const toleranceVerdicts = [
  'within',
  'mark_too_far',
  'sum_too_far',
  'other_mark_count',
  'nothing_expected',
  'total_within',
  'total_too_far',
] as const;
export type ToleranceVerdict = (typeof toleranceVerdicts)[number];

/** What one approved request did to the day. */
export interface AppliedLeave {
  reasonCode: string;
  /** Of a company's own reason. */
  reasonName?: string;
  effect: ReasonEffect;
  minutes: Minutes;
}

/**
 * Why time went to payroll and not to the bank: a rule says so, the bank is off, the person's
 * regime has none, the day passed ten hours, it was the seventh in a row, or the bank is full.
 */
export const payrollCauses = [
  'rule',
  'bank_off',
  'regime',
  'long_day',
  'seventh_day',
  'bank_cap',
] as const;
export type PayrollCause = (typeof payrollCauses)[number];

/** Minutes of overtime that share a rate, a destination and the reason for both. */
export interface OvertimePart extends Pick<OvertimeBand, 'percent' | 'to'> {
  /** Night hours converted. */
  minutes: Minutes;
  /** Those of them that fell at night. */
  nightMin: Minutes;
  day: OvertimeDay;
  /** The credit that they earned, which is `minutes` × `factor`. Zero when they are paid. */
  bankMin: Minutes;
  factor: number;
  /** The row that gave the rate, and whether it is the agreement's own or the parameters'. */
  band: Pick<OvertimeBand, 'days' | 'per' | 'afterMin'> & { inherited: boolean };
  paidBecause: PayrollCause | null;
}

/** The steps between the punches and the figures, for "why this balance?". */
export interface DayExplanation {
  /** Null under the company's parameters. */
  agreementId: string | null;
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

  // Each of these is there only on a day that it bears on.
  bankCapMin?: Minutes;
  night?: Pick<HourRules, 'nightStart' | 'nightEnd' | 'nightReduced'> & { ranOn: boolean };
  /** Pauses that count as work. Tolerance passes over their marks. */
  paidPauses?: Span[];
  /** Planned time that fell on a holiday, and so was not expected. */
  holidayMin?: Minutes;
  /** What was agreed for a day off. */
  extraWork?: DayDuty;
  /** Why missed time that no request covers was deducted from pay. */
  deductedBecause?: PayrollCause;
}

/**
 * Where a finished day's balance goes. Every minute goes to exactly one place:
 * balance = overtime − the bank's debit − deficit − absence.
 */
export interface Destinations {
  /** In the order worked. */
  overtime: OvertimePart[];
  /** The overtime's credit, less the debit. */
  bankMin: Minutes;
  /** Holiday and rest-day credit may be set against missed time, as for a whole day off. */
  offsetsRestCredit: boolean;
  /** At any rate, by day or night. */
  payrollOvertimeMin: Minutes;
  /** Deducted from pay for part of a day: lateness, leaving early, unpaid hours. */
  payrollDeficitMin: Minutes;
  /** Deducted from pay for the whole planned day, which payroll counts as one absent day. */
  payrollAbsenceMin: Minutes;
  /** The deduction also costs the week's paid rest. */
  losesRest: boolean;
}

export interface SettledDay extends Destinations {
  date: LocalDate;
  kind: DayKind;
  shiftId: string | null;
  /** Null when no fixed times are planned. */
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
  /** Its pairs look like the pauses, as when a night's last punch has landed on it. */
  inverted: boolean;
  /** Over with no punch, and not wholly excused or taken from the bank. */
  absent: boolean;

  /** The plan's length, night hours converted. */
  plannedMin: Minutes;
  excusedMin: Minutes;
  /** Planned, less what is excused or falls on a holiday. */
  expectedMin: Minutes;
  /** Complete pairs only, night hours converted. */
  workedMin: Minutes;
  /** Worked at night, by the clock. */
  nightMin: Minutes;
  balanceMin: Minutes;
  /** A finished day's time over and time short, wherever they go. The balance is the difference. */
  overtimeMin: Minutes;
  deficitMin: Minutes;
  /** The time missed on an absent day, wherever it goes. */
  absenceMin: Minutes;
  /** By approved request: leave without pay, time ruled unexcused, and time off against the bank. */
  unpaidMin: Minutes;
  unexcusedMin: Minutes;
  bankLeaveMin: Minutes;
  /** Night work that is not paid as night overtime: by the clock, and with night hours converted. */
  payrollNightMin: Minutes;
  payrollNightCountedMin: Minutes;
  missingBreakMin: Minutes;
  /** Of the rest before this day. */
  missingRestMin: Minutes;
  onCallMin: Minutes;
  /** Zero for an arrival within tolerance. */
  lateMin: Minutes;
  latePunchId: string | null;

  /** When the day's bank credit falls due. */
  bankExpiresOn: LocalDate | null;
  warnings: Warning[];
  explanation: DayExplanation;
}
