import { randomInt } from 'node:crypto';
import { Refusal } from '@prumo/core/contracts/refusal';
import { and, eq, isNotNull } from 'drizzle-orm';
import { Secret, TOTP } from 'otpauth';
import type { Transaction } from '../../../data/database';
import { secondFactors } from '../../../models/auth';
import type { Context } from '../../context';
import { sha256, signFor } from '../../secrets';

type Factor = typeof secondFactors.$inferSelect;

const SEED_BYTES = 20;

/** Derived, not stored, so a copy of the database makes no code. */
export const seedOf = (context: Context, salt: string) =>
  Secret.fromHex(
    Buffer.from(signFor(context, 'second factor', salt), 'base64url').toString(
      'hex',
      0,
      SEED_BYTES,
    ),
  );

/** All digits, so that one field with a number pad takes either kind of code. */
export const randomRecoveryCode = () =>
  Array.from({ length: 4 }, () => String(randomInt(100_000)).padStart(5, '0')).join('-');

const digitsOf = (code: string) => code.replace(/\D/g, '');

/** Not keyed, so that recovery codes still let people in after `APP_SECRET` has changed. */
export const recoveryHashOf = ({ salt }: Factor, code: string) =>
  sha256(`${salt} ${digitsOf(code)}`);

/** What to store so that the code, and every earlier one of the authenticator, works no more. */
export function spendCode(context: Context, factor: Factor, code: string): Partial<Factor> {
  const hash = recoveryHashOf(factor, code);
  if (factor.recoveryHashes.includes(hash)) {
    return { recoveryHashes: factor.recoveryHashes.filter((other) => other !== hash) };
  }
  const timestamp = context.clock.now();
  const totp = new TOTP({ secret: seedOf(context, factor.salt) });
  const drift = totp.validate({ token: digitsOf(code), timestamp, window: 1 });
  if (drift === null) throw new Refusal('wrong_second_factor');
  const lastStep = totp.counter({ timestamp }) + drift;
  if (lastStep <= factor.lastStep) throw new Refusal('second_factor_used');
  return { lastStep };
}

/** Every way into an existing account passes here, with the account's row held. */
export async function passSecondFactor(
  context: Context,
  tx: Transaction,
  accountId: string,
  code: string | null | undefined,
) {
  const isOn = and(eq(secondFactors.accountId, accountId), isNotNull(secondFactors.confirmedAt));
  const [factor] = await tx.select().from(secondFactors).where(isOn).for('update');
  if (!factor) return;
  if (!code) throw new Refusal('second_factor_required');
  await tx
    .update(secondFactors)
    .set(spendCode(context, factor, code))
    .where(isOn);
}
