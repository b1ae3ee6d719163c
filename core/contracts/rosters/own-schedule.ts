import * as z from 'zod';
import { rosterDayKinds } from '../../rules/rosters/rows';
import { endpoint } from '../endpoint';
import * as field from '../fields';
import { datedPlan, duty } from '../schedules/plan-changes';
import { planRequest } from './requests';

const ownSchedule = z.object({
  days: z.array(
    z.object({
      date: z.string(),
      kind: z.enum(rosterDayKinds),
      plan: datedPlan,
      holidayName: z.string().nullable(),
    }),
  ),
  /** Months for which the person's team keeps a roster that is not published yet. */
  awaitedMonths: z.array(z.string()),
  requests: z.array(planRequest),
});
export type OwnSchedule = z.infer<typeof ownSchedule>;

export const getOwnSchedule = endpoint({
  method: 'GET',
  path: '/me/schedule',
  summary: 'One’s published plans from this week to the end of next month, and requests about them',
  access: 'own-data:use',
  response: ownSchedule,
});

export const listSwapPartners = endpoint({
  method: 'GET',
  path: '/me/schedule/colleagues',
  summary: 'The team-mates whose work on a date differs from one’s own',
  access: 'own-data:use',
  query: z.object({ date: field.date }),
  response: z.object({
    colleagues: z.array(z.object({ id: z.string(), name: z.string(), work: duty.nullable() })),
  }),
  slow: true,
});
