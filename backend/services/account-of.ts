import { Refusal } from '@prumo/core/contracts/refusal';
import type { Actor } from './actor';

/** For a record that names its author. A terminal has no account, and authors none. */
export function accountOf({ accountId }: Actor): string {
  if (!accountId) throw new Refusal('access_denied');
  return accountId;
}
