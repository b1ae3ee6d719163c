import { verify } from '@node-rs/argon2';
import type { changePassword, resetPassword } from '@prumo/core/contracts/access/auth';
import type { BodyOf } from '@prumo/core/contracts/endpoint';
import { Refusal } from '@prumo/core/contracts/refusal';
import { eq } from 'drizzle-orm';
import type { Transaction } from '../../data/database';
import { onlyRow } from '../../data/errors';
import { accounts } from '../../models/accounts';
import type { SignedIn, Visitor } from '../actor';
import type { Context } from '../context';
import { enqueue, type Job } from '../job-queue';
import { sendLetter } from '../mail/letter';
import { findAccountRecipient } from '../mail/recipients';
import { attemptLimit, limitGuesses } from './attempts';
import { passwordChangedLetter, resetLetter } from './letters';
import { hashNewPassword } from './new-password';
import { issueLinkToken, redeemCode, withdrawCodes } from './one-time-codes';
import { revokeSessions, signIn } from './sessions';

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

export async function requestReset(context: Context, visitor: Visitor, email: string) {
  await resetsOfOneAccount.count(context, email);
  await resetsFromOneAddress.count(context, visitor.address);
  await enqueue(context.db, mailPasswordReset, [{ email }]);
}

export const completeReset = (
  context: Context,
  visitor: Visitor,
  { token, password }: BodyOf<typeof resetPassword>,
) =>
  limitGuesses(context, visitor, null, () =>
    context.db.transaction(async (tx) => {
      const { subjectId } = await redeemCode(context, tx, ['reset'], token);
      await replacePassword(tx, subjectId, await hashNewPassword(password), {
        emailProvenAt: new Date(context.clock.now()),
      });
      await enqueue(tx, mailPasswordChanged, [{ accountId: subjectId }]);
      return signIn(context, tx, subjectId);
    }),
  );

export const changeOwnPassword = (
  context: Context,
  visitor: Visitor,
  { accountId, sessionId }: SignedIn,
  { currentPassword, newPassword }: BodyOf<typeof changePassword>,
) =>
  limitGuesses(context, visitor, accountId, () =>
    context.db.transaction(async (tx) => {
      const account = onlyRow(
        await tx.select().from(accounts).where(eq(accounts.id, accountId)).for('no key update'),
      );
      if (!(await verify(account.passwordHash, currentPassword))) {
        throw new Refusal('wrong_password', { field: 'currentPassword' });
      }
      const passwordHash = await hashNewPassword(newPassword, 'newPassword');
      await replacePassword(tx, accountId, passwordHash, { keepSessionId: sessionId });
      await enqueue(tx, mailPasswordChanged, [{ accountId }]);
    }),
  );
