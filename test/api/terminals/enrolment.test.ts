import { DAY_MS } from '@prumo/core/time/units';
import { ApiClient } from '@prumo/dev/server/api-client';
import { expect, test } from 'vitest';
import { foundCompany } from '../../support/company';
import { useServer } from '../../support/use-server';

const server = await useServer();
const company = await foundCompany(server);
const { admin } = company;

const create = (details = {}) => admin.post('/terminals', { name: 'Portaria', ...details });
const present = (credential) => server.anonymous.send('POST', '/auth/terminal', { credential });
const enrol = async (credential) => new ApiClient(server.origin, (await present(credential)).body);
const beat = (client, report = { queueLength: 0, nsrCounter: 0 }) =>
  client.attempt('POST', '/terminal/heartbeat', report);

test('a credential is answered once, and gives a token with the role "terminal"', async () => {
  const { id, credential } = await create();
  expect(await admin.get(`/terminals/${id}`)).toEqual({
    id,
    companyId: company.id,
    name: 'Portaria',
    active: true,
    state: 'waiting',
    lastSeenAt: null,
    queueLength: 0,
    nsrCounter: 0,
    stranded: null,
  });

  const { body } = await present(` ${credential.toLowerCase().replaceAll('-', ' ')} `);
  const claims = JSON.parse(Buffer.from(body.accessToken.split('.')[1], 'base64url').toString());
  expect(claims).toMatchObject({ sub: id, role: 'terminal', companyId: company.id });
  expect(await admin.get(`/terminals/${id}`)).toMatchObject({ state: 'online' });
  server.setTime('2027-04-05 10:06');
  expect(await admin.get(`/terminals/${id}`)).toMatchObject({ state: 'silent' });
});

test('of several devices that present one credential together, one is enrolled', async () => {
  const { credential } = await create();
  const replies = await Promise.all([1, 2, 3, 4].map(() => present(credential)));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 401, 401, 401]);
});

test('a terminal always has an admin PIN: a random one is shown once, and none can be cleared', async () => {
  expect(await create({ adminPin: '0042' })).not.toHaveProperty('adminPin');
  const { id, credential, adminPin } = await create({ adminPin: '' });
  expect(adminPin).toMatch(/^\d{6}$/);

  const device = await enrol(credential);
  const { adminPinHash } = (await beat(device)).body;
  await admin.patch(`/terminals/${id}`, { adminPin: null });
  expect((await beat(device)).body.adminPinHash).toBe(adminPinHash);
  await admin.patch(`/terminals/${id}`, { adminPin: '9876' });
  expect((await beat(device)).body.adminPinHash).not.toBe(adminPinHash);
});

test('revoking holds from the next call, and reactivating does not let the old device back in', async () => {
  const { id, client } = await company.addTerminal();
  await admin.patch(`/terminals/${id}`, { active: false });
  expect((await beat(client)).status).toBe(401);
  await expect(admin.post(`/terminals/${id}/credential`)).rejects.toMatchObject({
    code: 'terminal_revoked',
  });

  await admin.patch(`/terminals/${id}`, { active: true });
  expect((await beat(client)).status).toBe(401);
  const { credential } = await admin.post(`/terminals/${id}/credential`);
  expect((await beat(await enrol(credential))).status).toBe(200);
});

test('an unused credential dies when it is replaced, or its terminal is revoked', async () => {
  const first = await create();
  const second = await admin.post(`/terminals/${first.id}/credential`);
  expect((await present(first.credential)).status).toBe(401);
  await admin.patch(`/terminals/${first.id}`, { active: false });
  expect((await present(second.credential)).status).toBe(401);
});

test('a new credential signs the old device out, and the next carries on its numbering', async () => {
  const { id, client } = await company.addTerminal();
  await beat(client, { queueLength: 12, nsrCounter: 340 });
  expect(await admin.get(`/terminals/${id}`)).toMatchObject({ queueLength: 12, nsrCounter: 340 });

  const { credential } = await admin.post(`/terminals/${id}/credential`);
  expect((await beat(client)).status).toBe(401);
  expect((await beat(await enrol(credential))).body.nsrCounter).toBe(340);
});

test('a terminal learns its company’s details and offset', async () => {
  const manaus = await foundCompany(server, { timezone: 'America/Manaus' });
  const { body } = await beat((await manaus.addTerminal('Doca')).client);
  expect(body).toMatchObject({ terminalName: 'Doca', utcOffset: '-04:00' });
  expect(body.company).toEqual({
    name: manaus.name,
    cnpj: manaus.cnpj,
    cpf: null,
    caepf: null,
    cno: null,
    address: manaus.address,
  });
});

test('a credential expires after seven days', async () => {
  const { credential } = await create();
  server.clock.moveTo(server.clock.now() + 7 * DAY_MS + 1000);
  expect((await present(credential)).body.code).toBe('invalid_terminal_credential');
});
