import * as z from 'zod';
import { overtimeDays } from '../../rules/agreements/overtime-bands';
import { dayKinds } from '../../rules/hours/plan/day-plan';
import {
  payrollCauses,
  toleranceVerdicts,
  warningCodes,
  type SettledDay,
} from '../../rules/hours/settled-day';
import { reasonEffects } from '../../rules/requests/reasons';
import { breakModes } from '../../rules/schedules/shift-definition';
import { overtimeBand } from '../agreements/hour-rules';
import { duty } from '../schedules/plan-changes';
import { dayTimes } from '../schedules/shifts';

export const rateTotals = z.array(
  z.object({
    percent: z.number(),
    overtimeMin: z.number(),
    payrollDayMin: z.number(),
    payrollNightMin: z.number(),
  }),
);

const overtimePart = z.object({
  minutes: z.number(),
  nightMin: z.number(),
  day: z.enum(overtimeDays),
  percent: z.number(),
  to: overtimeBand.shape.to,
  bankMin: z.number(),
  factor: z.number(),
  band: overtimeBand
    .pick({ days: true, per: true, afterMin: true })
    .extend({ inherited: z.boolean() }),
  paidBecause: z.enum(payrollCauses).nullable(),
});

const explanation = z.object({
  agreementId: z.string().nullable(),
  dueTimes: z.array(z.string()),
  verdict: z.enum(toleranceVerdicts),
  distances: z.array(z.number().nullable()),
  toleranceMin: z.number(),
  dailyToleranceMin: z.number(),
  clockMin: z.number(),
  leaves: z.array(
    z.object({
      reasonCode: z.string(),
      reasonName: z.string().optional(),
      effect: z.enum(reasonEffects),
      minutes: z.number(),
    }),
  ),
  bankLimitMin: z.number().nullable(),
  bankCapMin: z.number().optional(),
  night: z
    .object({
      nightStart: z.string(),
      nightEnd: z.string(),
      nightReduced: z.boolean(),
      ranOn: z.boolean(),
    })
    .optional(),
  paidPauses: z.array(z.object({ start: z.number(), end: z.number() })).optional(),
  holidayMin: z.number().optional(),
  extraWork: duty.optional(),
  deductedBecause: z.enum(payrollCauses).optional(),
});

/** The fields are described on `SettledDay`. */
export const settledDay = z.object({
  date: z.string(),
  kind: z.enum(dayKinds),
  shiftId: z.string().nullable(),
  times: dayTimes.nullable(),
  breakMode: z.enum(breakModes),
  planChanged: z.boolean(),
  holidayName: z.string().nullable(),
  marks: z.array(z.object({ at: z.number(), punchId: z.string().nullable() })),
  endsAt: z.number(),
  provisional: z.boolean(),
  incomplete: z.boolean(),
  inverted: z.boolean(),
  absent: z.boolean(),
  plannedMin: z.number(),
  excusedMin: z.number(),
  expectedMin: z.number(),
  workedMin: z.number(),
  nightMin: z.number(),
  balanceMin: z.number(),
  overtimeMin: z.number(),
  deficitMin: z.number(),
  absenceMin: z.number(),
  unpaidMin: z.number(),
  unexcusedMin: z.number(),
  bankLeaveMin: z.number(),
  missingBreakMin: z.number(),
  missingRestMin: z.number(),
  onCallMin: z.number(),
  lateMin: z.number(),
  latePunchId: z.string().nullable(),
  bankMin: z.number(),
  bankExpiresOn: z.string().nullable(),
  offsetsRestCredit: z.boolean(),
  overtime: z.array(overtimePart),
  payrollOvertimeMin: z.number(),
  payrollNightMin: z.number(),
  payrollNightCountedMin: z.number(),
  payrollDeficitMin: z.number(),
  payrollAbsenceMin: z.number(),
  losesRest: z.boolean(),
  warnings: z.array(
    z.object({ code: z.enum(warningCodes), actual: z.number(), limit: z.number() }),
  ),
  explanation,
}) satisfies z.ZodType<SettledDay>;
