import { date, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { moment } from './columns';
import { punches } from './ledger';

/** A manager's word on which workday a punch belongs to. Append-only: a punch's last row holds. */
export const punchMoves = pgTable(
  'punch_moves',
  {
    punchId: uuid()
      .notNull()
      .references(() => punches.id),
    position: integer().notNull().generatedAlwaysAsIdentity(),
    employeeId: uuid().notNull(),
    workday: date().notNull(),
    reason: text().notNull(),
    accountId: uuid().notNull(),
    createdAt: moment().notNull(),
  },
  (table) => [primaryKey({ columns: [table.employeeId, table.workday, table.position] })],
);
