import * as z from 'zod';
import { isBuiltIn } from '../../rules/requests/reasons';
import { daysBetween } from '../../time/calendar';
import { endpoint } from '../endpoint';
import * as field from '../fields';
import { documentLink } from '../files/files';
import { pageOf, pageQuery } from '../paging';
import { problem, refusalBody } from '../refusal';
import { companyReason } from './company-reason';
import { dayLimit, reasonCode } from './reasons';

export const requestTypes = ['correction', 'justification', 'absence'] as const;
export type RequestType = (typeof requestTypes)[number];

export const requestStatuses = ['pending', 'approved', 'rejected', 'cancelled'] as const;
export type RequestStatus = (typeof requestStatuses)[number];

export const REQUEST_TEXT_LENGTH = { min: 10, max: 500 };
export const MOST_CORRECTED_PUNCHES = 8;
export const MOST_REVIEWS_AT_ONCE = 100;
export const LONGEST_ABSENCE_DAYS = 366;

const leaveWarning = z.discriminatedUnion('code', [
  z.object({ code: z.literal('over_limit'), limit: dayLimit, days: z.number() }),
  z.object({ code: z.literal('sixteenth_day'), date: z.string() }),
  z.object({ code: z.literal('over_two_hours') }),
]);

const hoursRequest = z.object({
  id: z.string(),
  employeeId: z.string(),
  employeeName: z.string(),
  type: z.enum(requestTypes),
  date: z.string(),
  endDate: z.string(),
  times: z.array(z.string()),
  annulPunchIds: z.array(z.string()),
  /** The times of the punches to annul, on the company's clock. */
  annulTimes: z.array(z.string()),
  reasonCode: z.string(),
  companyReason: companyReason.nullable(),
  /** Limits that it passes, with the person's other pending and approved requests. None blocks it. */
  warnings: z.array(leaveWarning),
  text: z.string(),
  docFileId: z.string().nullable(),
  /** Null until the document has arrived. */
  documentType: z.enum(['image/jpeg', 'application/pdf']).nullable(),
  status: z.enum(requestStatuses),
  createdAt: z.string(),
  /** Null when the employee filed it. */
  filedByName: z.string().nullable(),
  reviewerId: z.string().nullable(),
  reviewerName: z.string().nullable(),
  reviewedAt: z.string().nullable(),
  comment: z.string().nullable(),
  /** Whether the caller may cancel it. */
  cancellable: z.boolean(),
});
export type HoursRequest = z.infer<typeof hoursRequest>;

const hasNoRepeats = (items: string[]) => new Set(items).size === items.length;

export const requestDraft = z
  .object({
    id: field.id,
    /** Whom a manager files for. Without it, the caller. */
    employeeId: field.id.nullish(),
    /** Approves it too. Unless the caller may review it, nothing is filed. */
    approve: z.boolean().optional(),
    type: z.enum(requestTypes),
    /** The workday, which on a night shift is the date on which it starts. */
    date: field.date,
    endDate: field.clearable(field.date),
    /**
     * For a correction, the punches to add. Otherwise none (whole days), a start and an end, or a
     * start alone (until the shift ends).
     */
    times: z.array(field.time).max(MOST_CORRECTED_PUNCHES).default([]),
    annulPunchIds: z.array(field.id).max(MOST_CORRECTED_PUNCHES).default([]),
    reasonCode,
    text: field.paragraph(REQUEST_TEXT_LENGTH.min, REQUEST_TEXT_LENGTH.max),
    /** The id under which the device uploads the document, before or after this call. */
    docFileId: field.id.nullish(),
  })
  .refine(
    ({ type, reasonCode }) => type !== 'correction' || isBuiltIn(reasonCode),
    problem('invalid_value', 'reasonCode'),
  )
  .refine(({ times }) => hasNoRepeats(times), problem('repeated_time', 'times'))
  .refine(
    ({ type, times, annulPunchIds }) =>
      type !== 'correction' || times.length + annulPunchIds.length > 0,
    problem('empty_correction', 'times'),
  )
  .refine(
    ({ type, date, endDate }) => type !== 'correction' || !endDate || endDate === date,
    problem('correction_of_many_days', 'endDate'),
  )
  .refine(
    ({ type, times }) => type === 'correction' || times.length <= 2,
    problem('start_and_end_only', 'times'),
  )
  .refine(
    ({ type, annulPunchIds }) =>
      type === 'correction' ? hasNoRepeats(annulPunchIds) : annulPunchIds.length === 0,
    problem('invalid_value', 'annulPunchIds'),
  )
  .refine(
    ({ date, endDate }) => !endDate || endDate >= date,
    problem('ends_before_start', 'endDate'),
  )
  .refine(
    ({ date, endDate }) => !(endDate && daysBetween(date, endDate) >= LONGEST_ABSENCE_DAYS),
    problem('absence_too_long', 'endDate'),
  );
export type RequestDraft = z.output<typeof requestDraft>;

export const createRequest = endpoint({
  method: 'POST',
  path: '/requests',
  summary: 'File a request; sending the same id again returns the same record',
  access: 'requests:file',
  body: requestDraft,
  response: hoursRequest,
  previewable: true,
  status: 201,
});

export const listRequests = endpoint({
  method: 'GET',
  path: '/requests',
  summary: 'The requests of everyone in reach, newest first',
  access: 'records:read',
  query: pageQuery.extend({
    employeeId: field.id.optional(),
    teamId: field.id.optional(),
    type: z.enum(requestTypes).optional(),
    status: z.enum(requestStatuses).optional(),
    reasonCode: reasonCode.optional(),
    /** Those that cover this workday. */
    date: field.date.optional(),
  }),
  response: pageOf(hoursRequest),
});

export const listReviewQueue = endpoint({
  method: 'GET',
  path: '/requests/queue',
  summary: 'The pending requests that the caller may review, oldest first',
  access: 'hours:change',
  query: listRequests.query.omit({ status: true }),
  response: pageOf(hoursRequest),
});

export const countReviewQueue = endpoint({
  method: 'GET',
  path: '/requests/queue/count',
  summary: 'How many pending requests the caller may review',
  access: 'hours:change',
  query: z.object({ teamId: field.id.optional() }),
  response: z.object({ count: z.number() }),
});

export const getRequest = endpoint({
  method: 'GET',
  path: '/requests/:id',
  summary: 'Read a request',
  access: 'records:read',
  response: hoursRequest,
});

export const getRequestDocument = endpoint({
  method: 'GET',
  path: '/requests/:id/document',
  summary: 'A short-lived link to a request’s document',
  access: 'records:read',
  response: documentLink,
});

export const reviewComment = field.paragraph(1, 500);

export const review = z
  .object({ decision: z.enum(['approved', 'rejected']), comment: field.clearable(reviewComment) })
  .refine(
    ({ decision, comment }) => decision === 'approved' || Boolean(comment),
    problem('comment_required', 'comment'),
  );
export type Review = z.output<typeof review>;

export const reviewRequest = endpoint({
  method: 'POST',
  path: '/requests/:id/review',
  summary: 'Approve a pending request, or reject it with a comment',
  access: 'hours:change',
  body: review,
  response: hoursRequest,
  previewable: true,
});

export const reviewRequests = endpoint({
  method: 'POST',
  path: '/requests/review',
  summary: 'Review several requests; each is decided or refused by itself',
  access: 'hours:change',
  slow: true,
  body: review.safeExtend({ ids: z.array(field.id).min(1).max(MOST_REVIEWS_AT_ONCE) }),
  response: z.object({
    reviewedIds: z.array(z.string()),
    refused: z.array(refusalBody.extend({ id: z.string() })),
  }),
  previewable: true,
});

export const cancelRequest = endpoint({
  method: 'POST',
  path: '/requests/:id/cancel',
  summary: 'Cancel a pending request that is one’s own, or that one filed',
  access: 'requests:file',
  response: hoursRequest,
});

export const endLeave = endpoint({
  method: 'POST',
  path: '/requests/:id/end',
  summary: 'Give an approved absence an earlier last day, even if it began in a closed month',
  access: 'hours:change',
  body: z.object({ endDate: field.date }),
  response: hoursRequest,
  previewable: true,
});

export const revokeRequest = endpoint({
  method: 'POST',
  path: '/requests/:id/revoke',
  summary: 'Take back the approval of an absence or a justification',
  access: 'hours:change',
  body: z.object({ comment: reviewComment }),
  response: hoursRequest,
  previewable: true,
});
