import { languages } from '@prumo/core/contracts/language';
import { memberRoles, outsideRoles } from '@prumo/core/rules/access';
import { bigint, index, integer, pgTable, text, unique, uuid, varchar } from 'drizzle-orm/pg-core';
import { moment, randomId } from './columns';
import { companies, owningCompany } from './company';
import { employees } from './employees';
import { terminals } from './terminals';

export const accounts = pgTable('accounts', {
  id: randomId(),
  name: text().notNull(),
  /** Null for someone who signs in with a company code and CPF, and for an API key. */
  email: text().unique('accounts_email'),
  /** Set once a link sent to the address was used. Until then the address is only claimed. */
  emailProvenAt: moment(),
  passwordHash: text().notNull(),
  language: text({ enum: languages }).notNull(),
  createdAt: moment().notNull(),
});

/** An account's authenticator. */
export const secondFactors = pgTable('second_factors', {
  accountId: uuid()
    .primaryKey()
    .references(() => accounts.id),
  /** The seed is derived from this and `APP_SECRET`. */
  salt: text().notNull(),
  /** Null until a first code is confirmed, and until then no code is asked for. */
  confirmedAt: moment(),
  /** The 30-second step of the last code that was accepted. */
  lastStep: integer().notNull().default(0),
  /** Of the recovery codes that are still unused. */
  recoveryHashes: text().array().notNull().default([]),
});

/** An account's role in a company. An outside accountant has one and is not an employee. */
export const memberships = pgTable(
  'memberships',
  {
    id: randomId(),
    accountId: uuid()
      .notNull()
      .references(() => accounts.id),
    companyId: owningCompany(),
    role: text({ enum: memberRoles }).notNull(),
    /** The AFD names who changed the company or an employee by this. */
    cpf: text().notNull(),
    employeeId: uuid()
      .unique('memberships_employee')
      .references(() => employees.id),
    endsAt: moment(),
    /** Signing in opens the company that was chosen last. */
    chosenAt: moment().notNull(),
  },
  (table) => [
    unique('memberships_account').on(table.accountId, table.companyId),
    index('memberships_by_role').on(table.companyId, table.role),
  ],
);

/** One sign-in of an account or a terminal. Deleting the row revokes both of its tokens. */
export const sessions = pgTable(
  'sessions',
  {
    id: randomId(),
    accountId: uuid().references(() => accounts.id),
    terminalId: uuid().references(() => terminals.id),
    companyId: uuid().references(() => companies.id),
    /** Shared by the sessions that one sign-in leads to, by founding or switching company. */
    signInId: uuid().notNull().defaultRandom(),
    signedInAt: moment().notNull().defaultNow(),
    /** The browser or app and its system, as the owner's list of sessions shows them. */
    device: text(),
    /** How many times the refresh token has rotated. */
    generation: integer().notNull().default(0),
    rotatedAt: moment().notNull(),
  },
  (table) => [
    index('sessions_by_account').on(table.accountId),
    index('sessions_by_terminal').on(table.terminalId),
    index('sessions_by_sign_in').on(table.signInId),
  ],
);

/** Single-use secrets, stored hashed. Using one deletes it. */
export const oneTimeCodes = pgTable(
  'one_time_codes',
  {
    hash: text().primaryKey(),
    kind: text({
      enum: ['invite', 'admin_invite', 'activation', 'reset', 'email_proof', 'terminal'],
    }).notNull(),
    /** The employee, admin invite, account or terminal that the code is for. */
    subjectId: uuid().notNull(),
    expiresAt: moment().notNull(),
  },
  (table) => [unique('one_time_codes_subject').on(table.subjectId, table.kind)],
);

/** An invite to administer a company, or be its accountant, without being employed by it. */
export const adminInvites = pgTable(
  'admin_invites',
  {
    id: randomId(),
    companyId: owningCompany(),
    name: text().notNull(),
    email: text().notNull(),
    cpf: text().notNull(),
    role: text({ enum: outsideRoles }).notNull().default('admin'),
    invitedAt: moment().notNull(),
  },
  (table) => [unique('admin_invites_email').on(table.companyId, table.email)],
);

/** In the shape that rate-limiter-flexible expects. */
export const attemptCounts = pgTable('attempt_counts', {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});
