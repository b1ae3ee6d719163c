import * as z from 'zod';
import { dayKinds } from '../../rules/hours/plan/day-plan';
import { dayFaults } from '../../rules/schedules/shift-checks';
import { endpoint } from '../endpoint';
import * as field from '../fields';
import { backDatingReason, planReason as reason } from '../hours/plan-rewrites';
import { problem } from '../refusal';
import { dailyMinField, dayTimes, dayTimesFields, dayTimesOf, reportFaults } from './shifts';

/** The fields are described on `DatedPlan`. */
export const datedPlan = z.object({
  times: dayTimes.nullable(),
  dailyMin: z.number().nullish(),
  worksHoliday: z.boolean().optional(),
  onCall: dayTimes.pick({ start: true, end: true }).nullish(),
});

const datePlan = datedPlan.extend({
  employeeId: z.string(),
  employeeName: z.string(),
  date: z.string(),
  kind: z.enum(dayKinds),
  /** What the shift alone plans for the date; null on its rest days. */
  shiftTimes: dayTimes.nullable(),
  shiftDailyMin: z.number().nullish(),
  /** The shift's times on an ordinary working day. */
  usualTimes: dayTimes.nullable(),
  change: z.object({ reason: z.string(), isSwap: z.boolean() }).nullable(),
});
export type DatePlan = z.infer<typeof datePlan>;

const ofDate = {
  path: '/employees/:id/plans/:date',
  params: z.object({ id: field.id, date: field.date }),
  response: datePlan,
} as const;

export const dayOffDraft = z.object({ reason });

export const planChangeDraft = z
  .object({
    /** Null is a day off, unless `dailyMin` is given. */
    times: dayTimesFields
      .superRefine(reportFaults((times) => dayFaults(dayTimesOf(times))))
      .nullable(),
    dailyMin: dailyMinField,
    worksHoliday: z.boolean().optional(),
    onCall: dayTimesFields.pick({ start: true, end: true }).nullish(),
    reason,
  })
  .refine(({ times, dailyMin }) => !times || !dailyMin, problem('hours_with_times', 'dailyMin'));

export const swapDraft = z
  .object({
    employeeId: field.id,
    otherEmployeeId: field.id,
    date: field.date,
    /** The day on which the favour is returned. */
    otherDate: field.clearable(field.date),
    reason,
  })
  .refine(
    ({ employeeId, otherEmployeeId }) => employeeId !== otherEmployeeId,
    problem('swap_with_self', 'otherEmployeeId'),
  );

export const getPlan = endpoint({
  ...ofDate,
  method: 'GET',
  summary: 'A person’s plan for one date',
  access: 'records:read',
});

export const putPlanChange = endpoint({
  ...ofDate,
  method: 'PUT',
  summary: 'Give a person other times, or a day off, for one date',
  access: 'hours:change',
  body: planChangeDraft,
  previewable: true,
});

export const removePlanChange = endpoint({
  ...ofDate,
  method: 'DELETE',
  summary: 'Go back to the shift’s plan; a swap is undone for both people and dates',
  access: 'hours:change',
  body: z.object({ reason: backDatingReason }),
  previewable: true,
});

export const createSwap = endpoint({
  method: 'POST',
  path: '/swaps',
  summary: 'Let two people take each other’s plan on one date or two',
  access: 'hours:change',
  body: swapDraft,
  response: z.object({ plans: z.array(datePlan) }),
  status: 201,
  previewable: true,
});
