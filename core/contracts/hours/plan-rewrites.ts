import * as z from 'zod';
import * as field from '../fields';

/** The ways in which a day's plan can change. */
export const planRoutes = ['day', 'swap', 'restore', 'roster', 'move', 'shift'] as const;
export type PlanRoute = (typeof planRoutes)[number];

const planSummary = z.object({
  /** Null on a day off, and with no shift. */
  duty: z.string().nullable(),
  hasShift: z.boolean(),
  onCall: z.string().nullable(),
});

/** A change to the plan of a day that was already over. */
export const planRewrite = z.object({
  date: z.string(),
  before: planSummary,
  after: planSummary,
  route: z.enum(planRoutes),
  reason: z.string().nullable(),
  authorName: z.string(),
  at: z.number(),
});
export type PlanRewrite = z.infer<typeof planRewrite>;

export const planReason = field.paragraph(3, 500);

/** For a change that may reach back. The mirrors of the days that it rewrites print it. */
export const backDatingReason = field.clearable(planReason);
