import type { Employee } from '@prumo/core/contracts/employees/employees';
import { Refusal } from '@prumo/core/contracts/refusal';
import { endOfLastDay } from '@prumo/core/rules/punches/timing';
import { and, eq } from 'drizzle-orm';
import type { Transaction } from '../../data/database';
import { assignmentOn, shiftOn } from '../../data/dated';
import { onlyRow } from '../../data/errors';
import { memberships, sessions } from '../../models/auth';
import { assignments } from '../../models/employees';
import { lockCompany } from '../../data/company-lock';
import type { Actor } from '../actor';
import { countAdmins } from '../reach';

/** Call it after the change. The lock keeps two admins from removing each other at once. */
export async function assertAnAdminRemains(tx: Transaction, companyId: string) {
  await lockCompany(tx, companyId);
  if ((await countAdmins(tx, companyId)) === 0) throw new Refusal('last_admin');
}

/** At once, unless the last day is still to come. */
export async function accessEndsAt(
  tx: Transaction,
  actor: Pick<Actor, 'now' | 'today' | 'zone'>,
  { id, terminatedOn }: Pick<Employee, 'id' | 'terminatedOn'>,
) {
  if (!terminatedOn) return null;
  if (terminatedOn <= actor.today) return new Date(actor.now);
  const { shift } = onlyRow(
    await tx
      .select({ shift: shiftOn(assignments.shiftId, terminatedOn) })
      .from(assignments)
      .where(assignmentOn(id, terminatedOn)),
  );
  return new Date(endOfLastDay(terminatedOn, shift, actor.zone));
}

/** Carries an employee's role and last day over to the account that is linked to them. */
export async function syncMembership(tx: Transaction, actor: Actor, employee: Employee) {
  const { id, authUserId, role, cpf, companyId } = employee;
  if (!authUserId) return;
  const endsAt = await accessEndsAt(tx, actor, employee);
  await tx.update(memberships).set({ role, cpf, endsAt }).where(eq(memberships.employeeId, id));
  await assertAnAdminRemains(tx, companyId);
  if (endsAt && endsAt.getTime() <= actor.now) {
    await tx
      .delete(sessions)
      .where(and(eq(sessions.accountId, authUserId), eq(sessions.companyId, companyId)));
  }
}
