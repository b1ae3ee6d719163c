import { datesIn } from '@prumo/core/time/calendar';
import { mapValues } from 'es-toolkit/object/mapValues';
import { pickBy } from 'es-toolkit/object/pickBy';
import { expect, test } from 'vitest';
import { absence, correction, foundTeam, NIGHT_SHIFT } from '../../support/requests';
import { useServer } from '../../support/use-server';
import { attempt, changesFor, drawSequences } from '../hours/random-changes';

const server = await useServer();
const APPROVED = { decision: 'approved' };

/** Every row that a change can write, apart from what settling derives from them. */
async function storedInputs() {
  const tables =
    `employees assignments dated_changes plan_rewrites shift_versions parameter_versions holidays vacations
    plan_changes requests punches annulments bank_entries change_log ledger_heads ledger_records
    graphile_worker.jobs`.split(/\s+/);
  const digests = tables.map(
    (table) =>
      `(select md5(string_agg(t::text, '' order by t::text)) from ${table} t) as "${table}"`,
  );
  return server.sql(`select ${digests.join()}`);
}

/** A person's figures as the mirror, the bank and the payroll show them. */
async function shownFigures({ admin, mirror }, person) {
  const bank = await admin.get(`/employees/${person.id}/bank`);
  const figures = { bankMin: bank.balanceMin, bankDueMin: bank.dueMin };
  for (const month of ['2027-03', '2027-04']) {
    const { balanceMin, absentDays, incompleteDays } = (await mirror(month, person)).totals;
    const { people } = await admin.get(`/payroll/totals?month=${month}`);
    const pay = people.find(({ employeeId }) => employeeId === person.id)?.totals;
    for (const [name, value] of Object.entries({
      balanceMin,
      absentDays,
      incompleteDays,
      ...pay,
    })) {
      figures[name] = (figures[name] ?? 0) + value;
    }
  }
  return figures;
}

test('a preview of any change saves nothing, and tells exactly what saving then does', async () => {
  const team = await foundTeam(server);
  const nights = await team.company.addShift(NIGHT_SHIFT);
  server.setTime('2027-04-05 10:00');
  const person = await team.company.addEmployee({ shiftId: team.shift.id });
  const moved = new Set();

  async function request(method, path, body) {
    // Read first, since any read settles stale days and so may queue a notice of a real one.
    const before = await shownFigures(team, person);
    const inputs = await storedInputs();
    const previewed = await team.admin.attempt(method, `${path}?dryRun=true`, body);
    expect(await storedInputs()).toEqual(inputs);
    const saved = await team.admin.attempt(method, path, body);
    expect(saved.status, path).toBe(previewed.status);
    if (saved.status >= 400) return expect([409, 422]).toContain(saved.status);

    const after = await shownFigures(team, person);
    const actual = mapValues(
      { ...before, ...after },
      (_, name) => (after[name] ?? 0) - (before[name] ?? 0),
    );
    const { employeeId, name, workedMin, expectedMin, comingLeaveMin, payItems, ...told } =
      previewed.body.effect.people.find((one) => one.employeeId === person.id) ?? {};
    expect(pickBy({ ...told, ...payItems }, Boolean), path).toEqual(pickBy(actual, Boolean));
    for (const figure of Object.keys(pickBy(actual, Boolean))) moved.add(figure);
    return saved.body;
  }
  const admin = {
    request,
    patch: (path, body) => request('PATCH', path, body),
    post: (path, body) =>
      path === '/requests' ? team.admin.post(path, body) : request('POST', path, body),
  };
  const approve = ({ id }) => request('POST', `/requests/${id}/review`, APPROVED);
  const changes = changesFor(server, { ...team, admin, approve }, nights, person);
  const [steps] = drawSequences({
    kinds: [...Object.keys(changes), 'punch', 'night'],
    dates: datesIn({ from: '2027-03-16', to: '2027-04-05' }),
    length: 45,
    seed: 8,
    numRuns: 1,
  });
  for (const step of steps) await attempt(changes, step);
  expect([...moved]).toEqual(
    expect.arrayContaining([
      'balanceMin',
      'bankMin',
      'absentDays',
      'incompleteDays',
      'lostRest',
      'night',
      'overtime100',
    ]),
  );
});

test('a preview reaches the days that a new tracking start brings in', async () => {
  const { company, admin, ana } = await foundTeam(server);
  await company.punch(ana, '2027-03-18', '08:00 12:00 13:00 17:00');
  const { effect } = await admin.patch(`/employees/${ana.id}?dryRun=true`, {
    trackedFrom: '2027-03-01',
  });
  expect(effect.people).toMatchObject([{ name: 'Ana Lima', bankMin: -104 * 60, absentDays: 13 }]);
  expect(effect.days.map(({ date }) => date)).toHaveLength(13);
});

test('a preview of an earlier last day takes away the pay of the months that it leaves', async () => {
  const { company, admin, ana } = await foundTeam(server);
  await company.punch(ana, '2027-03-18', '22:00 23:45');
  const { people } = await admin.get('/payroll/totals?month=2027-03');
  const { night } = people.find(({ employeeId }) => employeeId === ana.id).totals;
  const { effect } = await admin.patch(`/employees/${ana.id}?dryRun=true`, {
    active: false,
    terminatedOn: '2027-02-26',
  });
  expect(effect.people).toMatchObject([{ payItems: { night: -night } }]);
});

test('a preview of many decisions names the refused, counts the rest, and holds up no punch', async () => {
  const { company, admin, ana, ask } = await foundTeam(server);
  await company.punch(ana, '2027-03-01', '08:00 13:00 17:30');
  const sound = await ask(correction('2027-03-01', '12:00'));
  const overtaken = await ask(correction('2027-03-02', '08:00'));
  const coming = await ask(absence('2027-06-01'));
  await company.punch(ana, '2027-03-02', '08:00');

  const ids = [sound.id, overtaken.id, coming.id];
  const answer = await server.context.db.transaction(async (tx) => {
    await tx.execute('select from ledger_heads for update');
    return admin.post('/requests/review?dryRun=true', { ids, ...APPROVED });
  });
  expect(answer).toMatchObject({
    refused: [{ id: overtaken.id, code: 'correction_on_punch' }],
    effect: {
      people: [{ balanceMin: 30, bankMin: 30, incompleteDays: -1, comingLeaveMin: 480 }],
      days: [{ date: '2027-03-01' }, { date: '2027-06-01', after: { provisional: true } }],
    },
  });
  expect(await admin.get('/requests/queue/count')).toEqual({ count: 3 });
});

test('a call that has no preview refuses to be tried, and so saves nothing', async () => {
  const { admin } = await foundTeam(server);
  await expect(admin.post('/teams?dryRun=true', { name: 'Ensaio' })).rejects.toMatchObject({
    code: 'no_preview',
  });
  expect((await admin.get('/teams?search=Ensaio')).items).toEqual([]);
});
