import { date, index, pgTable, uuid } from 'drizzle-orm/pg-core';

/**
 * From which date a person's stored days must be settled again. Writers only ever add
 * rows, so a punch never waits for a settlement.
 */
export const staleMarks = pgTable(
  'stale_marks',
  {
    companyId: uuid().notNull(),
    employeeId: uuid().notNull(),
    from: date('from_date').notNull(),
  },
  (table) => [index('stale_marks_by_employee').on(table.companyId, table.employeeId)],
);
