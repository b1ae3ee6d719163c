import * as z from 'zod';
import * as field from '../fields';
import { sortableQuery } from '../paging';
import { changeOf, recordEndpoints, setupAccess } from '../records';

const position = z.object({
  id: z.string(),
  companyId: z.string(),
  title: z.string(),
  active: z.boolean(),
  headcount: z.number(),
});

export const positionFields = z.object({ title: field.line(100) });

export const positionEndpoints = recordEndpoints({
  path: '/positions',
  noun: 'a position',
  access: setupAccess,
  record: position,
  query: sortableQuery(['name', 'headcount']),
  create: positionFields,
  change: changeOf(positionFields),
});
