import { expect, test } from 'vitest';
import { phonePunch } from '../../support/company';
import { absence, dropWaitingJobs, foundTeam, NIGHT_SHIFT } from '../../support/requests';
import { saoPaulo } from '../../support/server';
import { useServer } from '../../support/use-server';

const server = await useServer();

test('an open period has an id without being stored, and an employee sees only their own', async () => {
  const { company, ana, period, close } = await foundTeam(server);
  await company.addEmployee({ teamId: (await company.addTeam()).id });
  const open = await period();
  expect(open).toMatchObject({
    status: 'open',
    from: '2027-03-01',
    to: '2027-03-31',
    people: { total: 2 },
  });
  expect((await ana.client.get('/periods?month=2027-03')).items).toEqual([
    { ...open, people: null },
  ]);
  expect(await server.sql('select from periods where company_id = $1', [company.id])).toEqual([]);
  expect(await close()).toMatchObject({
    id: open.id,
    status: 'closed',
    closedByName: 'Helena Prado',
  });
  await expect(close()).rejects.toMatchObject({ code: 'period_already_closed' });
});

test('March cannot be closed while its last night shift is under way', async () => {
  const { company, ana, close } = await foundTeam(server, NIGHT_SHIFT);
  await company.punch(ana, '2027-03-31', '19:00 01:00 02:00');
  server.setTime('2027-04-01 06:00');
  await expect(close()).rejects.toMatchObject({ code: 'period_not_over' });
  await company.punch(ana, '2027-04-01', '07:00');
  server.setTime('2027-04-01 14:00');
  expect(await close()).toMatchObject({ status: 'closed' });
});

test('a pending request blocks closing, and the other exceptions need acknowledging', async () => {
  const { company, ana, marcos, ask, approve, period, day } = await foundTeam(server);
  const fromPhone = (at) => ana.client.post('/punches', phonePunch(server, { at: saoPaulo(at) }));
  server.setTime('2027-03-29 18:00');
  await company.addTerminal('Back door');
  await fromPhone('2027-03-29 08:00');
  await fromPhone('2027-03-26 08:00');
  server.setTime('2027-04-05 10:00');
  await fromPhone('2027-04-01 08:00');
  const request = await ask(absence('2027-03-31', '', { endDate: '2027-04-02' }));
  const listed = async (kind) =>
    (await marcos.client.get(`/periods/exceptions?month=2027-03&kind=${kind}`)).items;
  expect(await listed('pending_request')).toMatchObject([{ id: request.id }]);
  expect(await listed('incomplete_day')).toMatchObject([{ name: 'Ana Lima', date: '2027-03-29' }]);
  expect(await listed('absence')).toMatchObject([{ date: '2027-03-30' }, { date: '2027-03-31' }]);
  expect(await listed('drifted_punch')).toMatchObject([{ at: saoPaulo('2027-03-26 08:00') }]);
  expect(await listed('offline_punch')).toMatchObject([{ at: saoPaulo('2027-03-29 08:00') }]);
  expect(await listed('silent_terminal')).toMatchObject([{ name: 'Back door' }]);

  const { id } = await period();
  const close = (body) => marcos.client.post(`/periods/${id}/close`, body);
  await expect(close({ acknowledged: true })).rejects.toMatchObject({ code: 'pending_requests' });
  await approve(request);
  for (const unaware of [{}, { acknowledged: true, exceptionsSeen: 4 }]) {
    await expect(close(unaware)).rejects.toMatchObject({ code: 'exceptions_not_acknowledged' });
  }
  expect(await close({ acknowledged: true, exceptionsSeen: 5 })).toMatchObject({
    closedByName: 'Marcos Tavares',
  });
  expect(await day('2027-03-29')).toMatchObject({ frozen: true, incomplete: true, bankMin: 0 });
});

test('exceptions come in pages, by name and date', async () => {
  const { company, admin, ana, marcos } = await foundTeam(server);
  for (const person of [marcos, ana]) {
    for (const date of ['2027-03-01', '2027-03-03']) await company.punch(person, date, '08:00');
  }
  const path = '/periods/exceptions?month=2027-03&kind=incomplete_day&limit=3';
  const first = await admin.get(path);
  const second = await admin.get(`${path}&cursor=${first.nextCursor}`);
  expect([...first.items, ...second.items].map(({ name, date }) => `${name} ${date}`)).toEqual([
    'Ana Lima 2027-03-01',
    'Ana Lima 2027-03-03',
    'Marcos Tavares 2027-03-01',
    'Marcos Tavares 2027-03-03',
  ]);
});

test('a period holds those whose team it was on its last day, or on their own', async () => {
  const { company, admin, ana, close } = await foundTeam(server);
  const shop = await company.addTeam();
  const leaver = await company.addEmployee({ name: 'Bento Reis' });
  await company.addEmployee({ name: 'Hired later', hiredOn: '2027-03-21' });
  await admin.patch('/parameters', { closingDay: 20 });
  for (const { id } of [ana, leaver]) {
    await admin.patch(`/employees/${id}`, { teamId: shop.id, effectiveFrom: '2027-03-20' });
  }
  await admin.patch(`/employees/${leaver.id}`, { active: false, terminatedOn: '2027-03-10' });

  expect(await close()).toMatchObject({ from: '2027-02-21', to: '2027-03-20' });
  expect((await admin.get('/periods/signers?month=2027-03')).items).toMatchObject([
    { name: 'Bento Reis', state: 'left' },
    { name: 'Marcos Tavares', state: 'unsigned' },
  ]);
  expect(await admin.post('/periods/close', { month: '2027-03' })).toEqual({ teams: 1, people: 1 });
});

test('a month keeps its dates when it is reopened after the closing day has changed', async () => {
  const { admin, close, period } = await foundTeam(server);
  const { id } = await close();
  await admin.patch('/parameters', { closingDay: 20 });
  await admin.post(`/periods/${id}/reopen`, { reason: 'A certificate came late.' });
  await admin.patch('/parameters', { toleranceMin: 4 });
  expect(await period()).toMatchObject({ from: '2027-03-01', to: '2027-03-31' });
  expect(await period('2027-04')).toMatchObject({ from: '2027-04-01', to: '2027-04-20' });

  await admin.patch('/parameters', { closingDay: 25 });
  expect(await period()).toMatchObject({ from: '2027-02-26', to: '2027-03-25' });
});

test('closing all teams closes only those that the caller leads', async () => {
  const { company, marcos, period } = await foundTeam(server);
  const shop = await company.addTeam();
  await company.addEmployee({ teamId: shop.id });
  expect(await marcos.client.post('/periods/close', { month: '2027-03' })).toEqual({
    teams: 1,
    people: 2,
  });
  expect(await period('2027-03', shop)).toMatchObject({ status: 'open' });
});

test('a period is signed once everyone still employed has signed the mirror that was frozen', async () => {
  const { company, admin, ana, marcos, period, close } = await foundTeam(server);
  const leaver = await company.addEmployee();
  const sign = async (person, body = {}) =>
    person.client.post(`/periods/${(await period()).id}/sign`, body);
  await expect(sign(ana)).rejects.toMatchObject({ code: 'period_not_closed' });
  await close();

  const [{ member }] = (await ana.client.get('/periods?month=2027-03')).items;
  await expect(sign(ana, { mirrorHash: '0'.repeat(64) })).rejects.toMatchObject({
    code: 'mirror_changed',
  });
  const objecting = { mirrorHash: member.mirrorHash, objection: 'I worked on the 12th.' };
  const signature = await sign(ana, objecting);
  expect(signature).toMatchObject(objecting);
  expect(await sign(ana, objecting)).toEqual(signature);
  await expect(sign(ana)).rejects.toMatchObject({ code: 'already_signed' });

  await sign(marcos);
  expect(await period()).toMatchObject({
    status: 'closed',
    people: { signed: 2, objected: 1, unsigned: 1 },
  });
  await admin.patch(`/employees/${leaver.id}`, { active: false, terminatedOn: '2027-04-02' });
  expect(await period()).toMatchObject({ status: 'signed' });
});

test('a reminder goes to those who have not signed, once a day', async () => {
  const { company, admin, ana, marcos, close } = await foundTeam(server);
  await company.addEmployee();
  await dropWaitingJobs(server);
  await marcos.client.post(`/periods/${(await close()).id}/sign`);
  const remind = () => admin.post('/periods/remind', { month: '2027-03' });
  expect(await remind()).toEqual({ reminded: 1, withoutEmail: 1 });
  expect(await remind()).toEqual({ reminded: 0, withoutEmail: 1 });

  const calls = async ({ email }) =>
    (await server.mailTo(email)).filter(({ text }) => text.includes('month=2027-03'));
  expect((await calls(ana)).map(({ subject }) => subject).sort()).toEqual([
    'Reminder: sign your mirror',
    'Your mirror is ready to sign',
  ]);
  expect(await calls(marcos)).toEqual([]);
});

test('reopening goes latest month first, and keeps the voided signatures in the log', async () => {
  const { company, admin, ana, ask, approve, close } = await foundTeam(server);
  await company.punch(ana, '2027-02-25', '08:00 12:00 13:00 17:00');
  const [february, march] = [await close('2027-02'), await close('2027-03')];
  const sign = (body) => ana.client.post(`/periods/${march.id}/sign`, body);
  const { mirrorHash } = await sign({ objection: 'The 12th was excused.' });
  const reopen = ({ id }, reason = 'A late certificate.') =>
    admin.post(`/periods/${id}/reopen`, { reason });
  await expect(reopen(february)).rejects.toMatchObject({ code: 'later_period_closed' });
  await expect(reopen(march, '')).rejects.toMatchObject({ fields: { reason: expect.any(String) } });

  expect(await reopen(march)).toMatchObject({ status: 'open', people: { signed: 0 } });
  expect(
    (await ana.client.get(`/employees/${ana.id}/history?date=2027-03-12`)).items,
  ).toMatchObject([
    {
      subject: 'signature',
      action: 'voided',
      reason: null,
      changes: { mirrorHash: { to: mirrorHash }, objection: { to: 'The 12th was excused.' } },
    },
    { subject: 'period', action: 'reopened', reason: null },
    { subject: 'signature', action: 'created' },
    { subject: 'period', action: 'closed' },
  ]);

  expect((await admin.get('/change-log?subject=period')).items[0]).toMatchObject({
    action: 'reopened',
    reason: 'A late certificate.',
  });

  await approve(await ask(absence('2027-03-12')));
  expect(await close()).toMatchObject({ people: { signed: 0 } });
  await expect(sign({ mirrorHash })).rejects.toMatchObject({ code: 'mirror_changed' });
});
