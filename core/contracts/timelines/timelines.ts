import * as z from 'zod';
import { endpoint } from '../endpoint';
import * as field from '../fields';
import { backDatingReason } from '../hours/plan-rewrites';

/** What can change from a date on. A person's is their team, shift, agreement and regime. */
export const datedSubjects = ['employee', 'shift', 'agreement', 'parameters'] as const;
export type DatedSubject = (typeof datedSubjects)[number];

/** Stands for an agreement's rule that follows the parameters. */
export const INHERITED = 'inherited';

const changeLine = z.object({
  field: z.string(),
  /** For a shift's days and times, those that it is about. 0 is Sunday. */
  weekdays: z.array(z.number()),
  from: z.unknown(),
  to: z.unknown(),
});
export type ChangeLine = z.infer<typeof changeLine>;

const timelineChange = z.object({
  id: z.string(),
  effectiveFrom: z.string(),
  /** Null for one that was copied from another company, or saved by the first release. */
  authorName: z.string().nullable(),
  lines: z.array(changeLine),
});
export type TimelineChange = z.infer<typeof timelineChange>;

/** In the order in which they apply. */
const timeline = z.object({ changes: z.array(timelineChange) });

export const getEmployeeTimeline = endpoint({
  method: 'GET',
  path: '/employees/:id/timeline',
  summary: 'A person’s changes of team, shift, agreement and regime, past and scheduled',
  access: 'records:read',
  response: timeline.extend({
    /** What they had before the first change. */
    first: z.array(changeLine),
    /** The first workday that counts; null while they have not started. */
    trackedSince: z.string().nullable(),
  }),
});

const ofSetup = { method: 'GET', access: 'setup:read', response: timeline } as const;

export const getShiftTimeline = endpoint({
  ...ofSetup,
  path: '/shifts/:id/timeline',
  summary: 'A shift’s dated changes, past and scheduled',
});

export const getAgreementTimeline = endpoint({
  ...ofSetup,
  path: '/agreements/:id/timeline',
  summary: 'An agreement’s dated changes, past and scheduled',
});

export const getParameterTimeline = endpoint({
  ...ofSetup,
  path: '/parameters/timeline',
  summary: 'The parameters’ dated changes, past and scheduled',
});

const revision = z.object({
  /** The dates on which the record differs from what it was. A null `to` is every later date. */
  periods: z.array(
    z.object({ from: z.string(), to: z.string().nullable(), lines: z.array(changeLine) }),
  ),
});
export type RevisedPeriod = z.infer<typeof revision>['periods'][number];

const revising = {
  access: 'setup:write',
  response: revision,
  slow: true,
  previewable: true,
} as const;

export const redateChange = endpoint({
  ...revising,
  method: 'PATCH',
  path: '/dated-changes/:id',
  summary: 'Give a change of any timeline another date',
  body: z.object({ effectiveFrom: field.date, reason: backDatingReason }),
});

export const cancelChange = endpoint({
  ...revising,
  method: 'POST',
  path: '/dated-changes/:id/cancel',
  summary: 'Take a change off its timeline, leaving the others as they are',
  body: z.object({ reason: backDatingReason }),
});
