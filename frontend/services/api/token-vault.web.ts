import { COOKIE_SESSION_HEADER } from '@prumo/core/contracts/auth/auth';
import type { TokenVault } from './token-vault';

/** The browser holds the refresh token, in a cookie that scripts can neither read nor write. */
export const tokenVault: TokenVault = {
  headers: { [COOKIE_SESSION_HEADER]: '1' },
  read: () => Promise.resolve(undefined),
  write: () => Promise.resolve(),
};
