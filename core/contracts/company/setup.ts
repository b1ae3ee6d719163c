import * as z from 'zod';
import { endpoint } from '../endpoint';

export const setupLists = [
  'employees',
  'teams',
  'positions',
  'shifts',
  'holidays',
  'vacations',
  'terminals',
] as const;
export type SetupList = (typeof setupLists)[number];

export const getSetupCounts = endpoint({
  method: 'GET',
  path: '/company/counts',
  summary: 'How many active records each admin list holds',
  access: 'setup:write',
  response: z.record(z.enum(setupLists), z.number()),
});
