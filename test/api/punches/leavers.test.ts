import { randomUUID } from 'node:crypto';
import { formWith } from '@prumo/dev/server/api-client';
import { drawPortrait } from '@prumo/dev/server/sample/portraits';
import { expect, test } from 'vitest';
import { foundCompany, PASSWORD, phonePunch } from '../../support/company';
import { saoPaulo } from '../../support/server';
import { useServer } from '../../support/use-server';

const server = await useServer();
const company = await foundCompany(server);
const shift = await company.addShift();
const ENDED = { status: 401, code: 'employment_ended' };

async function leavingToday() {
  const ana = await company.addUser({ shiftId: shift.id });
  await company.admin.patch(`/employees/${ana.id}`, { active: false, terminatedOn: '2027-04-05' });
  return {
    ...ana,
    signIn: (name = { email: ana.email }) =>
      server.anonymous.post('/auth/login', { ...name, password: PASSWORD }),
    punchAt(time) {
      server.setTime(time);
      return ana.client.post('/punches', phonePunch(server));
    },
  };
}

test('a leaver’s phone delivers the punch and photo of their last day, and nothing else', async () => {
  const { id, client, punchAt } = await leavingToday();
  server.setTime('2027-04-05 17:00');
  const last = phonePunch(server, { photoFileId: randomUUID() });
  const upload = async (fileId) =>
    client.post(`/files?id=${fileId}`, formWith(await drawPortrait(1)));

  await expect(punchAt('2027-04-06 09:00')).rejects.toMatchObject({ code: 'after_last_day' });
  expect(await client.post('/punches', last)).toMatchObject({ at: last.at, counted: true });
  await upload(last.photoFileId);
  expect((await company.admin.get(`/punches/${last.id}`)).photoUrl).not.toBeNull();

  await expect(upload(randomUUID())).rejects.toMatchObject({ status: 403 });
  for (const path of ['/me', `/employees/${id}`, `/punches/${last.id}`]) {
    await expect(client.get(path), path).rejects.toMatchObject(ENDED);
  }
  await expect(client.post('/companies')).rejects.toMatchObject(ENDED);

  server.setTime('2027-05-20 09:00');
  expect(await client.renew()).toBe(true);
  server.setTime('2027-06-05 09:00');
  expect(await client.renew()).toBe(false);
});

test('a leaver signs in until their last day ends, and is then told why not', async () => {
  const { signIn, cpf } = await leavingToday();
  const names = [undefined, { companyCode: company.code, cpf }];
  server.setTime('2027-04-05 23:58');
  for (const name of names) expect(await signIn(name)).toHaveProperty('accessToken');
  server.setTime('2027-04-06 00:01');
  for (const name of names) await expect(signIn(name)).rejects.toMatchObject(ENDED);
});

test('a last day that is changed to a night lasts until the morning, on phone and terminal', async () => {
  const { id, client, punchAt, signIn } = await leavingToday();
  const terminal = (await company.addTerminal()).client;
  const peopleVersion = async () => (await terminal.get('/terminal/people-version')).version;
  const before = await peopleVersion();
  await company.admin.request('PUT', `/employees/${id}/plans/2027-04-05`, {
    times: { start: '22:00', end: '06:00' },
    reason: 'Covers the night',
  });

  expect(await peopleVersion()).not.toBe(before);
  expect((await terminal.get('/terminal/roster')).items).toContainEqual(
    expect.objectContaining({ id, endsAt: saoPaulo('2027-04-06 10:00') }),
  );
  await punchAt('2027-04-05 22:00');
  server.setTime('2027-04-06 05:00');
  expect(await signIn()).toHaveProperty('accessToken');
  await punchAt('2027-04-06 06:00');
  const { days } = await client.get(`/employees/${id}/mirror?month=2027-04`);
  expect(days.find(({ date }) => date === '2027-04-05').punches).toHaveLength(2);

  await expect(punchAt('2027-04-06 10:00')).rejects.toMatchObject({ code: 'after_last_day' });
  await expect(client.get('/me')).rejects.toMatchObject(ENDED);
});

test('a leaver who is still at work at midnight stays an employee, and punches out', async () => {
  const { client, punchAt } = await leavingToday();
  await punchAt('2027-04-05 13:00');
  server.setTime('2027-04-06 01:00');
  expect(await client.get('/me')).toHaveProperty('membership.role', 'employee');
  expect(await punchAt('2027-04-06 01:10')).toMatchObject({ counted: true });
});
