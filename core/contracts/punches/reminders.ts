import * as z from 'zod';
import { endpoint } from '../endpoint';

const reminders = z.object({
  /** The latest few that are still open and have no pending correction. */
  incompleteDates: z.array(z.string()),
  /** For each of those dates, the one time that it lacks; null when that is not clear. */
  forgottenTimes: z.record(z.string(), z.string().nullable()).default({}),
  /** The latest few closed months that the person has not signed. */
  monthsToSign: z.array(z.string()),
});
export type Reminders = z.infer<typeof reminders>;

export const getReminders = endpoint({
  method: 'GET',
  path: '/employees/:id/reminders',
  summary: 'What waits for an employee to act: days to correct and months to sign',
  access: 'records:read',
  response: reminders,
});
