import type { turnOffSecondFactor } from '@prumo/core/contracts/auth/second-factor';
import type { BodyOf } from '@prumo/core/contracts/endpoint';
import { Refusal } from '@prumo/core/contracts/refusal';
import { eq, isNull } from 'drizzle-orm';
import { TOTP } from 'otpauth';
import type { Transaction } from '../../../data/database';
import { onlyRow } from '../../../data/errors';
import { accounts, secondFactors } from '../../../models/auth';
import type { SignedIn, ClientInfo } from '../../actor';
import type { Context } from '../../context';
import { enqueue, type Job } from '../../job-queue';
import { sendLetter } from '../../../plumbing/mail/letter';
import { findAccountRecipient } from '../../../plumbing/mail/recipients';
import { randomToken } from '../../secrets';
import { assertPassword, changeOwnAccount } from '../own-account';
import { revokeSessions } from '../sessions';
import { passSecondFactor, randomRecoveryCode, recoveryHashOf, seedOf, spendCode } from './codes';
import { turnedOffLetter, turnedOnLetter } from './letters';

const RECOVERY_CODES = 8;

const factorOf = (accountId: string) => eq(secondFactors.accountId, accountId);

type Account = typeof accounts.$inferSelect;

const isEmailUnproven = ({ email, emailProvenAt }: Account) => email !== null && !emailProvenAt;

/** No mailed link removes a factor, so one on an address that was only claimed would shut its owner out. */
function assertEmailProven(account: Account) {
  if (isEmailUnproven(account)) throw new Refusal('email_unproven');
}

export const mailSecondFactorChanged: Job<{ accountId: string; on: boolean }> = {
  name: 'mail-second-factor-changed',
  async run(context, { accountId, on }) {
    const recipient = await findAccountRecipient(context.db, accountId);
    const letter = on ? turnedOnLetter : turnedOffLetter;
    if (recipient) await sendLetter(context, recipient, letter(recipient.language));
  },
};

export async function describeSecondFactor({ db }: Context, { accountId }: SignedIn) {
  const { account, factor } = onlyRow(
    await db
      .select({ account: accounts, factor: secondFactors })
      .from(accounts)
      .leftJoin(secondFactors, factorOf(accountId))
      .where(eq(accounts.id, accountId)),
  );
  return {
    on: Boolean(factor?.confirmedAt),
    recoveryCodesLeft: factor?.recoveryHashes.length ?? 0,
    emailUnproven: isEmailUnproven(account),
  };
}

export const issueKey = (
  context: Context,
  client: ClientInfo,
  person: SignedIn,
  password: string,
) =>
  changeOwnAccount(context, client, person, async (tx, account) => {
    await assertPassword(account, password);
    assertEmailProven(account);
    const salt = randomToken();
    const [pending] = await tx
      .insert(secondFactors)
      .values({ accountId: account.id, salt })
      .onConflictDoUpdate({
        target: secondFactors.accountId,
        set: { salt },
        setWhere: isNull(secondFactors.confirmedAt),
      })
      .returning();
    if (!pending) throw new Refusal('second_factor_already_on');
    const secret = seedOf(context, salt);
    const totp = new TOTP({ issuer: 'Prumo', label: account.email ?? account.name, secret });
    return { key: secret.base32, uri: totp.toString() };
  });

export const turnOn = (context: Context, client: ClientInfo, person: SignedIn, code: string) =>
  changeOwnAccount(context, client, person, async (tx, account) => {
    const accountId = account.id;
    const [factor] = await tx.select().from(secondFactors).where(factorOf(accountId));
    if (!factor) throw new Refusal('wrong_second_factor');
    if (factor.confirmedAt) throw new Refusal('second_factor_already_on');
    assertEmailProven(account);
    const recoveryCodes = Array.from({ length: RECOVERY_CODES }, randomRecoveryCode);
    await tx
      .update(secondFactors)
      .set({
        ...spendCode(context, factor, code),
        confirmedAt: new Date(context.clock.now()),
        recoveryHashes: recoveryCodes.map((recoveryCode) => recoveryHashOf(factor, recoveryCode)),
      })
      .where(factorOf(accountId));
    await revokeSessions(tx, accountId, person.sessionId);
    await enqueue(tx, mailSecondFactorChanged, [{ accountId, on: true }]);
    return { recoveryCodes };
  });

export async function dropSecondFactor(tx: Transaction, accountId: string) {
  const [factor] = await tx.delete(secondFactors).where(factorOf(accountId)).returning();
  if (factor?.confirmedAt) await enqueue(tx, mailSecondFactorChanged, [{ accountId, on: false }]);
}

export const turnOff = (
  context: Context,
  client: ClientInfo,
  person: SignedIn,
  { password, code }: BodyOf<typeof turnOffSecondFactor>,
) =>
  changeOwnAccount(context, client, person, async (tx, account) => {
    await assertPassword(account, password);
    await passSecondFactor(context, tx, account.id, code);
    await dropSecondFactor(tx, account.id);
  });
