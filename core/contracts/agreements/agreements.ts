import * as z from 'zod';
import * as field from '../fields';
import { sortableQuery } from '../paging';
import { changeOf, recordEndpoints, setupAccess } from '../records';
import { workParameters } from './parameters';

/** A rule that is left out follows the company's parameters. */
export const agreementRules = workParameters.partial();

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
  query: sortableQuery(['name']),
  create: agreementFields,
  change: changeOf(
    agreementFields.extend({
      /** Today by default. */
      effectiveFrom: field.date,
      /** The rules that go back to following the parameters. */
      inherit: z.array(workParameters.keyof()).max(100),
    }),
  ),
});
