import * as z from 'zod';
import { addMonthsToDate } from '../../time/calendar';
import { endpoint, type Answer } from '../endpoint';
import * as field from '../fields';
import { problem } from '../refusal';
import { leftOut } from '../reports/reports';

/** Claims reach back five years; the sixth leaves room for whole calendar years. */
const LONGEST_RANGE_MONTHS = 72;

const isDate = (text: string) => z.regexes.date.test(text);

const inspectionRange = z
  .object({ from: field.date, to: field.date })
  .refine(({ from, to }) => from <= to, problem('ends_before_start', 'to'))
  .refine(
    ({ from, to }) => !isDate(from) || to < addMonthsToDate(from, LONGEST_RANGE_MONTHS),
    problem('inspection_range_too_long', 'to'),
  );

export const progressQuery = {
  /** Any new UUID. Until the call ends, `GET /export-progress/:id` tells how far it is. */
  progressId: field.id.optional(),
};

const companyQuery = inspectionRange.safeExtend(progressQuery);
export type InspectionQuery = z.output<typeof companyQuery>;

export const peopleQuery = companyQuery.safeExtend({
  teamId: field.clearable(field.id),
  employeeId: field.clearable(field.id),
});
export type PeopleExportQuery = z.output<typeof peopleQuery>;

const companyFile = <Name extends string>(name: Name, summary: string) =>
  endpoint({
    method: 'GET',
    path: `/exports/${name}`,
    summary,
    access: 'exports:company',
    query: companyQuery,
    download: true,
  });

export const exportAfd = companyFile('afd', 'The AFD of Portaria 671, layout 004');
export const exportAej = companyFile('aej', 'The AEJ of Portaria 671, layout 002');
export const exportAfd1510 = companyFile('afd1510', 'The AFD of Portaria 1510');
export const exportAfdZip = companyFile('afd/zip', 'The AFD with its detached signature');
export const exportAejZip = companyFile('aej/zip', 'The AEJ with its detached signature');
export const exportAfd1510Zip = companyFile('afd1510/zip', 'The 1510 AFD with its signature');
export const exportInspectionPack = companyFile(
  'inspection-pack',
  'AFD, AEJ, their signatures and everyone’s mirrors, in one zip',
);

export const exportAfdExtract = endpoint({
  method: 'GET',
  path: '/exports/afd-extract',
  summary: 'Some people’s punches in the AFD layout; not a file for an inspector',
  access: 'exports:team',
  query: peopleQuery,
  download: true,
});

export const exportMirrors = endpoint({
  method: 'GET',
  path: '/exports/mirrors',
  summary: 'A zip with each person’s mirror, or one PDF when `employeeId` is given',
  access: 'exports:team',
  query: peopleQuery,
  download: true,
});

export const MOST_WARNED = 100;

const person = z.object({ employeeId: z.string(), name: z.string() });

const counted = <Item extends z.ZodType>(item: Item) =>
  z.object({ count: z.number(), first: z.array(item) });

export const getInspectionWarnings = endpoint({
  method: 'GET',
  path: '/inspection-warnings',
  summary: 'People left out or with no position, and incomplete days, in the files of a range',
  access: 'exports:team',
  slow: true,
  query: peopleQuery,
  response: z.object({
    leftOut,
    withoutPosition: counted(person),
    incompleteDays: counted(person.extend({ date: z.string() })),
  }),
});
export type InspectionWarnings = Answer<typeof getInspectionWarnings>;

export const downloadMirror = endpoint({
  method: 'GET',
  path: '/employees/:id/mirror/pdf',
  summary: 'A month’s mirror as an A4 PDF',
  access: 'hours:read',
  query: z.object({ month: field.month }),
  download: true,
});

export const getExportProgress = endpoint({
  method: 'GET',
  path: '/export-progress/:id',
  summary: 'How much of the export that was asked for with this `progressId` is written',
  access: 'exports:team',
  response: z.object({ percent: z.number() }),
});
