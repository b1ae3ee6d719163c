import * as z from 'zod';
import { daysBetween } from '../../time/calendar';
import * as field from '../fields';
import { sortableQuery } from '../paging';
import { changeOf, recordEndpoints } from '../records';
import { problem } from '../refusal';

export const vacationStatuses = ['planned', 'approved'] as const;

const vacation = z.object({
  id: z.string(),
  companyId: z.string(),
  employeeId: z.string(),
  employeeName: z.string(),
  start: z.string(),
  end: z.string(),
  status: z.enum(vacationStatuses),
  /** False once cancelled. */
  active: z.boolean(),
});
export type Vacation = z.infer<typeof vacation>;

const vacationFields = z.object({
  employeeId: field.id,
  start: field.date,
  end: field.date,
  status: z.enum(vacationStatuses),
});

export const vacationDays = ({ start, end }: Pick<Vacation, 'start' | 'end'>): number =>
  daysBetween(start, end) + 1;

export const vacationDraft = vacationFields
  .extend({ status: z.enum(vacationStatuses).default('planned') })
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
