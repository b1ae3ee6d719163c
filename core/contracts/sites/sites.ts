import * as z from 'zod';
import * as field from '../fields';
import { sortableQuery } from '../paging';
import { changeOf, recordEndpoints, setupAccess } from '../records';

/** As a punch or a device keeps it. */
export const keptSite = z.object({
  id: z.string().optional(),
  name: z.string().optional(),
  lat: z.number(),
  lng: z.number(),
  radiusM: z.number(),
});

const site = keptSite.required().extend({
  companyId: z.string(),
  active: z.boolean(),
  /** Those who have it today or later, themselves or through their shift. */
  headcount: z.number(),
});

export const DEFAULT_RADIUS_M = 150;

export const siteFields = z.object({
  name: field.line(100),
  lat: field.latitude,
  lng: field.longitude,
  radiusM: z.int().min(1).max(100_000),
});

export const siteIdsField = z
  .array(field.id)
  .max(1000)
  .overwrite((ids) => [...new Set(ids)])
  .optional();

export const siteEndpoints = recordEndpoints({
  path: '/sites',
  noun: 'a site',
  access: setupAccess,
  record: site,
  query: sortableQuery(['name', 'headcount']),
  create: siteFields,
  change: changeOf(siteFields),
});
