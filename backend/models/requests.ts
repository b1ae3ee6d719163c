import { requestStatuses, requestTypes } from '@prumo/core/contracts/requests/requests';
import type { CompanyReason } from '@prumo/core/rules/requests/reasons';
import { sql } from 'drizzle-orm';
import { check, date, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { accounts } from './auth';
import { moment } from './columns';
import { owningCompany } from './company';
import { owningEmployee } from './employees';

export const requests = pgTable(
  'requests',
  {
    id: uuid().primaryKey(),
    companyId: owningCompany(),
    employeeId: owningEmployee(),
    type: text({ enum: requestTypes }).notNull(),
    date: date().notNull(),
    /** The last date covered; `date` itself unless it is a range. */
    endDate: date().notNull(),
    /** For a correction, the punches to add. Otherwise a start and an end; one left out is the shift's own. */
    times: text().array().notNull(),
    annulPunchIds: uuid().array().notNull(),
    /** A built-in reason's code, or the id of the company's own, which is then copied beside it. */
    reasonCode: text().notNull(),
    companyReason: jsonb().$type<CompanyReason>(),
    text: text().notNull(),
    docFileId: uuid(),
    status: text({ enum: requestStatuses }).notNull(),
    authorId: uuid()
      .notNull()
      .references(() => accounts.id),
    /** Set when somebody filed it for the employee. Names are copied, as in the change log. */
    filedByName: text(),
    createdAt: moment().notNull(),
    reviewerId: uuid().references(() => accounts.id),
    reviewerName: text(),
    reviewedAt: moment(),
    comment: text(),
  },
  (table) => [
    index('requests_by_employee').on(table.employeeId, table.date),
    index('requests_by_status').on(table.companyId, table.status, table.createdAt),
    check('requests_company_reason', sql`(company_reason is null) = (reason_code not like '%-%')`),
  ],
);
