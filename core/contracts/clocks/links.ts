import * as z from 'zod';
import { endpoint } from '../endpoint';
import * as field from '../fields';
import { pageOf, pageQuery } from '../paging';
import { MANAGE_CLOCKS } from './clocks';

const clockLink = z.object({
  id: z.string(),
  workerId: z.string(),
  employeeId: z.string(),
  employeeName: z.string(),
});
export type ClockLink = z.infer<typeof clockLink>;

export const listClockLinks = endpoint({
  method: 'GET',
  path: '/clock-links',
  summary: 'The ids by which clocks know people, other than their CPF or PIS',
  access: MANAGE_CLOCKS,
  query: pageQuery,
  response: pageOf(clockLink),
});

export const linkWorkerId = endpoint({
  method: 'POST',
  path: '/clock-links',
  summary: 'Say whose an unmatched id is, on all of the company’s clocks',
  access: MANAGE_CLOCKS,
  body: z.object({ workerId: z.string().regex(/^\d{12}$/), employeeId: field.id }),
  response: clockLink,
  status: 201,
});

export const removeClockLink = endpoint({
  method: 'DELETE',
  path: '/clock-links/:id',
  summary: 'Undo a link; punches that it has already brought in stay',
  access: MANAGE_CLOCKS,
});
