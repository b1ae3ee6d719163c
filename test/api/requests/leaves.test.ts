import { randomUUID } from 'node:crypto';
import { readSheet } from 'read-excel-file/node';
import { describe, expect, test } from 'vitest';
import { foundCompany } from '../../support/company';
import { absence, correction, foundTeam, NIGHT_SHIFT } from '../../support/requests';
import { useServer } from '../../support/use-server';

const server = await useServer();
const { company, admin, ana, marcos, ask, approve, day, close, mirror } = await foundTeam(server);
await admin.patch(`/employees/${ana.id}`, { trackedFrom: '2027-03-01' });

const leave = (reasonCode, date, endDate = date, details = {}) =>
  absence(date, '', { reasonCode, endDate, ...details });

describe('a company’s own reason', () => {
  test('has its effect and name, which later edits leave as they were', async () => {
    const { id } = await admin.post('/reasons', {
      name: 'Aniversário',
      effect: 'excuse',
      payrollCode: '0310',
      limitDays: 1,
      limitPer: 'year',
    });
    expect((await ana.client.get('/reasons')).items[0]).toMatchObject({ id, builtIn: false });
    expect(await approve(await ask(leave(id, '2027-03-01')))).toMatchObject({ warnings: [] });
    await admin.patch(`/reasons/${id}`, { name: '=Folga', effect: 'unpaid' });

    const second = await approve(await ask(leave(id, '2027-03-02')));
    expect(second.warnings).toEqual([
      { code: 'over_limit', limit: { days: 1, per: 'year' }, days: 2 },
    ]);
    expect(await day('2027-03-01')).toMatchObject({
      expectedMin: 0,
      explanation: { leaves: [{ reasonName: 'Aniversário', effect: 'excuse', minutes: 480 }] },
    });
    expect(await day('2027-03-02')).toMatchObject({ unpaidMin: 480, losesRest: false });
  });

  test('can ask for a document, be deactivated, and serves no correction or other company', async () => {
    const { id } = await admin.post('/reasons', {
      name: 'Curso',
      effect: 'excuse',
      needsDocument: true,
    });
    await expect(ask(leave(id, '2027-06-01'))).rejects.toMatchObject({ code: 'document_required' });
    const filed = await ask(leave(id, '2027-06-01', null, { docFileId: randomUUID() }));
    await expect(ask(correction('2027-03-03', '08:00', { reasonCode: id }))).rejects.toMatchObject({
      fields: { reasonCode: expect.any(String) },
    });
    const stranger = await (await foundCompany(server)).addUser();
    await expect(stranger.client.post('/requests', leave(id, '2027-06-01'))).rejects.toMatchObject({
      status: 403,
    });

    await admin.patch(`/reasons/${id}`, { active: false });
    await expect(ask(leave(id, '2027-06-02'))).rejects.toMatchObject({ code: 'inactive_choice' });
    expect(await approve(filed)).toMatchObject({ status: 'approved' });
  });

  test.each(['curso', 'CASAMENTO'])('cannot take the name %s', async (name) => {
    await expect(admin.post('/reasons', { name, effect: 'unpaid' })).rejects.toMatchObject({
      code: 'name_taken',
    });
  });
});

test('a legal limit warns and never blocks, and an admin can raise it but not change the effect', async () => {
  const wedding = await approve(await ask(leave('marriage', '2027-07-05', '2027-07-09')));
  expect(wedding.warnings).toMatchObject([{ limit: { days: 3 }, days: 5 }]);
  await admin.patch('/reasons/marriage', { limitDays: 5 });
  expect((await admin.get(`/requests/${wedding.id}`)).warnings).toEqual([]);
  await expect(admin.patch('/reasons/marriage', { effect: 'unpaid' })).rejects.toMatchObject({
    code: 'reason_is_built_in',
  });
});

test('the list of reasons comes in pages', async () => {
  const all = (await admin.get('/reasons')).items;
  const first = await admin.get('/reasons?limit=20');
  const rest = await admin.get(`/reasons?limit=20&cursor=${first.nextCursor}`);
  expect([...first.items, ...rest.items]).toEqual(all);
  expect(rest.nextCursor).toBeNull();
});

test('a suspension costs the day and the weekly rest, and the notice’s two hours cost nothing', async () => {
  await approve(
    await admin.post('/requests', leave('suspension', '2027-03-03', null, { employeeId: ana.id })),
  );
  expect(await day('2027-03-03')).toMatchObject({
    payrollAbsenceMin: 480,
    losesRest: true,
    bankMin: 0,
  });
  await company.punch(ana, '2027-03-04', '08:00 12:00 13:00 15:00');
  await approve(
    await ask(absence('2027-03-04', '15:00 17:00', { reasonCode: 'notice_reduction' })),
  );
  expect(await day('2027-03-04')).toMatchObject({ expectedMin: 360, balanceMin: 0 });
});

test.each([
  ['other', '2027-03-08'],
  ['unexcused', '2027-03-09'],
])('a certificate can follow an approved absence for the reason “%s”', async (reasonCode, date) => {
  await approve(await ask(leave(reasonCode, date)));
  await approve(await ask(leave('medical', date)));
  expect(await day(date)).toMatchObject({ expectedMin: 0, payrollAbsenceMin: 0, losesRest: false });
});

test('reversed times are refused, unless they run past a night shift’s midnight', async () => {
  const refusal = { code: 'times_reversed', fields: { times: expect.any(String) } };
  await expect(ask(absence('2027-03-10', '12:00 08:00'))).rejects.toMatchObject(refusal);
  const guard = await company.addUser({ shiftId: (await company.addShift(NIGHT_SHIFT)).id });
  const file = (times) => guard.client.post('/requests', absence('2027-03-03', times));
  await expect(file('04:00 02:00')).rejects.toMatchObject(refusal);
  expect(await approve(await file('22:00 02:00'))).toMatchObject({ status: 'approved' });
});

describe('a sick leave that runs from March into April', () => {
  const draft = leave('medical', '2027-03-15', '2027-04-20');
  const end = (endDate, query = '') =>
    marcos.client.post(`/requests/${draft.id}/end${query}`, { endDate });

  test('flags its sixteenth day, counting the two certificates before it', async () => {
    expect((await ask(draft)).warnings).toEqual([{ code: 'sixteenth_day', date: '2027-03-28' }]);
    await expect(end('2027-04-01')).rejects.toMatchObject({ code: 'request_not_endable' });
    await approve(draft);
  });

  test('ends early after March is closed, but not inside March', async () => {
    await close();
    const march = await mirror();
    await expect(end('2027-03-30')).rejects.toMatchObject({ code: 'period_closed' });
    await expect(end('2027-04-20')).rejects.toMatchObject({ code: 'end_outside_leave' });
    expect((await end('2027-04-01', '?dryRun=true')).effect.people).toMatchObject([
      { balanceMin: -480 },
    ]);

    expect(await end('2027-04-01')).toMatchObject({ status: 'approved', endDate: '2027-04-01' });
    expect(await day('2027-04-01')).toMatchObject({ expectedMin: 0 });
    expect(await day('2027-04-02')).toMatchObject({ expectedMin: 480 });
    expect((await mirror()).days).toEqual(march.days);
    expect(await admin.get('/reports/audit')).toMatchObject({ intact: true });
  });

  test('tells the person when their shift applies again', async () => {
    await server.runJobs();
    expect((await ana.client.get('/me/notices')).items).toContainEqual(
      expect.objectContaining({ text: 'Your shift applies again from 02/04/2027.' }),
    );
  });

  test('reaches each month’s payroll with its dates and code, beside the other leaves', async () => {
    await admin.patch('/reasons/medical', { payrollCode: '03' });
    const leavesOf = async (month) =>
      (await admin.get(`/payroll/totals?month=${month}`)).leaves.filter(
        ({ employeeId }) => employeeId === ana.id,
      );
    const sick = {
      payrollCode: '03',
      from: '2027-03-15',
      to: '2027-04-01',
      sixteenthDay: '2027-03-28',
    };
    const march = await leavesOf('2027-03');
    expect(march.map(({ reasonName }) => reasonName)).toEqual([
      'Aniversário',
      '=Folga',
      'Suspension',
      'Notice period’s reduction',
      'Medical',
      'Medical',
      'Medical',
    ]);
    expect(march.at(-1)).toMatchObject({ ...sick, days: 17 });
    expect(await leavesOf('2027-04')).toMatchObject([{ ...sick, days: 1 }]);

    const { bytes } = await admin.attempt('GET', '/payroll/leaves?month=2027-03&format=xlsx');
    const rows = (await readSheet(bytes))
      .filter((cells) => cells[1] === ana.name)
      .map((cells) => cells.slice(3));
    expect(rows).toHaveLength(march.length);
    expect(rows[1].slice(0, 3)).toEqual(['=Folga', '0310', 'Deducts from pay']);
    expect(rows.at(-1)).toEqual([
      'Medical',
      '03',
      'Excuses the time',
      new Date(sick.from),
      new Date(sick.to),
      null,
      17,
      new Date(sick.sixteenthDay),
    ]);
  });
});
