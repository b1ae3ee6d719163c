import * as z from 'zod';
import { endpoint } from '../endpoint';
import * as field from '../fields';
import { pageOf, pageQuery, searchQuery } from '../paging';
import { problem } from '../refusal';

/** From `from` through `to`, the deputy leads the manager's teams too. */
const deputy = z.object({
  id: z.string(),
  managerId: z.string(),
  managerName: z.string(),
  deputyId: z.string(),
  deputyName: z.string(),
  from: z.string(),
  to: z.string(),
});
export type Deputy = z.infer<typeof deputy>;

export const listDeputies = endpoint({
  method: 'GET',
  path: '/deputies',
  summary: 'Present and coming deputies: all for an admin, else those that involve the caller',
  access: 'deputies:name',
  query: pageQuery,
  response: pageOf(deputy),
});

const candidate = z.object({ id: z.string(), name: z.string() });

export const listDeputyCandidates = endpoint({
  method: 'GET',
  path: '/deputies/candidates',
  summary: 'Who can be named: people with an account who are managers or in the caller’s teams',
  access: 'deputies:name',
  query: searchQuery,
  response: pageOf(candidate),
});

export const getDeputyCandidate = endpoint({
  method: 'GET',
  path: '/deputies/candidates/:id',
  summary: 'The name of someone who can be named a deputy',
  access: 'deputies:name',
  response: candidate,
});

export const nameDeputy = endpoint({
  method: 'POST',
  path: '/deputies',
  summary: 'Name a manager’s deputy for a range of dates',
  access: 'deputies:name',
  body: z
    .object({
      /** The caller, unless an admin gives another. */
      managerId: field.id.optional(),
      deputyId: field.id,
      from: field.date,
      to: field.date,
    })
    .refine(({ from, to }) => from <= to, problem('ends_before_start', 'to')),
  response: deputy,
  status: 201,
});

export const removeDeputy = endpoint({
  method: 'DELETE',
  path: '/deputies/:id',
  summary: 'End or cancel a deputy’s turn',
  access: 'deputies:name',
});
