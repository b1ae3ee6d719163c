import { expect, test } from 'vitest';
import * as z from 'zod';
import { concealerOf } from './private-fields';

const remark = z.object({
  kind: z.literal('remark'),
  note: z.string(),
  lat: z.number().nullable(),
});
const told = { kind: 'remark', note: 'At the doctor’s', lat: -23.5 };
const blank = { kind: 'remark', note: '', lat: null };

test.each([
  ['an array', z.array(remark), [told], [blank]],
  ['a record', z.record(z.string(), remark), { monday: told }, { monday: blank }],
  ['a union', z.array(z.union([z.string(), remark])), ['none', told], ['none', blank]],
  [
    'a union of kinds',
    z.discriminatedUnion('kind', [z.object({ kind: z.literal('none') }), remark]),
    told,
    blank,
  ],
  ['a default', remark.nullable().default(null), told, blank],
])('private fields inside %s are blank', (_name, schema, answer, concealed) => {
  expect(concealerOf(schema)(answer)).toEqual(concealed);
});

test.each([
  ['ZodTuple', z.tuple([remark])],
  ['ZodLazy', z.lazy(() => remark)],
  ['ZodIntersection', remark.and(z.object({}))],
  ['ZodPipe', z.unknown().pipe(remark)],
  ['ZodUnknown', z.unknown()],
])('an answer with a %s is refused before any call', (kind, schema) => {
  expect(() => concealerOf(z.object({ items: z.array(schema) }))).toThrow(kind);
});
