import type { Endpoint } from '@prumo/core/contracts/endpoint';
import { memberRoles, reachOf, type Role } from '@prumo/core/rules/access';
import { identity } from 'es-toolkit/function/identity';
import { mapValues } from 'es-toolkit/object/mapValues';
import * as z from 'zod';
import type { Caller } from '../services/actor';
import type { Route } from './route';

// By name, so that a field which a contract gains is private without anyone remembering to say so.
const EVIDENCE = /^(lat|lng|accuracyM|distanceM|address|site(Id|Name)?)$|(FileId|Url)$/;
const OWN_WORDS = /^(reason|text|comment|note|objection)$|(Reason|Comment|Note)$/;

type Schema = z.core.$ZodType;

type Concealer = (value: unknown) => unknown;

/** Undefined for a field that stays, such as the company's address, which is never null. */
function blankOf(name: string, field: Schema) {
  const blanks = OWN_WORDS.test(name) ? [null, ''] : EVIDENCE.test(name) ? [null] : [];
  return blanks.find((blank) => z.safeParse(field, blank).success);
}

const fieldless = [
  z.core.$ZodString,
  z.ZodNumber,
  z.ZodBoolean,
  z.ZodNull,
  z.ZodEnum,
  z.ZodLiteral,
  z.ZodTemplateLiteral,
];

const whereItHasFields =
  (conceal: (value: Record<string, unknown>) => unknown): Concealer =>
  (value) =>
    typeof value === 'object' && value !== null ? conceal(value as Record<string, unknown>) : value;

/** It refuses a kind of schema that it cannot see into, and so stops the server from starting. */
export function concealerOf(schema: Schema): Concealer {
  if (fieldless.some((kind) => schema instanceof kind)) return identity;
  if (
    schema instanceof z.ZodNullable ||
    schema instanceof z.ZodOptional ||
    schema instanceof z.ZodDefault
  )
    return concealerOf(schema.unwrap());
  if (schema instanceof z.ZodArray) {
    const ofItem = concealerOf(schema.element);
    return whereItHasFields((items) => Object.values(items).map(ofItem));
  }
  if (schema instanceof z.ZodRecord) {
    const ofEntry = concealerOf(schema.valueType);
    return whereItHasFields((entries) => mapValues(entries, ofEntry));
  }
  if (schema instanceof z.ZodUnion) {
    const options = schema.options.map((option) => ({ option, conceal: concealerOf(option) }));
    return whereItHasFields((value) =>
      options.find(({ option }) => z.safeParse(option, value).success)?.conceal(value),
    );
  }
  if (schema instanceof z.ZodObject) {
    const shape: z.core.$ZodShape = schema.shape;
    const ofFields = mapValues(shape, (field, name) => {
      const blank = blankOf(String(name), field);
      return blank === undefined ? concealerOf(field) : () => blank;
    });
    return whereItHasFields((value) =>
      mapValues(ofFields, (conceal, name) => conceal(value[name])),
    );
  }
  throw new Error(
    `An accountant’s answer could hide private fields in a ${schema.constructor.name}`,
  );
}

const keptOut: Role[] = memberRoles.filter((role) => !reachOf(role, 'records:read'));

const answersThoseKeptOut = ({ access }: Endpoint) =>
  access !== 'public' && access !== 'signed-in' && keptOut.some((role) => reachOf(role, access));

/** A member who reads hours but not the records behind them gets those fields blank, in any answer. */
export function withoutPrivateFields(route: Route): Route {
  const { response } = route.endpoint;
  if (!response || !answersThoseKeptOut(route.endpoint)) return route;
  const conceal = concealerOf(response);
  const handleConcealed = async (call: object) => conceal(await route.handle(call));
  return {
    ...route,
    handle: (call: { actor: Caller }) =>
      keptOut.includes(call.actor.role) ? handleConcealed(call) : route.handle(call),
  };
}
