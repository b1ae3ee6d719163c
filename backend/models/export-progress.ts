import { integer, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { moment } from './columns';
import { owningCompany } from './company';

/** In the database, since the process that is asked may not be the one that writes the file. */
export const exportProgress = pgTable(
  'export_progress',
  {
    companyId: owningCompany(),
    id: uuid().notNull(),
    percent: integer().notNull(),
    startedAt: moment().notNull(),
  },
  (table) => [primaryKey({ columns: [table.companyId, table.id] })],
);
