import * as z from 'zod';
import { bandDays, bandPeriods, overtimeDestinations } from '../../rules/agreements/overtime-bands';
import { nightExtensions, restLosses, type HourRules } from '../../rules/agreements/parameters';
import { MAX_SUNDAYS_IN_A_ROW } from '../../rules/hours/legal-limits';
import { DAY_MIN } from '../../time/units';
import * as field from '../fields';
import { problem } from '../refusal';

export const MOST_BANDS = 20;

const inHundredths = z.number().multipleOf(0.01, problem('too_many_decimals'));

export const percent = inHundredths.min(0).max(1000);

const bankFactor = inHundredths.min(1).max(5);

export const overtimeBand = z.object({
  days: z.array(z.enum(bandDays)).min(1).max(bandDays.length),
  per: z.enum(bandPeriods),
  afterMin: z
    .int()
    .min(0)
    .max(31 * DAY_MIN),
  percent,
  to: z.enum(overtimeDestinations),
  bankFactor: bankFactor.optional(),
});

/** The fields are described on `HourRules`. */
export const hourRules = z.object({
  toleranceMin: z.int().min(0).max(60),
  dailyToleranceMin: z.int().min(0).max(240),
  overtime: z.array(overtimeBand).max(MOST_BANDS),
  nightStart: field.time,
  nightEnd: field.time,
  nightReduced: z.boolean(),
  nightRunsOn: z.enum(nightExtensions),
  bankEnabled: z.boolean(),
  bankExpiryMonths: z.int().min(1).max(120),
  bankExpiryDays: z.int().min(1).max(730).nullable(),
  bankCycleStart: field.date.nullable(),
  bankFactor,
  bankCapMin: z.int().min(0).max(599_999).nullable(),
  bankTakesAbsences: z.boolean(),
  bankTakesLateness: z.boolean(),
  minBreakMin: z.int().min(15).max(240),
  maxBreakMin: z.int().min(15).max(360),
  pausesAddUp: z.boolean(),
  paidPauseMin: z.int().min(0).max(30),
  holidaySplitsAtMidnight: z.boolean(),
  restLostBy: z.enum(restLosses),
  maxSundaysInARow: z.int().min(1).max(MAX_SUNDAYS_IN_A_ROW),
}) satisfies z.ZodType<HourRules>;
