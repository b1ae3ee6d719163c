import type { Admin, inviteAdmin } from '@prumo/core/contracts/company/admins';
import type { BodyOf } from '@prumo/core/contracts/endpoint';
import type { ChangeAction } from '@prumo/core/contracts/change-log/change-log';
import type { Page } from '@prumo/core/contracts/paging';
import { Refusal } from '@prumo/core/contracts/refusal';
import { outsideRoles } from '@prumo/core/rules/access';
import { isoOf } from '@prumo/core/time/zone';
import { and, eq, getTableColumns, inArray, sql, type SQL } from 'drizzle-orm';
import type { Queryable, Transaction } from '../../data/database';
import { foundOrDenied, onlyRow } from '../../data/errors';
import { refusedMailTo } from '../../data/refused-addresses';
import { accounts, adminInvites, memberships, sessions } from '../../models/auth';
import type { Actor } from '../actor';
import { membershipHoldsAt } from '../auth/identity';
import { revokeWhere } from '../auth/revocations';
import { mailInvite } from '../auth/invites';
import { withdrawCodes } from '../auth/one-time-codes';
import type { Context } from '../context';
import { assertAnAdminRemains } from '../auth/membership';
import { enqueue } from '../job-queue';
import { logChanges } from '../change-log/write';

const isListed = inArray(memberships.role, outsideRoles);

const selectMembers = (db: Queryable, { companyId, now }: Actor, among?: SQL) =>
  db
    .select({
      id: memberships.id,
      accountId: accounts.id,
      name: accounts.name,
      email: accounts.email,
      refusedMail: refusedMailTo(accounts.email),
      cpf: memberships.cpf,
      role: sql<Admin['role']>`${memberships.role}`,
      employeeId: memberships.employeeId,
    })
    .from(memberships)
    .innerJoin(accounts, eq(accounts.id, memberships.accountId))
    .where(and(eq(memberships.companyId, companyId), membershipHoldsAt(isoOf(now)), among));

const presentInvite = (
  invite: typeof adminInvites.$inferSelect & Pick<Admin, 'refusedMail'>,
): Admin => ({
  ...invite,
  status: 'invited',
  employeeId: null,
  isSelf: false,
});

const log = (
  tx: Transaction,
  actor: Actor,
  action: ChangeAction,
  { id, name, role }: Pick<Admin, 'id' | 'name' | 'role'>,
) => logChanges(tx, actor, [{ subject: role, action, subjectId: id, subjectName: name }]);

export async function findAdmins({ db }: Context, actor: Actor): Promise<Page<Admin>> {
  const members = await selectMembers(db, actor, isListed).orderBy(accounts.name);
  const invites = await db
    .select({
      ...getTableColumns(adminInvites),
      refusedMail: refusedMailTo(adminInvites.email, adminInvites.invitedAt),
    })
    .from(adminInvites)
    .where(eq(adminInvites.companyId, actor.companyId))
    .orderBy(adminInvites.name);
  const active = members.map((member): Admin => ({
    ...member,
    status: 'active',
    isSelf: member.accountId === actor.accountId,
  }));
  return { items: [...active, ...invites.map(presentInvite)], nextCursor: null };
}

export const inviteOutsideAdmin = (
  { db }: Context,
  actor: Actor,
  person: BodyOf<typeof inviteAdmin>,
) =>
  db.transaction(async (tx) => {
    const [member] = await selectMembers(tx, actor, eq(accounts.email, person.email));
    if (member?.role === 'admin') throw new Refusal('already_admin', { field: 'email' });
    if (member && person.role === 'accountant')
      throw new Refusal('already_member', { field: 'email' });
    const details = { ...person, companyId: actor.companyId, invitedAt: new Date(actor.now) };
    const invite = onlyRow(
      await tx
        .insert(adminInvites)
        .values(details)
        .onConflictDoUpdate({ target: [adminInvites.companyId, adminInvites.email], set: details })
        .returning(),
    );
    await enqueue(tx, mailInvite, [
      { kind: 'admin_invite', subjectId: invite.id, language: actor.language },
    ]);
    await log(tx, actor, 'invited', invite);
    return presentInvite({ ...invite, refusedMail: null });
  });

export const withdrawInvite = ({ db }: Context, actor: Actor, id: string) =>
  db.transaction(async (tx) => {
    const invite = foundOrDenied(
      await tx
        .delete(adminInvites)
        .where(and(eq(adminInvites.id, id), eq(adminInvites.companyId, actor.companyId)))
        .returning(),
    );
    await withdrawCodes(tx, 'admin_invite', [id]);
    await log(tx, actor, 'cancelled', invite);
  });

export const removeOutsideAdmin = ({ db }: Context, actor: Actor, id: string) =>
  db.transaction(async (tx) => {
    const member = foundOrDenied(
      await selectMembers(tx, actor, and(isListed, eq(memberships.id, id))),
    );
    if (member.employeeId) throw new Refusal('admin_is_employee');
    await tx
      .update(memberships)
      .set({ endsAt: new Date(actor.now) })
      .where(eq(memberships.id, id));
    await assertAnAdminRemains(tx, actor.companyId);
    await revokeWhere(
      tx,
      and(eq(sessions.accountId, member.accountId), eq(sessions.companyId, actor.companyId)),
    );
    await log(tx, actor, 'removed', member);
  });
