import { verify } from '@node-rs/argon2';
import { Refusal } from '@prumo/core/contracts/refusal';
import type { Transaction } from '../../data/database';
import type { accounts } from '../../models/auth';
import type { SignedIn, ClientInfo } from '../actor';
import type { Context } from '../context';
import { limitGuesses } from '../attempts';
import { liveSession, lockAccount } from './sessions';

type Account = typeof accounts.$inferSelect;

/** A change to how one's own account is entered. It checks a secret, so its failures are counted. */
export const changeOwnAccount = <Result>(
  context: Context,
  client: ClientInfo,
  { accountId, sessionId }: SignedIn,
  change: (tx: Transaction, account: Account) => Promise<Result>,
) =>
  limitGuesses(context, client, accountId, () =>
    context.db.transaction(async (tx) => {
      const account = await lockAccount(tx, accountId);
      await liveSession(tx, sessionId);
      return change(tx, account);
    }),
  );

export async function assertPassword({ passwordHash }: Account, typed: string, field = 'password') {
  if (!(await verify(passwordHash, typed))) throw new Refusal('wrong_password', { field });
}
