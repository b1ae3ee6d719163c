import { verify } from '@node-rs/argon2';
import type { acceptInvite, Tokens } from '@prumo/core/contracts/auth/auth';
import type { BodyOf } from '@prumo/core/contracts/endpoint';
import { Refusal } from '@prumo/core/contracts/refusal';
import { and, eq } from 'drizzle-orm';
import type { Transaction } from '../../data/database';
import { onlyRow } from '../../data/errors';
import { accounts, adminInvites, memberships } from '../../models/auth';
import { employees } from '../../models/employees';
import type { ClientInfo } from '../actor';
import type { Context } from '../context';
import { limitGuesses } from '../attempts';
import { describeInvite, inviteeOf, inviteKinds, type Invitee } from './invites';
import { accessEndsAt, assertAnAdminRemains } from './membership';
import { hashNewPassword } from './new-password';
import { redeemCode } from './one-time-codes';
import { replacePassword } from './passwords';
import { passSecondFactor } from './second-factor/codes';
import { lockAccount, signIn } from './sessions';

type Acceptance = BodyOf<typeof acceptInvite>;

/** An address that was only claimed at sign-up goes to whoever can read its mail. */
async function proveAccount(
  context: Context,
  tx: Transaction,
  accountId: string,
  { password, code }: Acceptance,
) {
  const account = await lockAccount(tx, accountId);
  if (!account.emailProvenAt) {
    const emailProvenAt = new Date(context.clock.now());
    await replacePassword(tx, accountId, await hashNewPassword(password), { emailProvenAt });
  } else if (!(await verify(account.passwordHash, password))) {
    throw new Refusal('invalid_credentials', { field: 'password' });
  }
  await passSecondFactor(context, tx, accountId, code);
  return account;
}

async function joinCompany(tx: Transaction, accountId: string, invitee: Invitee, now: Date) {
  const { companyId, cpf } = invitee;
  const [existing] = await tx
    .select()
    .from(memberships)
    .where(and(eq(memberships.accountId, accountId), eq(memberships.companyId, companyId)));
  const current = existing?.endsAt === null ? existing : undefined;
  if (current?.employeeId && invitee.employeeId) throw new Refusal('already_employed');
  if (current && invitee.role === 'accountant') throw new Refusal('already_member');

  // An admin who adds themself as an employee stays an admin.
  const role = current?.role === 'admin' ? 'admin' : invitee.role;
  const employeeId = invitee.employeeId ?? current?.employeeId ?? null;
  const endsAt = accessEndsAt(invitee, invitee.zone);
  const membership = { role, cpf, employeeId, endsAt, chosenAt: now };
  await tx
    .insert(memberships)
    .values({ ...membership, accountId, companyId })
    .onConflictDoUpdate({
      target: [memberships.accountId, memberships.companyId],
      set: membership,
    });
  if (employeeId && role !== 'accountant')
    await tx.update(employees).set({ role }).where(eq(employees.id, employeeId));
  if (endsAt) await assertAnAdminRemains(tx, companyId);
}

export async function joinByInvite(
  context: Context,
  client: ClientInfo,
  acceptance: Acceptance,
): Promise<Tokens> {
  const { token, password } = acceptance;
  const { name, email, code } = await describeInvite(context, client, token);
  const now = new Date(context.clock.now());
  const createAccount = async (tx: Transaction) =>
    onlyRow(
      await tx
        .insert(accounts)
        .values({
          name,
          email,
          emailProvenAt: now,
          passwordHash: await hashNewPassword(password),
          language: client.language,
          createdAt: now,
        })
        .returning(),
    );

  return limitGuesses(context, client, email, () =>
    context.db.transaction(async (tx) => {
      // In the order in which an edit of the employee locks them.
      const { invitee, account } = await inviteeOf(context, tx, code);
      await redeemCode(context, tx, inviteKinds, token);
      const { id } = await (account
        ? proveAccount(context, tx, account.id, acceptance)
        : createAccount(tx));
      await joinCompany(tx, id, invitee, now);
      await tx.delete(adminInvites).where(eq(adminInvites.id, code.subjectId));
      return signIn(context, tx, client, { accountId: id, companyId: invitee.companyId });
    }),
  );
}
