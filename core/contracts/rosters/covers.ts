import * as z from 'zod';
import { endpoint } from '../endpoint';
import * as field from '../fields';
import { problem } from '../refusal';
import { datedWarning, duty } from '../schedules/plan-changes';
import { planRequest } from './requests';

/** Someone's absence, or a short day of a team's position. */
const gap = z
  .object({
    date: field.date,
    absentId: field.id.optional(),
    teamId: field.id.optional(),
    positionId: field.id.optional(),
  })
  .refine(({ absentId, teamId }) => absentId ?? teamId, problem('required', 'teamId'));
export type GapKey = z.infer<typeof gap>;

/** The fields are described on `CoverOption`. */
const candidate = z.object({
  employeeId: z.string(),
  name: z.string(),
  hasAccount: z.boolean(),
  lawful: z.boolean(),
  duty,
  movedTo: z.string().nullable(),
  extraMin: z.number(),
  percent: z.number(),
  costMin: z.number(),
  warnings: z.array(datedWarning),
});
export type CoverCandidate = z.infer<typeof candidate>;

export const listCovers = endpoint({
  method: 'GET',
  path: '/covers',
  summary: 'Who is off on a date and can lawfully come in, least extra pay first',
  access: 'hours:change',
  query: gap,
  response: z.object({
    teamId: z.string(),
    candidates: z.array(candidate),
    /** Those already made for this gap, newest first. */
    offers: z.array(planRequest),
  }),
  slow: true,
});

export const offerCover = endpoint({
  method: 'POST',
  path: '/covers',
  summary: 'Ask someone to cover; their plan changes when they accept',
  access: 'covers:offer',
  body: gap.safeExtend({ employeeId: field.id }),
  response: planRequest,
  status: 201,
  slow: true,
});
