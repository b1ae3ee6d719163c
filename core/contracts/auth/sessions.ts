import * as z from 'zod';
import { endpoint } from '../endpoint';

/** One sign-in, whichever companies it has opened since. */
export const ownSession = z.object({
  id: z.string(),
  /** As `Chrome · Windows`. It is what the device said of itself. */
  device: z.string().nullable(),
  signedInAt: z.string(),
  /** As of its last refresh. */
  lastUsedAt: z.string(),
  current: z.boolean(),
});
export type OwnSession = z.infer<typeof ownSession>;

export const listOwnSessions = endpoint({
  method: 'GET',
  path: '/me/sessions',
  summary: 'Where the account is signed in: here first, then the latest used, up to 50',
  access: 'signed-in',
  response: z.object({ items: z.array(ownSession) }),
});

export const endOwnSession = endpoint({
  method: 'DELETE',
  path: '/me/sessions/:id',
  summary: 'Sign one device out',
  access: 'signed-in',
});

export const endOtherSessions = endpoint({
  method: 'POST',
  path: '/me/sessions/end-others',
  summary: 'Sign every other device out',
  access: 'signed-in',
});
