import { starterLayout } from '@prumo/core/rules/payroll/presets';
import { sampleItemCodes } from '@prumo/dev/server/sample/chapters/payroll';
import { sum } from 'es-toolkit/math/sum';
import { mapValues } from 'es-toolkit/object/mapValues';
import { readSheet } from 'read-excel-file/node';
import { expect, test } from 'vitest';
import { phonePunch } from '../../support/company';
import { download, pagesOf, unzip } from '../../support/documents';
import { dropWaitingJobs, foundTeam } from '../../support/requests';
import { useServer } from '../../support/use-server';

const server = await useServer();
const { company, admin, shift, marcos, close, sendLate } = await foundTeam(server);
const counter = await company.addTeam({ name: 'Balcão' });
await admin.patch('/parameters', { bankEnabled: false, effectiveFrom: '2027-03-29' });
await admin.patch('/payroll/settings', {
  items: mapValues(sampleItemCodes, (code) => ({ code, sent: true })),
});

// Both are absent from the day on which they are tracked, so both have totals.
const hired = { shiftId: shift.id, trackedFrom: '2027-03-30' };
const bia = await company.addUser({ ...hired, name: 'Bia Reis', registration: '41' });
const caio = await company.addEmployee({ ...hired, name: 'Caio Luz', registration: '42' });
const davi = await company.addEmployee({ name: 'Davi Sá', registration: '43', teamId: counter.id });
await close();

const totalsAs = (client, month = '2027-03') => client.get(`/payroll/totals?month=${month}`);
const fileOfTeam = `/exports/sage?from=2027-03-01&to=2027-03-31&teamId=${company.team.id}`;
const checkOf = (query = '') =>
  admin.get(`/payroll/check?month=2027-03&teamId=${company.team.id}${query}`);
const setCode = ({ id }, code) => admin.request('PUT', `/payroll/employee-codes/${id}`, { code });

test('nobody gets the number that another goes to payroll under, as a code or a registration', async () => {
  const taken = { code: 'payroll_code_taken' };
  await expect(setCode(bia, '43')).rejects.toMatchObject(taken);
  await expect(setCode(bia, '0043')).rejects.toMatchObject(taken);
  await setCode(bia, '900');
  await expect(admin.patch(`/employees/${davi.id}`, { registration: '900' })).rejects.toMatchObject(
    taken,
  );
  await expect(company.addEmployee({ registration: '900' })).rejects.toMatchObject(taken);
  await setCode(davi, '41');
  await expect(setCode(bia, null)).rejects.toMatchObject(taken);
  await setCode(davi, null);
});

test('a team’s file is refused when someone outside it would be written with the same code', async () => {
  await admin.patch(`/employees/${davi.id}`, { registration: '042' });
  await expect(admin.get(fileOfTeam)).rejects.toMatchObject({ code: 'payroll_code_of_another' });
  expect(await checkOf('&layout=sage')).toMatchObject({
    problems: [{ code: 'payroll_code_of_another', employeeId: caio.id }],
    people: [{ employeeId: caio.id, name: 'Caio Luz', registration: '42', code: '42' }],
  });
  await download(admin, fileOfTeam.replace('sage', 'totvs-rm'));
  await admin.patch(`/employees/${davi.id}`, { registration: '43' });
});

test('the check gives the file’s first lines, and everyone’s totals added up', async () => {
  const payDate = '&payDate=2027-04-07';
  const check = await checkOf(`&layout=totvs-rm${payDate}`);
  const { bytes } = await download(admin, fileOfTeam.replace('sage', 'totvs-rm') + payDate);
  const lines = bytes.toString().split('\r\n').slice(0, -1);
  expect(check.firstLines.map((cells) => cells.join(check.separator))).toEqual(lines.slice(0, 10));
  expect(check).toMatchObject({ lineCount: lines.length, problems: [], people: [] });

  const { people } = await admin.get(`/payroll/totals?month=2027-03&teamId=${company.team.id}`);
  const days = people.map(({ totals }) => totals.absenceDays).filter(Boolean);
  expect(check.items).toContainEqual({
    item: 'absenceDays',
    total: sum(days),
    people: days.length,
  });
});

test('the check is of the usual layout, until that is deactivated', async () => {
  const { id } = await admin.post('/payroll/layouts', { name: 'Mine', definition: starterLayout });
  await admin.patch('/payroll/settings', { layout: id });
  expect((await checkOf()).separator).toBe(';');
  await admin.patch(`/payroll/layouts/${id}`, { active: false });
  expect(await checkOf()).toEqual(await checkOf('&layout=dominio'));
});

test('totals and reports export as XLSX and PDF, named for the company and the team', async () => {
  const query = `month=2027-03&teamId=${company.team.id}`;
  const xlsx = await download(admin, `/payroll/totals/file?${query}&format=xlsx`);
  expect(xlsx.name).toBe('payroll-totals-padaria-sao-joao-ltda-producao-2027-03.xlsx');
  const [headers, ...rows] = await readSheet(xlsx.bytes);
  expect(rows.find(([code]) => code === '900')[headers.indexOf('Absent days')]).toBe(2);

  const pdf = await download(admin, `/reports/absences/file?${query}&format=pdf`);
  expect(pdf.name).toMatch(/-padaria-sao-joao-ltda-producao-2027-03\.pdf$/);
  expect(await pagesOf(pdf.bytes)).toEqual([
    expect.stringMatching(/Closed period.* 41 Bia Reis Produção 2 .* Total 4 /),
  ]);
});

test('a manager is told who has left the team since the month was closed', async () => {
  await admin.patch(`/employees/${caio.id}`, { teamId: counter.id });
  expect((await totalsAs(marcos.client)).leftOut).toEqual(['Caio Luz']);
  expect((await totalsAs(admin)).leftOut).toEqual([]);
  expect((await download(marcos.client, fileOfTeam)).name).toMatch(/-2027-03-incomplete\.txt$/);
  const { bytes } = await download(marcos.client, '/payroll/totals/file?month=2027-03&format=pdf');
  expect((await pagesOf(bytes)).join()).toContain('in another team today: Caio Luz.');

  const march = 'from=2027-03-01&to=2027-03-31';
  expect((await marcos.client.get(`/inspection-warnings?${march}`)).leftOut).toEqual(['Caio Luz']);
  const mirrors = await download(marcos.client, `/exports/mirrors?${march}`);
  expect(mirrors.name).toMatch(/^INCOMPLETO_ESPELHOS/);
  expect(unzip(mirrors.bytes)['AVISO.txt'].toString()).toContain('- Caio Luz');
  const extractOf = async (client) =>
    (await download(client, `/exports/afd-extract?${march}`)).name;
  expect(await extractOf(marcos.client)).toMatch(/^INCOMPLETO_EXTRATO/);
  expect(await extractOf(admin)).toMatch(/^EXTRATO/);
});

test('punches that arrive after closing are listed, with those that reopening alone will not count', async () => {
  server.setTime('2027-04-06 10:00');
  await dropWaitingJobs(server);
  await sendLate('2027-03-30 08:00', bia);
  await bia.client.post('/punches', phonePunch(server, { at: '2027-03-30T17:00:00-03:00' }));
  await server.runJobs();
  expect((await totalsAs(admin)).latePunches).toMatchObject([
    { name: 'Bia Reis', awaitsAcceptance: false },
    { name: 'Bia Reis', awaitsAcceptance: true },
  ]);
  expect((await checkOf()).latePunches).toHaveLength(2);
  expect(await checkOf('&limit=1')).toMatchObject({
    latePunches: [{ awaitsAcceptance: false }],
    counts: { latePunches: 2 },
  });
});

test('a leaver stays in the bank report until what they are owed is paid', async () => {
  const post = (origin, date) =>
    admin.post(`/employees/${davi.id}/bank`, { origin, date, minutes: 90, reason: 'Acerto' });
  await post('adjustment', '2027-03-10');
  await admin.patch(`/employees/${davi.id}`, { active: false, terminatedOn: '2027-03-31' });
  server.setTime('2027-06-07 10:00');
  await post('payout', '2027-05-10');
  const rowIn = async (month) =>
    (await admin.get(`/reports/bank?month=${month}`)).rows.find(({ name }) => name === davi.name);
  expect(await rowIn('2027-04')).toMatchObject({ balanceMin: 90, terminatedOn: '2027-03-31' });
  expect(await rowIn('2027-05')).toMatchObject({ balanceMin: 0, paidMin: 90 });
  expect(await rowIn('2027-06')).toBeUndefined();
});

test('a closed month whose first week depends on an open one names that one', async () => {
  server.setTime('2027-06-07 10:00');
  await close('2027-05');
  const { openMonths } = await admin.get(`/payroll/totals?month=2027-05&teamId=${company.team.id}`);
  expect(openMonths).toEqual(['2027-04']);
});
