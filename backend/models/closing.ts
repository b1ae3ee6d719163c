import type { BankSummary } from '@prumo/core/rules/hours/bank/summary';
import {
  date,
  foreignKey,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { accounts } from './auth';
import { moment, randomId } from './columns';
import { owningCompany } from './company';
import { owningEmployee, teams } from './employees';

/** A team's closed month. An open one has no row: reopening deletes it, and the log remembers. */
export const periods = pgTable(
  'periods',
  {
    id: uuid().primaryKey(),
    companyId: owningCompany(),
    teamId: uuid()
      .notNull()
      .references(() => teams.id),
    month: text().notNull(),
    from: date('from_date').notNull(),
    to: date('to_date').notNull(),
    closedAt: moment().notNull(),
    closedBy: uuid()
      .notNull()
      .references(() => accounts.id),
    /** Copied, so that a mirror names who accepted its incomplete days the same way for good. */
    closedByName: text().notNull(),
  },
  (table) => [unique('periods_month').on(table.companyId, table.month, table.teamId)],
);

/** The people whom a closed period holds. */
export const periodMembers = pgTable(
  'period_members',
  {
    periodId: uuid()
      .notNull()
      .references(() => periods.id, { onDelete: 'cascade' }),
    employeeId: owningEmployee(),
    /** The period's, copied so that one look-up tells whether a person's day is frozen. */
    firstDay: date().notNull(),
    lastDay: date().notNull(),
    mirrorHash: text().notNull(),
    /** The time bank before the first day and after the last, as it stood at the closing. */
    bankOpeningMin: integer().notNull(),
    bank: jsonb().$type<BankSummary>().notNull(),
    remindedAt: moment(),
  },
  (table) => [
    primaryKey({ columns: [table.periodId, table.employeeId] }),
    index('period_members_by_employee').on(table.employeeId, table.lastDay, table.firstDay),
  ],
);

export const signatures = pgTable(
  'signatures',
  {
    id: randomId(),
    periodId: uuid().notNull(),
    employeeId: uuid().notNull(),
    mirrorHash: text().notNull(),
    signedAt: moment().notNull(),
    objection: text(),
  },
  (table) => [
    unique('signatures_once').on(table.periodId, table.employeeId),
    foreignKey({
      name: 'signatures_member',
      columns: [table.periodId, table.employeeId],
      foreignColumns: [periodMembers.periodId, periodMembers.employeeId],
    }).onDelete('cascade'),
  ],
);
