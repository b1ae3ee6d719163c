import * as z from 'zod';
import { endpoint } from '../endpoint';
import * as field from '../fields';
import { pageOf, pageQuery } from '../paging';
import { problem } from '../refusal';
import { review } from '../requests/requests';
import { checkedEdits, namedEdit } from '../schedules/plan-changes';

export const planRequestKinds = ['day_off', 'swap', 'cover'] as const;

/** It is `offered` while it waits for the colleague, and `pending` while it waits for a manager. */
export const planRequestStatuses = [
  'offered',
  'pending',
  'approved',
  'rejected',
  'declined',
  'cancelled',
] as const;

export const planRequest = z.object({
  id: z.string(),
  kind: z.enum(planRequestKinds),
  status: z.enum(planRequestStatuses),
  teamId: z.string(),
  date: z.string(),
  /** Null for a cover, which a manager asks for. */
  askerId: z.string().nullable(),
  askerName: z.string(),
  /** Whoever has to accept. */
  colleagueId: z.string().nullable(),
  edits: z.array(namedEdit),
  /** The reviewer's, for the asker only. */
  comment: z.string().nullable(),
});
export type PlanRequest = z.infer<typeof planRequest>;

const checkedRequest = planRequest.extend(checkedEdits.shape);

export const planRequestDraft = z
  .object({
    kind: z.enum(['day_off', 'swap']),
    date: field.date,
    /** The day worked in exchange for a day off, or on which a swap is returned. */
    otherDate: field.clearable(field.date),
    colleagueId: field.clearable(field.id),
  })
  .refine(
    ({ kind, colleagueId }) => kind !== 'swap' || colleagueId,
    problem('required', 'colleagueId'),
  );

export const askForPlan = endpoint({
  method: 'POST',
  path: '/plan-requests',
  summary: 'Ask for a day off, or offer a colleague a swap',
  access: 'own-data:use',
  body: planRequestDraft,
  response: checkedRequest,
  status: 201,
  previewable: true,
});

export const answerPlanRequest = endpoint({
  method: 'POST',
  path: '/plan-requests/:id/answer',
  summary: 'Accept or decline a swap or a cover that one was offered',
  access: 'own-data:use',
  body: z.object({ accepted: z.boolean() }),
  response: planRequest,
});

export const cancelPlanRequest = endpoint({
  method: 'POST',
  path: '/plan-requests/:id/cancel',
  summary: 'Withdraw one’s own open request, or a cover asked of one’s team',
  access: 'requests:file',
  response: planRequest,
});

export const listPlanRequestQueue = endpoint({
  method: 'GET',
  path: '/plan-requests/queue',
  summary: 'The day-off and swap requests that the caller may review, soonest first',
  access: 'hours:change',
  query: pageQuery.extend({ employeeId: field.id.optional(), teamId: field.id.optional() }),
  response: pageOf(planRequest),
});

export const reviewPlanRequest = endpoint({
  method: 'POST',
  path: '/plan-requests/:id/review',
  summary: 'Approve a day off or a swap, or reject it with a comment',
  access: 'hours:change',
  body: review,
  response: checkedRequest,
  previewable: true,
});
