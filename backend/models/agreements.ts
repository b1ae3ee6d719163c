import type { AgreementRules } from '@prumo/core/rules/agreements/parameters';
import { boolean, date, jsonb, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';
import { foldedCopyOf, randomId } from './columns';
import { owningCompany } from './company';

export const agreements = pgTable(
  'agreements',
  {
    id: randomId(),
    companyId: owningCompany(),
    name: text().notNull(),
    foldedName: foldedCopyOf('name'),
    active: boolean().notNull().default(true),
  },
  (table) => [unique('agreements_name').on(table.companyId, table.foldedName)],
);

/** An agreement's first version starts at the earliest date, so every date has one. */
export const agreementVersions = pgTable(
  'agreement_versions',
  {
    agreementId: uuid()
      .notNull()
      .references(() => agreements.id),
    effectiveFrom: date().notNull(),
    value: jsonb().$type<AgreementRules>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.agreementId, table.effectiveFrom] })],
);
