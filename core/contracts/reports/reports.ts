import * as z from 'zod';
import { figures, type Figure } from '../../rules/reports/figures';
import { reportKinds } from '../../rules/reports/kinds';
import { endpoint } from '../endpoint';
import * as field from '../fields';
import { rateTotals } from '../hours/settled-day';
import { spreadsheetFormats } from '../spreadsheets';

const figure = z.number().nullish();

/** Each kind fills in its own. */
const anyFigures = Object.fromEntries(Object.keys(figures).map((name) => [name, figure])) as Record<
  Figure,
  typeof figure
>;

const reportRow = z.object({
  employeeId: z.string(),
  name: z.string(),
  registration: z.string(),
  teamName: z.string(),
  terminatedOn: z.string().nullable(),
  ...anyFigures,
  /** In the overtime report. */
  rates: rateTotals.optional(),
});
export type ReportRow = z.infer<typeof reportRow>;

const report = z.object({
  kind: z.enum(reportKinds),
  month: z.string(),
  from: z.string(),
  to: z.string(),
  /** Some of these days are not closed, so the figures can still change. */
  provisional: z.boolean(),
  totals: z.object({ ...anyFigures, rates: rateTotals.optional() }),
  series: z.array(z.object({ date: z.string(), ...anyFigures })),
  rows: z.array(reportRow),
});
export type Report = z.infer<typeof report>;

export const reportQuery = z.object({ month: field.month, teamId: field.id.optional() });
export type ReportQuery = z.output<typeof reportQuery>;

const params = z.object({ kind: z.enum(reportKinds) });

export const getReport = endpoint({
  method: 'GET',
  path: '/reports/:kind',
  summary: 'Read a month’s report, with a row per employee',
  access: 'reports:read',
  slow: true,
  params,
  query: reportQuery.partial(),
  response: report,
});

export const exportReport = endpoint({
  method: 'GET',
  path: '/reports/:kind/file',
  summary: 'Download a month’s report as a spreadsheet',
  access: 'reports:read',
  params,
  query: reportQuery.extend({ format: z.enum(spreadsheetFormats) }),
  download: true,
});
