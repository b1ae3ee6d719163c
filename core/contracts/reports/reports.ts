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

/** The names of people who were in the caller's teams then, and are out of their reach today. */
export const leftOut = z.array(z.string());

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
  leftOut,
});
export type Report = z.infer<typeof report>;

export const reportQuery = z.object({ month: field.month, teamId: field.id.optional() });
export type ReportQuery = z.output<typeof reportQuery>;

export const tableFileQuery = reportQuery.extend({
  format: z.enum([...spreadsheetFormats, 'pdf']),
});
export type TableFileQuery = z.output<typeof tableFileQuery>;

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
  summary: 'Download a month’s report as a spreadsheet or a PDF',
  access: 'reports:read',
  params,
  query: tableFileQuery,
  download: true,
});
