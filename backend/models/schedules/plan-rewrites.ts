import type { PlanRewrite } from '@prumo/core/contracts/hours/plan-rewrites';
import { bigint, date, jsonb, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { moment } from '../columns';
import { owningEmployee } from '../employees';

/** Changes to the plans of days that were already over. Append-only, by trigger. */
export const planRewrites = pgTable(
  'plan_rewrites',
  {
    employeeId: owningEmployee(),
    date: date().notNull(),
    position: bigint({ mode: 'number' }).notNull().generatedAlwaysAsIdentity(),
    before: jsonb().$type<PlanRewrite['before']>().notNull(),
    after: jsonb().$type<PlanRewrite['after']>().notNull(),
    route: text().$type<PlanRewrite['route']>().notNull(),
    reason: text(),
    authorName: text().notNull(),
    at: moment().notNull(),
  },
  (table) => [primaryKey({ columns: [table.employeeId, table.date, table.position] })],
);
