import type { CompanyPayrollSettings } from '@prumo/core/contracts/payroll/payroll';
import type { PayrollLayout } from '@prumo/core/rules/payroll/layout';
import { boolean, jsonb, pgTable, text, unique } from 'drizzle-orm/pg-core';
import { foldedCopyOf, randomId } from './columns';
import { owningCompany } from './company';
import { owningEmployee } from './employees';

export const payrollSettings = pgTable('payroll_settings', {
  companyId: owningCompany().primaryKey(),
  /** Only what an admin has set; the defaults supply the rest. */
  value: jsonb().$type<Partial<CompanyPayrollSettings>>().notNull(),
});

/** For the people whom the payroll system knows by a code other than their registration. */
export const payrollCodes = pgTable(
  'payroll_codes',
  {
    employeeId: owningEmployee().primaryKey(),
    companyId: owningCompany(),
    code: text().notNull(),
  },
  (table) => [unique('payroll_codes_code').on(table.companyId, table.code)],
);

export const payrollLayouts = pgTable(
  'payroll_layouts',
  {
    id: randomId(),
    companyId: owningCompany(),
    name: text().notNull(),
    foldedName: foldedCopyOf('name'),
    definition: jsonb().$type<PayrollLayout>().notNull(),
    active: boolean().notNull().default(true),
  },
  (table) => [unique('payroll_layouts_name').on(table.companyId, table.foldedName)],
);
