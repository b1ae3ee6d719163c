import { clockKinds } from '@prumo/core/contracts/clocks/clocks';
import { boolean, pgTable, text, unique } from 'drizzle-orm/pg-core';
import { foldedCopyOf, moment, randomId } from './columns';
import { owningCompany } from './company';
import { owningEmployee } from './employees';

/** Recorders that are not ours. Their punches arrive in files. */
export const clocks = pgTable(
  'clocks',
  {
    id: randomId(),
    companyId: owningCompany(),
    name: text().notNull(),
    foldedName: foldedCopyOf('name'),
    serial: text().notNull(),
    kind: text({ enum: clockKinds }).notNull().default('rep_c'),
    active: boolean().notNull().default(true),
    readUntil: moment(),
  },
  (table) => [unique('clocks_serial').on(table.companyId, table.serial)],
);

/** An id by which the company's clocks know a person, and which is not their CPF or PIS. */
export const clockLinks = pgTable(
  'clock_links',
  {
    id: randomId(),
    companyId: owningCompany(),
    workerId: text().notNull(),
    employeeId: owningEmployee(),
  },
  (table) => [unique('clock_links_worker').on(table.companyId, table.workerId)],
);
