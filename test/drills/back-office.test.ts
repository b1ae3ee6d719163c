import { randomUUID } from 'node:crypto';
import { formWith } from '@prumo/dev/server/api-client';
import { punchLine } from '@prumo/dev/server/clock-files';
import { expect, test } from 'vitest';
import { foundCompany } from '../support/company';
import { csvOf, importInto, staffRows } from '../support/staff-sheets';
import { busyGate, countBlockedBy, install, openAs } from './installation';

test('the release’s second thread takes uploads, and gives answers, files, refusals and failures', async () => {
  const installation = await install();
  const server = await installation.start();
  const company = await foundCompany(server);
  const get = (path) => company.admin.send('GET', path);
  const thisYear = new Date().getFullYear();
  const afdPath = `/exports/afd?from=${thisYear - 1}-01-01&to=${thisYear + 1}-01-01`;

  await importInto(company, csvOf(staffRows(600)));
  expect((await get('/dashboard')).body).toMatchObject({ headcount: 600 });
  const clock = await company.admin.post('/clocks', { name: 'Portaria', serial: '1' });
  const line = punchLine('671', { nsr: 1, time: `${thisYear - 1}-06-01 08:00`, worker: '42' });
  const streamed = await company.admin.post(`/clocks/${clock.id}/import`, formWith(line));
  expect(streamed).toMatchObject({ unmatched: 1 });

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

test('an audit that its admin has left goes no further', async () => {
  const installation = await install();
  const server = await installation.start();
  const gate = await busyGate(server, 10);
  await gate.burst(server);
  const { admin } = gate.company;
  const [firstStep, laterSteps] = [await installation.connect(), await installation.connect()];
  await firstStep.query('begin; lock table export_progress');
  await laterSteps.query('begin; lock table ledger_records');

  const leaving = new AbortController();
  const open = () => openAs(admin, `/reports/audit?progressId=${randomUUID()}`, leaving.signal);
  const audits = Promise.allSettled([open(), open()]);
  await expect.poll(() => countBlockedBy(firstStep)).toBe(2);
  leaving.abort();
  await audits;
  // By its answer, the back office has heard that they left.
  await admin.get('/dashboard');
  await firstStep.query('commit');

  expect(await admin.get('/reports/attendance?month=2026-01')).toHaveProperty('rows');
  expect(await countBlockedBy(laterSteps)).toBe(0);
  expect(server.output()).not.toContain('"err"');
});
