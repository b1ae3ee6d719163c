import * as z from 'zod';
import { endpoint } from '../endpoint';
import * as field from '../fields';
import { getMirror } from '../hours/mirror';
import { periodMember, signature, signatureFields } from './signatures';

/** A terminal is nobody, so each call proves who is standing at it. */
const pinHolder = z.object({ employeeId: field.id, pin: field.pin });
export type PinHolder = z.output<typeof pinHolder>;

const unsignedMonth = z.object({ member: periodMember, mirror: getMirror.response });
export type UnsignedMonth = z.infer<typeof unsignedMonth>;

export const findUnsignedMonth = endpoint({
  method: 'POST',
  path: '/terminal/unsigned-month',
  summary: 'The latest closed month that the holder of a PIN has yet to sign',
  access: 'terminals:operate',
  body: pinHolder,
  response: z.object({ unsigned: unsignedMonth.nullable(), count: z.number() }),
});

export const signAtTerminal = endpoint({
  method: 'POST',
  path: '/terminal/signatures',
  summary: 'Sign, with a PIN, the mirror that the terminal showed',
  access: 'terminals:operate',
  body: signatureFields.extend({
    ...pinHolder.shape,
    periodId: field.id,
    mirrorHash: z.string().length(64),
  }),
  response: signature,
});
