import { date, jsonb, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { memberships } from './auth';
import { moment, randomId } from './columns';
import { owningEmployee } from './employees';

/** A person's inbox. It holds facts, which are worded when they are read. */
export const notices = pgTable(
  'notices',
  {
    id: randomId(),
    employeeId: owningEmployee(),
    /** What it is about, such as one request. Newer facts on a topic replace the older. */
    topic: text().notNull(),
    kind: text().notNull(),
    facts: jsonb().notNull(),
    createdAt: moment().notNull(),
    readAt: moment(),
    mailedAt: moment(),
  },
  (table) => [unique('notices_topic').on(table.employeeId, table.topic)],
);

/** The last date on which a manager's daily mail was seen to. */
export const digests = pgTable('digests', {
  membershipId: uuid()
    .primaryKey()
    .references(() => memberships.id, { onDelete: 'cascade' }),
  date: date().notNull(),
  mailedAt: moment(),
});
