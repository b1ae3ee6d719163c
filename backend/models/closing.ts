import { signingMethods } from '@prumo/core/contracts/closing/signatures';
import { date, index, integer, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';
import { accounts } from './auth';
import { moment, randomId } from './columns';
import { owningCompany } from './company';
import { owningEmployee, teams } from './employees';

const owningTeam = () =>
  uuid()
    .notNull()
    .references(() => teams.id);

/**
 * A month that is closed for a whole team, and so also for anyone who is registered in it later.
 * It has no row while any of its people is open.
 */
export const periods = pgTable(
  'periods',
  {
    id: uuid().primaryKey(),
    companyId: owningCompany(),
    teamId: owningTeam(),
    month: text().notNull(),
    from: date('from_date').notNull(),
    to: date('to_date').notNull(),
    closedAt: moment().notNull(),
    closedBy: uuid()
      .notNull()
      .references(() => accounts.id),
    closedByName: text().notNull(),
  },
  (table) => [unique('periods_month').on(table.companyId, table.month, table.teamId)],
);

/** One person's month as it was closed, in the bytes that were hashed. Append-only. */
export const seals = pgTable(
  'seals',
  {
    id: uuid().primaryKey(),
    companyId: owningCompany(),
    employeeId: owningEmployee(),
    month: text().notNull(),
    version: integer().notNull(),
    hash: text().notNull(),
    /** Both are JSON. They are apart so that totals are read without the days. */
    summary: text().notNull(),
    days: text().notNull(),
  },
  (table) => [
    index('seals_by_company').on(table.companyId, table.id),
    index('seals_by_employee').on(table.employeeId),
  ],
);

const sealKey = () =>
  uuid()
    .notNull()
    .references(() => seals.id);

/** Seals that a reopening set aside. Append-only. */
export const voidedSeals = pgTable('voided_seals', {
  sealId: sealKey().primaryKey(),
  voidedAt: moment().notNull(),
});

/**
 * The seals in force, with what queries need of them. A person can be closed while their team is
 * not, so `periodId` may have no row in `periods`.
 */
export const periodMembers = pgTable(
  'period_members',
  {
    periodId: uuid().notNull(),
    employeeId: owningEmployee(),
    sealId: sealKey().unique('period_members_seal'),
    companyId: owningCompany(),
    teamId: owningTeam(),
    month: text().notNull(),
    firstDay: date().notNull(),
    lastDay: date().notNull(),
    closedAt: moment().notNull(),
    closedByName: text().notNull(),
    /** What the person signs. */
    mirrorHash: text().notNull(),
    /** The only column that can change. */
    remindedAt: moment(),
  },
  (table) => [
    primaryKey({ columns: [table.periodId, table.employeeId] }),
    index('period_members_by_employee').on(table.employeeId, table.lastDay, table.firstDay),
    index('period_members_by_month').on(table.companyId, table.month),
  ],
);

/** Append-only. A signature is void once its seal is. */
export const signatures = pgTable('signatures', {
  id: randomId(),
  sealId: sealKey().unique('signatures_once'),
  periodId: uuid().notNull(),
  employeeId: uuid().notNull(),
  mirrorHash: text().notNull(),
  signedAt: moment().notNull(),
  objection: text(),
  method: text({ enum: signingMethods }).notNull(),
  /** The terminal that took it, or the person who attached the paper. */
  recordedByName: text(),
  scanFileId: uuid(),
});
