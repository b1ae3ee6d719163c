import { formWith } from '@prumo/dev/server/api-client';
import { fileOf, punchLine } from '@prumo/dev/server/clock-files';
import { expect, test } from 'vitest';
import { download, linesOf, unzip } from '../../support/documents';
import { dropWaitingJobs, NIGHT_SHIFT } from '../../support/requests';
import { useServer } from '../../support/use-server';
import { ANA_PIS, foundWithClock, SERIAL } from './scene';

const server = await useServer();

const DAY = '08:00 12:00 13:00 17:00';
const APRIL = 'from=2027-04-01&to=2027-04-30';

test('a clock’s punches count in the hours and the AEJ, once, and stay out of our ledger’s numbers', async () => {
  const { admin, ana, company, day, header, punched, send } = await foundWithClock(server);
  await company.punch(ana, '2027-04-01', '08:00');
  const fileOf = async (layout) =>
    linesOf((await download(admin, `/exports/${layout}?${APRIL}`)).bytes);
  const [afd, audit] = [await fileOf('afd'), await admin.get('/reports/audit')];
  const file = [header(), ...punched('2027-04-01', '08:00 12:00 13:00 18:00')];

  expect(await send(file, 'dryRun=true')).toMatchObject({ added: 3, repeated: 1 });
  expect((await day('2027-04-01')).punches).toHaveLength(1);
  const twice = await Promise.all([send(file), send(file)]);
  expect(twice.map(({ added }) => added).sort()).toEqual([0, 3]);

  const { balanceMin, punches } = await day('2027-04-01');
  expect(balanceMin).toBe(60);
  expect(punches[1]).toMatchObject({
    source: 'clock',
    nsr: null,
    clockSerial: SERIAL,
    clockNsr: 2,
  });
  expect((await fileOf('aej')).filter((line) => /^0[25]/.test(line)).slice(1, 4)).toEqual([
    `02|2|1|${SERIAL}`,
    '05|1|2027-04-01T08:00:00-0300|1|E|001|O|H1|',
    '05|1|2027-04-01T12:00:00-0300|2|S|001|O||',
  ]);
  expect(await fileOf('afd')).toEqual(afd);
  expect(await admin.get('/reports/audit')).toMatchObject({ intact: true, lastNsr: audit.lastNsr });
  await expect(admin.get(`/punches/${punches[1].id}/receipt`)).rejects.toMatchObject({
    code: 'clock_punch_has_no_receipt',
  });

  await admin.post(`/punches/${punches[3].id}/annul`, { reason: 'Marcou por engano' });
  expect(await send(file)).toMatchObject({ added: 0, repeated: 4 });
  expect(await fileOf('aej')).toContain(
    '05|1|2027-04-01T18:00:00-0300|2|D|000|O||Marcação anulada pelo gestor',
  );
});

test('sent with an API key, they can be moved, and are in the person’s own data', async () => {
  const { admin, ana, company, clock, day, punched } = await foundWithClock(server);
  const { client } = await company.addKey('admin');
  const file = fileOf([
    ...punched('2027-04-01', '08:00 12:00 13:00'),
    ...punched('2027-04-02', '07:00'),
  ]);
  expect(await client.post(`/clocks/${clock.id}/import`, formWith(file))).toMatchObject({
    added: 4,
  });

  const { items } = await admin.get(`/punches?month=2027-04&employeeId=${ana.id}`);
  const date = '2027-04-01';
  expect((await day(date)).punches).toHaveLength(3);
  await admin.post(`/punches/${items[3].id}/workday`, {
    date,
    reason: 'Virou a noite no inventário',
  });
  expect((await day(date)).punches.at(-1)).toMatchObject({ id: items[3].id });

  const data = unzip((await download(admin, `/employees/${ana.id}/data`)).bytes);
  expect(JSON.parse(data['punches.json']).map(({ clockNsr }) => clockNsr)).toEqual([1, 2, 3, 4]);
});

test('an import goes through while the ledger’s head is held', async () => {
  const { company, punched, send } = await foundWithClock(server);
  await server.context.db.transaction(async (tx) => {
    await tx.execute(`select from ledger_heads where company_id = '${company.id}' for update`);
    expect(await send(punched('2027-04-01', DAY))).toMatchObject({ added: 4 });
  });
});

test('a file starts tracking only for those who had not started', async () => {
  const { admin, ana, company, shift, punched, send } = await foundWithClock(server);
  const bia = await company.addEmployee({ name: 'Bia Reis', shiftId: shift.id });
  await company.punch(ana, '2027-04-02', DAY);
  const file = [
    ...punched('2027-03-01', DAY, bia.cpf),
    ...punched('2027-03-31', DAY),
    ...punched('2027-04-01', DAY, bia.cpf),
  ];

  expect(await send(file, 'from=2027-03-15')).toMatchObject({
    added: 8,
    skipped: 4,
    started: [{ name: 'Bia Reis', trackedFrom: '2027-04-01' }],
    startedLater: [{ name: 'Ana Lima', trackedFrom: '2027-04-02' }],
  });
  const balanceOf = async ({ id }) => (await admin.get(`/employees/${id}/bank`)).balanceMin;
  expect([await balanceOf(ana), await balanceOf(bia)]).toEqual([0, -480]);
});

test('an unmatched id is linked and the file sent again; linked anew, its punches stay put', async () => {
  const { admin, ana, marcos, day, punched, send } = await foundWithClock(server);
  const file = punched('2027-04-01', DAY, '42');
  const {
    unmatchedIds: [{ workerId }],
    ...counts
  } = await send(file);
  expect(counts).toMatchObject({ added: 0, unmatched: 4 });

  await admin.post('/clock-links', { workerId, employeeId: ana.id });
  expect(await send(file)).toMatchObject({ added: 4, unmatched: 0 });
  expect(await day('2027-04-01')).toMatchObject({ workedMin: 480 });

  const { id } = await admin.post('/clock-links', { workerId, employeeId: marcos.id });
  expect(await send(file)).toMatchObject({ added: 0, repeated: 4 });
  await admin.request('DELETE', `/clock-links/${id}`);
  expect(await send(punched('2027-04-02', '08:00', '42'))).toMatchObject({ unmatched: 1 });
});

test('an NSR that the clock uses twice loses no punch', async () => {
  const { send } = await foundWithClock(server);
  const at = (time) => [punchLine('595', { nsr: 7, time, worker: ANA_PIS })];
  await send(at('2027-04-01 08:00'));
  expect(await send(at('2027-04-01 12:00'))).toMatchObject({
    added: 1,
    warnings: [{ cause: 'reused_nsr' }],
  });
});

test('a leaver’s last night is whole, and a later punch goes to their next employment', async () => {
  const { admin, ana, company, day, punched, send } = await foundWithClock(server, NIGHT_SHIFT);
  await admin.patch(`/employees/${ana.id}`, { active: false, terminatedOn: '2027-03-01' });
  const again = await company.addEmployee({ cpf: ana.cpf, hiredOn: '2027-04-01' });
  const report = await send([
    ...punched('2027-03-01', '19:00'),
    ...punched('2027-03-02', '01:00 02:00 07:00'),
    ...punched('2027-03-03', '19:00'),
    ...punched('2027-04-01', '08:00'),
  ]);
  expect(report).toMatchObject({ added: 5, refusals: [{ line: 5, cause: 'after_leaving' }] });
  expect(await day('2027-03-01')).toMatchObject({ workedMin: 711 });
  expect((await day('2027-04-01', again)).punches).toHaveLength(1);
});

test('closing warns until the clock is read to the month’s end, and a later file leaves the month as closed', async () => {
  const { admin, company, close, mirror, header, punched, send } = await foundWithClock(server);
  const ofMarch = `month=2027-03&teamId=${company.team.id}`;
  const listed = async (kind) =>
    (await admin.get(`/periods/exceptions?${ofMarch}&kind=${kind}`)).items;
  await send([header('595', { madeAt: '2027-03-30 18:00' }), ...punched('2027-03-30', DAY)]);
  expect(await listed('unread_clock')).toMatchObject([{ name: 'Portaria', date: '2027-03-30' }]);
  await send([header()], 'dryRun=true');
  expect(await listed('unread_clock')).toHaveLength(1);
  await send([header()]);
  expect(await listed('unread_clock')).toEqual([]);

  await close();
  const { totals } = await mirror();
  await dropWaitingJobs(server);
  const late = [...punched('2027-03-31', DAY), ...punched('2027-04-01', DAY)];
  expect(await send(late)).toMatchObject({ added: 8, inClosedMonths: 4 });
  await server.runJobs();
  expect((await mirror()).totals).toEqual(totals);
  expect(await listed('late_punch')).toHaveLength(4);
  expect(await admin.get('/reports/audit')).toMatchObject({ intact: true });
});

test.each([
  ['altered', `update punches set at = at + interval '1 hour'`],
  ['missing', 'delete from punches'],
])('the audit finds a clock’s punch that is %s', async (fault, statement) => {
  const { admin, ana, punched, send } = await foundWithClock(server);
  await send(punched('2027-04-01', DAY));
  await server.sql(`alter table punches disable trigger append_only;
    ${statement} where employee_id = '${ana.id}' and clock_nsr = 4;
    alter table punches enable trigger append_only`);
  expect((await admin.get('/reports/audit')).breaks).toMatchObject([
    { check: 'clock_punches', fault },
  ]);
});
