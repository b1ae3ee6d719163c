import { reachOf } from '@prumo/core/rules/access';
import { mapValues } from 'es-toolkit/object/mapValues';
import * as z from 'zod';
import type { Caller } from '../services/actor';
import type { Route } from './route';

// By name, so that a field which a contract gains is private without anyone remembering to say so.
const EVIDENCE = /^(lat|lng|accuracyM|distanceM|address|site(Id|Name)?)$|(FileId|Url)$/;
const OWN_WORDS = /^(reason|text|comment|note|objection)$|(Reason|Comment|Note)$/;

/** Undefined for a field that stays, such as the company's address, which is never null. */
function blankOf(name: string, field: z.core.$ZodType) {
  const blanks = OWN_WORDS.test(name) ? [null, ''] : EVIDENCE.test(name) ? [null] : [];
  return blanks.find((blank) => z.safeParse(field, blank).success);
}

function conceal(schema: z.core.$ZodType, value: unknown): unknown {
  if (typeof value !== 'object' || value === null) return value;
  if (schema instanceof z.ZodNullable || schema instanceof z.ZodOptional)
    return conceal(schema.unwrap(), value);
  if (schema instanceof z.ZodArray && Array.isArray(value))
    return value.map((item) => conceal(schema.element, item));
  if (!(schema instanceof z.ZodObject)) return value;
  const shape: z.core.$ZodShape = schema.shape;
  return mapValues(shape, (field, name) => {
    const blank = blankOf(String(name), field);
    return blank === undefined ? conceal(field, Reflect.get(value, name)) : blank;
  });
}

/** A member who reads hours but not the records behind them gets those fields blank, in any answer. */
export const withoutPrivateFields = (route: Route): Route => ({
  ...route,
  async handle(call: { actor?: Caller }) {
    const { actor } = call;
    const { response } = route.endpoint;
    const answer = await route.handle(call);
    const isKeptOut = actor?.kind === 'member' && !reachOf(actor.role, 'records:read');
    return response && isKeptOut ? conceal(response, answer) : answer;
  },
});
