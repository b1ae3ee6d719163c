import * as z from 'zod';
import type { Timesheet } from '../../rules/hours/timesheet';
import { overtimeDays } from '../../rules/agreements/overtime-bands';
import { regimes, sexes } from '../../rules/employees/person';
import { agreementRules } from '../agreements/agreements';
import { workParameters } from '../agreements/parameters';
import { punch } from '../punches/punches';
import { endpoint } from '../endpoint';
import { companyReason } from '../requests/company-reason';
import { datedPlan } from '../schedules/plan-changes';
import { shiftDefinition } from '../schedules/shifts';
import { keptSite } from '../sites/sites';
import { bankSummary } from './bank';

const versionsOf = <Value extends z.ZodType>(value: Value) =>
  z.array(z.object({ effectiveFrom: z.string(), value }));

const dateRange = z.object({ from: z.string(), to: z.string() });

const carriedTotals = z.object({
  from: z.string(),
  calendar: z.object({
    closingDay: z.number().nullable(),
    closed: z.record(z.string(), dateRange),
  }),
  bankMin: z.number(),
  days: z.array(
    z.object({
      date: z.string(),
      bankMin: z.number(),
      overtime: z.array(z.object({ day: z.enum(overtimeDays), minutes: z.number() })),
    }),
  ),
  entries: z.array(z.object({ date: z.string(), minutes: z.number() })),
});

const timesheet = z.object({
  /** A fixed offset, since phones carry no zone rules. */
  zone: z.string(),
  hiredOn: z.string(),
  trackedFrom: z.string().nullable(),
  terminatedOn: z.string().nullable(),
  firstPunchAt: z.number().nullable(),
  assignments: versionsOf(z.string().nullable()),
  startingWeeks: versionsOf(z.number()).optional(),
  shifts: z.record(z.string(), versionsOf(shiftDefinition)),
  siteIds: versionsOf(z.array(z.string())),
  sites: z.record(z.string(), keptSite),
  parameters: versionsOf(workParameters),
  agreementIds: versionsOf(z.string().nullable()),
  agreements: z.record(z.string(), versionsOf(agreementRules)),
  regimes: versionsOf(z.enum(regimes)),
  birthDate: z.string().nullable(),
  sex: z.enum(sexes).nullable(),
  planChanges: z.record(z.string(), datedPlan),
  holidays: z.record(z.string(), z.string()),
  vacations: z.array(dateRange),
  absences: z.array(
    dateRange.extend({
      start: z.string().nullable(),
      end: z.string().nullable(),
      reasonCode: z.string(),
      companyReason: companyReason.nullish(),
    }),
  ),
  punches: z.array(z.object({ id: z.string(), at: z.number(), movedTo: z.string().nullish() })),
  pinnedWorkdays: z.array(
    z.object({ date: z.string(), firstPunchAt: z.number(), lastPunchAt: z.number() }),
  ),
  closedMonths: z.array(dateRange.extend({ leftOut: z.boolean() })),
  sundaysWorked: z.array(z.string()),
  carried: carriedTotals.nullable(),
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
