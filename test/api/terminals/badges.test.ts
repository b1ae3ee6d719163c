import { expect, test } from 'vitest';
import { foundCompany } from '../../support/company';
import { pagesOf } from '../../support/documents';
import { useServer } from '../../support/use-server';

const server = await useServer();

async function countPages({ admin }, selection) {
  const { bytes } = await admin.attempt('POST', '/badges', selection);
  return (await pagesOf(bytes)).length;
}

test('badges come ten to a page, for everyone, a team or chosen people, and never for a leaver', async () => {
  const company = await foundCompany(server);
  for (let count = 0; count < 10; count++) await company.addEmployee({ name: 'W'.repeat(150) });
  const eleventh = await company.addEmployee({ teamId: (await company.addTeam()).id });
  const onlyThem = { employeeIds: [eleventh.id, eleventh.id] };

  expect(await countPages(company, {})).toBe(2);
  expect(await countPages(company, { teamId: company.team.id })).toBe(1);
  expect(await countPages(company, onlyThem)).toBe(1);

  const leaving = { active: false, terminatedOn: '2027-04-01' };
  await company.admin.patch(`/employees/${eleventh.id}`, leaving);
  expect(await countPages(company, {})).toBe(1);
  await expect(company.admin.post('/badges', onlyThem)).rejects.toMatchObject({
    code: 'no_badges',
  });
});

test('more than a thousand badges are refused, with what to do instead', async () => {
  const company = await foundCompany(server);
  await server.sql(
    `with hired as (
       insert into employees (company_id, name, cpf, registration, role, hired_on, qr_token)
       select $1, 'Pessoa', n, n, 'employee', '2020-01-06', gen_random_uuid()
       from generate_series(1, 1001) n returning id)
     insert into assignments (employee_id, effective_from, effective_to, team_id)
     select id, '2000-01-01', '2099-01-01', $2 from hired`,
    [company.id, company.team.id],
  );
  const { body } = await company.admin.attempt('POST', '/badges', {});
  expect(body).toMatchObject({
    code: 'too_many_badges',
    message: expect.stringMatching(/by team/),
  });
});
