import { outsideRoles } from '@prumo/core/rules/access';
import { pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { accounts, memberships } from './auth';
import { moment } from './columns';
import { owningCompany } from './company';

/** Deleting the row revokes the key. */
export const apiKeys = pgTable(
  'api_keys',
  {
    /** An account that cannot sign in. Records name it as their author, so it outlives the key. */
    id: uuid()
      .primaryKey()
      .references(() => accounts.id),
    companyId: owningCompany(),
    name: text().notNull(),
    role: text({ enum: outsideRoles }).notNull(),
    hash: text().notNull().unique('api_keys_hash'),
    ending: text().notNull(),
    /** Who answers for it: the AFD gives their CPF, and the key cannot change their hours. */
    createdBy: uuid()
      .notNull()
      .references(() => memberships.id, { onDelete: 'cascade' }),
    createdAt: moment().notNull(),
    lastUsedAt: moment(),
  },
  (table) => [unique('api_keys_name').on(table.companyId, table.name)],
);
