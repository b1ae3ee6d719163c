import type { ShiftDefinition } from '@prumo/core/rules/schedules/shift-definition';
import { boolean, date, jsonb, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';
import { foldedCopyOf, randomId } from '../columns';
import { owningCompany } from '../company';

export const shifts = pgTable(
  'shifts',
  {
    id: randomId(),
    companyId: owningCompany(),
    name: text().notNull(),
    foldedName: foldedCopyOf('name'),
    active: boolean().notNull().default(true),
  },
  (table) => [unique('shifts_name').on(table.companyId, table.foldedName)],
);

/** A shift's first version starts at the earliest date, so every date has one. */
export const shiftVersions = pgTable(
  'shift_versions',
  {
    shiftId: uuid()
      .notNull()
      .references(() => shifts.id),
    effectiveFrom: date().notNull(),
    value: jsonb().$type<ShiftDefinition>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.shiftId, table.effectiveFrom] })],
);
