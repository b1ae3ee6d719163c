import * as z from 'zod';
import type { Answer, Endpoint } from '../endpoint';
import * as field from '../fields';
import { payItem } from '../payroll/pay-item';

/** Each figure is what the change adds, or takes away when negative, over every day that it reaches. */
const personEffect = z.object({
  employeeId: z.string(),
  name: z.string(),
  /** These two take in days to come, up to the change's last date. */
  workedMin: z.number(),
  expectedMin: z.number(),
  /** Approved leave on days that are not over. */
  comingLeaveMin: z.number(),
  /** The rest count only days that are over. */
  balanceMin: z.number(),
  absentDays: z.number(),
  incompleteDays: z.number(),
  /** Today's time bank, and the part of it that is due for payout. */
  bankMin: z.number(),
  bankDueMin: z.number(),
  /** Only those that change. */
  payItems: z.partialRecord(payItem, z.number()),
});
export type PersonEffect = z.infer<typeof personEffect>;

const dayOutcome = z.object({
  times: z.array(z.string()),
  workedMin: z.number(),
  expectedMin: z.number(),
  balanceMin: z.number(),
  absent: z.boolean(),
  incomplete: z.boolean(),
  provisional: z.boolean(),
});
export type DayOutcome = z.infer<typeof dayOutcome>;

export const hoursEffect = z.object({
  /** Those with any figure that changes. */
  people: z.array(personEffect),
  /** When the change is about one person, each of their days that changes, in date order. */
  days: z.array(z.object({ date: z.string(), before: dayOutcome, after: dayOutcome })),
});
export type HoursEffect = z.infer<typeof hoursEffect>;

/** What `?dryRun=true` answers. */
export type Preview<E extends Endpoint> = Answer<E> & { effect: HoursEffect };

function extended(schema: z.ZodType | undefined, shape: z.ZodRawShape) {
  if (schema instanceof z.ZodObject) return schema.safeExtend(shape);
  throw new Error('The query and the answer of a previewable call must be objects');
}

/** A `previewable` call in full. It is derived, so that a screen that only saves loads none of this. */
export const previewOf = <E extends Endpoint>(endpoint: E): E => ({
  ...endpoint,
  query: extended(endpoint.query ?? z.object({}), { dryRun: field.flag.optional() }),
  response: extended(endpoint.response, { effect: hoursEffect.optional() }),
});
