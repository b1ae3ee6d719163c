import type { MessageCode } from '@prumo/core/contracts/messages/index';
import { boolean, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { foldedCopyOf, moment, randomId } from './columns';
import { owningCompany } from './company';

export const terminals = pgTable(
  'terminals',
  {
    id: randomId(),
    companyId: owningCompany(),
    name: text().notNull(),
    foldedName: foldedCopyOf('name'),
    /** False once revoked. */
    active: boolean().notNull().default(true),
    adminPinHash: text().notNull(),
    /** Null with no device enrolled. Until the device tells its own, it is one made for it. */
    deviceId: text(),
    lastSeenAt: moment(),
    /** As the device last reported them. */
    queueLength: integer().notNull().default(0),
    nsrCounter: integer().notNull().default(0),
  },
  (table) => [index('terminals_by_name').on(table.companyId, table.foldedName)],
);

const ofTerminal = () =>
  uuid()
    .notNull()
    .references(() => terminals.id);

/** Devices that lost their credential. A row goes when its device returns, or an admin settles it. */
export const signedOutDevices = pgTable(
  'signed_out_devices',
  {
    terminalId: ofTerminal(),
    deviceId: text().notNull(),
    lastSeenAt: moment().notNull(),
    queueLength: integer().notNull(),
    /** It has heard of it. Until then it may go on taking punches offline. */
    stopped: boolean().notNull().default(false),
  },
  (table) => [primaryKey({ columns: [table.terminalId, table.deviceId] })],
);

/** Tags, QR codes and PINs that were replaced, by the keyed hash under which terminals knew them. */
export const withdrawnBadges = pgTable(
  'withdrawn_badges',
  { employeeId: uuid().notNull(), hash: text().notNull(), withdrawnAt: moment().notNull() },
  (table) => [primaryKey({ columns: [table.employeeId, table.hash] })],
);

/** Punches that a terminal confirmed and the ledger did not take. */
export const refusedPunches = pgTable(
  'refused_punches',
  {
    id: uuid().primaryKey(),
    terminalId: ofTerminal(),
    employeeId: uuid().notNull(),
    at: moment().notNull(),
    receivedAt: moment().notNull(),
    code: text().$type<MessageCode>().notNull(),
  },
  (table) => [index('refused_punches_by_employee').on(table.employeeId, table.receivedAt)],
);
