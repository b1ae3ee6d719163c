import type { AccessClaims } from '@prumo/core/contracts/auth/auth';
import { Refusal } from '@prumo/core/contracts/refusal';
import { MINUTE_MS, SECOND_MS } from '@prumo/core/time/units';
import { createSigner, createVerifier } from 'fast-jwt';
import { perServer, type Context } from '../context';
import { signFor } from '../secrets';

const LIFETIME_MS = 15 * MINUTE_MS;

/** A large company's morning: each phone makes several calls on its way to a punch. */
const REMEMBERED_TOKENS = 10_000;

const jwtOf = perServer((context) => {
  const key = signFor(context, 'access token key', '');
  return {
    sign: createSigner({ key, algorithm: 'HS256' }),
    verify: createVerifier({
      key,
      algorithms: ['HS256'],
      // Expiry is checked below, against the clock that was handed in.
      ignoreExpiration: true,
      cache: REMEMBERED_TOKENS,
    }),
  };
});

export function signAccessToken(context: Context, claims: Omit<AccessClaims, 'exp'>): string {
  const iat = Math.floor(context.clock.now() / SECOND_MS);
  return jwtOf(context).sign({ ...claims, iat, exp: iat + LIFETIME_MS / SECOND_MS });
}

export function verifyAccessToken(context: Context, token: string): AccessClaims {
  let claims: AccessClaims;
  try {
    claims = jwtOf(context).verify(token) as AccessClaims;
  } catch {
    throw new Refusal('not_signed_in');
  }
  if (claims.exp * SECOND_MS <= context.clock.now()) throw new Refusal('not_signed_in');
  return claims;
}
