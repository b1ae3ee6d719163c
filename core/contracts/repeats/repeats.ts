import * as z from 'zod';
import { endpoint } from '../endpoint';
import * as field from '../fields';

/** A random UUID. A change that is sent again under the same one gets the first answer. */
export const IDEMPOTENCY_HEADER = 'idempotency-key';

export const withdrawCall = endpoint({
  method: 'POST',
  path: '/calls/withdraw',
  summary: 'Learn whether the call with an Idempotency-Key took effect. If not, it never will',
  access: 'public',
  body: z.object({ key: field.id }),
  response: z.object({ tookEffect: z.boolean() }),
});
