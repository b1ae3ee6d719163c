import * as z from 'zod';
import { daysBetween } from '../../time/calendar';
import * as field from '../fields';
import { sortableQuery } from '../paging';
import { changeOf, recordEndpoints } from '../records';
import { problem } from '../refusal';
import { requestStatuses } from '../requests/requests';

export const vacationStatuses = ['planned', 'approved'] as const;

export const vacation = z.object({
  id: z.string(),
  companyId: z.string(),
  employeeId: z.string(),
  employeeName: z.string(),
  start: z.string(),
  end: z.string(),
  status: z.enum(vacationStatuses),
  /** False once cancelled. */
  active: z.boolean(),
  /** Days paid in cash with it, in place of being taken. */
  soldDays: z.number(),
  /** Null unless the employee asked for it. */
  requestStatus: z.enum(requestStatuses).nullable(),
  reviewerName: z.string().nullable(),
  comment: z.string().nullable(),
});
export type Vacation = z.infer<typeof vacation>;

/** A third of a full year's. */
export const MOST_SOLD_DAYS = 10;

export const soldDaysField = z
  .number()
  .int()
  .min(0)
  .max(MOST_SOLD_DAYS)
  .nullable()
  .transform((days) => days ?? 0);

export const vacationFields = z.object({
  employeeId: field.id,
  start: field.date,
  end: field.date,
  soldDays: soldDaysField,
  status: z.enum(vacationStatuses),
});

export const vacationDays = ({ start, end }: Pick<Vacation, 'start' | 'end'>): number =>
  daysBetween(start, end) + 1;

export const vacationDraft = vacationFields
  .extend({
    status: z.enum(vacationStatuses).default('planned'),
    soldDays: soldDaysField.default(0),
  })
  .refine(({ start, end }) => start <= end, problem('ends_before_start', 'end'));

export const vacationEndpoints = recordEndpoints({
  path: '/vacations',
  noun: 'a vacation',
  access: { list: 'records:read', read: 'records:read', write: 'setup:write' },
  record: vacation,
  query: sortableQuery(['name', 'start', 'end', 'days', 'status']).extend({
    employeeId: field.id.optional(),
    status: z.enum(vacationStatuses).optional(),
    /** Those not over yet are listed soonest first; any other list, latest first. */
    over: field.flag.optional(),
  }),
  create: vacationDraft,
  change: changeOf(vacationFields),
  previewable: true,
});
