import { pgTable, text } from 'drizzle-orm/pg-core';
import { moment } from './columns';

/** The queue locks a job under its runner's id, but cannot tell whether that runner still lives. */
export const jobRunners = pgTable('job_runners', {
  id: text().primaryKey(),
  seenAt: moment().notNull(),
});

/** When the last run that was queued of each scheduled job fell due. */
export const jobSchedule = pgTable('job_schedule', {
  name: text().primaryKey(),
  dueAt: moment().notNull(),
});
