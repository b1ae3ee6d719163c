import { ApiClient } from '@prumo/dev/server/api-client';
import { expect, test } from 'vitest';
import { companyDetails, foundCompany, freshEmail, PASSWORD } from '../../support/company';
import { tokenIn } from '../../support/inbox';
import { useServer } from '../../support/use-server';

const server = await useServer();
const { anonymous } = server;

const logIn = (who, password = PASSWORD) =>
  anonymous.send('POST', '/auth/login', { ...who, password });
const statusOfMe = async (tokens) =>
  (await new ApiClient(server.origin, tokens).send('GET', '/me')).status;

/** Starts `action` while a change is written and not yet committed, and commits once it waits for that. */
async function during(statements, id, action) {
  const client = await server.context.db.$client.connect();
  try {
    await client.query('begin');
    for (const statement of statements) await client.query(statement, [id]);
    const outcome = action();
    await expect.poll(server.countLockWaits).toBeGreaterThan(0);
    await client.query('commit');
    return await outcome;
  } finally {
    client.release(true);
  }
}

test('signing out also ends the sessions of the other companies, but not another device’s', async () => {
  const { id, admin, adminEmail: email } = await foundCompany(server);
  const otherDevice = (await logIn({ email })).body;
  const branch = await admin.post('/companies', companyDetails());
  const back = await new ApiClient(server.origin, branch).post('/auth/switch-company', {
    companyId: id,
  });
  const statuses = () => Promise.all([admin.tokens, branch, back, otherDevice].map(statusOfMe));

  expect(await statuses()).toEqual([200, 200, 200, 200]);
  await anonymous.post('/auth/logout', back);
  expect(await statuses()).toEqual([401, 401, 401, 200]);
});

test.each([
  ['signing in', ({ adminEmail: email }) => logIn({ email })],
  [
    'switching company',
    ({ admin, id }) => admin.send('POST', '/auth/switch-company', { companyId: id }),
  ],
  ['founding a branch', ({ admin }) => admin.send('POST', '/companies', companyDetails())],
])('%s while the password is being replaced gives no session', async (_, attempt) => {
  const company = await foundCompany(server);
  const replacement = [
    `update accounts set password_hash = 'another' where id = $1`,
    'delete from sessions where account_id = $1',
  ];
  const { id } = await company.admin.get('/me');
  expect((await during(replacement, id, () => attempt(company))).status).toBe(401);
});

test('an invite mailed while its address is being changed goes only to the new address', async () => {
  const { id, email } = await (await foundCompany(server)).addEmployee({ email: freshEmail() });
  const edit = [
    `update employees set email = 'new-' || email where id = $1`,
    'delete from one_time_codes where subject_id = $1',
  ];
  await during(edit, id, server.runJobs);
  expect(await server.mailTo(email)).toEqual([]);
  expect(await server.mailTo(`new-${email}`)).toHaveLength(1);
});

test('many right sign-ins at once do not lock their account', async () => {
  const { adminEmail: email } = await foundCompany(server);
  const replies = await Promise.all(Array.from({ length: 25 }, () => logIn({ email })));
  expect(replies.filter(({ status }) => status !== 200)).toEqual([]);
});

test('guesses by CPF and by e-mail count against the same account', async () => {
  const company = await foundCompany(server);
  const { email, cpf } = await company.addUser();
  await Promise.all(Array.from({ length: 10 }, () => logIn({ email }, 'wrong')));
  expect((await logIn({ companyCode: company.code, cpf }, 'wrong')).status).toBe(429);
});

test('a very common password is refused wherever one is set, and uses up no link or code', async () => {
  const company = await foundCompany(server);
  const invited = await company.addEmployee({ email: freshEmail() });
  const { id, cpf } = await company.addEmployee();
  await anonymous.post('/auth/forgot-password', { email: company.adminEmail });
  const linkTo = async (email) => ({ token: tokenIn((await server.mailTo(email))[0]) });
  const ways = {
    '/auth/register': { name: 'Rui', email: freshEmail() },
    '/auth/accept-invite': await linkTo(invited.email),
    '/auth/activate': { cpf, ...(await company.admin.post(`/employees/${id}/activation-code`)) },
    '/auth/reset-password': await linkTo(company.adminEmail),
  };

  await expect(
    company.admin.post('/me/password', { currentPassword: PASSWORD, newPassword: '12345678' }),
  ).rejects.toHaveProperty('fields.newPassword');
  for (const [path, body] of Object.entries(ways)) {
    const choose = (password) => anonymous.post(path, { ...body, password });
    await expect(choose('12345678'), path).rejects.toMatchObject({ code: 'common_password' });
    await expect(choose(PASSWORD), path).resolves.toHaveProperty('accessToken');
  }
});

test('the owner is told of a changed password', async () => {
  const { admin, adminEmail } = await foundCompany(server);
  await admin.post('/me/password', {
    currentPassword: PASSWORD,
    newPassword: 'another long password',
  });
  expect(await server.mailTo(adminEmail)).toMatchObject([{ subject: 'Your password was changed' }]);
});
