import { randomUUID } from 'node:crypto';
import { createServer } from '@prumo/backend/server';
import { sweepKeyedCalls } from '@prumo/backend/services/repeats/keyed-calls';
import { runOnce } from '@prumo/backend/services/repeats/run-once';
import { ApiClient } from '@prumo/dev/server/api-client';
import { authenticatorCode } from '@prumo/dev/server/authenticator';
import { expect, onTestFinished, test, vi } from 'vitest';
import { companyDetails, foundCompany, freshEmail, PASSWORD, unique } from '../../support/company';
import { useServer } from '../../support/use-server';

const server = await useServer();
const company = await foundCompany(server);
const { admin } = company;
const { anonymous } = server;

/** One call, which can be sent any number of times under its key. */
function keyed(client, path, body, key = randomUUID()) {
  const send = () => client.attempt('POST', path, body, { 'idempotency-key': key });
  return Object.assign(send, { key });
}

const withdraw = ({ key }) => anonymous.post('/calls/withdraw', { key });
const codeOf = async (reply) => (await reply).body.code;
const newcomer = () => ({ name: 'Rui', email: freshEmail(), password: PASSWORD });
const profileBy = ({ body }) => new ApiClient(server.origin, body).send('GET', '/me');
const teamsNamed = (name) => server.sql('select from teams where name = $1', [name]);

test('a change sent three times at once, and again later, is made once and answered alike', async () => {
  const name = unique('Gate ');
  const create = keyed(admin, '/terminals', { name });
  const replies = [...(await Promise.all([create(), create(), create()])), await create()];
  expect(replies.map(({ status }) => status)).toEqual([201, 201, 201, 201]);
  expect(new Set(replies.map(({ bytes }) => String(bytes))).size).toBe(1);
  expect(await server.sql('select from terminals where name = $1', [name])).toHaveLength(1);
  await anonymous.post('/auth/terminal', { credential: replies[3].body.credential });
});

test('signing up, founding a company and accepting an invite give live tokens when sent again', async () => {
  const signUp = keyed(anonymous, '/auth/register', newcomer());
  const founder = new ApiClient(server.origin, (await signUp()).body);
  const found = keyed(founder, '/companies', companyDetails());
  const { email } = await company.addEmployee({ email: freshEmail() });
  const token = await server.lastTokenOf(email);
  const accept = keyed(anonymous, '/auth/accept-invite', { token, password: PASSWORD });
  const [founded] = await Promise.all([found(), accept()]);

  server.setTime('2027-04-05 12:00');
  expect((await profileBy(await signUp())).body).toMatchObject({ name: 'Rui' });
  expect((await profileBy(await found())).body.membership.companyId).toBe(founded.body.company.id);
  expect((await profileBy(await accept())).body.membership.companyId).toBe(company.id);
});

test('a repeat does not bring back a session that has ended', async () => {
  const signUp = keyed(anonymous, '/auth/register', newcomer());
  await anonymous.post('/auth/logout', (await signUp()).body);
  expect(await codeOf(signUp())).toBe('not_signed_in');
});

test('recovery codes come again, and no secret is stored in the clear', async () => {
  const { client } = await company.addUser();
  const start = keyed(client, '/me/second-factor', { password: PASSWORD });
  const { uri, key: seed } = (await start()).body;
  const code = authenticatorCode(uri, server.clock.now());
  const confirm = keyed(client, '/me/second-factor/confirm', { code });
  const { recoveryCodes } = (await confirm()).body;
  expect((await confirm()).body).toEqual({ recoveryCodes });

  const cells = (await server.sql('select * from keyed_calls')).flatMap(Object.values).map(String);
  const stored = cells.flatMap((cell) => [cell, Buffer.from(cell, 'base64')]).join();
  for (const secret of [PASSWORD, seed, start.key, confirm.key, ...recoveryCodes]) {
    expect(stored).not.toContain(secret);
  }
});

test('a call with no answer to give is repeated too', async () => {
  const { client } = await company.addUser();
  const body = { currentPassword: PASSWORD, newPassword: 'another long password' };
  const change = keyed(client, '/me/password', body);
  expect([(await change()).status, (await change()).status]).toEqual([204, 204]);
});

test('a key serves one caller and one input', async () => {
  const body = { name: unique('Team ') };
  const create = keyed(admin, '/teams', body);
  await create();
  const colleague = await company.addUser({ role: 'admin' });
  for (const other of [
    keyed(admin, '/teams', { name: 'Edited' }, create.key),
    keyed(admin, '/terminals', body, create.key),
    keyed(colleague.client, '/teams', body, create.key),
  ]) {
    expect(await codeOf(other())).toBe('key_reused');
  }
  expect(await codeOf(keyed(admin, '/teams', body, '1')())).toBe('malformed_request');
});

test('a refusal is not remembered', async () => {
  const taken = await company.addTeam();
  const create = keyed(admin, '/teams', { name: taken.name });
  expect(await codeOf(create())).toBe('name_taken');
  await admin.patch(`/teams/${taken.id}`, { name: unique('Team ') });
  expect((await create()).status).toBe(201);
});

test('a change that failed after its commit is not made again', async () => {
  const call = { key: randomUUID(), content: 'a team', longestMs: 60_000 };
  const work = vi.fn(() => company.addTeam().then(() => Promise.reject(new Error('Cut off'))));
  await expect(runOnce(server.context, call, work)).rejects.toThrow('Cut off');
  await expect(runOnce(server.context, call, work)).rejects.toThrow('outcome_unknown');
  await expect(withdraw(call)).rejects.toMatchObject({ code: 'outcome_unknown' });
  expect(work).toHaveBeenCalledOnce();
});

test('withdrawing tells whether a call took effect, and stops one that is still on its way', async () => {
  const name = unique('Team ');
  const late = keyed(admin, '/teams', { name });
  expect([await withdraw(late), await withdraw(late)]).toMatchObject([
    { tookEffect: false },
    { tookEffect: false },
  ]);
  expect(await codeOf(late())).toBe('key_reused');
  expect(await teamsNamed(name)).toEqual([]);

  const arrived = keyed(admin, '/teams', { name });
  const { body } = await arrived();
  expect(await withdraw(arrived)).toEqual({ tookEffect: true });
  expect((await arrived()).body).toEqual(body);
});

test('another process never makes a change whose first call has not answered', async () => {
  const { app } = await createServer(server.context.settings, server.context);
  onTestFinished(() => app.close());
  const elsewhere = new ApiClient(await app.listen({ host: '127.0.0.1', port: 0 }), admin.tokens);
  const name = unique('Team ');
  const first = keyed(admin, '/teams', { name });
  const repeat = keyed(elsewhere, '/teams', { name }, first.key);

  const [held] = await server.context.db.transaction(async (tx) => {
    await tx.execute('lock table teams');
    const sent = first();
    await expect.poll(server.countLockWaits).toBe(1);
    expect(await codeOf(repeat())).toBe('still_working');
    server.setTime('2027-04-05 10:02');
    expect(await codeOf(repeat())).toBe('outcome_unknown');
    return [sent];
  });
  const { body } = await held;
  expect((await repeat()).body).toEqual(body);
  expect(await teamsNamed(name)).toHaveLength(1);
});

test('keys are forgotten after a day, and a call without one stores nothing', async () => {
  await keyed(admin, '/teams', { name: unique('Team ') })();
  const sweepAt = async (time) => {
    server.setTime(time);
    await sweepKeyedCalls.run(server.context);
    await company.addTeam();
    return (await server.sql('select from keyed_calls')).length;
  };
  expect(await sweepAt('2027-04-06 09:00')).toBeGreaterThan(0);
  expect(await sweepAt('2027-04-06 11:00')).toBe(0);
});
