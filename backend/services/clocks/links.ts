import type { linkWorkerId, listClockLinks } from '@prumo/core/contracts/clocks/links';
import type { BodyOf, QueryOf } from '@prumo/core/contracts/endpoint';
import { and, eq, getTableColumns } from 'drizzle-orm';
import { foundOrDenied, onlyRow } from '../../data/errors';
import { keyset } from '../../data/paging';
import { clockLinks } from '../../models/clocks';
import { employees } from '../../models/employees';
import type { Actor } from '../actor';
import { logChanges, type LoggedChange } from '../change-log/write';
import type { Context } from '../context';
import { assertNotOwnHours, reachEmployee } from '../reach';

const entryOf = (
  { id, name }: { id: string; name: string },
  workerId: Record<'from' | 'to', string | null>,
): LoggedChange => ({
  subject: 'employee',
  action: 'changed',
  subjectId: id,
  subjectName: name,
  employeeId: id,
  changes: { workerId },
});

export async function findLinks(
  { db }: Context,
  { companyId }: Actor,
  query: QueryOf<typeof listClockLinks>,
) {
  const page = keyset(query, employees.foldedName, clockLinks.id);
  return page.pageOf(
    await db
      .select({ ...getTableColumns(clockLinks), employeeName: employees.name, cursor: page.cursor })
      .from(clockLinks)
      .innerJoin(employees, eq(employees.id, clockLinks.employeeId))
      .where(and(eq(clockLinks.companyId, companyId), page.where))
      .orderBy(...page.orderBy)
      .limit(page.limit),
  );
}

export const addLink = (
  { db }: Context,
  actor: Actor,
  { workerId, employeeId }: BodyOf<typeof linkWorkerId>,
) =>
  db.transaction(async (tx) => {
    const employee = await reachEmployee(tx, actor, employeeId);
    await assertNotOwnHours(tx, actor, employeeId);
    const link = onlyRow(
      await tx
        .insert(clockLinks)
        .values({ companyId: actor.companyId, workerId, employeeId })
        .onConflictDoUpdate({
          target: [clockLinks.companyId, clockLinks.workerId],
          set: { employeeId },
        })
        .returning(),
    );
    await logChanges(tx, actor, [entryOf(employee, { from: null, to: workerId })]);
    return { ...link, employeeName: employee.name };
  });

export const removeLink = ({ db }: Context, actor: Actor, id: string) =>
  db.transaction(async (tx) => {
    const { workerId, employeeId } = foundOrDenied(
      await tx
        .delete(clockLinks)
        .where(and(eq(clockLinks.id, id), eq(clockLinks.companyId, actor.companyId)))
        .returning(),
    );
    const employee = await reachEmployee(tx, actor, employeeId);
    await logChanges(tx, actor, [entryOf(employee, { from: workerId, to: null })]);
  });
