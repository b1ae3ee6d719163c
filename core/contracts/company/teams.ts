import * as z from 'zod';
import * as field from '../fields';
import { sortableQuery } from '../paging';
import { changeOf, recordEndpoints, setupAccess } from '../records';

const team = z.object({
  id: z.string(),
  companyId: z.string(),
  name: z.string(),
  active: z.boolean(),
  managerIds: z.array(z.string()),
  /** In the order of `managerIds`. */
  managerNames: z.array(z.string()),
  headcount: z.number(),
});

export const teamFields = z.object({
  name: field.line(100),
  managerIds: z.array(field.id).max(50).optional(),
});

export const teamEndpoints = recordEndpoints({
  path: '/teams',
  noun: 'a team',
  access: { ...setupAccess, list: 'employees:list', read: 'employees:list' },
  record: team,
  query: sortableQuery(['name', 'headcount']),
  create: teamFields,
  change: changeOf(teamFields),
});
