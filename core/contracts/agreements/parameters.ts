import * as z from 'zod';
import { endpoint } from '../endpoint';
import * as field from '../fields';

export const companyParameters = z.object({
  timezone: z.string(),
  toleranceMin: z.number(),
  dailyToleranceMin: z.number(),
  bankEnabled: z.boolean(),
  bankExpiryMonths: z.number(),
  geofenceRequired: z.boolean(),
  photoRequired: z.boolean(),
  closingDay: z.number().nullable(),
  retentionMonths: z.number().nullable(),
  /** When a change that is already saved takes effect. */
  nextChangeOn: z.string().nullable(),
});
export type CompanyParameters = z.infer<typeof companyParameters>;

export const parameterFields = z.object({
  toleranceMin: z.int().min(0).max(60),
  dailyToleranceMin: z.int().min(0).max(240),
  bankEnabled: z.boolean(),
  bankExpiryMonths: z.int().min(1).max(120),
  geofenceRequired: z.boolean(),
  photoRequired: z.boolean(),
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
