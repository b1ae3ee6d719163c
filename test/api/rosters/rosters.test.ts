import { calendarMonth, datesIn } from '@prumo/core/time/calendar';
import { describe, expect, test } from 'vitest';
import { foundCompany, STANDARD_SHIFT } from '../../support/company';
import { pagesOf } from '../../support/documents';
import { useServer } from '../../support/use-server';
import { faultsOf, shortfallOf, weekdayOf, workdaysOf } from './checker';
import { DAY_OFF, feb, NOW, openShop, WORKDAY } from './shop';

const server = await useServer({ now: NOW });
const company = await foundCompany(server);
const { admin } = company;
const weekdays = await company.addShift();
const fromSunday = await company.addShift({ ...STANDARD_SHIFT, weekDays: [0, 1, 2, 3, 4] });
const [JANUARY, FEBRUARY] = ['2027-01', '2027-02'].map((month) => datesIn(calendarMonth(month)));

const planPath = ({ id }, date) => `/employees/${id}/plans/${date}`;
const setPlan = (person, date, plan) =>
  admin.request('PUT', planPath(person, date), { ...plan, reason: 'By hand' });

async function shopWith(...names) {
  const shop = await openShop(server, company);
  const add = (name) => company.addEmployee({ name, teamId: shop.team.id, shiftId: weekdays.id });
  return [shop, ...(await Promise.all(names.map(add)))];
}

describe('ten people in February 2027', async () => {
  const shop = await openShop(server, company);
  const pairs = [
    ['AB', 'female', weekdays],
    ['CD', 'female', fromSunday, '2027-01-24'],
    ['EF', 'male', weekdays],
    ['GH', 'male', fromSunday, '2027-01-24'],
    ['IJ', 'male', fromSunday, '2027-01-17'],
  ];
  const history = {};
  for (const [names, sex, shift, sundayOff] of pairs) {
    for (const name of names) {
      const person = await company.addEmployee({
        name,
        sex,
        teamId: shop.team.id,
        shiftId: shift.id,
      });
      if (sundayOff) await setPlan(person, sundayOff, DAY_OFF);
      history[name] = {
        sundayOffEvery: sex === 'female' ? 2 : 3,
        before: JANUARY.filter(
          (date) => shift.weekDays.includes(weekdayOf(date)) && date !== sundayOff,
        ),
      };
    }
  }

  test.each([
    [[7, 6, 6, 6, 6, 7, 8], 4],
    [[6, 7, 7, 7, 7, 8, 8], 0],
  ])('needing %j from Sunday are lawfully %i short', async (byWeekday, least) => {
    await shop.need(byWeekday);
    const roster = await shop.solve();
    const people = roster.people.map((person) => ({
      name: person.name,
      sundayOffEvery: history[person.name].sundayOffEvery,
      works: new Set([...history[person.name].before, ...workdaysOf(person)]),
    }));
    expect(roster).toMatchObject({ status: 'draft', shortfall: least, outcome: 'best' });
    expect(shortfallOf(people, FEBRUARY, byWeekday)).toBe(least);
    expect(people.flatMap((person) => faultsOf(person, FEBRUARY))).toEqual([]);
    expect(roster.people.map((person) => workdaysOf(person).length)).toEqual(Array(10).fill(20));
    expect(roster.people.flatMap(({ warnings }) => warnings)).toEqual([]);
    for (const { shortage } of roster.groups[0].days.filter((day) => day.planned < day.needed)) {
      expect(shortage).toEqual({ cause: 'sundays', have: 24, want: 28 });
    }
  });

  test('keep their plans until the roster is published, and then have the roster’s', async () => {
    const [person] = (await shop.read()).people;
    const planned = async () => {
      const plans = FEBRUARY.map((date) => admin.get(planPath({ id: person.employeeId }, date)));
      return workdaysOf({ days: await Promise.all(plans) });
    };
    expect(await planned()).toEqual(FEBRUARY.filter((date) => weekdayOf(date) % 6 > 0));
    expect(await shop.publish()).toMatchObject({ status: 'published', shortfall: 0 });
    expect(await planned()).toEqual(workdaysOf(person));
  });

  test('are adjusted to one more day off in a few cells', async () => {
    const [person] = (await shop.read()).people;
    const date = workdaysOf(person).find((each) => each > feb(8) && weekdayOf(each) > 0);
    await shop.paint({ id: person.employeeId }, [date], DAY_OFF);
    const roster = await shop.solve();
    const changed = roster.people.flatMap(({ days }) => days.filter((day) => day.published));
    expect(roster).toMatchObject({ status: 'draft', shortfall: 0 });
    expect(workdaysOf(roster.people[0])).not.toContain(date);
    expect(changed.length).toBeLessThanOrEqual(6);
  });

  test('are printed for the wall, and a draft says that it is one', async () => {
    const { bytes } = await admin.attempt('GET', `${shop.path}/pdf`);
    expect((await pagesOf(bytes))[0]).toMatch(/February 2027[^]*DRAFT[^]*08:00–12:00/);
  });
});

test('pins that cannot meet the law are named, and the grid warns of them', async () => {
  const [shop, ana] = await shopWith('Ana');
  const { people } = await shop.paint(ana, [4, 5, 6, 7, 8, 9, 10].map(feb), 'usual');
  expect(people[0].warnings.map(({ code }) => code)).toContain('days_in_a_row');
  await expect(shop.solve()).rejects.toThrow(/Ana, 04\/02, .*10\/02: more than six days in a row/);
  expect((await shop.read()).status).toBe('draft');
});

test('nobody’s work on a draft is lost without a word', async () => {
  const [shop, ana] = await shopWith('Ana');
  const edit = (date, to) =>
    admin.patch(`${shop.path}/cells`, { cells: [{ employeeId: ana.id, date, from: WORKDAY, to }] });
  const morning = { times: { start: '08:00', end: '12:00' } };
  const { version } = await edit(feb(2), DAY_OFF);
  await edit(feb(2), DAY_OFF);
  await expect(edit(feb(2), morning)).rejects.toMatchObject({ code: 'roster_cell_changed' });
  await expect(admin.post(`${shop.path}/publish`, { version })).rejects.toMatchObject({
    code: 'roster_changed',
  });

  await setPlan(ana, feb(10), morning);
  expect((await admin.post(`${shop.path}/solve`)).status).toBe('solving');
  await expect(edit(feb(3), DAY_OFF)).rejects.toMatchObject({ code: 'roster_solving' });
  await server.runJobs();
  expect(await shop.cellOf(ana, feb(2))).toMatchObject({ plan: DAY_OFF, pinned: true });
  expect(await shop.cellOf(ana, feb(10))).toMatchObject({ plan: morning, pinned: true });

  await setPlan(ana, feb(2), morning);
  await expect(shop.publish()).rejects.toMatchObject({ code: 'roster_cell_overtaken' });
});

test('a company’s rosters take one worker between them, however many are asked for', async () => {
  const shops = [];
  for (const name of ['Ana', 'Bia', 'Caio']) shops.push((await shopWith(name))[0]);
  for (const { path } of shops) await admin.post(`${path}/solve`);
  const [running] = await server.context.db.transaction(async (tx) => {
    await tx.execute('lock table rosters');
    const jobs = server.runJobs();
    await expect.poll(server.countLockWaits).toBeGreaterThan(0);
    await server.runJobs();
    expect(await server.countLockWaits()).toBe(1);
    return [jobs];
  });
  await running;
  for (const shop of shops) {
    await server.runJobs();
    expect((await shop.read()).status).toBe('draft');
  }
});

test('positions are covered apart, around a vacation, and days that are not the manager’s to change stay', async () => {
  const [shop, ...people] = await shopWith('Ana', 'Bia', 'Caio', 'Davi');
  const till = await admin.post('/positions', { title: 'Caixa' });
  for (const { id } of people.slice(0, 2))
    await admin.patch(`/employees/${id}`, { positionId: till.id });
  const manager = await company.addManager(shop.team.id, { shiftId: weekdays.id });
  const joiner = await company.addEmployee({ name: 'Eva', shiftId: weekdays.id });
  await admin.patch(`/employees/${joiner.id}`, { teamId: shop.team.id, effectiveFrom: feb(1) });
  await shop.paint(joiner, [feb(2)], DAY_OFF);
  const away = { employeeId: people[0].id, start: feb(8), end: feb(21), status: 'approved' };
  await admin.post('/vacations', away);
  const everyDay = [1, 1, 1, 1, 1, 1, 1];
  await shop.need(everyDay, {
    needs: [{ positionId: till.id, byWeekday: everyDay }, { byWeekday: everyDay }],
  });
  const roster = await shop.solve(manager.client);
  expect(roster.shortfall).toBe(4);
  expect(roster.groups[1].days.filter((day) => day.shortage)).toEqual([]);
  expect((await shop.cellOf(people[0], feb(9))).kind).toBe('vacation');
  expect(roster.people.at(-1).days.filter((day) => day.published)).toEqual([]);
  expect((await shop.publish(manager.client)).status).toBe('published');
});

test('a holiday, a rest day and time on call are paid as such once published', async () => {
  const [shop, ana, bia] = await shopWith('Ana', 'Bia');
  await admin.post('/holidays', { date: feb(24), name: 'Padroeira', scope: 'national' });
  await shop.paint(ana, [feb(7), feb(24)], 'usual');
  await shop.paint(bia, [feb(24)], 'usual');
  await shop.paint(bia, [feb(7)], { ...DAY_OFF, onCall: { start: '08:00', end: '20:00' } });
  await shop.publish();
  for (const person of [ana, bia]) await company.punch(person, feb(1), '08:00 12:00 13:00 17:00');
  for (const day of [7, 24]) await company.punch(ana, feb(day), '08:00 12:00 13:00 17:00');
  server.setTime('2027-03-01 10:00');
  const dayOf = ({ id }, day) => admin.get(`/employees/${id}/days/${feb(day)}`);
  const doubled = { overtime: [{ minutes: 480, percent: 100 }] };
  expect(await dayOf(ana, 7)).toMatchObject(doubled);
  expect(await dayOf(ana, 24)).toMatchObject(doubled);
  expect(await dayOf(bia, 24)).toMatchObject({ absent: true });
  expect(await dayOf(bia, 7)).toMatchObject({ onCallMin: 720 });
});

test('published days take a new shift’s times when adjusted, outlast a change that is undone, and lapse for someone who also leaves the team', async () => {
  const [shop, ana] = await shopWith('Ana');
  await shop.need([0, 0, 1, 1, 1, 1, 1]);
  await shop.solve();
  await shop.publish();
  const startOn = async (day) => (await admin.get(planPath(ana, feb(day)))).times?.start;
  const mondayAndSaturday = () => Promise.all([15, 20].map(startOn));
  const move = (change, day = 15) =>
    admin.patch(`/employees/${ana.id}`, { ...change, effectiveFrom: feb(day) });

  await move({ shiftId: (await company.addShift({ ...STANDARD_SHIFT, start: '09:00' })).id }, 8);
  await shop.solve();
  await shop.publish();
  expect(await mondayAndSaturday()).toEqual([undefined, '09:00']);
  for (const end of ['12:00', '13:00'])
    await setPlan(ana, feb(15), { times: { start: '07:00', end } });
  expect(await admin.get(planPath(ana, feb(15)))).toMatchObject({ rosterPlan: DAY_OFF });
  await admin.request('DELETE', planPath(ana, feb(15)), {});
  await move({ teamId: company.team.id });
  expect(await mondayAndSaturday()).toEqual([undefined, '09:00']);
  await move({ shiftId: fromSunday.id });
  expect(await mondayAndSaturday()).toEqual(['08:00', undefined]);

  const { changes } = await admin.get(`/employees/${ana.id}/timeline`);
  await admin.post(`/dated-changes/${changes.at(-1).id}/cancel`, {});
  expect(await mondayAndSaturday()).toEqual([undefined, '09:00']);
});

test('a preview of publishing tells whose hours change, and leaves the draft a draft', async () => {
  const [shop, person] = await shopWith('Ana', 'Bia');
  await admin.patch(`/employees/${person.id}`, { trackedFrom: '2027-01-08' });
  const draft = await shop.paint(person, [feb(9)], DAY_OFF);
  expect(await admin.post(`${shop.path}/publish?dryRun=true`)).toMatchObject({
    status: 'published',
    effect: { people: [{ name: 'Ana', expectedMin: -480 }], days: [{ date: feb(9) }] },
  });
  expect(await shop.read()).toEqual(draft);
});
