import { Refusal } from '@prumo/core/contracts/refusal';
import { decrypt, encrypt } from '../../plumbing/encryption';
import { limitPerKey } from '../../plumbing/limit-per-key';
import type { ClientInfo } from '../actor';
import { attemptLimit } from '../attempts';
import { perServer, type Context } from '../context';
import { signFor } from '../secrets';
import { claimKey, giveUpOnAnswer, releaseKey, storeAnswer, type KeyedCall } from './keyed-calls';

interface Call {
  key: string;
  /** Who sent what. A repeat must match it. */
  content: string;
  longestMs: number;
}

/** A repeat that reaches the same process waits for the first call, instead of being refused. */
const inTurn = perServer(() => limitPerKey(1));

function answerOf({ clock }: Context, { answer, dueAt }: KeyedCall): string {
  if (answer !== null) return answer;
  throw new Refusal(clock.now() < dueAt.getTime() ? 'still_working' : 'outcome_unknown');
}

/** A rule's refusal changed nothing. A fault may have come after the commit, or have lost its reply. */
const changedNothing = (error: unknown) =>
  error instanceof Refusal && error.code !== 'server_error';

/** Does the work at most once for a key. Work that was refused may be tried again. */
export const runOnce = (
  context: Context,
  { key, content, longestMs }: Call,
  work: () => Promise<string>,
) =>
  inTurn(context)(key, async () => {
    const fingerprint = signFor(context, 'call fingerprint', `${key} ${content}`);
    const cipherKey = Buffer.from(signFor(context, 'call answer', key), 'base64url');
    const dueAt = context.clock.now() + longestMs;
    const first = await claimKey(context, key, { fingerprint, dueAt });
    if (first) {
      if (first.fingerprint !== fingerprint) throw new Refusal('key_reused');
      return { answer: decrypt(cipherKey, answerOf(context, first)), isRepeat: true };
    }

    // The caller is owed the work's own outcome, even if it cannot be noted.
    const warn = (err: unknown) => context.log.warn({ err }, 'A call’s outcome was not noted');
    const answer = await work().catch(async (error: unknown) => {
      const note = changedNothing(error) ? releaseKey : giveUpOnAnswer;
      await note(context, key).catch(warn);
      throw error;
    });
    await storeAnswer(context, key, encrypt(cipherKey, answer)).catch(warn);
    return { answer, isRepeat: false };
  });

const withdrawals = attemptLimit('withdraw-call', 1000, 15);

/** Takes the key if it is free, so that a call that is still on its way finds it gone. */
export async function withdrawKey(context: Context, { address }: ClientInfo, key: string) {
  await withdrawals.count(context, address);
  return inTurn(context)(key, async () => {
    const first = await claimKey(context, key, { fingerprint: null, dueAt: context.clock.now() });
    return { tookEffect: Boolean(first?.fingerprint && answerOf(context, first)) };
  });
}
