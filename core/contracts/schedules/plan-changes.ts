import * as z from 'zod';
import { dayKinds } from '../../rules/hours/plan/day-plan';
import { warningCodes } from '../../rules/hours/settled-day';
import { dayFaults } from '../../rules/schedules/shift-checks';
import { endpoint } from '../endpoint';
import * as field from '../fields';
import { backDatingReason, planReason as reason } from '../hours/plan-rewrites';
import { problem } from '../refusal';
import { dailyMinField, dayTimes, dayTimesFields, dayTimesOf, reportFaults } from './shifts';

export const duty = z.object({ times: dayTimes.nullable(), dailyMin: z.number().nullish() });

/** The fields are described on `DatedPlan`. */
export const datedPlan = duty.extend({
  worksHoliday: z.boolean().optional(),
  onCall: dayTimes.pick({ start: true, end: true }).nullish(),
  extra: duty.nullish(),
});

export const datedWarning = z.object({
  date: z.string(),
  code: z.enum(warningCodes),
  actual: z.number(),
  limit: z.number(),
});

const ofPerson = { employeeId: z.string(), employeeName: z.string() };

export const namedEdit = z.object({
  ...ofPerson,
  date: z.string(),
  before: datedPlan,
  plan: datedPlan,
});
export type NamedEdit = z.infer<typeof namedEdit>;

/** Each day's plan before and after a change, and the legal limits that the change breaks. */
export const checkedEdits = z.object({
  edits: z.array(namedEdit),
  warnings: z.array(datedWarning.extend(ofPerson)),
});
export type CheckedEdits = z.infer<typeof checkedEdits>;

const datePlan = datedPlan.extend({
  ...ofPerson,
  date: z.string(),
  kind: z.enum(dayKinds),
  /** Work put on it is extra, unless the day off is moved. */
  isOwedDayOff: z.boolean(),
  /** What the shift alone plans for the date; null on its rest days. */
  shiftTimes: dayTimes.nullable(),
  shiftDailyMin: z.number().nullish(),
  /** The shift's times on an ordinary working day. */
  usualTimes: dayTimes.nullable(),
  /** The roster's plan that `change` replaced. Undoing goes back to it, and not to the shift. */
  rosterPlan: datedPlan.optional(),
  change: z.object({ reason: z.string(), isSwap: z.boolean() }).nullable(),
});
export type DatePlan = z.infer<typeof datePlan>;

const ofDate = {
  path: '/employees/:id/plans/:date',
  params: z.object({ id: field.id, date: field.date }),
  response: datePlan,
} as const;

export const dayOffDraft = z.object({ reason });

const timesDraft = dayTimesFields
  .superRefine(reportFaults((times) => dayFaults(dayTimesOf(times))))
  .transform(dayTimesOf);

export const dutyDraft = z
  .object({
    /** Null is a day off, unless `dailyMin` is given. */
    times: timesDraft.nullable(),
    dailyMin: dailyMinField,
  })
  .refine(({ times, dailyMin }) => !times || !dailyMin, problem('hours_with_times', 'dailyMin'));

export const onCallDraft = dayTimesFields.pick({ start: true, end: true });

export const planChangeDraft = dutyDraft.safeExtend({
  worksHoliday: z.boolean().optional(),
  onCall: onCallDraft.nullish(),
  /** The workday that becomes a day off in exchange. Without one, work on a day off is extra. */
  dayOffMovedTo: field.clearable(field.date),
  reason,
});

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
  response: datePlan.extend(checkedEdits.shape),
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
  response: checkedEdits.extend({ plans: z.array(datePlan) }),
  status: 201,
  previewable: true,
});
