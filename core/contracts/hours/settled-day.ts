import * as z from 'zod';
import { dayKinds } from '../../rules/hours/plan/day-plan';
import { toleranceVerdicts, warningCodes, type SettledDay } from '../../rules/hours/settled-day';
import { reasonCodes, reasonEffects } from '../../rules/requests/reasons';
import { breakModes } from '../../rules/schedules/shift-definition';
import { dayTimes } from '../schedules/shifts';
import { overtimeClass } from './bank';

const explanation = z.object({
  dueTimes: z.array(z.string()),
  verdict: z.enum(toleranceVerdicts),
  distances: z.array(z.number().nullable()),
  toleranceMin: z.number(),
  dailyToleranceMin: z.number(),
  clockMin: z.number(),
  leaves: z.array(
    z.object({
      reasonCode: z.enum(reasonCodes),
      effect: z.enum(Object.values(reasonEffects)),
      minutes: z.number(),
    }),
  ),
  bankLimitMin: z.number().nullable(),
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
  bankLeaveMin: z.number(),
  missingBreakMin: z.number(),
  lateMin: z.number(),
  latePunchId: z.string().nullable(),
  bankMin: z.number(),
  bankExpiresOn: z.string().nullable(),
  overtimeClass,
  payrollOvertime50Min: z.number(),
  payrollOvertime100Min: z.number(),
  payrollDeficitMin: z.number(),
  payrollAbsenceMin: z.number(),
  warnings: z.array(
    z.object({ code: z.enum(warningCodes), actual: z.number(), limit: z.number() }),
  ),
  explanation,
}) satisfies z.ZodType<SettledDay>;
