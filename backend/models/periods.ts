import { date, index, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';
import { accounts } from './accounts';
import { moment, randomId } from './columns';
import { owningCompany } from './companies';
import { owningEmployee, teams } from './people';

/** A team's month. It is closed while `closedAt` is set, and only then has dates of its own. */
export const periods = pgTable(
  'periods',
  {
    id: randomId(),
    companyId: owningCompany(),
    teamId: uuid()
      .notNull()
      .references(() => teams.id),
    month: text().notNull(),
    from: date('from_date'),
    to: date('to_date'),
    closedAt: moment(),
    closedBy: uuid().references(() => accounts.id),
  },
  (table) => [unique('periods_month').on(table.companyId, table.month, table.teamId)],
);

/** The people whom a closed period holds. Reopening removes them. */
export const periodMembers = pgTable(
  'period_members',
  {
    periodId: uuid()
      .notNull()
      .references(() => periods.id),
    employeeId: owningEmployee(),
    mirrorHash: text().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.periodId, table.employeeId] }),
    index('period_members_by_employee').on(table.employeeId),
  ],
);
