import { noticeOutage } from '@prumo/backend/jobs/outages';
import { recordOutage } from '@prumo/backend/services/ledger/outages';
import { expect, test } from 'vitest';
import { download, linesOf, unzip } from '../../support/documents';
import { dropWaitingJobs, foundTeam, NIGHT_SHIFT } from '../../support/requests';
import { saoPaulo } from '../../support/server';
import { useServer } from '../../support/use-server';
import { approve, MARCH } from './treatments';

const server = await useServer();

const fileOf = async (admin, layout) =>
  linesOf((await download(admin, `/exports/${layout}?${MARCH}`)).bytes);

test('with nights across both ends, the pack’s AFD has every mark of its AEJ, and the others are explained', async () => {
  const { admin, ana, company } = await foundTeam(server, NIGHT_SHIFT);
  const before = await company.punch(ana, '2027-03-01', '19:00 01:00 02:00 07:00');
  await company.punch(ana, '2027-03-03', '19:00');
  const last = await company.punch(ana, '2027-03-05', '19:00 01:00 02:00 07:00 07:05');
  await company.punch(ana, '2027-03-07', '19:00 01:00');
  await admin.post(`/punches/${last[4].id}/annul`, { reason: 'Marcou duas vezes' });

  const pack = unzip(
    (await download(admin, '/exports/inspection-pack?from=2027-03-02&to=2027-03-05')).bytes,
  );
  const linesIn = (start) =>
    linesOf(pack[Object.keys(pack).find((name) => name.startsWith(start))]);
  const marks = linesIn('AEJ')
    .filter((line) => line.startsWith('05'))
    .map((line) => line.split('|')[2]);
  const punches = linesIn('AFD').filter((line) => line[9] === '7');
  expect(marks).toHaveLength(6);
  expect(punches.slice(3).map((line) => line.slice(10, 34))).toEqual(marks);

  const explained = pack['CONFERENCIA.txt'].toString().match(/^NSR .*/gm);
  expect(explained.map((line) => Number(line.slice(4, 13)))).toEqual(
    before.slice(1).map(({ nsr }) => nsr),
  );
  expect(explained[0]).toContain('02/03/2027 01:00 | Ana Lima | jornada de 01/03/2027');
  expect(pack['AVISO.txt'].toString()).toMatch(
    /sem cargo.*- Ana Lima.*incompletos.*- Ana Lima, 03\/03\/2027/s,
  );
});

test('each day away is written as what it was', async () => {
  const { admin, ana, company } = await foundTeam(server);
  const away = (date, reasonCode) => approve(company, ana, { date, type: 'absence', reasonCode });
  const agreement = await admin.post('/agreements', {
    name: 'Comércio',
    overtime: [{ days: ['holiday'], per: 'day', afterMin: 0, percent: 100, to: 'bank' }],
  });
  await admin.patch(`/employees/${ana.id}`, {
    agreementId: agreement.id,
    effectiveFrom: '2027-01-01',
  });
  await admin.post('/holidays', { name: 'Padroeira', date: '2027-03-23', scope: 'local' });
  await company.punch(ana, '2027-03-23', '08:00 12:00 13:00 17:00');
  await away('2027-03-25', 'unpaid_leave');
  await away('2027-03-26', 'unexcused');
  await away('2027-03-29', 'bank_time_off');
  await away('2027-03-30', 'bank_time_off');
  await away('2027-03-31', 'medical');

  expect((await fileOf(admin, 'aej')).filter((line) => /^07\|1\|[234]/.test(line))).toEqual([
    '07|1|3|2027-03-23|480|1',
    '07|1|3|2027-03-24|480|2',
    '07|1|2|2027-03-26||',
    '07|1|4|2027-03-29||',
    '07|1|3|2027-03-29|480|2',
    '07|1|3|2027-03-30|480|2',
  ]);
});

test('over a minute with no process alive is noticed as an outage', async () => {
  const queuedAfter = async (silence) => {
    await dropWaitingJobs(server);
    await server.sql('delete from job_runners');
    await server.sql(`insert into job_runners values ('gone', now() - interval '${silence}')`);
    await noticeOutage(server.context.db);
    return server.sql('select task_identifier as name from graphile_worker.jobs');
  };
  expect(await queuedAfter('5 minutes')).toEqual([{ name: 'record-outage' }]);
  expect(await queuedAfter('30 seconds')).toEqual([]);
});

test('an outage is written once, as two records of type 6, and disturbs nothing', async () => {
  server.setTime('2027-03-01 07:00');
  const { admin, ana, company } = await foundTeam(server);
  const outage = { from: saoPaulo('2027-03-01 09:00'), to: saoPaulo('2027-03-01 09:40') };
  await Promise.all([1, 2].map(() => recordOutage.run(server.context, outage)));
  const [{ id, nsr }] = await company.punch(ana, '2027-03-01', '12:00');

  const lines = await fileOf(admin, 'afd');
  expect(lines.filter((line) => line[9] === '6')).toEqual([
    `${String(nsr - 2).padStart(9, '0')}62027-03-01T09:00:00-030008`,
    `${String(nsr - 1).padStart(9, '0')}62027-03-01T09:40:00-030007`,
  ]);
  expect(lines.at(-2).slice(45, 54)).toBe('000000002');
  expect((await fileOf(admin, 'afd1510')).join('')).toMatch(/^[ -~]+$/);
  expect(await admin.get('/reports/audit')).toMatchObject({ intact: true });
  expect((await admin.get(`/punches/${id}/receipt`)).employer).toMatchObject({
    name: company.name,
  });
});

test('anyone can check a receipt by typing its printed hash', async () => {
  const { ana, company } = await foundTeam(server);
  const [{ nsr, fiscalHash }] = await company.punch(ana, '2027-03-01', '08:00');
  const check = (code) => fetch(`${server.origin}/api/receipt-checks/${encodeURIComponent(code)}`);

  for (const typed of [fiscalHash, fiscalHash.toUpperCase().replace(/.{8}/g, '$& ')]) {
    expect(await (await check(typed)).json()).toMatchObject({ nsr, firstName: 'Ana' });
  }
  const mistyped = fiscalHash.slice(0, -1) + (fiscalHash.endsWith('0') ? '1' : '0');
  for (const wrong of [mistyped, fiscalHash.slice(1)])
    expect((await check(wrong)).status).toBe(404);
});
