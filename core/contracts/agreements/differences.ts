import * as z from 'zod';
import { daysBetween } from '../../time/calendar';
import { endpoint } from '../endpoint';
import * as field from '../fields';
import { payItem } from '../payroll/pay-item';
import { LONGEST_RANGE_DAYS } from '../payroll/payroll';
import { problem } from '../refusal';
import { spreadsheetFormats } from '../spreadsheets';
import { agreementRules } from './agreements';

const MOST_PEOPLE = 20_000;

/** Rules that should have applied since a date whose month is already closed. */
const lateRules = z
  .object({
    from: field.date,
    /** Takes the days up to this one as a single period, closed or not, to rehearse a change. */
    to: field.date.optional(),
    /** Without it, the parameters. */
    agreementId: field.id.optional(),
    /** A draft of the agreement or the parameters, in place of how they stand today. */
    rules: agreementRules.optional(),
    /** Puts these people under it from that date. Otherwise it covers those who were under it then. */
    employeeIds: z.array(field.id).min(1).max(MOST_PEOPLE).optional(),
    /** Also puts under it everyone who is under it today. */
    withNewcomers: z.boolean().optional(),
  })
  .refine(({ from, to = from }) => to >= from, problem('ends_before_start', 'to'))
  .refine(
    ({ from, to = from }) => !(daysBetween(from, to) >= LONGEST_RANGE_DAYS),
    problem('payroll_range_too_long', 'to'),
  );
export type LateRules = z.output<typeof lateRules>;

const difference = z.object({
  month: z.string(),
  /** `bank` is what the month's days added to the time bank. */
  item: z.union([payItem, z.literal('bank')]),
  closed: z.number(),
  agreed: z.number(),
  /** An older version of Prumo closed it, so it also differs by how the two count hours. */
  olderVersion: z.boolean(),
});
export type Difference = z.infer<typeof difference>;

const personDifferences = z.object({
  employeeId: z.string(),
  name: z.string(),
  registration: z.string(),
  differences: z.array(difference),
});
export type PersonDifferences = z.infer<typeof personDifferences>;

export const workOutDifferences = endpoint({
  method: 'POST',
  path: '/agreements/differences',
  summary: 'Work out closed months under rules that were signed late; saves nothing',
  access: 'setup:write',
  slow: true,
  savesNothing: true,
  body: lateRules,
  response: z.object({
    /** The last day that was worked out, if there is any. */
    through: z.string().nullable(),
    people: z.array(personDifferences),
  }),
});

export const exportDifferences = endpoint({
  method: 'POST',
  path: '/agreements/differences/export',
  summary: 'Download those differences, a row for each person, month and pay item',
  access: 'setup:write',
  savesNothing: true,
  body: lateRules.safeExtend({ format: z.enum(spreadsheetFormats) }),
  download: true,
});
