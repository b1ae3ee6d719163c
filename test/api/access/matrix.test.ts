import { urlOf } from '@prumo/core/contracts/endpoint';
import { reachOf } from '@prumo/core/rules/access';
import { expect, test } from 'vitest';
import { useServer } from '../../support/use-server';
import { unnamedCallers, withAccountantAndKeys } from './callers';
import { cases, namedEndpoints, setScene } from './scene';

const server = await useServer();

const { scene, clients } = await setScene(server);
const { self } = scene;

const strangers = ['colleague', 'otherManager', 'otherCompany'];

test('every case is for a route that exists', () => {
  expect(namedEndpoints.map(([name]) => name)).toEqual(expect.arrayContaining(Object.keys(cases)));
});

test('an accountant only reads', () => {
  const changes = namedEndpoints.filter(
    ([, { method, access }]) =>
      method !== 'GET' &&
      !['public', 'signed-in'].includes(access) &&
      reachOf('accountant', access) === 'company',
  );
  expect(changes.map(([name]) => name)).toEqual([]);
});

test.each(namedEndpoints)('%s', async (name, endpoint) => {
  expect(cases, 'a route needs an access case').toHaveProperty([name]);
  const { input = () => ({}), refusedWith } = cases[name];
  const allowed = withAccountantAndKeys(endpoint, cases[name]);
  const expected = {};
  const actual = {};

  for (const [caller, client] of Object.entries(clients)) {
    // A public route reads no token, and limits how often it is tried.
    if (endpoint.access === 'public' && unnamedCallers.includes(caller)) continue;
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
