import { expect, test } from 'vitest';
import { foundCompany } from '../support/company';
import { csvOf, importInto, staffRows } from '../support/staff-sheets';
import { install } from './installation';

test('the release’s second thread takes uploads, and gives answers, files, refusals and failures', async () => {
  const installation = await install();
  const server = await installation.start();
  const company = await foundCompany(server);
  const get = (path) => company.admin.send('GET', path);
  const thisYear = new Date().getFullYear();
  const afdPath = `/exports/afd?from=${thisYear - 1}-01-01&to=${thisYear + 1}-01-01`;

  await importInto(company, csvOf(staffRows(600)));
  expect((await get('/dashboard')).body).toMatchObject({ headcount: 600 });

  const afd = await get(afdPath);
  expect(afd.headers.get('content-disposition')).toContain('AFD');
  expect(afd.bytes.toString('latin1').match(/^\d{9}5/gm)).toHaveLength(600);
  const workbook = await get('/employees/import/template?format=xlsx');
  expect(workbook.bytes.toString('latin1', 0, 2)).toBe('PK');

  expect(await get(`/dashboard?teamId=${company.id}`)).toMatchObject({
    status: 403,
    body: { code: 'access_denied' },
  });

  const database = await installation.connect();
  await database.query('alter table ledger_records rename author_cpf to gone');
  await expect(get(afdPath), 'a file that fails midway is cut off').rejects.toThrow();
  await expect.poll(server.output).toContain('SQLSTATE 42703');
  expect((await get('/dashboard')).status).toBe(200);
  expect(await server.stop()).toBe(0);
});
