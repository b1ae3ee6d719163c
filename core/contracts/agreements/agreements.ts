import * as z from 'zod';
import * as field from '../fields';
import { searchQuery } from '../paging';
import { changeOf, recordEndpoints, setupAccess } from '../records';
import { hourRules } from './hour-rules';

/** A rule that is left out follows the company's parameters. */
export const agreementRules = hourRules.partial();

const agreement = agreementRules.extend({
  id: z.string(),
  companyId: z.string(),
  name: z.string(),
  active: z.boolean(),
  headcount: z.number(),
  /** When a change that is already saved takes effect. */
  nextChangeOn: z.string().nullable(),
});
export type Agreement = z.infer<typeof agreement>;

export const agreementFields = agreementRules.extend({ name: field.line(100) });

export const agreementEndpoints = recordEndpoints({
  path: '/agreements',
  noun: 'an agreement',
  access: setupAccess,
  previewable: true,
  record: agreement,
  query: searchQuery,
  create: agreementFields,
  change: changeOf(
    agreementFields.extend({
      /** Today by default. */
      effectiveFrom: field.date,
      /** The rules that go back to following the parameters. */
      inherit: z.array(hourRules.keyof()).max(100),
    }),
  ),
});
