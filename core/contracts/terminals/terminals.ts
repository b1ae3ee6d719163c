import * as z from 'zod';
import { tokens } from '../auth/auth';
import { endpoint } from '../endpoint';
import * as field from '../fields';
import { sortableQuery } from '../paging';
import { changeOf, recordEndpoints } from '../records';

const terminal = z.object({
  id: z.string(),
  companyId: z.string(),
  name: z.string(),
  /** False once revoked. */
  active: z.boolean(),
  /** `waiting` has no device signed in; `silent` has one that has stopped checking in. */
  state: z.enum(['revoked', 'waiting', 'online', 'silent']),
  lastSeenAt: z.string().nullable(),
  /** These two are as the device last reported them. */
  queueLength: z.number(),
  nsrCounter: z.number(),
  /** Set while a device that was signed out may hold punches. Closing warns of it. */
  stranded: z.object({ since: z.string(), knownPunches: z.number() }).nullable(),
});
export type Terminal = z.infer<typeof terminal>;

export const issuedTerminal = terminal.extend({
  credential: z.string(),
  credentialExpiresAt: z.string(),
  /** Only when the server chose it. */
  adminPin: z.string().optional(),
});
export type IssuedTerminal = z.infer<typeof issuedTerminal>;

export const terminalFields = z.object({
  name: field.line(100),
  /** Left empty, a new terminal gets a random one and an existing one keeps its own. */
  adminPin: field.clearable(field.pin),
});

const MANAGE = 'terminals:manage';

const records = recordEndpoints({
  path: '/terminals',
  noun: 'a terminal',
  access: { list: MANAGE, read: MANAGE, write: 'access:grant' },
  record: terminal,
  query: sortableQuery(['name', 'lastSeenAt', 'queueLength']),
  create: terminalFields,
  change: changeOf(terminalFields),
});

export const terminalEndpoints = {
  ...records,
  create: endpoint({
    ...records.create,
    summary: 'Create a terminal; its credential is answered only this once',
    response: issuedTerminal,
  }),
};

export const reissueCredential = endpoint({
  method: 'POST',
  path: '/terminals/:id/credential',
  summary: 'Issue a new credential, and sign out the device that used the last one',
  access: 'access:grant',
  response: issuedTerminal,
});

export const settleTerminal = endpoint({
  method: 'POST',
  path: '/terminals/:id/settle',
  summary: 'Stop waiting for the punches that a signed-out device may hold',
  access: MANAGE,
  response: terminal,
});

/** People type a credential with or without its hyphens, in either case. */
export const normaliseCredential = (text: string) => text.replace(/[\s-]/g, '').toUpperCase();

export const terminalCredential = z.object({
  credential: field.secretCode.overwrite(normaliseCredential),
});

export const signInTerminal = endpoint({
  method: 'POST',
  path: '/auth/terminal',
  summary: 'Enrol a device as a terminal; a credential works once',
  access: 'public',
  body: terminalCredential,
  response: tokens,
});
