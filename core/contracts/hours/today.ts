import * as z from 'zod';
import type { Timesheet } from '../../rules/hours/timesheet';
import type { WorkParameters } from '../../rules/agreements/parameters';
import { reasonCodes } from '../../rules/requests/reasons';
import type { ShiftDefinition } from '../../rules/schedules/shift-definition';
import { punch } from '../punches/punches';
import { endpoint } from '../endpoint';
import { dayTimes } from '../schedules/shifts';
import { bankSummary } from './bank';

const versionsOf = <Value extends z.ZodType>(value: Value) =>
  z.array(z.object({ effectiveFrom: z.string(), value }));

const dateRange = z.object({ from: z.string(), to: z.string() });

const timesheet = z.object({
  /** A fixed offset, since phones carry no zone rules. */
  zone: z.string(),
  hiredOn: z.string(),
  trackedFrom: z.string().nullable(),
  terminatedOn: z.string().nullable(),
  firstPunchAt: z.number().nullable(),
  assignments: versionsOf(z.string().nullable()),
  shifts: z.record(z.string(), versionsOf(z.custom<ShiftDefinition>())),
  parameters: versionsOf(z.custom<WorkParameters>()),
  planChanges: z.record(z.string(), dayTimes.nullable()),
  holidays: z.record(z.string(), z.string()),
  vacations: z.array(dateRange),
  absences: z.array(
    dateRange.extend({
      start: z.string().nullable(),
      end: z.string().nullable(),
      reasonCode: z.enum(reasonCodes),
    }),
  ),
  punches: z.array(z.object({ id: z.string(), at: z.number() })),
  pinnedWorkdays: z.array(
    z.object({ date: z.string(), firstPunchAt: z.number(), lastPunchAt: z.number() }),
  ),
  closedMonths: z.array(dateRange.extend({ leftOut: z.boolean() })),
}) satisfies z.ZodType<Timesheet>;

const today = z.object({
  timesheet,
  /** The last date whose holidays, vacations and plan changes the timesheet holds. */
  validThrough: z.string(),
  /** Those of today and the two dates before, whether they count or not. */
  punches: z.array(punch),
  bank: bankSummary,
});
export type Today = z.infer<typeof today>;

export const getToday = endpoint({
  method: 'GET',
  path: '/employees/:id/today',
  summary: 'What a phone keeps in order to show the day and to punch without a connection',
  access: 'records:read',
  response: today,
});
