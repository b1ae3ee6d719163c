import { describe, expect, test } from 'vitest';
import { companyDetails, employeeDetails, foundCompany } from '../../support/company';
import { useServer } from '../../support/use-server';

const server = await useServer();

describe('a company', () => {
  test('takes a CNPJ with letters, masked and in lower case, once', async () => {
    const company = await foundCompany(server, { cnpj: '12.abc.345/01de-35' });
    expect(company.cnpj).toBe('12ABC34501DE35');
    await expect(foundCompany(server, { cnpj: '12ABC34501DE35' })).rejects.toMatchObject({
      status: 409,
      code: 'cnpj_taken',
    });
  });

  test('names each bad field in the caller’s language', async () => {
    const { admin } = await foundCompany(server);
    const body = companyDetails({
      cnpj: '11222333000180',
      adminCpf: '111.111.111-11',
      name: ' ',
      address: 'a\0b',
    });
    const reply = await admin.send('POST', '/companies', body, { 'accept-language': 'pt-BR' });
    expect(reply.body.fields).toEqual({
      cnpj: 'CNPJ inválido. Confira os 14 caracteres.',
      adminCpf: 'CPF inválido. Confira os 11 dígitos.',
      name: 'Preencha este campo.',
      address: 'O texto tem caracteres que não podem ser salvos.',
    });
  });
});

describe('employees', () => {
  test('are listed by name in pages, and found without accents', async () => {
    const company = await foundCompany(server);
    for (const name of ['Zélia', 'João', 'Álvaro', 'bruno', '100% Silva'])
      await company.addEmployee({ name });
    const list = (query) => company.admin.get(`/employees?${query}`);
    const first = await list('limit=3');
    const second = await list(`limit=3&cursor=${first.nextCursor}`);
    expect([...first.items, ...second.items].map(({ name }) => name)).toEqual([
      '100% Silva',
      'Álvaro',
      'bruno',
      'João',
      'Zélia',
    ]);
    expect(second.nextCursor).toBeNull();
    expect((await list('search=JOAO')).items).toMatchObject([{ name: 'João' }]);
    expect((await list('search=%25')).items).toHaveLength(1);
  });

  test.each([
    ['cpf', '529.982.247-25', '52998224725'],
    ['registration', '0042', '0042'],
    ['email', 'ana@example.com', 'ANA@example.com'],
    ['pis', '120.34567.89-9', '12034567899'],
    ['nfcTagId', '04:a2:1b', '04A21B'],
  ])('a repeated %s is refused at its field', async (field, first, again) => {
    const company = await foundCompany(server);
    await company.addEmployee({ [field]: first });
    await expect(company.addEmployee({ [field]: again })).rejects.toMatchObject({
      status: 409,
      fields: { [field]: expect.any(String) },
    });
  });

  test('never show a PIN or its hash', async () => {
    const employee = await (await foundCompany(server)).addEmployee({ pin: '0042' });
    expect(Object.keys(employee).filter((key) => /pin/i.test(key))).toEqual(['hasPin']);
  });

  test('cannot be put in another company’s team', async () => {
    const [ours, theirs] = [await foundCompany(server), await foundCompany(server)];
    await expect(
      ours.admin.post('/employees', employeeDetails({ teamId: theirs.team.id })),
    ).rejects.toMatchObject({ status: 403 });
  });

  test('a manager loses sight of someone on the day that they move', async () => {
    const company = await foundCompany(server);
    const [manager, { id }] = [await company.addManager(), await company.addEmployee()];
    const move = { teamId: (await company.addTeam()).id, effectiveFrom: '2027-04-07' };
    expect(await company.admin.patch(`/employees/${id}`, move)).toMatchObject({
      teamId: company.team.id,
      nextMoveOn: '2027-04-07',
    });
    expect((await manager.client.get(`/employees/${id}`)).id).toBe(id);
    server.setTime('2027-04-07 00:01');
    await expect(manager.client.get(`/employees/${id}`)).rejects.toMatchObject({ status: 403 });
  });

  test('a change of role and a deactivation hold from the next call', async () => {
    const company = await foundCompany(server);
    const { id, client } = await company.addManager();
    const change = (body) => company.admin.patch(`/employees/${id}`, body);
    await change({ role: 'employee' });
    expect((await client.send('GET', '/employees')).status).toBe(403);
    await expect(change({ active: false })).rejects.toHaveProperty('fields.terminatedOn');
    await change({ active: false, terminatedOn: '2027-04-04' });
    expect((await client.send('GET', `/employees/${id}`)).status).toBe(401);
    expect(await change({ active: true })).toMatchObject({ active: true, terminatedOn: null });
    expect((await client.get(`/employees/${id}`)).id).toBe(id);
  });

  test('someone serving notice keeps access through the last day', async () => {
    const company = await foundCompany(server);
    const { id, client } = await company.addUser();
    await company.admin.patch(`/employees/${id}`, { active: false, terminatedOn: '2027-04-09' });
    server.setTime('2027-04-09 23:55');
    expect((await client.get(`/employees/${id}`)).id).toBe(id);
    server.setTime('2027-04-10 00:01');
    expect((await client.send('GET', `/employees/${id}`)).status).toBe(401);
  });

  test('the last admin can be neither demoted nor deactivated', async () => {
    const company = await foundCompany(server);
    const { id, client } = await company.addUser({ email: company.adminEmail, role: 'admin' });
    for (const change of [{ role: 'manager' }, { active: false, terminatedOn: '2027-05-01' }]) {
      await expect(client.patch(`/employees/${id}`, change)).rejects.toMatchObject({
        code: 'last_admin',
      });
    }
  });
});

test('a team or position that people still use cannot be deactivated', async () => {
  const company = await foundCompany(server);
  const position = await company.admin.post('/positions', { title: 'Padeiro' });
  const { id } = await company.addEmployee({ positionId: position.id });
  const deactivate = (path) =>
    company.admin.patch(path, { active: false, terminatedOn: '2027-04-01' });
  await expect(deactivate(`/teams/${company.team.id}`)).rejects.toMatchObject({
    code: 'team_in_use',
  });
  await expect(deactivate(`/positions/${position.id}`)).rejects.toMatchObject({
    code: 'position_in_use',
  });

  await deactivate(`/employees/${id}`);
  expect(await deactivate(`/teams/${company.team.id}`)).toMatchObject({ active: false });
  await expect(company.addEmployee()).rejects.toMatchObject({ code: 'inactive_choice' });
});
