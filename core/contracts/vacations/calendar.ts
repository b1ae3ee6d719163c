import * as z from 'zod';
import { endpoint } from '../endpoint';
import * as field from '../fields';
import { pageOf, pageQuery } from '../paging';

/** A `leave` is any approved absence of whole days. Its reason is not told. */
export const awayKinds = ['vacation', 'requested', 'planned', 'leave'] as const;
export type AwayKind = (typeof awayKinds)[number];

const personAway = z.object({
  id: z.string(),
  name: z.string(),
  spells: z.array(z.object({ kind: z.enum(awayKinds), from: z.string(), to: z.string() })),
});
export type PersonAway = z.infer<typeof personAway>;

export const listPeopleAway = endpoint({
  method: 'GET',
  path: '/vacations/calendar',
  summary: 'Who is away in a calendar month, on vacation or on leave, by name',
  access: 'team:watch',
  query: pageQuery.extend({ month: field.month, teamId: field.id.optional() }),
  response: pageOf(personAway),
});
