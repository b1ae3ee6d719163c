import * as z from 'zod';
import { endpoint } from '../endpoint';
import * as field from '../fields';
import { hourRules } from './hour-rules';

export const workParameters = hourRules.extend({
  geofenceRequired: z.boolean(),
  photoRequired: z.boolean(),
});

export const companyParameters = workParameters.extend({
  timezone: z.string(),
  closingDay: z.number().nullable(),
  retentionMonths: z.number().nullable(),
  /** When a change that is already saved takes effect. */
  nextChangeOn: z.string().nullable(),
});
export type CompanyParameters = z.infer<typeof companyParameters>;

export const parameterFields = workParameters.extend({
  closingDay: z.int().min(1).max(31).nullable(),
  retentionMonths: z.int().min(1).max(600).nullable(),
  /** Today by default. The closing day and the retention are not dated, and apply at once. */
  effectiveFrom: field.date,
});

export const getParameters = endpoint({
  method: 'GET',
  path: '/parameters',
  summary: 'The company’s parameters as they are today',
  access: 'company-rules:read',
  response: companyParameters,
});

export const updateParameters = endpoint({
  method: 'PATCH',
  path: '/parameters',
  summary: 'Change parameters from a date on; answers them as they are once that date has come',
  access: 'setup:write',
  body: parameterFields.partial(),
  response: companyParameters,
  previewable: true,
});
