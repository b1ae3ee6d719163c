import { ApiClient } from '@prumo/dev/server/api-client';
import { expect, test } from 'vitest';
import { employeeDetails, freshEmail } from '../../support/company';
import { correction, foundTeam } from '../../support/requests';
import { useServer } from '../../support/use-server';

const server = await useServer();
const { company, admin, ana, ask, period } = await foundTeam(server);

const statusOf = async (client, ...call) => (await client.attempt(...call)).status;
const listed = async ({ id }) => (await admin.get('/api-keys')).items.find((key) => key.id === id);

test('a key is shown once, stored hashed, notes its use, and ends when revoked', async () => {
  const issued = await company.addKey('accountant');
  expect(await listed(issued)).toMatchObject({ lastUsedAt: null, ending: issued.key.slice(-4) });
  const stored = await server.sql('select to_jsonb(api_keys) as row from api_keys');
  expect(JSON.stringify([stored, await listed(issued)])).not.toContain(issued.key);

  expect(await statusOf(issued.client, 'GET', '/payroll/totals?month=2027-03')).toBe(200);
  expect(await statusOf(issued.client, 'POST', '/teams', { name: 'Forno' })).toBe(403);
  expect((await listed(issued)).lastUsedAt).not.toBeNull();

  await admin.request('DELETE', `/api-keys/${issued.id}`);
  expect(await statusOf(issued.client, 'GET', '/company')).toBe(401);

  // As restoring an older backup would.
  await server.runJobs();
  await server.sql('insert into api_keys select * from jsonb_populate_record(null::api_keys, $1)', [
    stored[0].row,
  ]);
  expect(await statusOf(issued.client, 'GET', '/company')).toBe(401);
});

test('an admin key reviews and closes under its own name, and the audit accepts it', async () => {
  const { client } = await company.addKey('admin', 'Sistema de RH');
  const request = await ask(correction('2027-03-31', '08:00 12:00 13:00 17:00'));
  await client.post(`/requests/${request.id}/review`, { decision: 'approved' });
  const closed = await client.post(`/periods/${(await period()).id}/close`, { acknowledged: true });

  expect(closed.closedByName).toBe('Sistema de RH');
  const { items } = await admin.get('/change-log?subject=request');
  expect(items[0]).toMatchObject({ action: 'approved', authorName: 'Sistema de RH' });
  expect(await admin.get('/reports/audit')).toMatchObject({ intact: true });
});

test('a key makes no key, account, admin or terminal credential', async () => {
  const { client } = await company.addKey('admin');
  const person = (details) =>
    employeeDetails({
      teamId: company.team.id,
      hiredOn: '2027-04-01',
      email: freshEmail(),
      ...details,
    });
  const hired = await client.post('/employees', person());
  expect(hired).toMatchObject({ signIn: 'none', invitedAt: null });
  const former = await company.addUser({ role: 'admin', hiredOn: '2027-04-01' });
  await client.patch(`/employees/${former.id}`, { active: false, terminatedOn: '2027-04-02' });

  for (const call of [
    ['PATCH', `/employees/${former.id}`, { active: true }],
    ['POST', '/api-keys', { name: 'Outra', role: 'admin' }],
    ['POST', '/admin-invites', person()],
    ['POST', `/employees/${hired.id}/invite`],
    ['POST', `/employees/${hired.id}/activation-code`],
    ['POST', '/employees', person({ role: 'admin' })],
    ['PATCH', `/employees/${ana.id}`, { role: 'admin' }],
    ['POST', '/terminals', { name: 'Portão' }],
    ['POST', '/auth/switch-company', { companyId: company.id }],
  ]) {
    expect(await statusOf(client, ...call), call[1]).toBe(403);
  }
});

test('a key cannot change its maker’s hours, and stops when they are no longer an admin', async () => {
  const maker = await company.addUser({ role: 'admin', hiredOn: '2027-04-01' });
  const issued = await maker.client.post('/api-keys', { name: 'Planilha', role: 'admin' });
  const client = new ApiClient(server.origin, { accessToken: issued.key });
  const credit = { origin: 'adjustment', minutes: 600, reason: 'Para mim' };
  await expect(client.post(`/employees/${maker.id}/bank`, credit)).rejects.toMatchObject({
    code: 'own_hours',
  });

  await admin.patch(`/employees/${maker.id}`, { role: 'employee' });
  expect(await statusOf(client, 'GET', '/company')).toBe(401);
  expect(await listed(issued)).toMatchObject({ suspended: true });
});
