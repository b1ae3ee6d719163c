import { formWith } from '@prumo/dev/server/api-client';
import { authenticatorCode } from '@prumo/dev/server/authenticator';
import { expect, test } from 'vitest';
import { PASSWORD, phonePunch } from '../../support/company';
import { absence, foundTeam, SMALL_PDF } from '../../support/requests';
import { useServer } from '../../support/use-server';

const server = await useServer();
const { company, admin, ana, marcos, ask, shift } = await foundTeam(server);

const outcomeOf = (call) =>
  call.then(
    () => 'ok',
    ({ code }) => code,
  );

test('medical documents can be kept to admins, and every opening is logged', async () => {
  async function askWithDocument(date, reasonCode) {
    const { id } = await ana.client.post('/files?purpose=document', formWith(SMALL_PDF));
    return ask(absence(date, '', { reasonCode, docFileId: id }));
  }
  const open = (client, { id }) => outcomeOf(client.get(`/requests/${id}/document`));
  const medical = await askWithDocument('2027-03-01', 'medical');
  const wedding = await askWithDocument('2027-03-02', 'marriage');
  expect(await open(marcos.client, medical)).toBe('ok');

  await admin.patch('/company/access-policy', { medicalDocumentsForAdmins: true });
  expect(await open(marcos.client, medical)).toBe('document_for_admins');
  expect(await open(marcos.client, wedding)).toBe('ok');
  expect([await open(admin, medical), await open(ana.client, medical)]).toEqual(['ok', 'ok']);

  const { items } = await admin.get(`/change-log?subject=document&employeeId=${ana.id}`);
  expect(items.map(({ authorName, from }) => `${authorName} ${from}`)).toEqual([
    'Ana Lima 2027-03-01',
    'Helena Prado 2027-03-01',
    'Marcos Tavares 2027-03-02',
    'Marcos Tavares 2027-03-01',
  ]);
});

test('an accountant is listed beside the admins, and loses access when removed', async () => {
  const accountant = await company.addOutsider('accountant');
  const { id } = (await admin.get('/admins')).items.find(({ role }) => role === 'accountant');
  const invite = { ...ana, client: undefined, role: 'accountant' };
  expect(await outcomeOf(admin.post('/admin-invites', invite))).toBe('already_member');

  await admin.request('DELETE', `/admins/${id}`);
  expect((await accountant.send('GET', '/company')).status).toBe(401);
});

test('a deputy leads the teams on those dates only, and never reviews their own hours', async () => {
  const bia = await company.addUser({ name: 'Bia Reis', shiftId: shift.id });
  const turn = { deputyId: bia.id, from: '2027-04-12', to: '2027-04-13' };
  await marcos.client.post('/deputies', turn);
  const own = await bia.client.post('/requests', absence('2027-03-03'));
  const [first, second] = [await ask(absence('2027-03-03')), await ask(absence('2027-03-04'))];
  const approve = ({ id }) =>
    outcomeOf(bia.client.post(`/requests/${id}/review`, { decision: 'approved' }));

  server.setTime('2027-04-11 23:50');
  expect(await approve(first)).toBe('access_denied');

  server.setTime('2027-04-13 23:50');
  expect((await bia.client.get('/me')).membership.role).toBe('manager');
  expect([await approve(first), await approve(own)]).toEqual(['ok', 'own_hours']);
  const passOn = bia.client.post('/deputies', { ...turn, deputyId: ana.id });
  expect(await outcomeOf(passOn)).toBe('leads_no_team');
  const stranger = await company.addEmployee({ teamId: (await company.addTeam()).id });
  expect(await outcomeOf(bia.client.get(`/employees/${stranger.id}`))).toBe('access_denied');

  server.setTime('2027-04-14 00:00');
  expect(await approve(second)).toBe('access_denied');
});

test('requiring two-step verification leaves an admin without it able to punch and to turn it on', async () => {
  async function turnOn({ client }) {
    const { uri } = await client.post('/me/second-factor', { password: PASSWORD });
    await client.post('/me/second-factor/confirm', {
      code: authenticatorCode(uri, server.clock.now()),
    });
  }
  const [rui, eva] = [
    await company.addUser({ role: 'admin' }),
    await company.addUser({ role: 'admin' }),
  ];
  const demand = () =>
    outcomeOf(rui.client.patch('/company/access-policy', { adminsNeedSecondFactor: true }));
  expect(await demand()).toBe('own_second_factor_first');
  await turnOn(rui);
  expect(await demand()).toBe('ok');

  expect(await outcomeOf(eva.client.get('/employees'))).toBe('admin_needs_second_factor');
  expect(await outcomeOf(eva.client.get(`/employees/${ana.id}/mirror`))).toBe('access_denied');
  expect(await outcomeOf(eva.client.post('/punches', phonePunch(server)))).toBe('ok');
  await turnOn(eva);
  expect(await outcomeOf(eva.client.get('/employees'))).toBe('ok');
});
