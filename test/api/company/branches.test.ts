import { generateCpf } from '@brazilian-utils/brazilian-utils/generate-cpf';
import { ApiClient } from '@prumo/dev/server/api-client';
import { describe, expect, test } from 'vitest';
import {
  companyDetails,
  foundCompany,
  freshEmail,
  PASSWORD,
  SITE,
  STANDARD_SHIFT,
} from '../../support/company';
import { tokenIn } from '../../support/inbox';
import { useServer } from '../../support/use-server';

const server = await useServer();

const openBranch = async (client, copyFrom) =>
  new ApiClient(server.origin, await client.post('/companies', companyDetails({ copyFrom })));

describe('a branch', () => {
  test('copies shifts without their site, positions and parameters, and no people', async () => {
    const company = await foundCompany(server);
    await company.addShift({
      ...STANDARD_SHIFT,
      name: 'Loja',
      siteLat: SITE.lat,
      siteLng: SITE.lng,
    });
    await company.admin.post('/positions', { title: 'Padeiro' });
    await company.admin.patch('/parameters', { toleranceMin: 3, closingDay: 20 });
    const ana = await company.addEmployee();

    const branch = await openBranch(company.admin, { companyId: company.id });
    expect((await branch.get('/shifts')).items).toMatchObject([
      { name: 'Loja', start: '08:00', siteLat: null },
    ]);
    expect((await branch.get('/positions')).items).toMatchObject([{ title: 'Padeiro' }]);
    expect(await branch.get('/parameters')).toMatchObject({ toleranceMin: 3, closingDay: 20 });
    expect((await branch.get('/employees')).items).toEqual([]);
    await expect(branch.get(`/employees/${ana.id}`)).rejects.toMatchObject({ status: 403 });

    const bare = await openBranch(company.admin, {
      companyId: company.id,
      shifts: false,
      parameters: false,
    });
    expect((await bare.get('/shifts')).items).toEqual([]);
    expect(await bare.get('/parameters')).toMatchObject({ toleranceMin: 5 });
  });

  test('copies nothing from a company that the caller does not administer', async () => {
    const company = await foundCompany(server);
    for (const client of [(await company.addManager()).client, (await foundCompany(server)).admin])
      await expect(openBranch(client, { companyId: company.id })).rejects.toMatchObject({
        status: 403,
      });
  });
});

describe('an admin who is not an employee', () => {
  async function invite({ admin }) {
    const email = freshEmail();
    const { id } = await admin.post('/admin-invites', {
      name: 'Otávio',
      email,
      cpf: generateCpf(),
    });
    const token = tokenIn((await server.mailTo(email))[0]);
    const accept = async () =>
      new ApiClient(
        server.origin,
        await server.anonymous.post('/auth/accept-invite', { token, password: PASSWORD }),
      );
    return { id, accept };
  }

  test('joins by e-mail, and is out on the call after being removed', async () => {
    const company = await foundCompany(server);
    const accountant = await (await invite(company)).accept();
    expect((await accountant.get('/employees')).items).toEqual([]);
    const [helena, otavio] = (await company.admin.get('/admins')).items;
    expect(otavio).toMatchObject({ status: 'active', employeeId: null, isSelf: false });

    await company.admin.request('DELETE', `/admins/${otavio.id}`);
    await expect(accountant.get('/employees')).rejects.toMatchObject({ status: 401 });
    await expect(company.admin.request('DELETE', `/admins/${helena.id}`)).rejects.toMatchObject({
      code: 'last_admin',
    });
  });

  test('cannot use an invite that was withdrawn', async () => {
    const company = await foundCompany(server);
    const { id, accept } = await invite(company);
    await company.admin.request('DELETE', `/admin-invites/${id}`);
    await expect(accept()).rejects.toMatchObject({ code: 'invalid_code' });
  });

  test('and the founder cannot remove each other at once', async () => {
    const company = await foundCompany(server);
    const accountant = await (await invite(company)).accept();
    const [helena, otavio] = (await company.admin.get('/admins')).items;
    const replies = await Promise.all([
      company.admin.send('DELETE', `/admins/${otavio.id}`),
      accountant.send('DELETE', `/admins/${helena.id}`),
    ]);
    expect(replies.filter(({ status }) => status === 204)).toHaveLength(1);
  });
});
