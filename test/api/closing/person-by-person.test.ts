import { describe, expect, test } from 'vitest';
import { download, pagesOf } from '../../support/documents';
import { absence, dropWaitingJobs, foundTeam, NIGHT_SHIFT } from '../../support/requests';
import { useServer } from '../../support/use-server';

const server = await useServer();

async function march(shift?) {
  const team = await foundTeam(server, shift);
  const { id } = await team.period();
  const idsOf = (people) => people.map((person) => person.id);
  const post = (action, body, client = team.admin) => client.post(`/periods/${id}/${action}`, body);
  return {
    ...team,
    post,
    closeOnly: (...people) => post('close', { acknowledged: true, employeeIds: idsOf(people) }),
    reopenOnly: (...people) =>
      post('reopen', { reason: 'Her surgery certificate.', employeeIds: idsOf(people) }),
    sign: ({ client }) => post('sign', {}, client),
    dismiss: (person, terminatedOn) =>
      team.admin.patch(`/employees/${person.id}`, { active: false, terminatedOn }),
    expectIntact: async () => expect((await team.admin.get('/reports/audit')).breaks).toEqual([]),
  };
}

describe('a leaver', () => {
  async function anaLeftOnThe10th() {
    server.setTime('2027-03-11 09:00');
    const team = await march();
    await team.company.punch(team.ana, '2027-03-10', '08:00 12:00 13:00 18:00');
    await team.dismiss(team.ana, '2027-03-10');
    return team;
  }

  test('is closed with their payout while the month goes on for everyone else', async () => {
    const { admin, ana, marcos, shift, closeOnly, close, mirror, expectIntact } =
      await anaLeftOnThe10th();
    await admin.post(`/employees/${ana.id}/bank`, {
      origin: 'payout',
      minutes: 60,
      reason: 'Leaving',
    });
    expect((await admin.get('/periods/closable?month=2027-03')).items).toMatchObject([
      { name: 'Ana Lima', terminatedOn: '2027-03-10' },
    ]);
    await expect(closeOnly(ana, marcos)).rejects.toMatchObject({ code: 'period_not_over' });
    expect(await closeOnly(ana)).toMatchObject({
      status: 'open',
      people: { total: 2, closed: 1, closable: 0 },
    });
    await expect(closeOnly(ana)).rejects.toMatchObject({ code: 'period_already_closed' });
    await expect(close()).rejects.toMatchObject({ code: 'period_not_over' });

    const { today, ...sealed } = await mirror();
    expect(sealed.days.filter((day) => !day.frozen || day.provisional)).toEqual([]);
    const pdf = await download(admin, `/employees/${ana.id}/mirror/pdf?month=2027-03`);
    expect((await pagesOf(pdf.bytes)).join()).toContain('Período fechado em 11/03/2027');

    await admin.post('/holidays', { date: '2027-03-19', name: 'São José', scope: 'local' });
    await admin.patch('/parameters', { toleranceMin: 3, closingDay: 20 });
    await admin.patch(`/shifts/${shift.id}`, { end: '16:00' });
    for (const change of [
      () => admin.post('/holidays', { date: '2027-03-10', name: 'Festa', scope: 'local' }),
      () => admin.patch(`/shifts/${shift.id}`, { end: '18:00', effectiveFrom: '2027-03-10' }),
      () => admin.patch(`/employees/${ana.id}`, { active: true }),
      () =>
        admin.post(`/employees/${ana.id}/bank`, {
          origin: 'adjustment',
          minutes: 5,
          reason: 'Late',
        }),
    ]) {
      await expect(change()).rejects.toMatchObject({ code: 'period_closed' });
    }

    server.setTime('2027-04-05 10:00');
    expect(await close()).toMatchObject({
      status: 'closed',
      to: '2027-03-31',
      people: { closed: 2 },
    });
    expect(await mirror()).toMatchObject(sealed);
    expect(await admin.get('/payroll/totals?month=2027-03')).toMatchObject({
      provisional: false,
      people: [{ totals: { bankPayout50: 60 } }, {}],
    });
    await expectIntact();
  });

  test('has a late punch flagged, which counts once they are reopened', async () => {
    const { admin, ana, closeOnly, reopenOnly, sendLate, day } = await anaLeftOnThe10th();
    await closeOnly(ana);
    await dropWaitingJobs(server);
    const { id } = await sendLate('2027-03-10 18:30');
    await server.runJobs();
    const late = async () =>
      (await admin.get('/periods/exceptions?month=2027-03&kind=late_punch')).items;
    expect(await late()).toMatchObject([{ id }]);
    expect(await day('2027-03-10')).toMatchObject({ disregarded: [{ id }] });

    await reopenOnly(ana);
    expect(await late()).toEqual([]);
    expect(await day('2027-03-10')).toMatchObject({
      frozen: false,
      incomplete: true,
      disregarded: [],
    });
  });

  test('who works nights is closed only once their last shift is over', async () => {
    server.setTime('2027-03-10 06:00');
    const { company, ana, dismiss, closeOnly, day } = await march(NIGHT_SHIFT);
    await company.punch(ana, '2027-03-09', '19:00 01:00 02:00');
    await dismiss(ana, '2027-03-09');
    await expect(closeOnly(ana)).rejects.toThrow('09/03/2027');
    await company.punch(ana, '2027-03-10', '07:00');
    server.setTime('2027-03-10 14:00');
    await closeOnly(ana);
    expect(await day('2027-03-09')).toMatchObject({ frozen: true, incomplete: false });
  });
});

test('one person is reopened alone, and only their signature is voided', async () => {
  const team = await march();
  const { admin, ana, marcos, close, closeOnly, reopenOnly, sign, ask, approve, period } = team;
  await team.company.punch(ana, '2027-03-30', '08:00 12:00 13:00 17:00');
  await close();
  const [hers, his] = [await sign(ana), await sign(marcos)];

  expect(await reopenOnly(ana)).toMatchObject({
    status: 'open',
    people: { total: 2, closed: 1, closable: 1, signed: 1 },
  });
  await expect(reopenOnly(ana)).rejects.toMatchObject({ code: 'period_not_closed' });
  await expect(sign(ana)).rejects.toMatchObject({ code: 'period_not_closed' });
  await approve(await ask(absence('2027-03-31')));
  for (const change of [
    () => marcos.client.post('/requests', absence('2027-03-31')),
    () => admin.post('/holidays', { date: '2027-03-19', name: 'São José', scope: 'local' }),
  ]) {
    await expect(change()).rejects.toMatchObject({ code: 'period_closed' });
  }
  const history = await marcos.client.get(`/employees/${marcos.id}/history?date=2027-03-31`);
  expect(history.items.map(({ action }) => action)).toEqual(['created', 'closed']);

  expect(await closeOnly(ana)).toMatchObject({ status: 'closed' });
  expect((await sign(ana)).mirrorHash).not.toBe(hers.mirrorHash);
  expect(await sign(marcos)).toEqual(his);
  expect(await period()).toMatchObject({ status: 'signed' });
  await team.expectIntact();
});

test('a person is reopened latest month first, whatever their colleagues’ months', async () => {
  const { admin, ana, close, reopenOnly } = await march();
  const february = await close('2027-02');
  await close();
  const reopenFebruary = () =>
    admin.post(`/periods/${february.id}/reopen`, { reason: 'A slip.', employeeIds: [ana.id] });
  await expect(reopenFebruary()).rejects.toMatchObject({ code: 'later_period_closed' });
  await reopenOnly(ana);
  expect(await reopenFebruary()).toMatchObject({ people: { closed: 1 } });
});

test('only the team’s own people can be named', async () => {
  const { company, ana, close, closeOnly, reopenOnly } = await march();
  const elsewhere = await company.addEmployee({ teamId: (await company.addTeam()).id });
  await expect(closeOnly(ana, elsewhere)).rejects.toMatchObject({ status: 403 });
  await close();
  await expect(reopenOnly(ana, { id: crypto.randomUUID() })).rejects.toMatchObject({ status: 403 });
});

describe('one’s own incomplete day', () => {
  test('is not a manager’s to accept, though they may close the others', async () => {
    const { company, admin, marcos, post, close } = await march();
    await company.punch(marcos, '2027-03-30', '08:00');
    for (const body of [{}, { employeeIds: [marcos.id] }]) {
      await expect(
        post('close', { ...body, acknowledged: true }, marcos.client),
      ).rejects.toMatchObject({
        status: 403,
        code: 'own_incomplete_day',
      });
    }
    expect(
      await post('close', { acknowledged: true, leaveOwnOpen: true }, marcos.client),
    ).toMatchObject({
      status: 'open',
      people: { closed: 1 },
      member: null,
    });
    await close();
    expect((await admin.get('/payroll/totals?month=2027-03')).incompleteDays).toMatchObject([
      { name: 'Marcos Tavares', acceptedBy: 'Helena Prado' },
    ]);
  });

  test('is accepted by a company’s only admin, and that is logged', async () => {
    const { company, admin, close } = await march();
    const [{ cpf }] = await server.sql(
      `select author_cpf as cpf from ledger_records where company_id = $1 and nsr = 1`,
      [company.id],
    );
    await company.punch(await company.addEmployee({ cpf }), '2027-03-30', '08:00');
    await close();
    expect((await admin.get('/change-log?ownHours=true&subject=period')).items).toMatchObject([
      { action: 'accepted', from: '2027-03-30' },
    ]);
  });
});
