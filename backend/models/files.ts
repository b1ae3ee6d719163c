import { filePurposes } from '@prumo/core/contracts/files/files';
import { pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { accounts } from './auth';
import { moment } from './columns';
import { owningCompany } from './company';

/** A row exists only once its bytes are in the file store. */
export const files = pgTable('files', {
  id: uuid().primaryKey(),
  companyId: owningCompany(),
  /** Who uploaded it; null for a terminal. A record shows a file only if its author uploaded it. */
  accountId: uuid().references(() => accounts.id),
  purpose: text({ enum: filePurposes }).notNull(),
  contentType: text({ enum: ['image/jpeg', 'application/pdf'] }).notNull(),
  /** Chosen by the server, so that no upload can write over another's bytes. */
  storageKey: text().notNull(),
  createdAt: moment().notNull(),
});

/** Bytes that may be in the file store without a row in `files`, noted before they are written. */
export const unfinishedFiles = pgTable('unfinished_files', {
  storageKey: text().primaryKey(),
  startedAt: moment().notNull().defaultNow(),
});
