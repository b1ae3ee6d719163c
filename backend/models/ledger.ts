import type { Employer } from '@prumo/core/contracts/company/employer';
import { punchEvents, punchMethods, punchSources } from '@prumo/core/contracts/punches/punches';
import type { Site } from '@prumo/core/rules/punches/geofence';
import type { Instant } from '@prumo/core/time/units';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { moment } from './columns';
import { owningCompany } from './company';

/** Where a company's ledger ends. Whoever appends moves this row, which keeps the numbers gapless. */
export const ledgerHeads = pgTable('ledger_heads', {
  companyId: owningCompany().primaryKey(),
  nsr: integer().notNull().default(0),
  sequence: integer().notNull().default(0),
  hash: text().notNull().default(''),
  fiscalHash: text().notNull().default(''),
});

/** What a receipt said before a restore took its record away. That NSR may be another record's. */
export interface LostReceipt {
  nsr: number;
  fiscalHash: string;
  receivedAt: Instant;
}

/**
 * Append-only, by trigger. It has no foreign keys: checking one would lock the employee while the
 * head is held, and an edit of that employee takes the two in the other order.
 */
export const punches = pgTable(
  'punches',
  {
    id: uuid().primaryKey(),
    companyId: uuid().notNull(),
    employeeId: uuid().notNull(),
    /** The place in the hash chain. Unlike the NSR, corrections have one. A clock's punch has neither. */
    sequence: integer(),
    nsr: integer(),
    at: moment().notNull(),
    receivedAt: moment().notNull(),
    source: text({ enum: punchSources }).notNull(),
    method: text({ enum: punchMethods }).notNull(),
    /** Who punched, or who added the correction. Null on a terminal. */
    accountId: uuid(),
    terminalId: uuid(),
    nsrCounter: integer(),
    clockId: uuid(),
    /** In 17 digits, as its file's header gave it. */
    clockSerial: text(),
    clockNsr: integer(),
    /** Those known on arrival. The others are derived when the punch is read. */
    events: text({ enum: punchEvents }).array().notNull(),
    /** Its device saw its clock jump, which is one of the causes of `clock_drift`. */
    clockJumped: boolean().notNull().default(false),
    /** Null unless the punch came again after the database was restored without it. */
    lostReceipts: jsonb().$type<LostReceipt[]>(),
    reason: text(),
    requestId: uuid(),
    hash: text().notNull(),
    /** Kept as it was hashed: writing it again after a CPF is corrected would break the chain. */
    fiscalRecord: text(),
    fiscalHash: text(),
  },
  (table) => [
    unique('punches_sequence').on(table.companyId, table.sequence),
    unique('punches_nsr').on(table.companyId, table.nsr),
    index('punches_by_employee').on(table.employeeId, table.at),
    index('punches_by_time').on(table.companyId, table.at),
    index('punches_by_arrival').using('brin', table.receivedAt),
    index('punches_by_clock_nsr')
      .on(table.clockSerial, table.clockNsr)
      .where(sql`clock_serial is not null`),
    index('punches_by_receipt_code').using('hash', table.fiscalHash),
    index('punches_restored')
      .on(table.id)
      .where(sql`lost_receipts is not null`),
    check('punches_chained', sql`(sequence is null) = (source = 'clock')`),
    index('punches_in_doubt')
      .on(table.companyId, table.employeeId, table.at)
      .where(
        sql`'offline' = any(events) or 'clock_drift' = any(events) or 'mocked_position' = any(events) or 'off_site' = any(events)`,
      ),
  ],
);

export type LedgerRecord =
  | ({ type: 'employer' } & Employer)
  | { type: 'service'; available: boolean }
  | {
      type: 'employee';
      change: 'added' | 'changed' | 'removed';
      employeeId: string;
      cpf: string;
      pis: string | null;
      name: string;
    };

/** Company and employee changes and the service's outages, which share the NSR sequence with punches. Append-only. */
export const ledgerRecords = pgTable(
  'ledger_records',
  {
    companyId: uuid().notNull(),
    nsr: integer().notNull(),
    recordedAt: moment().notNull(),
    authorCpf: text().notNull(),
    content: jsonb().$type<LedgerRecord>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.companyId, table.nsr] }),
    index('ledger_records_by_employee').on(
      table.companyId,
      sql`(content->>'employeeId')`,
      table.nsr,
    ),
  ],
);

const punchKey = () =>
  uuid()
    .primaryKey()
    .references(() => punches.id);

const verdict = () => ({
  punchId: punchKey(),
  accountId: uuid().notNull(),
  createdAt: moment().notNull(),
});

/** Append-only. */
export const annulments = pgTable('annulments', { ...verdict(), reason: text().notNull() });

/** A manager's word that a personal punch with clock drift counts. Append-only. */
export const driftAcceptances = pgTable('drift_acceptances', verdict());

/** Punches that came to a month after it was closed, and so are not in its figures. */
export const closedPeriodPunches = pgTable('closed_period_punches', {
  punchId: punchKey(),
  periodId: uuid().notNull(),
});

/** Photo and position, kept outside the ledger and its hashes so that they can be erased. */
export const punchEvidence = pgTable('punch_evidence', {
  punchId: uuid().primaryKey(),
  lat: doublePrecision(),
  lng: doublePrecision(),
  accuracyM: doublePrecision(),
  address: text(),
  site: jsonb().$type<Site>(),
  distanceM: integer(),
  photoFileId: uuid(),
});
