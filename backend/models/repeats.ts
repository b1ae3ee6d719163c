import { index, pgTable, text } from 'drizzle-orm/pg-core';
import { moment } from './columns';

/** Calls that came with an idempotency key. Nothing in a row can be read without that key. */
export const keyedCalls = pgTable(
  'keyed_calls',
  {
    keyHash: text().primaryKey(),
    /** Of who sent what. Null for a key that was withdrawn before its call arrived. */
    fingerprint: text(),
    /** Encrypted, since it may hold tokens or codes. Null until the call has succeeded. */
    answer: text(),
    /** A call with no answer by then failed, or died with its process. */
    dueAt: moment().notNull(),
  },
  (table) => [index('keyed_calls_by_due').on(table.dueAt)],
);
