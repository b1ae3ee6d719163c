import type { SearchQuery } from '@prumo/core/contracts/paging';
import { and, eq, or } from 'drizzle-orm';
import { isAnyOf } from '../../data/bulk';
import type { Queryable } from '../../data/database';
import { refuseConflicts } from '../../data/errors';
import { contains, keysetByName } from '../../data/paging';
import { assertCodesDistinct, sentCode } from '../../data/payroll-codes';
import { selectMany } from '../../data/select-many';
import { payrollCodes } from '../../models/payroll';
import { employees } from '../../models/employees';
import type { Actor } from '../actor';
import type { Context } from '../context';
import { editEntries, fieldChanges, logChanges } from '../change-log/write';
import { reachEmployee } from '../reach';

const { id, name, foldedName, registration, active, cpf, pis } = employees;
const isTheirCode = eq(payrollCodes.employeeId, id);

export async function findEmployeeCodes({ db }: Context, actor: Actor, query: SearchQuery) {
  const { search, ...paging } = query;
  const page = keysetByName(employees, actor.companyId, paging);
  const matches = search
    ? or(contains(foldedName, search), eq(registration, search), eq(payrollCodes.code, search))
    : undefined;
  const rows = await db
    .select({ id, name, registration, active, code: payrollCodes.code, cursor: page.cursor })
    .from(employees)
    .leftJoin(payrollCodes, isTheirCode)
    .where(and(page.where, matches))
    .orderBy(...page.orderBy)
    .limit(page.limit);
  return page.pageOf(rows);
}

/** How the payroll system knows these people, in the order of their names. */
export function loadPayrollIdentities(db: Queryable, employeeIds: string[]) {
  const fields = { employeeId: id, name, registration, cpf, pis, code: sentCode };
  return selectMany(db, fields, (select) =>
    select
      .from(employees)
      .leftJoin(payrollCodes, isTheirCode)
      .where(isAnyOf(id, employeeIds))
      .orderBy(foldedName, id),
  );
}

export const changeEmployeeCode = (
  { db }: Context,
  actor: Actor,
  employeeId: string,
  code: string | null,
) =>
  db.transaction(async (tx) => {
    const employee = await reachEmployee(tx, actor, employeeId);
    const [before] = await tx
      .delete(payrollCodes)
      .where(eq(payrollCodes.employeeId, employeeId))
      .returning();
    if (code !== null) {
      await tx
        .insert(payrollCodes)
        .values({ employeeId, companyId: actor.companyId, code })
        .onConflictDoUpdate({ target: payrollCodes.employeeId, set: { code } })
        .catch(refuseConflicts({ payroll_codes_code: ['payroll_code_taken', 'code'] }));
    }
    await assertCodesDistinct(tx, actor.companyId, [employeeId], 'code');
    const entry = { subject: 'payroll_codes', employeeId, subjectName: employee.name } as const;
    const changes = fieldChanges({ payrollCode: before?.code ?? null }, { payrollCode: code });
    await logChanges(tx, actor, editEntries(entry, changes));
    return { ...employee, code };
  });
