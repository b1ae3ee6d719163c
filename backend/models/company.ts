import { brazilianZones } from '@prumo/core/contracts/company/companies';
import type { WorkParameters } from '@prumo/core/rules/agreements/parameters';
import type { PayCalendar } from '@prumo/core/time/pay-period';
import {
  boolean,
  date,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { moment, randomId } from './columns';

/** One CNPJ, or one employer's CPF: one time zone, one holiday list, one NSR sequence. */
export const companies = pgTable('companies', {
  id: randomId(),
  name: text().notNull(),
  nickname: text(),
  cnpj: text().unique('companies_cnpj'),
  cpf: text().unique('companies_cpf'),
  caepf: text(),
  cno: text(),
  code: text().notNull().unique('companies_code'),
  timezone: text({ enum: brazilianZones }).notNull(),
  address: text().notNull(),
  /** Not dated like the other parameters, since it changes no day's figures. */
  closingDay: integer(),
  /** The dates of the months that were closed when the closing day last changed. */
  keptMonths: jsonb().$type<PayCalendar['closed']>().notNull().default({}),
  /** Photos and positions older than this are erased. Null keeps them. */
  retentionMonths: integer(),
  medicalDocumentsForAdmins: boolean().notNull().default(false),
  adminsNeedSecondFactor: boolean().notNull().default(false),
  createdAt: moment().notNull(),
});

export const owningCompany = () =>
  uuid()
    .notNull()
    .references(() => companies.id);

/** A company's first version starts at the earliest date, so every date has one. */
export const parameterVersions = pgTable(
  'parameter_versions',
  {
    companyId: owningCompany(),
    effectiveFrom: date().notNull(),
    value: jsonb().$type<WorkParameters>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.companyId, table.effectiveFrom] })],
);
