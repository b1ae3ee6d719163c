import * as z from 'zod';
import { reasonEffects } from '../../rules/requests/reasons';
import { endpoint } from '../endpoint';
import { reportQuery } from '../reports/reports';
import { spreadsheetFormats } from '../spreadsheets';

export const payrollLeave = z.object({
  requestId: z.string(),
  employeeId: z.string(),
  name: z.string(),
  reasonCode: z.string(),
  reasonName: z.string(),
  payrollCode: z.string().nullable(),
  effect: z.enum(reasonEffects),
  /** The whole leave, which can pass the month's limits. */
  from: z.string(),
  to: z.string(),
  /** A start and perhaps an end, when it takes part of each day. */
  times: z.array(z.string()),
  /** Its calendar days within the month. */
  days: z.number(),
  /** Of sick leave that reaches it. */
  sixteenthDay: z.string().nullable(),
});
export type PayrollLeave = z.infer<typeof payrollLeave>;

export const exportLeaves = endpoint({
  method: 'GET',
  path: '/payroll/leaves',
  summary: 'Download a month’s approved leaves, with their dates and payroll codes',
  access: 'exports:team',
  query: reportQuery.extend({ format: z.enum(spreadsheetFormats).default('csv') }),
  download: true,
});
