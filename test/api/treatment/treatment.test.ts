import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { phonePunch, SITE, STANDARD_SHIFT } from '../../support/company';
import { absence, correction, dropWaitingJobs, foundTeam } from '../../support/requests';
import { useServer } from '../../support/use-server';

const [MONDAY, TUESDAY, LAST_DAY] = ['2027-03-29', '2027-03-30', '2027-03-31'];
const [NOW, ON_TIME] = ['2027-04-01 10:00', '08:00 12:00 13:00 17:00'];
const server = await useServer({ now: NOW });
const atSite = { ...STANDARD_SHIFT, siteLat: SITE.lat, siteLng: SITE.lng };
const { company, admin, shift, ana, marcos, day } = await foundTeam(server, atSite);

async function hire(punchesByDate, more = {}) {
  const [trackedFrom] = Object.keys(punchesByDate);
  const person = await company.addEmployee({ shiftId: shift.id, trackedFrom, ...more });
  for (const [date, times] of Object.entries(punchesByDate))
    if (times) await company.punch(person, date, times);
  return person;
}

const list = (query = '', part = '') =>
  marcos.client.get(`/treatment/days${part}?from=2027-03-01&to=${LAST_DAY}${query}`);

const rowsOf = async (...people) =>
  (await list()).items.filter(({ employeeId }) => people.some(({ id }) => id === employeeId));

const stepOn = (rows, fix?, reasonCode = 'forgot_punch') => ({
  id: randomUUID(),
  reasonCode,
  text: 'Seen at the month’s end.',
  days: rows.map((row) => ({ ...row, fix: fix ?? row.suggestion })),
});

const take = (step) => marcos.client.post('/treatment/steps', step);
const undo = ({ id }) => marcos.client.post(`/treatment/steps/${id}/undo`);
const refusalsOf = async (step) => (await take(step)).refused.map(({ code }) => code);

test('a suggestion is saved once, undone without erasing anything, and can be chosen again', async () => {
  const person = await hire({ [LAST_DAY]: '08:00 12:00 13:00' });
  const rows = await rowsOf(person);
  expect(rows).toMatchObject([{ problems: ['incomplete'], suggestion: { times: ['17:00'] } }]);

  const step = stepOn(rows);
  expect([await refusalsOf(step), await refusalsOf(step)]).toEqual([[], []]);
  expect(await day(LAST_DAY, person)).toMatchObject({ workedMin: 480, incomplete: false });
  expect(await refusalsOf(stepOn(rows, { kind: 'add', times: ['18:00'] }))).toEqual([
    'day_changed',
  ]);

  await undo(step);
  await undo(step);
  expect(await rowsOf(person)).toEqual(rows);
  expect((await day(LAST_DAY, person)).disregarded).toMatchObject([{ status: 'annulled' }]);
  expect(await refusalsOf(stepOn(rows))).toEqual([]);
  expect(await admin.get('/reports/audit')).toMatchObject({ intact: true });
});

test('a repeated punch is annulled, and undoing that puts its time back', async () => {
  const person = await hire({ [LAST_DAY]: `07:57 ${ON_TIME}` });
  const step = stepOn(await rowsOf(person));
  await take(step);
  expect(await rowsOf(person)).toEqual([]);
  await undo(step);
  expect(await rowsOf(person)).toMatchObject([{ suggestion: { kind: 'annul', time: '08:00' } }]);
  expect(await admin.get('/reports/audit')).toMatchObject({ intact: true });
});

test('an inverted day and its neighbours are mended by moving punches, and moved back', async () => {
  const calledOut = `${ON_TIME} 22:00 04:30`;
  const person = await hire({ [MONDAY]: calledOut, [TUESDAY]: calledOut, [LAST_DAY]: ON_TIME });
  const rows = await rowsOf(person);
  expect(rows.map(({ suggestion }) => suggestion)).toMatchObject(
    [MONDAY, MONDAY, TUESDAY].map((to) => ({ kind: 'move', time: '04:30', to })),
  );
  const inverted = await admin.get('/periods/exceptions?month=2027-03&kind=inverted_day');
  expect(inverted.items).toMatchObject([{ employeeId: person.id, date: TUESDAY }]);

  const step = stepOn(rows);
  expect(await refusalsOf(step)).toEqual([]);
  expect(await day(TUESDAY, person)).toMatchObject({ inverted: false, balanceMin: 446 });
  await undo(step);
  expect(await rowsOf(person)).toEqual(rows);
});

test('a power cut is one step, for those who left early, could not punch out or never came', async () => {
  const people = [];
  for (const times of ['08:00 12:00 13:00 15:00', '08:00 12:00 13:00', ''])
    people.push(await hire({ [LAST_DAY]: times }));
  const balances = () =>
    Promise.all(people.map(async (person) => (await day(LAST_DAY, person)).balanceMin));
  const rows = await rowsOf(...people);
  const step = stepOn(
    rows,
    { kind: 'cover', times: ['15:00'], addsExit: true },
    'employer_excused',
  );

  const { effect } = await marcos.client.post('/treatment/steps?dryRun=true', step);
  expect(effect.people.filter(({ balanceMin }) => balanceMin === 120)).toHaveLength(2);
  expect(await balances()).toEqual([-120, 0, -480]);
  expect(await refusalsOf(step)).toEqual([]);
  const undoing = await marcos.client.post(`/treatment/steps/${step.id}/undo?dryRun=true`);
  expect(undoing.effect.people.filter(({ balanceMin }) => balanceMin === -120)).toHaveLength(2);
  expect(await balances()).toEqual([0, 0, -360]);
  await undo(step);
  expect(await rowsOf(...people)).toEqual(rows);
});

test('a step or an undo that fails half-way saves nothing, and a refused day stops no other', async () => {
  const people = [];
  for (const last of ['13:00', '13:00', '15:00'])
    people.push(await hire({ [LAST_DAY]: `08:00 12:00 ${last}` }));
  const rows = [];
  for (const person of people) rows.push(...(await rowsOf(person)));
  const step = stepOn(
    rows,
    { kind: 'cover', times: ['15:00'], addsExit: true },
    'employer_excused',
  );
  const incomplete = () =>
    Promise.all(people.map(async (person) => (await day(LAST_DAY, person)).incomplete));
  async function failingAtSecond(call) {
    await server.sql(`alter table day_treatments
      add constraint breaks check (employee_id <> '${people[1].id}') not valid`);
    await expect(call(step)).rejects.toMatchObject({ status: 500 });
    await server.sql('alter table day_treatments drop constraint breaks');
  }

  await failingAtSecond(take);
  expect(await incomplete()).toEqual([true, true, true]);
  expect(await Promise.all([refusalsOf(step), refusalsOf(step)])).toEqual([
    ['correction_on_punch'],
    ['correction_on_punch'],
  ]);
  await failingAtSecond(undo);
  expect(await incomplete()).toEqual([false, false, true]);
  await undo(step);
  expect(await incomplete()).toEqual([true, true, true]);
  expect(await admin.get('/reports/audit')).toMatchObject({ intact: true });
});

test('one step mixes kinds of fix over a person’s days, and leaves out only those refused', async () => {
  const days = { [MONDAY]: '08:00 12:00 13:00', [TUESDAY]: `07:57 ${ON_TIME}`, [LAST_DAY]: '' };
  const [first, second] = [await hire(days), await hire(days)];
  const rows = [...(await rowsOf(first)), ...(await rowsOf(second))];
  const step = stepOn(rows);
  expect(step.days.map(({ fix }) => fix.kind).join()).toBe('add,annul,check,add,annul,check');
  step.days[1].version = 'outdated';
  step.days[3].fix = { kind: 'add', times: ['13:00'] };

  expect((await take(step)).refused).toMatchObject([
    { employeeId: first.id, date: TUESDAY, code: 'day_changed' },
    { employeeId: second.id, date: MONDAY, code: 'correction_on_punch' },
  ]);
  expect([await rowsOf(first), await rowsOf(second)]).toEqual([[rows[1]], [rows[3]]]);
  expect((await Promise.all([undo(step), undo(step)])).flatMap((one) => one.refused)).toEqual([]);
  expect(await rowsOf(first, second)).toHaveLength(rows.length);
  expect(await admin.get('/reports/audit')).toMatchObject({ intact: true });
});

test('closing wants each absence explained, checked or acknowledged', async () => {
  const person = await hire({ [MONDAY]: '' });
  const scope = { month: '2027-03', employeeIds: [person.id] };
  const absences = async () =>
    (await admin.get(`/periods/exceptions?month=2027-03&kind=absence&employeeId=${person.id}`))
      .items;
  const [first, second, third] = await rowsOf(person);
  expect(await absences()).toHaveLength(3);
  await take(stepOn([first], { kind: 'cover' }, 'unexcused'));
  await take(stepOn([second], { kind: 'cover' }, 'bank_time_off'));
  expect(await day(MONDAY, person)).toMatchObject({ payrollAbsenceMin: 480, bankMin: 0 });
  expect(await day(TUESDAY, person)).toMatchObject({ absent: false, bankMin: -480 });
  await expect(admin.post('/periods/close', scope)).rejects.toMatchObject({
    code: 'exceptions_not_acknowledged',
  });

  const check = stepOn([third]);
  await take(check);
  await undo(check);
  expect(await absences()).toMatchObject([{ date: LAST_DAY }]);
  await take(stepOn([third]));
  expect(await admin.post('/periods/close', scope)).toMatchObject({ people: 1 });
  expect(await refusalsOf(stepOn([third], { kind: 'cover' }, 'employer_excused'))).toHaveLength(1);
});

test('a check settles doubtful punches until the day’s marks change', async () => {
  for (const time of ['08:00', '17:00']) {
    server.setTime(`${LAST_DAY} ${time}`);
    await ana.client.post('/punches', phonePunch(server, { lat: -23.6, mocked: true }));
  }
  server.setTime(NOW);
  const mocked = async () =>
    (await admin.get('/periods/exceptions/count?month=2027-03')).mocked_punch;
  const { items } = await list('&problem=off_site');
  expect(items).toMatchObject([
    { problems: ['missing_pair', 'warning', 'mocked_position', 'off_site'] },
  ]);
  expect(await mocked()).toBe(2);

  await take(stepOn(items, { kind: 'check' }));
  expect([await rowsOf(ana), await mocked()]).toEqual([[], 0]);
  await take(stepOn(items));
  expect(await rowsOf(ana)).toMatchObject([{ problems: ['mocked_position', 'off_site'] }]);
});

test('a question reaches the inbox, and leaves it when it is withdrawn or answered', async () => {
  const bia = await company.addUser({ shiftId: shift.id, trackedFrom: LAST_DAY });
  const inbox = async () => (await bia.client.get('/me/notices')).items;
  async function ask(...people) {
    await dropWaitingJobs(server);
    const step = stepOn(await rowsOf(...people), { kind: 'ask' });
    const refusals = await refusalsOf(step);
    await server.runJobs();
    return { ...step, refusals };
  }
  const first = await ask(bia, await hire({ [LAST_DAY]: '' }));
  expect(first.refusals).toEqual(['cannot_be_asked']);
  expect(await inbox()).toMatchObject([{ kind: 'day_questioned', comment: first.text }]);
  await undo(first);
  expect(await inbox()).toEqual([]);

  await ask(bia);
  expect(await inbox()).toHaveLength(1);
  await bia.client.post('/requests', absence(LAST_DAY, '', { reasonCode: 'external_work' }));
  expect(await inbox()).toEqual([]);
  expect(await rowsOf(bia)).toMatchObject([{ heldBy: 'pending_request', suggestion: null }]);
});

test('nobody treats their own day, and an incomplete day cannot be checked away', async () => {
  await company.punch(marcos, LAST_DAY, '08:00');
  const own = await rowsOf(marcos);
  expect(own).toMatchObject([{ heldBy: 'own_hours', suggestion: null }]);
  expect(await refusalsOf(stepOn(own, { kind: 'add', times: ['17:00'] }))).toEqual(['own_hours']);
  const other = await rowsOf(await hire({ [LAST_DAY]: '08:00' }));
  expect(await refusalsOf(stepOn(other, { kind: 'check' }))).toEqual(['day_needs_punch']);
});

test('only someone who may review a request files it approved', async () => {
  const person = await hire({ [LAST_DAY]: '08:00 12:00 13:00' });
  const approved = (employeeId) => correction(LAST_DAY, '17:30', { employeeId, approve: true });
  const draft = approved(person.id);
  expect(await marcos.client.post('/requests?dryRun=true', draft)).toMatchObject({
    status: 'approved',
    effect: { people: [{ balanceMin: 30, incompleteDays: -1 }], days: [{ date: LAST_DAY }] },
  });
  expect(await day(LAST_DAY, person)).toMatchObject({ incomplete: true });
  for (const sent of [draft, draft])
    expect(await marcos.client.post('/requests', sent)).toMatchObject({ status: 'approved' });
  expect(await day(LAST_DAY, person)).toMatchObject({ balanceMin: 30 });

  for (const { id, client } of [ana, marcos]) {
    await expect(client.post('/requests', approved(id))).rejects.toMatchObject({ status: 403 });
    expect((await client.get(`/requests?employeeId=${id}&status=pending`)).items).toEqual([]);
  }
});

test('pages hold each day once', async () => {
  const { items } = await list();
  const paged = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await list(`&limit=2&cursor=${cursor}`);
    const { count } = await list(`&cursor=${cursor}`, '/count');
    expect(count).toBe(items.length - paged.length);
    paged.push(...page.items);
    cursor = page.nextCursor;
  }
  expect(paged).toEqual(items);
});
