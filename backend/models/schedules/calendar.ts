import { holidayScopes } from '@prumo/core/contracts/schedules/holidays';
import type { DatedPlan, DayDuty, DayTimes } from '@prumo/core/rules/schedules/shift-definition';
import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  pgView,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { foldedCopyOf, randomId } from '../columns';
import { owningCompany } from '../company';
import { owningEmployee } from '../employees';

export const holidays = pgTable(
  'holidays',
  {
    id: randomId(),
    companyId: owningCompany(),
    date: date().notNull(),
    name: text().notNull(),
    foldedName: foldedCopyOf('name'),
    scope: text({ enum: holidayScopes }).notNull(),
    active: boolean().notNull().default(true),
  },
  (table) => [
    index('holidays_by_date').on(table.companyId, table.date),
    uniqueIndex('holidays_once')
      .on(table.companyId, table.date, table.foldedName)
      .where(sql`active`),
  ],
);

export interface ReplacedPlan {
  plan: DatedPlan;
  reason: string;
  rosterTeamId?: string | null;
  replaced?: ReplacedPlan | null;
}

const planColumns = () => ({
  employeeId: owningEmployee(),
  date: date().notNull(),
  times: jsonb().$type<DayTimes>(),
  dailyMin: integer(),
  worksHoliday: boolean().notNull().default(false),
  onCall: jsonb().$type<NonNullable<DatedPlan['onCall']>>(),
  extra: jsonb().$type<DayDuty>(),
  reason: text().notNull(),
  /** Shared by the changes of one swap, which are undone together. */
  swapId: uuid(),
  /** What comes back when it is undone: a roster's plan or, under a swap, any dated plan. */
  replaced: jsonb().$type<ReplacedPlan>(),
  /** The team whose roster published it. */
  rosterTeamId: uuid(),
});

/** One person's plan for one date, in place of the shift's. See `DatedPlan`. */
export const storedPlans = pgTable('plan_changes', planColumns(), (table) => [
  primaryKey({ columns: [table.employeeId, table.date] }),
  index('plan_changes_by_swap').on(table.swapId),
]);

/** Those that hold: a roster's lapses once the person has left its team, and the shift that they had there. */
export const planChanges = pgView('plans_in_force', planColumns()).existing();
