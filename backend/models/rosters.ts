import { planRequestKinds, planRequestStatuses } from '@prumo/core/contracts/rosters/requests';
import { solveOutcomes } from '@prumo/core/contracts/rosters/rosters';
import type { NamedEdit } from '@prumo/core/contracts/schedules/plan-changes';
import type { RosterSettings } from '@prumo/core/rules/rosters/roster';
import type { DatedPlan } from '@prumo/core/rules/schedules/shift-definition';
import {
  boolean,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  real,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { accounts } from './auth';
import { moment, randomId } from './columns';
import { owningCompany } from './company';
import { employees, owningEmployee, teams } from './employees';

const owningTeam = () =>
  uuid()
    .notNull()
    .references(() => teams.id);

/** A team's calendar month. */
export const rosters = pgTable(
  'rosters',
  {
    teamId: owningTeam(),
    month: text().notNull(),
    companyId: owningCompany(),
    settings: jsonb().$type<RosterSettings>().notNull(),
    version: integer().notNull().default(0),
    publishedAt: moment(),
    /** While the solver runs. Past it, the solver is taken to have died. */
    solvingUntil: moment(),
    progress: real().notNull().default(0),
    outcome: text({ enum: solveOutcomes }),
  },
  (table) => [
    primaryKey({ columns: [table.teamId, table.month] }),
    index('rosters_by_company').on(table.companyId),
  ],
);

/** See `DraftCell`. No hours follow from it: publishing writes `plan_changes`. */
export const rosterCells = pgTable(
  'roster_cells',
  {
    teamId: owningTeam(),
    date: date().notNull(),
    employeeId: owningEmployee(),
    plan: jsonb().$type<DatedPlan>().notNull(),
    base: jsonb().$type<DatedPlan>().notNull(),
    pinned: boolean().notNull(),
    authorName: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.teamId, table.date, table.employeeId] })],
);

/** A day off, swap or cover that waits for someone's yes. */
export const planRequests = pgTable(
  'plan_requests',
  {
    id: randomId(),
    companyId: owningCompany(),
    teamId: owningTeam(),
    kind: text({ enum: planRequestKinds }).notNull(),
    status: text({ enum: planRequestStatuses }).notNull(),
    date: date().notNull(),
    authorId: uuid()
      .notNull()
      .references(() => accounts.id),
    askerId: uuid().references(() => employees.id),
    askerName: text().notNull(),
    colleagueId: uuid().references(() => employees.id),
    /** Exactly what everyone agrees to. It is refused once any `before` is out of date. */
    edits: jsonb().$type<NamedEdit[]>().notNull(),
    /** For a cover: the absence or short day that it is for, and how many are still missing. */
    gap: text(),
    places: integer(),
    comment: text(),
    createdAt: moment().notNull(),
  },
  (table) => [
    index('plan_requests_by_date').on(table.companyId, table.date),
    index('plan_requests_by_asker').on(table.askerId),
    index('plan_requests_by_colleague').on(table.colleagueId),
  ],
);
