import * as z from 'zod';
import { endpoint } from '../endpoint';
import * as field from '../fields';
import { sortableQuery } from '../paging';
import { changeOf, recordEndpoints } from '../records';

export const holidayScopes = ['national', 'local'] as const;

/** "Pontos facultativos": they bind no private employer, unless a local law or agreement says so. */
export const optionalHolidays = ['carnival_monday', 'carnival_tuesday', 'corpus_christi'] as const;
export type OptionalHoliday = (typeof optionalHolidays)[number];

const namedDate = z.object({ date: z.string(), name: z.string() });

const holiday = namedDate.extend({
  id: z.string(),
  companyId: z.string(),
  scope: z.enum(holidayScopes),
  active: z.boolean(),
});
export type Holiday = z.infer<typeof holiday>;

const year = z.coerce.number<number>().int().min(2000).max(2099);

export const holidayFields = z.object({
  date: field.date,
  name: field.line(100),
  scope: z.enum(holidayScopes),
});

export const holidayEndpoints = recordEndpoints({
  path: '/holidays',
  noun: 'a holiday',
  access: { list: 'company-rules:read', read: 'company-rules:read', write: 'setup:write' },
  record: holiday,
  query: sortableQuery(['date', 'name', 'scope']).extend({
    year: year.optional(),
    scope: z.enum(holidayScopes).optional(),
  }),
  create: holidayFields,
  change: changeOf(holidayFields),
  previewable: true,
});

export const addNationalHolidays = endpoint({
  method: 'POST',
  path: '/holidays/national',
  summary: 'Add the national holidays that a year still lacks, and the chosen optional ones',
  access: 'setup:write',
  body: z.object({ year, optional: z.array(z.enum(optionalHolidays)).max(3).default([]) }),
  response: z.object({
    added: z.array(holiday),
    /** Left out, because their month is closed. */
    inClosedPeriods: z.array(namedDate),
  }),
  previewable: true,
});
