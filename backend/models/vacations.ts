import { requestStatuses } from '@prumo/core/contracts/requests/requests';
import { vacationStatuses } from '@prumo/core/contracts/vacations/vacations';
import { sql } from 'drizzle-orm';
import { boolean, date, index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { randomId } from './columns';
import { owningCompany } from './company';
import { owningEmployee } from './employees';

/** Only an active, approved vacation changes hours. */
export const vacations = pgTable(
  'vacations',
  {
    id: randomId(),
    companyId: owningCompany(),
    employeeId: owningEmployee(),
    start: date('starts_on').notNull(),
    end: date('ends_on').notNull(),
    status: text({ enum: vacationStatuses }).notNull(),
    active: boolean().notNull().default(true),
    soldDays: integer().notNull().default(0),
    /** These three are null for a vacation that the employee did not ask for. */
    requestStatus: text({ enum: requestStatuses }),
    reviewerName: text(),
    comment: text(),
  },
  (table) => [
    index('vacations_by_employee').on(table.employeeId, table.start),
    index('vacations_by_date').on(table.companyId, table.start),
    index('vacations_pending')
      .on(table.companyId)
      .where(sql`request_status = 'pending'`),
  ],
);

/** The days of completed earning years that a person still had to take on a date. */
export const vacationOpenings = pgTable('vacation_openings', {
  employeeId: owningEmployee().primaryKey(),
  date: date().notNull(),
  days: integer().notNull(),
});
