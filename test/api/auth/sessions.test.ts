import { ApiClient } from '@prumo/dev/server/api-client';
import { expect, onTestFinished, test, vi } from 'vitest';
import { companyDetails, foundCompany, PASSWORD } from '../../support/company';
import { tokenIn } from '../../support/inbox';
import { useServer } from '../../support/use-server';

const server = await useServer();
const { anonymous } = server;
const company = await foundCompany(server);

const CHROME =
  'Mozilla/5.0 (Windows NT 10.0; Win64; x64) AppleWebKit/537.36 (KHTML, like Gecko) Chrome/140.0.0.0 Safari/537.36';

async function signInOn(userAgent, email) {
  const credentials = { email, password: PASSWORD };
  const reply = await anonymous.send('POST', '/auth/login', credentials, {
    'user-agent': userAgent,
  });
  return new ApiClient(server.origin, reply.body);
}

const listOf = async (client) => (await client.get('/me/sessions')).items;
const statusesOf = (...clients) =>
  Promise.all(clients.map(async (client) => (await client.send('GET', '/me')).status));

test.each([
  ['Chrome · Windows', CHROME],
  ['Prumo · Android', 'okhttp/4.12.0'],
  ['Prumo · iOS', 'Prumo/1 CFNetwork/3826.500.111 Darwin/24.4.0'],
  [null, ''],
])('a device is labelled %s', async (device, userAgent) => {
  const [first] = await listOf(await signInOn(userAgent, company.adminEmail));
  expect(first).toMatchObject({ device, current: true });
});

test('a sign-in is listed once in all its companies, with its last refresh, until it lapses', async () => {
  const { adminEmail: email } = await foundCompany(server);
  const desktop = await signInOn(CHROME, email);
  server.setTime('2027-04-20 10:00');
  await desktop.post('/companies', companyDetails());
  server.setTime('2027-05-20 10:00');
  await desktop.renew();

  server.setTime('2027-06-10 10:00');
  const on = (date) => expect.stringContaining(date);
  expect(await listOf(await signInOn('okhttp/4.12.0', email))).toMatchObject([
    { current: true, signedInAt: on('2027-06-10') },
    { current: false, signedInAt: on('2027-04-05'), lastUsedAt: on('2027-05-20') },
  ]);
});

test('one sign-in can be ended in all its companies, and then all the others', async () => {
  const { admin, adminEmail: email } = await foundCompany(server);
  const desktop = await signInOn(CHROME, email);
  const branch = new ApiClient(server.origin, await desktop.post('/companies', companyDetails()));
  const phone = await signInOn('okhttp/4.12.0', email);
  const stranger = await signInOn(CHROME, company.adminEmail);

  await admin.request('DELETE', `/me/sessions/${(await listOf(desktop))[0].id}`);
  expect(await statusesOf(admin, desktop, branch, phone)).toEqual([200, 401, 401, 200]);
  expect(await desktop.renew()).toBe(false);
  await admin.post('/me/sessions/end-others');
  expect(await statusesOf(admin, phone, stranger)).toEqual([200, 401, 200]);
});

test('every way of signing in is logged with who, the route and the address, and no more', async () => {
  const log = vi.spyOn(server.context.log, 'info');
  onTestFinished(() => log.mockRestore());
  const password = PASSWORD;
  const own = await foundCompany(server);
  const { admin, adminEmail: email } = own;
  const { id: accountId } = await admin.get('/me');
  await own.addUser();
  const { id, cpf } = await own.addEmployee();
  const slip = await admin.post(`/employees/${id}/activation-code`);
  await anonymous.post('/auth/activate', { ...slip, cpf, password });
  const terminal = await own.addTerminal();
  await anonymous.send('POST', '/auth/login', { email, password: 'wrong' });
  await anonymous.post('/auth/login', { email, password });
  await anonymous.post('/auth/forgot-password', { email });
  const token = tokenIn((await server.mailTo(email))[0]);
  await anonymous.post('/auth/reset-password', { token, password });

  const line = (way, who = { accountId: expect.any(String) }) => [
    { ...who, route: `/api/auth/${way}`, address: '127.0.0.1' },
    'Signed in',
  ];
  expect(log.mock.calls.filter(([, message]) => message === 'Signed in')).toEqual([
    line('register', { accountId }),
    line('accept-invite'),
    line('activate'),
    line('terminal', { terminalId: terminal.id }),
    line('login', { accountId }),
    line('reset-password', { accountId }),
  ]);
});
