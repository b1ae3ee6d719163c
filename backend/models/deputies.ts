import { date, index, pgTable } from 'drizzle-orm/pg-core';
import { randomId } from './columns';
import { owningCompany } from './company';
import { owningEmployee } from './employees';

export const deputies = pgTable(
  'deputies',
  {
    id: randomId(),
    companyId: owningCompany(),
    managerId: owningEmployee(),
    deputyId: owningEmployee(),
    from: date('from_date').notNull(),
    to: date('to_date').notNull(),
  },
  (table) => [index('deputies_by_deputy').on(table.deputyId, table.to)],
);
