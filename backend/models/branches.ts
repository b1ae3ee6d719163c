import { date, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { owningEmployee } from './employees';

/** One employment that goes on as another, at another branch. */
export const transfers = pgTable('transfers', {
  toEmployeeId: owningEmployee().primaryKey(),
  fromEmployeeId: owningEmployee().unique('transfers_from'),
  /** The first day at the destination. */
  date: date().notNull(),
  /** Hours that follow the person later are posted in this admin's name. */
  authorId: uuid().notNull(),
  authorName: text().notNull(),
  authorCpf: text().notNull(),
});
