import type { DayTimes } from '@prumo/core/rules/shift-definition';
import { boolean, date, index, jsonb, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { foldedCopyOf, randomId } from './columns';
import { owningCompany } from './companies';
import { owningEmployee } from './people';

export const holidays = pgTable(
  'holidays',
  {
    id: randomId(),
    companyId: owningCompany(),
    date: date().notNull(),
    name: text().notNull(),
    foldedName: foldedCopyOf('name'),
    scope: text({ enum: ['national', 'local'] }).notNull(),
    active: boolean().notNull().default(true),
  },
  (table) => [index('holidays_by_date').on(table.companyId, table.date)],
);

/** Only an active, approved vacation changes hours. */
export const vacations = pgTable(
  'vacations',
  {
    id: randomId(),
    companyId: owningCompany(),
    employeeId: owningEmployee(),
    start: date('starts_on').notNull(),
    end: date('ends_on').notNull(),
    status: text({ enum: ['planned', 'approved'] }).notNull(),
    active: boolean().notNull().default(true),
  },
  (table) => [
    index('vacations_by_employee').on(table.employeeId, table.start),
    index('vacations_by_date').on(table.companyId, table.start),
  ],
);

/** One person's plan for one date, in place of the shift's. Null times are a day off. */
export const planChanges = pgTable(
  'plan_changes',
  {
    employeeId: owningEmployee(),
    date: date().notNull(),
    times: jsonb().$type<DayTimes>(),
    reason: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.employeeId, table.date] })],
);
