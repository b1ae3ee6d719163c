import { employeeRoles } from '@prumo/core/rules/access';
import { regimes, sexes } from '@prumo/core/rules/employees/person';
import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { agreements } from './agreements';
import { foldedCopyOf, moment, randomId } from './columns';
import { owningCompany } from './company';
import { shifts } from './schedules/shifts';

export const positions = pgTable(
  'positions',
  {
    id: randomId(),
    companyId: owningCompany(),
    title: text().notNull(),
    foldedName: foldedCopyOf('title'),
    active: boolean().notNull().default(true),
  },
  (table) => [unique('positions_name').on(table.companyId, table.foldedName)],
);

export const teams = pgTable(
  'teams',
  {
    id: randomId(),
    companyId: owningCompany(),
    name: text().notNull(),
    foldedName: foldedCopyOf('name'),
    active: boolean().notNull().default(true),
  },
  (table) => [unique('teams_name').on(table.companyId, table.foldedName)],
);

/** One employment. Someone hired again is a new row, so only active rows must differ in CPF. */
export const employees = pgTable(
  'employees',
  {
    id: randomId(),
    companyId: owningCompany(),
    name: text().notNull(),
    foldedName: foldedCopyOf('name'),
    cpf: text().notNull(),
    pis: text(),
    registration: text().notNull(),
    email: text(),
    role: text({ enum: employeeRoles }).notNull(),
    positionId: uuid().references(() => positions.id),
    birthDate: date(),
    sex: text({ enum: sexes }),
    hiredOn: date().notNull(),
    /** Of someone who came by transfer, and so keeps the hiring date of another branch. */
    arrivedOn: date(),
    /** The employment's first day in this company. */
    joinedOn: date()
      .notNull()
      .generatedAlwaysAs(sql`greatest(hired_on, arrived_on)`),
    trackedFrom: date(),
    terminatedOn: date(),
    active: boolean().notNull().default(true),
    invitedAt: moment(),
    pinHash: text(),
    nfcTagId: text(),
    qrToken: text().notNull().unique('employees_qr'),
  },
  (table) => [
    unique('employees_registration').on(table.companyId, table.registration),
    uniqueIndex('employees_cpf')
      .on(table.companyId, table.cpf)
      .where(sql`active`),
    uniqueIndex('employees_pis')
      .on(table.companyId, table.pis)
      .where(sql`active`),
    uniqueIndex('employees_email')
      .on(table.companyId, table.email)
      .where(sql`active`),
    uniqueIndex('employees_tag')
      .on(table.companyId, table.nfcTagId)
      .where(sql`active`),
    index('employees_by_position')
      .on(table.positionId)
      .where(sql`active`),
    index('employees_by_name').on(table.companyId, table.foldedName, table.id),
  ],
);

export const owningEmployee = () =>
  uuid()
    .notNull()
    .references(() => employees.id);

export const teamManagers = pgTable(
  'team_managers',
  {
    employeeId: owningEmployee(),
    teamId: uuid()
      .notNull()
      .references(() => teams.id),
  },
  (table) => [
    primaryKey({ columns: [table.employeeId, table.teamId] }),
    index('team_managers_by_team').on(table.teamId),
  ],
);

/** How a person is placed over a range of dates. Their rows cover every date exactly once. */
export const assignments = pgTable(
  'assignments',
  {
    employeeId: owningEmployee(),
    effectiveFrom: date().notNull(),
    effectiveTo: date().notNull(),
    teamId: uuid()
      .notNull()
      .references(() => teams.id),
    shiftId: uuid().references(() => shifts.id),
    /** Null under the company's parameters. */
    agreementId: uuid().references(() => agreements.id),
    regime: text({ enum: regimes }).notNull().default('standard'),
    /** Beside those of the shift. */
    siteIds: uuid().array().notNull().default([]),
    startingWeek: integer().notNull().default(1),
  },
  (table) => [
    primaryKey({ columns: [table.employeeId, table.effectiveFrom] }),
    index('assignments_by_team').on(table.teamId),
    index('assignments_by_shift').on(table.shiftId),
    index('assignments_by_agreement').on(table.agreementId),
  ],
);
