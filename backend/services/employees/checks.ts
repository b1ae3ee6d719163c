import { Refusal } from '@prumo/core/contracts/refusal';
import { and, eq } from 'drizzle-orm';
import { isAnyOf } from '../../data/bulk';
import type { Queryable, Transaction } from '../../data/database';
import { refuseConflicts } from '../../data/errors';
import { agreements } from '../../models/agreements';
import { employees, positions, teams } from '../../models/employees';
import { shifts } from '../../models/schedules/shifts';
import type { Actor } from '../actor';
import { assertSitesChoosable } from '../sites/choose';

export const refuseDuplicateEmployee = refuseConflicts({
  employees_cpf: ['cpf_taken', 'cpf'],
  employees_pis: ['pis_taken', 'pis'],
  employees_registration: ['registration_taken', 'registration'],
  employees_email: ['employee_email_taken', 'email'],
  employees_tag: ['tag_taken', 'nfcTagId'],
});

const choices = [
  ['teamId', teams],
  ['shiftId', shifts],
  ['agreementId', agreements],
  ['positionId', positions],
] as const;

type Choices = Partial<Record<(typeof choices)[number][0], string | null>> & { siteIds?: string[] };

/** A newly chosen team, shift, agreement, position or site must be the company's own, and active. */
export async function assertChoosable(
  tx: Transaction,
  actor: Actor,
  chosen: Choices,
  before: Choices = {},
) {
  for (const [field, table] of choices) {
    const id = chosen[field];
    if (!id || id === before[field]) continue;
    const [choice] = await tx
      .select({ active: table.active })
      .from(table)
      .where(and(eq(table.id, id), eq(table.companyId, actor.companyId)));
    if (!choice?.active) throw new Refusal(choice ? 'inactive_choice' : 'access_denied', { field });
  }
  await assertSitesChoosable(tx, actor, chosen, before);
}

export async function assertOwnStaff(db: Queryable, actor: Actor, employeeIds: string[]) {
  const ours = and(isAnyOf(employees.id, employeeIds), eq(employees.companyId, actor.companyId));
  if ((await db.$count(employees, ours)) < new Set(employeeIds).size)
    throw new Refusal('access_denied');
}
