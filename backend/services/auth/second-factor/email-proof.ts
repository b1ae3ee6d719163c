import { Refusal } from '@prumo/core/contracts/refusal';
import { eq } from 'drizzle-orm';
import { accounts } from '../../../models/auth';
import type { SignedIn, ClientInfo } from '../../actor';
import type { Context } from '../../context';
import { enqueue, type Job } from '../../job-queue';
import { sendLetter } from '../../../plumbing/mail/letter';
import { attemptLimit } from '../../attempts';
import { issueLinkToken, redeemCode } from '../one-time-codes';
import { changeOwnAccount } from '../own-account';
import { emailProofLetter } from './letters';

export const mailEmailProof: Job<{ accountId: string }> = {
  name: 'mail-email-proof',
  async run(context, { accountId }) {
    const [account] = await context.db.select().from(accounts).where(eq(accounts.id, accountId));
    if (!account?.email || account.emailProvenAt) return;
    const { name, email, language } = account;
    const token = await issueLinkToken(context, 'email_proof', accountId);
    await sendLetter(context, { name, email, language }, emailProofLetter(language, token));
  },
};

const proofsOfOneAccount = attemptLimit('email-proof', 5, 60);

export async function askForProof(context: Context, { accountId }: SignedIn) {
  await proofsOfOneAccount.count(context, accountId);
  await enqueue(context.db, mailEmailProof, [{ accountId }]);
}

/** It takes the link and the account's session, so nobody confirms a stranger's claim by a click. */
export const proveEmail = (context: Context, client: ClientInfo, person: SignedIn, token: string) =>
  changeOwnAccount(context, client, person, async (tx, { id }) => {
    const { subjectId } = await redeemCode(context, tx, ['email_proof'], token);
    if (subjectId !== id) throw new Refusal('invalid_code');
    const emailProvenAt = new Date(context.clock.now());
    await tx.update(accounts).set({ emailProvenAt }).where(eq(accounts.id, id));
  });
