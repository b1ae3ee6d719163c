import { hash } from '@node-rs/argon2';
import { SHORTEST_PASSWORD } from '@prumo/core/contracts/fields';
import { Refusal } from '@prumo/core/contracts/refusal';
import { dictionary } from '@zxcvbn-ts/language-common';

/** As many as can be guessed at one account in an hour. The list has the commonest first. */
const commonest = new Set(
  dictionary['passwords-common'].filter(({ length }) => length >= SHORTEST_PASSWORD).slice(0, 100),
);

export function hashNewPassword(password: string, field = 'password'): Promise<string> {
  if (commonest.has(password)) throw new Refusal('common_password', { field });
  return hash(password);
}
