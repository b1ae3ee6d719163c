import { boolean, doublePrecision, integer, pgTable, text, unique } from 'drizzle-orm/pg-core';
import { foldedCopyOf, randomId } from './columns';
import { owningCompany } from './company';

/** Not dated: each punch keeps its site as it was. Who has which sites is dated. */
export const sites = pgTable(
  'sites',
  {
    id: randomId(),
    companyId: owningCompany(),
    name: text().notNull(),
    foldedName: foldedCopyOf('name'),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    radiusM: integer().notNull(),
    active: boolean().notNull().default(true),
  },
  (table) => [unique('sites_name').on(table.companyId, table.foldedName)],
);
