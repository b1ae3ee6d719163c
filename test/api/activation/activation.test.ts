import { expect, test } from 'vitest';
import { foundCompany, freshEmail, PASSWORD, phonePunch } from '../../support/company';
import { ApiClient } from '@prumo/dev/server/api-client';
import { useServer } from '../../support/use-server';

const server = await useServer();
const company = await foundCompany(server);

const codeFor = async ({ id }) =>
  (await company.admin.post(`/employees/${id}/activation-code`)).code;

const activate = async ({ cpf }, code, password = PASSWORD) =>
  new ApiClient(
    server.origin,
    await server.anonymous.post('/auth/activate', {
      companyCode: company.code,
      cpf,
      code,
      password,
    }),
  );

const signIn = ({ cpf }, password) =>
  server.anonymous.send('POST', '/auth/login', { companyCode: company.code, cpf, password });

const MISMATCH = { code: 'invalid_activation' };

test('a code works once, however it is typed, and then CPF and password sign in', async () => {
  const joao = await company.addEmployee();
  const code = await codeFor(joao);
  expect(await company.admin.get(`/employees/${joao.id}`)).toMatchObject({ signIn: 'code_issued' });

  const client = await activate(joao, code.toLowerCase().replace('-', ' '));
  expect((await client.get('/me')).membership).toMatchObject({
    employeeId: joao.id,
    role: 'employee',
  });
  await expect(activate(joao, code)).rejects.toMatchObject(MISMATCH);
  expect((await signIn(joao, PASSWORD)).status).toBe(200);
});

test('a code fails for a colleague, once replaced, and after two weeks', async () => {
  const [joao, maria] = [await company.addEmployee(), await company.addEmployee()];
  const [replaced, code] = [await codeFor(joao), await codeFor(joao)];
  await expect(activate(maria, code)).rejects.toMatchObject(MISMATCH);
  await expect(activate(joao, replaced)).rejects.toMatchObject(MISMATCH);
  server.setTime('2027-04-19 10:01');
  await expect(activate(joao, code)).rejects.toMatchObject(MISMATCH);
});

test('a new code resets the password, ends the old sessions and is logged', async () => {
  const joao = await company.addEmployee();
  const oldPhone = await activate(joao, await codeFor(joao));
  await activate(joao, await codeFor(joao), 'another password');

  expect((await signIn(joao, PASSWORD)).status).toBe(401);
  expect((await signIn(joao, 'another password')).status).toBe(200);
  await expect(oldPhone.get('/me')).rejects.toMatchObject({ status: 401 });
  expect(
    await server.sql(
      `select from change_log where subject = 'activation_code' and employee_id = $1`,
      [joao.id],
    ),
  ).toHaveLength(2);
});

test('no code opens an employment that an e-mail guards', async () => {
  const linked = await company.addUser();
  await company.admin.patch(`/employees/${linked.id}`, { email: null });
  await expect(codeFor(linked)).rejects.toMatchObject({ code: 'nobody_to_activate' });

  const joao = await company.addEmployee();
  const code = await codeFor(joao);
  await company.admin.patch(`/employees/${joao.id}`, { email: freshEmail() });
  await expect(activate(joao, code)).rejects.toMatchObject(MISMATCH);
  await expect(codeFor(joao)).rejects.toMatchObject({ code: 'nobody_to_activate' });
});

test('an e-mail given later gets the receipts, and no invite', async () => {
  const joao = await company.addEmployee();
  const client = await activate(joao, await codeFor(joao));
  const email = freshEmail();
  expect(await company.admin.patch(`/employees/${joao.id}`, { email })).toMatchObject({
    signIn: 'cpf',
  });
  const { fiscalHash } = await client.post('/punches', phonePunch(server));
  expect(await server.mailTo(email)).toMatchObject([{ text: expect.stringContaining(fiscalHash) }]);
});

test('someone without an e-mail signs their month like anyone else', async () => {
  const team = await company.addTeam();
  const joao = await company.addEmployee({ teamId: team.id, trackedFrom: '2027-03-01' });
  const client = await activate(joao, await codeFor(joao));
  const [period] = (await company.admin.get(`/periods?month=2027-03&teamId=${team.id}`)).items;
  await company.admin.post(`/periods/${period.id}/close`, { acknowledged: true });
  expect(await client.post(`/periods/${period.id}/sign`, {})).toMatchObject({
    employeeId: joao.id,
  });
});

test('slips are printed only for those with neither an e-mail nor a password', async () => {
  const people = [
    await company.addEmployee(),
    await company.addEmployee(),
    await company.addUser(),
  ];
  await activate(people[1], await codeFor(people[1]));
  const employeeIds = people.map(({ id }) => id);
  const { bytes } = await company.admin.attempt('POST', '/employees/activation-codes', {
    employeeIds,
  });

  expect(bytes.toString('latin1', 0, 5)).toBe('%PDF-');
  expect(
    await server.sql(
      `select subject_id from one_time_codes where kind = 'activation' and subject_id = any($1)`,
      [employeeIds],
    ),
  ).toEqual([{ subject_id: people[0].id }]);
});
