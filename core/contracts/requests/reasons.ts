import * as z from 'zod';
import { limitPeriods } from '../../rules/requests/reason-settings';
import { builtInReasons, reasonEffects } from '../../rules/requests/reasons';
import { endpoint } from '../endpoint';
import * as field from '../fields';
import { pageOf, sortableQuery } from '../paging';
import { payrollCode } from '../payroll/code';
import { changeOf } from '../records';
import { problem } from '../refusal';

export const MOST_COMPANY_REASONS = 200;

/** A built-in reason's code, or the id of one of the company's own. */
export const reasonCode = z
  .string()
  .min(1)
  .toLowerCase()
  .regex(
    new RegExp(`^(${builtInReasons.join('|')})$|${z.regexes.guid.source}`),
    problem('invalid_value'),
  );

export const dayLimit = z.object({ days: z.number(), per: z.enum(limitPeriods) });

const reason = z.object({
  /** What a request gives as its `reasonCode`. */
  id: z.string(),
  name: z.string(),
  /** Its name and effect are fixed. */
  builtIn: z.boolean(),
  effect: z.enum(reasonEffects),
  payrollCode: z.string().nullable(),
  /** The company's own limit, which takes the place of the law's. */
  limitDays: z.number().nullable(),
  limitPer: z.enum(limitPeriods),
  legalLimit: dayLimit.nullable(),
  needsDocument: z.boolean(),
  active: z.boolean(),
});

export const reasonFields = z.object({
  name: field.line(60),
  effect: z.enum(reasonEffects),
  payrollCode,
  limitDays: z.int().min(1).max(366).nullish(),
  limitPer: z.enum(limitPeriods).optional(),
  needsDocument: z.boolean().optional(),
});

const params = z.object({ id: reasonCode });

export const reasonEndpoints = {
  list: endpoint({
    method: 'GET',
    path: '/reasons',
    summary:
      'The reasons for an absence or a justification: the company’s own, then the built-in ones',
    access: 'company-rules:read',
    query: sortableQuery(['name', 'effect']),
    response: pageOf(reason),
  }),
  get: endpoint({
    method: 'GET',
    path: '/reasons/:id',
    summary: 'Read a reason',
    access: 'setup:read',
    params,
    response: reason,
  }),
  create: endpoint({
    method: 'POST',
    path: '/reasons',
    summary: 'Create a reason',
    access: 'setup:write',
    body: reasonFields,
    response: reason,
    status: 201,
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/reasons/:id',
    summary:
      'Change, deactivate or reactivate a reason; requests keep the name and effect that they were filed with',
    access: 'setup:write',
    params,
    body: changeOf(reasonFields),
    response: reason,
  }),
};
