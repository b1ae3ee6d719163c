import { datedSubjects } from '@prumo/core/contracts/timelines/timelines';
import type { Parts } from '@prumo/core/rules/timelines/timeline';
import { bigint, date, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { randomId } from './columns';
import { owningCompany } from './company';

/** Laid over a record's first version, these give its other versions, which are what readers read. */
export const datedChanges = pgTable(
  'dated_changes',
  {
    id: randomId(),
    /** Orders the changes of one date. */
    position: bigint({ mode: 'number' }).notNull().generatedAlwaysAsIdentity(),
    companyId: owningCompany(),
    subject: text({ enum: datedSubjects }).notNull(),
    /** The employee, shift or agreement, or for parameters the company. */
    recordId: uuid().notNull(),
    effectiveFrom: date().notNull(),
    parts: jsonb().$type<Parts>().notNull(),
    authorName: text(),
  },
  (table) => [index('dated_changes_by_record').on(table.recordId)],
);
