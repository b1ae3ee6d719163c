import { pgTable, text } from 'drizzle-orm/pg-core';
import { moment } from './columns';

/** Addresses whose last mail the SMTP server refused for good. */
export const refusedAddresses = pgTable('refused_addresses', {
  address: text().primaryKey(),
  refusedAt: moment().notNull(),
});
