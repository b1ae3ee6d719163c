import { limitPeriods } from '@prumo/core/rules/requests/reason-settings';
import { reasonEffects } from '@prumo/core/rules/requests/reasons';
import { boolean, integer, pgTable, primaryKey, text, unique } from 'drizzle-orm/pg-core';
import { foldedCopyOf } from './columns';
import { owningCompany } from './company';

/** A company's own reasons, and the built-in ones whose settings it has changed. */
export const reasons = pgTable(
  'reasons',
  {
    companyId: owningCompany(),
    /** A UUID, or a built-in reason's code. */
    id: text().notNull(),
    name: text().notNull(),
    foldedName: foldedCopyOf('name'),
    effect: text({ enum: reasonEffects }).notNull(),
    payrollCode: text(),
    limitDays: integer(),
    limitPer: text({ enum: limitPeriods }).notNull().default('occasion'),
    needsDocument: boolean().notNull().default(false),
    active: boolean().notNull().default(true),
  },
  (table) => [
    primaryKey({ columns: [table.companyId, table.id] }),
    unique('reasons_name').on(table.companyId, table.foldedName),
  ],
);
