import type { changePassword, resetPassword } from '@prumo/core/contracts/auth/auth';
import type { BodyOf } from '@prumo/core/contracts/endpoint';
import { eq } from 'drizzle-orm';
import type { Transaction } from '../../data/database';
import { accounts } from '../../models/auth';
import type { SignedIn, ClientInfo } from '../actor';
import type { Context } from '../context';
import { enqueue, type Job } from '../job-queue';
import { sendLetter } from '../../plumbing/mail/letter';
import { findAccountRecipient } from '../../plumbing/mail/recipients';
import { attemptLimit, limitGuesses } from '../attempts';
import { passwordChangedLetter, resetLetter } from './letters';
import { hashNewPassword } from './new-password';
import { issueLinkToken, peekCode, redeemCode, withdrawCodes } from './one-time-codes';
import { assertPassword, changeOwnAccount } from './own-account';
import { passSecondFactor } from './second-factor/codes';
import { dropSecondFactor } from './second-factor/setup';
import { lockAccount, revokeSessions, signIn } from './sessions';

/** Whoever knew the old password, or holds an old link, is shut out. */
export async function replacePassword(
  tx: Transaction,
  accountId: string,
  passwordHash: string,
  { emailProvenAt, keepSessionId }: { emailProvenAt?: Date; keepSessionId?: string } = {},
) {
  await tx.update(accounts).set({ passwordHash, emailProvenAt }).where(eq(accounts.id, accountId));
  await revokeSessions(tx, accountId, keepSessionId);
  await withdrawCodes(tx, 'reset', [accountId]);
}

/** Hands the account over: nothing that its last holder set up keeps the new one out. */
export async function takeOverAccount(tx: Transaction, accountId: string, passwordHash: string) {
  await replacePassword(tx, accountId, passwordHash);
  await dropSecondFactor(tx, accountId);
}

/** The job looks the address up, so the answer is the same whether or not it has an account. */
export const mailPasswordReset: Job<{ email: string }> = {
  name: 'mail-password-reset',
  // Ahead of a whole company's invites.
  priority: -10,
  async run(context, { email }) {
    const [account] = await context.db.select().from(accounts).where(eq(accounts.email, email));
    if (!account) return;
    const token = await issueLinkToken(context, 'reset', account.id);
    await sendLetter(context, { ...account, email }, resetLetter(account.language, token));
  },
};

export const mailPasswordChanged: Job<{ accountId: string }> = {
  name: 'mail-password-changed',
  async run(context, { accountId }) {
    const recipient = await findAccountRecipient(context.db, accountId);
    if (recipient) await sendLetter(context, recipient, passwordChangedLetter(recipient.language));
  },
};

const resetsOfOneAccount = attemptLimit('reset', 5, 60);
const resetsFromOneAddress = attemptLimit('reset-address', 600, 60);

export async function requestReset(context: Context, client: ClientInfo, email: string) {
  await resetsOfOneAccount.count(context, email);
  await resetsFromOneAddress.count(context, client.address);
  await enqueue(context.db, mailPasswordReset, [{ email }]);
}

export async function completeReset(
  context: Context,
  client: ClientInfo,
  { token, password, code }: BodyOf<typeof resetPassword>,
) {
  const { subjectId: accountId } = await limitGuesses(context, client, null, () =>
    peekCode(context, ['reset'], token),
  );
  const passwordHash = await hashNewPassword(password);
  // Counted apart from sign-in, where someone who forgot their password has used up their tries.
  return limitGuesses(context, client, `reset ${accountId}`, () =>
    context.db.transaction(async (tx) => {
      const { emailProvenAt } = await lockAccount(tx, accountId);
      await redeemCode(context, tx, ['reset'], token);
      await passSecondFactor(context, tx, accountId, code);
      await replacePassword(tx, accountId, passwordHash, {
        emailProvenAt: emailProvenAt ?? new Date(context.clock.now()),
      });
      await enqueue(tx, mailPasswordChanged, [{ accountId }]);
      return signIn(context, tx, client, { accountId });
    }),
  );
}

export const changeOwnPassword = (
  context: Context,
  client: ClientInfo,
  person: SignedIn,
  { currentPassword, newPassword }: BodyOf<typeof changePassword>,
) =>
  changeOwnAccount(context, client, person, async (tx, account) => {
    await assertPassword(account, currentPassword, 'currentPassword');
    const passwordHash = await hashNewPassword(newPassword, 'newPassword');
    await replacePassword(tx, account.id, passwordHash, { keepSessionId: person.sessionId });
    await enqueue(tx, mailPasswordChanged, [{ accountId: account.id }]);
  });
