import type { Employee } from '@prumo/core/contracts/employees/employees';
import { Refusal } from '@prumo/core/contracts/refusal';
import { addDays } from '@prumo/core/time/calendar';
import type { Zone } from '@prumo/core/time/units';
import { instantOf } from '@prumo/core/time/zone';
import { and, eq, isNotNull, lt } from 'drizzle-orm';
import { lockCompany } from '../../data/company-lock';
import type { Transaction } from '../../data/database';
import { memberships } from '../../models/auth';
import type { Actor } from '../actor';
import { countAdmins } from '../reach';

/** Call it after the change. The lock keeps two admins from removing each other at once. */
export async function assertAnAdminRemains(tx: Transaction, companyId: string) {
  await lockCompany(tx, companyId);
  if ((await countAdmins(tx, companyId)) === 0) throw new Refusal('last_admin');
}

/** The midnight after the last day. `extendLastWorkdays` moves it on for a workday that runs past it. */
export const accessEndsAt = ({ terminatedOn }: Pick<Employee, 'terminatedOn'>, zone: Zone) =>
  terminatedOn ? new Date(instantOf(addDays(terminatedOn, 1), '00:00', zone)) : null;

/** Carries an employee's role and last day over to the account that is linked to them. */
export async function syncMembership(tx: Transaction, actor: Actor, employee: Employee) {
  const { id, authUserId, role, cpf, companyId } = employee;
  if (!authUserId) return;
  const endsAt = accessEndsAt(employee, actor.zone);
  const isTheirs = eq(memberships.employeeId, id);
  const regainsAccess = and(
    isTheirs,
    endsAt ? lt(memberships.endsAt, endsAt) : isNotNull(memberships.endsAt),
  );
  if (actor.isKey && (await tx.$count(memberships, regainsAccess)))
    assertKeySparesAdmins(actor, role);
  await tx.update(memberships).set({ role, cpf, endsAt }).where(isTheirs);
  await assertAnAdminRemains(tx, companyId);
}

/** An admin that a key made, or whose invites it redirected, would outlive the key. */
export function assertKeySparesAdmins(actor: Actor, ...roles: (string | undefined)[]) {
  if (actor.isKey && roles.includes('admin')) throw new Refusal('access_denied', { field: 'role' });
}
