export const changeSubjects = [
  'company',
  'parameters',
  'admin',
  'employee',
  'position',
  'team',
  'shift',
  'holiday',
  'vacation',
  'plan',
  'terminal',
  'badge',
  'activation_code',
  'punch',
  'request',
  'bank_entry',
  'period',
  'signature',
  'payroll_layout',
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
  'approved',
  'rejected',
  'cancelled',
  'annulled',
  'accepted',
  'closed',
  'reopened',
  'voided',
] as const;
export type ChangeAction = (typeof changeActions)[number];

export type FieldChanges = Record<string, { from: unknown; to: unknown }>;
