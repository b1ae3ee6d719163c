import { Refusal } from '@prumo/core/contracts/refusal';
import { and, eq, isNotNull, sql } from 'drizzle-orm';
import { isAnyOf } from '../../data/bulk';
import type { Transaction } from '../../data/database';
import { stillEmployedOn } from '../../data/headcount';
import { memberships } from '../../models/auth';
import { employees } from '../../models/employees';
import type { Actor } from '../actor';
import { mailInvite } from '../auth/invites';
import { withdrawCodes } from '../auth/one-time-codes';
import type { Context } from '../context';
import { enqueue } from '../job-queue';
import { readEmployee } from './read';

/** Invites those who are still employed, have an e-mail and have no account yet. Returns how many. A key invites nobody. */
export async function inviteEmployees(tx: Transaction, actor: Actor, ids: string[]) {
  if (actor.isKey) return 0;
  const invited = await tx
    .update(employees)
    .set({ invitedAt: new Date(actor.now) })
    .where(
      and(
        isAnyOf(employees.id, ids),
        eq(employees.companyId, actor.companyId),
        stillEmployedOn(actor.today),
        isNotNull(employees.email),
        sql`not exists (select from ${memberships} where ${memberships.employeeId} = ${employees.id})`,
      ),
    )
    .returning({ subjectId: employees.id });
  await enqueue(
    tx,
    mailInvite,
    invited.map(({ subjectId }) => ({
      kind: 'invite' as const,
      subjectId,
      language: actor.language,
    })),
  );
  return invited.length;
}

/** After a change of e-mail: what went to the old address, or onto paper, must not open the employment. */
export async function withdrawInvites(tx: Transaction, ids: string[]) {
  await withdrawCodes(tx, 'invite', ids);
  await withdrawCodes(tx, 'activation', ids);
  await tx.update(employees).set({ invitedAt: null }).where(isAnyOf(employees.id, ids));
}

export const inviteAgain = ({ db }: Context, actor: Actor, id: string) =>
  db.transaction(async (tx) => {
    const invited = await inviteEmployees(tx, actor, [id]);
    const employee = await readEmployee(tx, actor, id);
    if (invited === 0) throw new Refusal('cannot_invite');
    return employee;
  });
