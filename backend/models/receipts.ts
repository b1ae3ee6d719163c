import { pgTable, uuid } from 'drizzle-orm/pg-core';

/** Punches whose receipt has been mailed, so that a job that is tried again skips them. */
export const receiptMails = pgTable('receipt_mails', { punchId: uuid().primaryKey() });
