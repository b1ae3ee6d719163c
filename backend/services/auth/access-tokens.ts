import type { AccessClaims } from '@prumo/core/contracts/auth/auth';
import { Refusal } from '@prumo/core/contracts/refusal';
import { MINUTE_MS, SECOND_MS } from '@prumo/core/time/units';
import { memoize } from 'es-toolkit/function/memoize';
import { createSigner, createVerifier } from 'fast-jwt';
import { perServer, type Context } from '../context';
import { signFor } from '../secrets';

const LIFETIME_MS = 15 * MINUTE_MS;

/** A large company's morning: each phone makes several calls on its way to a punch. */
const REMEMBERED_TOKENS = 10_000;

const jwtOf = perServer((context) => {
  const key = signFor(context, 'access token key', '');
  // Expiry is checked below, against the clock that was handed in.
  const verifier = createVerifier({ key, algorithms: ['HS256'], ignoreExpiration: true });
  // The library's own cache hashes each token, which costs nearly as much as checking it.
  const claimsOf = memoize((token: string) => verifier(token) as AccessClaims);
  return {
    sign: createSigner({ key, algorithm: 'HS256' }),
    verify(token: string) {
      if (claimsOf.cache.size >= REMEMBERED_TOKENS) claimsOf.cache.clear();
      return claimsOf(token);
    },
  };
});

export function signAccessToken(context: Context, claims: Omit<AccessClaims, 'exp'>): string {
  const iat = Math.floor(context.clock.now() / SECOND_MS);
  return jwtOf(context).sign({ ...claims, iat, exp: iat + LIFETIME_MS / SECOND_MS });
}

export function verifyAccessToken(context: Context, token: string): AccessClaims {
  let claims: AccessClaims;
  try {
    claims = jwtOf(context).verify(token);
  } catch {
    throw new Refusal('not_signed_in');
  }
  if (claims.exp * SECOND_MS <= context.clock.now()) throw new Refusal('not_signed_in');
  return claims;
}
