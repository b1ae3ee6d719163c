import { boolean, index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { foldedCopyOf, moment, randomId } from './columns';
import { owningCompany } from './company';

export const terminals = pgTable(
  'terminals',
  {
    id: randomId(),
    companyId: owningCompany(),
    name: text().notNull(),
    foldedName: foldedCopyOf('name'),
    /** False once revoked. */
    active: boolean().notNull().default(true),
    adminPinHash: text().notNull(),
    lastSeenAt: moment(),
    /** As the device last reported them. */
    queueLength: integer().notNull().default(0),
    nsrCounter: integer().notNull().default(0),
  },
  (table) => [index('terminals_by_name').on(table.companyId, table.foldedName)],
);
