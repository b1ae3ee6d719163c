import type { Fix } from '@prumo/core/contracts/treatment/treatment';
import { problems } from '@prumo/core/rules/treatment/problems';
import type { LocalDate } from '@prumo/core/time/units';
import { date, index, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { moment } from './columns';
import { owningEmployee } from './employees';

/** What a step of the treatment grid did to one day, kept so that it can be repeated or undone. */
export const dayTreatments = pgTable(
  'day_treatments',
  {
    stepId: uuid().notNull(),
    employeeId: owningEmployee(),
    date: date().notNull(),
    kind: text().$type<Fix['kind']>().notNull(),
    /** The day as it was seen. A check holds for these problems, while the marks stay the same. */
    version: text().notNull(),
    problems: text({ enum: problems }).array().notNull(),
    requestIds: uuid().array().notNull(),
    movedPunch: jsonb().$type<{ punchId: string; from: LocalDate }>(),
    accountId: uuid().notNull(),
    createdAt: moment().notNull(),
    undoneAt: moment(),
  },
  (table) => [
    primaryKey({ columns: [table.stepId, table.employeeId, table.date] }),
    index('day_treatments_by_day').on(table.employeeId, table.date),
  ],
);
