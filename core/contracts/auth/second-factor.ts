import * as z from 'zod';
import { endpoint } from '../endpoint';
import * as field from '../fields';

export const getSecondFactor = endpoint({
  method: 'GET',
  path: '/me/second-factor',
  summary: 'Whether signing in takes an authenticator’s code',
  access: 'signed-in',
  response: z.object({
    on: z.boolean(),
    recoveryCodesLeft: z.number(),
    /** Until the address is proven, the factor cannot be turned on. */
    emailUnproven: z.boolean(),
  }),
});

export const startSecondFactor = endpoint({
  method: 'POST',
  path: '/me/second-factor',
  summary: 'Make a key for an authenticator. Nothing changes until its first code is confirmed',
  access: 'signed-in',
  body: z.object({ password: field.existingPassword }),
  response: z.object({ key: z.string(), uri: z.string() }),
});

export const confirmSecondFactor = endpoint({
  method: 'POST',
  path: '/me/second-factor/confirm',
  summary: 'Turn the second factor on, end every other session, and get the recovery codes once',
  access: 'signed-in',
  body: z.object({ code: field.secretCode }),
  response: z.object({ recoveryCodes: z.array(z.string()) }),
});

export const turnOffSecondFactor = endpoint({
  method: 'POST',
  path: '/me/second-factor/turn-off',
  summary: 'Turn the second factor off',
  access: 'signed-in',
  body: z.object({ password: field.existingPassword, code: field.secretCode }),
});

export const requestEmailProof = endpoint({
  method: 'POST',
  path: '/me/email-proof',
  summary: 'E-mail a link that proves the account’s address, unless it is proven',
  access: 'signed-in',
});

export const confirmEmailProof = endpoint({
  method: 'POST',
  path: '/me/email-proof/confirm',
  summary: 'Prove the account’s address with the token of that link',
  access: 'signed-in',
  body: z.object({ token: field.secretCode }),
});
