import * as z from 'zod';
import { memberRoles, type Role } from '../../rules/access';
import { employerIds } from '../company/employer';
import { endpoint } from '../endpoint';
import * as field from '../fields';
import { languages } from '../language';
import { problem } from '../refusal';

/** A browser sends this header to have its refresh token kept in a cookie that scripts cannot read. */
export const COOKIE_SESSION_HEADER = 'x-cookie-session';

export const tokens = z.object({ accessToken: z.string(), refreshToken: z.string().optional() });
export type Tokens = z.infer<typeof tokens>;

export interface AccessClaims {
  /** The account or the terminal. */
  sub: string;
  /** The session, which the server looks up on every call. */
  sid: string;
  role: Role | null;
  companyId: string | null;
  /** The company's, for a leaver, who can read no profile. */
  utcOffset?: string;
  exp: number;
}

export const profile = z.object({
  id: z.string(),
  name: z.string(),
  email: z.string().nullable(),
  language: z.enum(languages),
  /** The company that this session works in; null until the account has one. */
  membership: z
    .object({
      companyId: z.string(),
      companyName: z.string(),
      role: z.enum(memberRoles),
      /** An admin who has an employee's role until they turn on two-step verification. */
      needsSecondFactor: z.boolean().optional(),
      employeeId: z.string().nullable(),
      /** The company's offset from UTC, as `-03:00`. */
      utcOffset: z.string(),
      /** The pay period that holds today. */
      currentMonth: z.string(),
      /** Until a team has one, the menu offers no roster. */
      keepsRosters: z.boolean().optional(),
      /** It has ten employees at most, and gets a shorter menu. */
      isSmallFirm: z.boolean().optional(),
    })
    .nullable(),
  companies: z.array(
    employerIds.extend({ id: z.string(), name: z.string(), nickname: z.string().nullish() }),
  ),
});
export type Profile = z.infer<typeof profile>;

export const register = endpoint({
  method: 'POST',
  path: '/auth/register',
  summary: 'Create an account',
  access: 'public',
  body: z.object({ name: field.line(150), email: field.email, password: field.newPassword }),
  response: tokens,
  status: 201,
});

/** From the authenticator, or a recovery code. Only an account with a second factor needs it. */
const code = field.clearable(field.secretCode);

export const emailCredentials = z.object({
  email: field.email,
  password: field.existingPassword,
  code,
});

export const cpfCredentials = z.object({
  companyCode: field.line(20).toUpperCase(),
  cpf: field.cpf,
  password: field.existingPassword,
  code,
});

export const login = endpoint({
  method: 'POST',
  path: '/auth/login',
  summary: 'Sign in with an e-mail, or with a company code and CPF',
  access: 'public',
  body: z
    .object({ ...emailCredentials.shape, ...cpfCredentials.shape })
    .partial({ email: true, companyCode: true, cpf: true })
    .refine((body) => body.email ?? (body.companyCode && body.cpf), problem('required', 'email')),
  response: tokens,
});

const refreshBody = z.object({ refreshToken: field.secretCode.optional() });

export const refresh = endpoint({
  method: 'POST',
  path: '/auth/refresh',
  summary: 'Exchange a refresh token for new tokens',
  access: 'public',
  body: refreshBody.extend({
    /** Tabs share one cookie, so each names its own session, which may be in another company. */
    sessionId: field.id.optional(),
  }),
  response: tokens,
});

export const logout = endpoint({
  method: 'POST',
  path: '/auth/logout',
  summary: 'End the session of a refresh token',
  access: 'public',
  body: refreshBody,
});

export const inspectInvite = endpoint({
  method: 'POST',
  path: '/auth/inspect-invite',
  summary: 'See whom an invite is for, without using it',
  access: 'public',
  body: z.object({ token: field.secretCode }),
  response: z.object({
    name: z.string(),
    email: z.string(),
    companyName: z.string(),
    /** Accepting takes the account's present password, not a new one. */
    hasAccount: z.boolean(),
  }),
});

const tokenAndPassword = z.object({ token: field.secretCode, password: field.newPassword, code });

export const acceptInvite = endpoint({
  method: 'POST',
  path: '/auth/accept-invite',
  summary: 'Join a company from an e-mailed invite',
  access: 'public',
  body: tokenAndPassword,
  response: tokens,
});

export const requestPasswordReset = endpoint({
  method: 'POST',
  path: '/auth/forgot-password',
  summary: 'E-mail a reset link, if the address has an account',
  access: 'public',
  body: z.object({ email: field.email }),
});

export const resetPassword = endpoint({
  method: 'POST',
  path: '/auth/reset-password',
  summary: 'Set a password from a reset link, and end every other session',
  access: 'public',
  body: tokenAndPassword,
  response: tokens,
});

export const changePassword = endpoint({
  method: 'POST',
  path: '/me/password',
  summary: 'Change the password, and end every other session',
  access: 'signed-in',
  body: z.object({ currentPassword: field.existingPassword, newPassword: field.newPassword }),
});

export const switchCompany = endpoint({
  method: 'POST',
  path: '/auth/switch-company',
  summary: 'Get tokens for another of the account’s companies',
  access: 'signed-in',
  openToLeavers: true,
  body: z.object({ companyId: field.id }),
  response: tokens,
});

export const getProfile = endpoint({
  method: 'GET',
  path: '/me',
  summary: 'Who is signed in, and where',
  access: 'signed-in',
  response: profile,
});

export const listOwnCompanies = endpoint({
  method: 'GET',
  path: '/me/companies',
  summary: 'The companies that the account can switch to, also once this employment has ended',
  access: 'signed-in',
  openToLeavers: true,
  response: profile.pick({ companies: true }),
});

export const updateProfile = endpoint({
  method: 'PATCH',
  path: '/me',
  summary: 'Change the account’s name or the language of its mail',
  access: 'signed-in',
  body: z.object({ name: field.line(150), language: z.enum(languages) }).partial(),
  response: profile,
});
