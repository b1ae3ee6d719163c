import { formWith } from '@prumo/dev/server/api-client';
import { drawPortrait } from '@prumo/dev/server/sample/portraits';
import { expect, test } from 'vitest';
import { foundCompany, phonePunch, SITE, STANDARD_SHIFT } from '../../support/company';
import { saoPaulo } from '../../support/server';
import { useServer } from '../../support/use-server';
import { GUARD_NIGHTS } from '../schedules/scene';

const [MONDAY, TODAY] = ['2027-04-05', '2027-04-06'];
const server = await useServer({ now: `${TODAY} 12:30` });
const company = await foundCompany(server);
const { admin } = company;
const office = await company.addShift({ ...STANDARD_SHIFT, siteLat: SITE.lat, siteLng: SITE.lng });
const evenings = await company.addShift({ weekDays: [2], start: '14:00', end: '20:00' });
const nights = await company.addShift({
  ...GUARD_NIGHTS,
  cycle: { workDays: 1, restDays: 1, startsOn: MONDAY },
});
const manager = await company.addManager();
const hire = (name, shift = office, more = {}) =>
  company.addEmployee({ name, shiftId: shift.id, trackedFrom: TODAY, ...more });

const late = await hire('Lia', office, { trackedFrom: MONDAY });
await company.punch(late, MONDAY, '08:00 12:00 13:00');
const [lateArrival] = await company.punch(late, TODAY, '08:20');
const lunching = await hire('Bruno', office, { trackedFrom: MONDAY });
await company.punch(lunching, MONDAY, '08:00 12:00 13:00 19:30');
await company.punch(lunching, TODAY, '08:00 12:00');
await hire('Abel', office, { trackedFrom: MONDAY });
await hire('Eva', evenings);
const guard = await hire('Nilo', nights, { trackedFrom: MONDAY });
await company.punch(guard, MONDAY, '19:00 01:00 02:00 06:30');
const away = await hire('Vera');
await admin.post('/vacations', {
  employeeId: away.id,
  start: TODAY,
  end: TODAY,
  status: 'approved',
});
const roaming = await company.addUser({ name: 'Rita', shiftId: office.id });
const photo = await roaming.client.post('/files', formWith(await drawPortrait(1)));
await roaming.client.post(
  '/punches',
  phonePunch(server, { at: saoPaulo(`${TODAY} 08:00`), lat: -23.6, photoFileId: photo.id }),
);
const otherTeam = await company.addTeam();
await company.punch(await hire('Otto', office, { teamId: otherTeam.id }), TODAY, '09:00');

/** Walks the list one item a page. */
async function itemsAt(path) {
  const items = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await manager.client.get(`${path}&limit=1&cursor=${cursor}`);
    items.push(...page.items);
    cursor = page.nextCursor;
  }
  return items;
}

const namesAt = async (path) => (await itemsAt(path)).map(({ employeeName }) => employeeName);

test('each of today’s numbers opens the people behind it', async () => {
  const people = {
    present: ['Lia', 'Rita'],
    late: ['Lia'],
    on_break: ['Bruno'],
    absent: ['Abel'],
    not_due: ['Eva'],
    off: ['Nilo'],
    vacation: ['Vera'],
    not_started: ['Marcos Tavares'],
    left: [],
    on_leave: [],
  };
  const { presence, headcount } = await manager.client.get('/dashboard');
  for (const [group, names] of Object.entries(people)) {
    expect(await namesAt(`/dashboard/presence?group=${group}`), group).toEqual(names);
    expect(presence[group], group).toBe(names.length);
  }
  expect(headcount).toBe(8);
});

test('the trend ends yesterday, and a timeline’s open pair runs up to now', async () => {
  const { trend, days } = await manager.client.get('/dashboard');
  expect(trend).toHaveLength(28);
  expect(trend.at(-1)).toEqual({ date: MONDAY, absentDays: 1, lateDays: 0 });
  expect(days.absence).toBe(1);
  const span = (start, end) => ({
    start: Date.parse(saoPaulo(`${TODAY} ${start}`)),
    end: expect.closeTo(Date.parse(saoPaulo(`${TODAY} ${end}`)), -6),
  });
  expect(await itemsAt('/dashboard/presence?group=late')).toMatchObject([
    { planned: [span('08:00', '12:00'), span('13:00', '17:00')], worked: [span('08:20', '12:30')] },
  ]);
});

test('mirrors are paged by name, within the caller’s teams', async () => {
  const around = (client, { id }) => client.get(`/mirrors/neighbours?employeeId=${id}`);
  expect(await around(manager.client, guard)).toEqual({
    previousId: manager.id,
    nextId: roaming.id,
  });
  expect((await around(admin, guard)).nextId).not.toBe(roaming.id);
  expect(await around(manager.client, away)).toEqual({ previousId: roaming.id, nextId: null });
});

test('an admin sees every team, or one', async () => {
  expect(await admin.get('/dashboard')).toMatchObject({ headcount: 9, presence: { late: 2 } });
  expect(await admin.get(`/dashboard?teamId=${otherTeam.id}`)).toMatchObject({ headcount: 1 });
});

test('exceptions and bank totals agree with their lists', async () => {
  expect(await manager.client.get('/dashboard')).toMatchObject({
    days: { incomplete: 1, warning: 1 },
    events: { off_site: 1, unaccepted: 0 },
    bank: { credit: { people: 1, minutes: 120 }, debt: { people: 2, minutes: 510 } },
  });
  expect(await itemsAt('/dashboard/days?flag=incomplete')).toMatchObject([
    { employeeName: 'Lia', date: MONDAY, markTimes: ['08:00', '12:00', '13:00'] },
  ]);
  expect(await itemsAt('/dashboard/days?flag=warning')).toMatchObject([
    {
      employeeName: 'Bruno',
      warnings: [
        { code: 'overtime', actual: 150 },
        { code: 'unbroken_work', actual: 390 },
      ],
    },
  ]);
  expect(await namesAt('/dashboard/banks?group=debt')).toEqual(['Abel', 'Nilo']);
});

test('a terminal is silent after an hour without a call', async () => {
  expect(await manager.client.get('/dashboard')).toMatchObject({ silentTerminals: 0 });
  server.setTime(`${TODAY} 13:35`);
  expect(await manager.client.get('/dashboard')).toMatchObject({ silentTerminals: 1 });
  expect(await itemsAt('/dashboard/terminals?')).toHaveLength(1);
});

test('the monitor shows each person’s last punch that counts', async () => {
  const [mistake] = await company.punch(late, TODAY, '09:00');
  await manager.client.post(`/punches/${mistake.id}/annul`, { reason: 'Por engano' });
  const rows = Object.fromEntries(
    (await itemsAt('/monitor?')).map((row) => [row.employeeName, row]),
  );
  expect(rows).toMatchObject({
    Lia: { state: 'present', punch: { id: lateArrival.id, events: ['no_photo', 'late'] } },
    Rita: { punch: { lat: -23.6, thumbnailUrl: expect.any(String) } },
    Abel: { state: 'absent', punch: null },
  });
  expect(rows).not.toHaveProperty('Otto');
});

test.each([
  ['event=late', ['Lia']],
  ['event=off_site', ['Rita']],
  ['photo=true', ['Rita']],
  [`from=${TODAY}&search=nilo`, ['Nilo', 'Nilo', 'Nilo']],
  [`employeeId=${guard.id}&to=${MONDAY}&photo=false`, ['Nilo']],
])('events are filtered, case %#', async (filter, names) => {
  expect(await namesAt(`/events?${filter}`)).toEqual(names);
});

test('a punch stops being late once the plan says so', async () => {
  await manager.client.request('PUT', `/employees/${late.id}/plans/${TODAY}`, {
    times: { start: '08:20', end: '14:20' },
    reason: 'Combinado',
  });
  expect(await namesAt('/events?event=late')).toEqual([]);
});

test('in the small hours, a night shift is still in yesterday’s workday', async () => {
  await company.punch(guard, '2027-04-07', '19:15');
  server.setTime('2027-04-08 00:30');
  expect(await itemsAt('/dashboard/presence?group=present')).toMatchObject([
    { employeeName: 'Nilo', date: '2027-04-07', lateMin: 15 },
  ]);
});
