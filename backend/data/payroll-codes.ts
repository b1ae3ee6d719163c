import { Refusal } from '@prumo/core/contracts/refusal';
import { eq, sql } from 'drizzle-orm';
import { employees } from '../models/employees';
import { payrollCodes } from '../models/payroll';
import type { Queryable, Transaction } from './database';

export const sentCode = sql<string>`coalesce(${payrollCodes.code}, ${employees.registration})`;

/** Groups of people, leavers too, whose codes differ at most by leading zeros. A rehire is one person. */
export const findLookalikeCodes = (db: Queryable, companyId: string) =>
  db
    .select({
      holders: sql<{ id: string; cpf: string; code: string }[]>`json_agg(
        json_build_object('id', ${employees.id}, 'cpf', ${employees.cpf}, 'code', ${sentCode}))`,
      hasSetCode: sql<boolean>`count(${payrollCodes.code}) > 0`,
    })
    .from(employees)
    .leftJoin(payrollCodes, eq(payrollCodes.employeeId, employees.id))
    .where(eq(employees.companyId, companyId))
    .groupBy(sql`ltrim(${sentCode}, '0')`)
    .having(sql`min(${employees.cpf}) <> max(${employees.cpf})`);

/** Call it after writing these people's payroll codes or registrations. */
export async function assertCodesDistinct(
  tx: Transaction,
  companyId: string,
  employeeIds: string[],
  field: 'code' | 'registration',
) {
  if (employeeIds.length === 0) return;
  if (!(await tx.$count(payrollCodes, eq(payrollCodes.companyId, companyId)))) return;
  const written = new Set(employeeIds);
  const clashes = (await findLookalikeCodes(tx, companyId))
    .flatMap(({ holders, hasSetCode }) => (hasSetCode ? holders : []))
    .some(({ id }) => written.has(id));
  if (clashes) throw new Refusal('payroll_code_taken', { field });
}
