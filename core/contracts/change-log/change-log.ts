import * as z from 'zod';
import { endpoint } from '../endpoint';
import * as field from '../fields';
import { pageOf, pageQuery } from '../paging';

export const changeSubjects = [
  'company',
  'parameters',
  'agreement',
  'admin',
  'accountant',
  'api_key',
  'deputy',
  'document',
  'employee',
  'position',
  'team',
  'shift',
  'site',
  'holiday',
  'vacation',
  'plan',
  'day',
  'terminal',
  'clock',
  'badge',
  'activation_code',
  'punch',
  'request',
  'reason',
  'bank_entry',
  'period',
  'signature',
  'payroll_layout',
  'payroll_codes',
  'evidence',
] as const;
export type ChangeSubject = (typeof changeSubjects)[number];

export const changeActions = [
  'created',
  'changed',
  'deactivated',
  'reactivated',
  'removed',
  'invited',
  'issued',
  'opened',
  'imported',
  'approved',
  'rejected',
  'cancelled',
  'annulled',
  'moved',
  'accepted',
  'checked',
  'asked',
  'closed',
  'reopened',
  'voided',
  'restored',
] as const;
export type ChangeAction = (typeof changeActions)[number];

export type FieldChanges = Record<string, { from: unknown; to: unknown }>;

const changeEntry = z.object({
  id: z.string(),
  at: z.string(),
  authorName: z.string(),
  subject: z.enum(changeSubjects),
  action: z.enum(changeActions),
  subjectId: z.string().nullable(),
  subjectName: z.string().nullable(),
  employeeId: z.string().nullable(),
  employeeName: z.string().nullable(),
  /** The workdays that it touches. A `from` with no `to` is every date from then on. */
  from: z.string().nullable(),
  to: z.string().nullable(),
  changes: z.record(z.string(), z.object({ from: z.unknown(), to: z.unknown() }).partial()),
  reason: z.string().nullable(),
  /** The company's only admin changed their own hours. */
  ownHours: z.boolean(),
});
export type ChangeEntry = z.infer<typeof changeEntry>;

export const listChanges = endpoint({
  method: 'GET',
  path: '/change-log',
  summary: 'Who changed what, newest first',
  access: 'change-log:read',
  query: pageQuery.extend({
    subject: z.enum(changeSubjects).optional(),
    employeeId: field.id.optional(),
    /** In the name of the author or of what was changed. */
    search: field.clearable(field.line(100)),
    /** The dates on which the changes were made. */
    from: field.date.optional(),
    to: field.date.optional(),
    ownHours: field.flag.optional(),
  }),
  response: pageOf(changeEntry),
});

export const listDayHistory = endpoint({
  method: 'GET',
  path: '/employees/:id/history',
  summary: 'Every change to one of a person’s workdays, newest first',
  access: 'records:read',
  query: pageQuery.extend({ date: field.date }),
  response: pageOf(changeEntry),
});
