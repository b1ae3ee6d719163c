import * as z from 'zod';
import { endpoint } from '../endpoint';
import * as field from '../fields';
import { MOST_BADGES_PER_FILE } from '../employees/badges';
import { cpfCredentials, tokens } from '../auth/auth';

/** The app's address for the Activate screen, which a slip's QR code opens. */
export const ACTIVATION_PATH = 'activate';

export const activationCode = z.object({
  companyCode: z.string(),
  code: z.string(),
  /** The last date on which it works all day. */
  validThrough: z.string(),
});
export type ActivationCode = z.infer<typeof activationCode>;

export const issueActivationCode = endpoint({
  method: 'POST',
  path: '/employees/:id/activation-code',
  summary: 'Make a code with which someone who has no e-mail sets, or resets, their password',
  access: 'access:grant',
  response: activationCode,
});

export const printActivationCodes = endpoint({
  method: 'POST',
  path: '/employees/activation-codes',
  summary: 'Make new codes for those who have no e-mail, as a PDF of slips',
  access: 'access:grant',
  body: z.object({
    employeeIds: z.array(field.id).min(1).max(MOST_BADGES_PER_FILE),
    /** Also for those who have a password already. */
    reset: z.boolean().default(false),
  }),
  download: true,
});

export const activate = endpoint({
  method: 'POST',
  path: '/auth/activate',
  summary: 'Set a password with a printed code, and sign in',
  access: 'public',
  body: cpfCredentials.extend({ code: field.secretCode, password: field.newPassword }),
  response: tokens,
});
