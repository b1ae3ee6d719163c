import { paramNamesOf, urlOf } from '@prumo/core/contracts/endpoint';
import { formWith } from '@prumo/dev/server/api-client';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { toJSONSchema } from 'zod';
import { STANDARD_SHIFT } from '../../support/company';
import { useServer } from '../../support/use-server';
import { cases, namedEndpoints, setScene } from './scene';

const SEED = Number(process.env.SEED ?? 671);
const VALUES_PER_FIELD = Number(process.env.VALUES_PER_FIELD ?? 3);
const SECRET = 'Segredo Alheio';

const server = await useServer();
const { scene, clients } = await setScene(server);

const rival = scene.otherCompany;
const stranger = await rival.addEmployee({ name: SECRET });
const foreignIds = {
  employee: stranger.id,
  team: (await rival.addTeam({ name: SECRET })).id,
  shift: (await rival.addShift({ ...STANDARD_SHIFT, name: SECRET })).id,
  position: (await rival.admin.post('/positions', { title: SECRET })).id,
  terminal: (await rival.addTerminal(SECRET)).id,
  punch: (await rival.punch(stranger, '2027-04-01', '08:00'))[0].id,
  company: rival.id,
};

const anyType = [
  null,
  true,
  -1,
  1e308,
  '',
  'a\0b',
  "'; --",
  'x'.repeat(5000),
  [],
  [[null]],
  {},
  { length: 1e9 },
];
const byType = {
  string: [
    '0000-00-00',
    '2027-02-30',
    '2000-01-01',
    '2099-12-31',
    '9999-12-31',
    '2000-01',
    '2099-12',
    '2027-13',
    '24:00',
    '00:00',
    '2099-12-31T23:59:59Z',
    '2000-01-01T00:00:00+23:59',
    '😀|\r\n=1',
    '__proto__',
    'constructor',
    'A'.repeat(60),
  ],
  number: [0, 0.5, -1e-320, 2 ** 31, -(2 ** 53)],
  integer: [0, 1, 2 ** 31 - 1, 2 ** 31, -(2 ** 31), 2 ** 53 - 1],
};

/** Every field that a schema describes, at any depth. */
function* fieldsOf(schema, path) {
  if (path.length > 1 && !schema.anyOf && schema.type !== 'null') yield { path, type: schema.type };
  for (const variant of schema.anyOf ?? schema.oneOf ?? schema.allOf ?? [])
    yield* fieldsOf(variant, path);
  for (const [name, inner] of Object.entries(schema.properties ?? {}))
    yield* fieldsOf(inner, [...path, name]);
  if (schema.items) yield* fieldsOf(schema.items, [...path, 0]);
}

function withValue(original, [key, ...rest], value) {
  if (key === undefined) return value;
  return Object.assign(key === 0 ? [] : {}, original, {
    [key]: withValue(original?.[key], rest, value),
  });
}

function* mutationsOf(endpoint, seed) {
  const fields = [
    ...paramNamesOf(endpoint).map((name) => ({ path: ['params', name], type: 'string' })),
    ...['query', 'body'].flatMap((part) =>
      endpoint[part]
        ? [
            ...fieldsOf(toJSONSchema(endpoint[part], { io: 'input', unrepresentable: 'any' }), [
              part,
            ]),
          ]
        : [],
    ),
  ];
  for (const [index, { path, type }] of fields.entries()) {
    const pool = fc.constantFrom(...anyType, ...(byType[type] ?? []));
    for (const value of fc.sample(fc.noBias(pool), {
      seed: seed + index,
      numRuns: VALUES_PER_FIELD,
    }))
      yield { path, value };

    const name = path[0] === 'params' ? endpoint.path : path.join('.');
    if (!/id/i.test(name)) continue;
    const kind = Object.keys(foreignIds).find((kind) => name.toLowerCase().includes(kind));
    yield { path, value: foreignIds[kind ?? 'employee'] };
  }
  if (endpoint.body)
    yield* [null, [], 'text', { pad: 'x'.repeat(1.1e6) }].map((value) => ({
      path: ['body'],
      value,
    }));
  if (endpoint.upload)
    yield* [{}, new FormData(), formWith('\0\xff'), formWith('PK\x03\x04')].map((value) => ({
      path: ['body'],
      value,
    }));
}

test.each(namedEndpoints)(
  '%s answers malformed input with no 500 and no leak',
  async (name, endpoint) => {
    const { allowed, input = () => ({}) } = cases[name];
    const caller = allowed.includes('admin') ? 'admin' : allowed[0];
    const faults = [];
    let valid;

    for (const { path, value } of mutationsOf(endpoint, SEED + 100 * name.length)) {
      valid ??= await input(scene, caller);
      const call = withValue(valid, path, value);
      const { status, bytes } = await clients[caller].attempt(
        endpoint.method,
        urlOf(endpoint, call),
        call.body,
      );
      if (status >= 500 || bytes.includes(SECRET))
        faults.push(`${status} for ${path.join('.')} = ${JSON.stringify(value).slice(0, 60)}`);
      // A change that went through may have used up the record that the case made.
      if (status < 300 && endpoint.method !== 'GET') valid = undefined;
    }
    expect(faults).toEqual([]);
  },
);

test('a body nested 100,000 deep, or cut short, is refused by every route that takes one', async () => {
  const deep = `{"id":${'['.repeat(100_000)}${']'.repeat(100_000)}`;
  for (const [name, endpoint] of namedEndpoints.filter(([, { body }]) => body)) {
    const client = cases[name].allowed.includes('admin')
      ? clients.admin
      : clients[cases[name].allowed[0]];
    for (const body of [deep, `[${deep}}]`]) {
      const { status } = await fetch(
        `${server.origin}/api${endpoint.path.replace(/:\w+/g, scene.self.id)}`,
        {
          method: endpoint.method,
          headers: {
            'content-type': 'application/json',
            authorization: `Bearer ${client.tokens.accessToken}`,
          },
          body,
        },
      );
      expect(status, name).toBe(400);
    }
  }
});

test('none of it touched the other company', async () => {
  const ids = Object.values(foreignIds);
  expect(
    await server.sql(
      'select subject from change_log where company_id <> $1 and employee_id = any($2)',
      [rival.id, ids],
    ),
  ).toEqual([]);
  expect(await rival.admin.get(`/employees/${stranger.id}`)).toEqual({
    ...stranger,
    started: true,
  });
  expect(await rival.admin.get(`/punches/${foreignIds.punch}`)).toMatchObject({ status: 'valid' });
});
