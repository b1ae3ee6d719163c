import { routes } from '@prumo/backend/controllers/index';
import { urlOf } from '@prumo/core/contracts/endpoint';
import { expect, test } from 'vitest';
import { foundCompany } from '../../support/company';
import { useServer } from '../../support/use-server';

const server = await useServer();

/**
 * Each file in cases/ maps `METHOD /path` to `{ allowed, input?, refusedWith? }`. `input(scene, caller)`
 * is run anew for each caller and gives `params`, `query` and `body`. An allowed caller must
 * succeed, or get the refusal code `refusedWith` where success would disturb the scene.
 */
const cases = Object.assign(
  {},
  ...Object.values(import.meta.glob('./cases/*.ts', { eager: true, import: 'default' })),
);

const company = await foundCompany(server);
const shift = await company.addShift();
const self = await company.addUser({ name: 'Zuleica Sigilosa', shiftId: shift.id });
const colleague = await company.addUser();
const ownManager = await company.addManager();
const otherManager = await company.addManager((await company.addTeam()).id);
const terminal = await company.addTerminal();
const otherCompany = await foundCompany(server);
const [punch] = await company.punch(self, '2027-04-01', '08:00 12:00 13:00 17:00');

const scene = {
  server,
  company,
  otherCompany,
  shift,
  self,
  colleague,
  ownManager,
  otherManager,
  terminal,
  punch,
};

const clients = {
  self: self.client,
  colleague: colleague.client,
  ownManager: ownManager.client,
  otherManager: otherManager.client,
  admin: company.admin,
  terminal: terminal.client,
  otherCompany: otherCompany.admin,
  nobody: server.anonymous,
};

const strangers = ['colleague', 'otherManager', 'otherCompany'];

const named = routes.map(({ endpoint }) => [`${endpoint.method} ${endpoint.path}`, endpoint]);

test('every case is for a route that exists', () => {
  expect(named.map(([name]) => name)).toEqual(expect.arrayContaining(Object.keys(cases)));
});

test.each(named)('%s', async (name, endpoint) => {
  expect(cases, 'a route needs an access case').toHaveProperty([name]);
  const { allowed, input = () => ({}), refusedWith } = cases[name];
  const expected = {};
  const actual = {};

  for (const [caller, client] of Object.entries(clients)) {
    const call = await input(scene, caller);
    const { status, body, bytes } = await client.attempt(
      endpoint.method,
      urlOf(endpoint, call),
      call.body,
    );
    const passed = status < 300 || (refusedWith && body.code === refusedWith);
    const denied = status === (caller === 'nobody' ? 401 : 403);
    const leaked =
      strangers.includes(caller) && (bytes.includes(self.name) || bytes.includes(self.cpf));
    expected[caller] = allowed.includes(caller) ? 'allowed' : 'denied';
    actual[caller] = leaked
      ? 'leaked'
      : passed
        ? 'allowed'
        : denied
          ? 'denied'
          : `${status} ${JSON.stringify(body)}`;
  }
  expect(actual).toEqual(expected);
});
