import * as z from 'zod';
import { recordOf } from '../../record-of';
import { breachKinds } from '../../rules/reports/breaches';
import { endpoint } from '../endpoint';
import { pageOf, pageQuery } from '../paging';
import { getReport, reportQuery, tableFileQuery } from './reports';

const kind = z.enum(breachKinds);

const breach = z.object({
  kind,
  employeeId: z.string(),
  name: z.string(),
  teamId: z.string(),
  teamName: z.string(),
  /** The workday; for a bank, the date on which it stood so; for a vacation, the oldest deadline. */
  date: z.string(),
  /** As in the day's warning; for a bank, the minutes owed; for a vacation, the days. */
  actual: z.number(),
  limit: z.number(),
});
export type Breach = z.infer<typeof breach>;

const counts = z.object(recordOf(breachKinds, () => z.number()));

const breachSummary = getReport.response
  .pick({ month: true, from: true, to: true, provisional: true, leftOut: true })
  .extend({
    totals: counts,
    /** The team with the most breaches comes first. */
    teams: z.array(
      z.object({ teamId: z.string(), teamName: z.string(), total: z.number(), counts }),
    ),
  });
export type BreachSummary = z.infer<typeof breachSummary>;

export const getBreaches = endpoint({
  method: 'GET',
  path: '/reports/breaches',
  summary: 'Count a month’s breaches of the legal limits, by team and kind',
  access: 'reports:read',
  slow: true,
  query: reportQuery,
  response: breachSummary,
});

export const listBreaches = endpoint({
  method: 'GET',
  path: '/reports/breaches/cases',
  summary: 'List the days or people behind one count of breaches, by date and name',
  access: 'reports:read',
  slow: true,
  query: reportQuery.extend({ kind, ...pageQuery.shape }),
  response: pageOf(breach),
});

export const exportBreaches = endpoint({
  method: 'GET',
  path: '/reports/breaches/file',
  summary: 'Download a month’s breaches by team, as a spreadsheet or a PDF',
  access: 'reports:read',
  query: tableFileQuery,
  download: true,
});
