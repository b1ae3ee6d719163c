import type {
  ChangeAction,
  ChangeSubject,
  FieldChanges,
} from '@prumo/core/contracts/change-log/change-log';
import { bigint, boolean, date, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { moment, randomId } from './columns';

/** Who changed what, and when. Append-only, by trigger. */
export const changeLog = pgTable(
  'change_log',
  {
    id: randomId(),
    position: bigint({ mode: 'number' }).notNull().generatedAlwaysAsIdentity(),
    companyId: uuid().notNull(),
    at: moment().notNull(),
    accountId: uuid(),
    /** Names are copied, so that the entry reads the same after a rename. */
    authorName: text().notNull(),
    subject: text().$type<ChangeSubject>().notNull(),
    action: text().$type<ChangeAction>().notNull(),
    subjectId: uuid(),
    subjectName: text(),
    /** Whose days it touches, and which, for the history that the employee sees. */
    employeeId: uuid(),
    from: date('from_date'),
    to: date('to_date'),
    changes: jsonb().$type<FieldChanges>(),
    reason: text(),
    /** The company's only admin changed their own hours. */
    ownHours: boolean().notNull(),
  },
  (table) => [
    index('change_log_by_company').on(table.companyId, table.position),
    index('change_log_by_employee').on(table.employeeId, table.from),
  ],
);
