import { ApiClient } from '@prumo/dev/server/api-client';
import { expect, test } from 'vitest';
import { busyGate, countBlockedBy, install } from './installation';

test('two servers start at once on an empty database, and 200 concurrent punches leave one gapless chain', async () => {
  const installation = await install({ migrated: false });
  const servers = await Promise.all([installation.start(), installation.start()]);
  const gate = await busyGate(servers[0], 200);
  await Promise.all(gate.drafts.map((draft, index) => gate.send(servers[index % 2], draft)));
  await gate.expectWholeLedger(servers[1]);
});

test('the limit on sign-in attempts holds across processes, and a forwarded address is believed only from a trusted proxy', async () => {
  const installation = await install();
  const [direct, proxied] = await Promise.all([
    installation.start(),
    installation.start({ TRUST_PROXY: '127.0.0.1' }),
  ]);
  const guess = async ({ origin }, headers = {}) =>
    (
      await new ApiClient(origin).send(
        'POST',
        '/auth/login',
        { email: 'ana@example.com', password: 'wrong' },
        headers,
      )
    ).status;
  for (let tries = 0; tries < 10; tries++)
    expect(await guess(tries % 2 ? direct : proxied)).toBe(401);

  const elsewhere = { 'x-forwarded-for': '127.0.0.9' };
  expect([
    await guess(proxied),
    await guess(direct, elsewhere),
    await guess(proxied, elsewhere),
  ]).toEqual([429, 429, 401]);
});

test('a server killed during a burst loses and doubles nothing', async () => {
  const installation = await install();
  const [doomed, survivor] = await Promise.all([installation.start(), installation.start()]);
  const gate = await busyGate(doomed, 300);
  await gate.burst(doomed, () => doomed.stop('SIGKILL'));
  expect(await gate.expectNoneLost(await installation.connect())).toBeLessThan(300);

  await gate.burst(survivor);
  await gate.expectWholeLedger(survivor);
});

test('SIGTERM finishes the punch in hand, then exits cleanly', async () => {
  const installation = await install();
  const server = await installation.start();
  const gate = await busyGate(server, 1);
  const database = await installation.connect();
  await database.query('begin; select from ledger_heads for update');
  const inHand = gate.send(server, gate.drafts[0]);
  await expect.poll(() => countBlockedBy(database)).toBeGreaterThan(0);

  const exitCode = server.stop('SIGTERM');
  await expect
    .poll(() =>
      fetch(`${server.origin}/api/health`).then(
        ({ ok }) => ok,
        () => false,
      ),
    )
    .toBe(false);
  await database.query('commit');
  await inHand;
  expect([gate.acknowledged.size, await exitCode]).toEqual([1, 0]);
});

test('unsafe settings stop the start, and each is named', async () => {
  const installation = await install();
  await expect(
    installation.start({
      APP_SECRET: 'changeme'.repeat(8),
      PUBLIC_URL: 'http://ponto.example.com',
    }),
  ).rejects.toThrow(/APP_SECRET: Too weak.*\nPUBLIC_URL: Must be https/);
});
