import { expect, test } from 'vitest';
import { foundCompany, STANDARD_SHIFT } from '../../support/company';
import { useServer } from '../../support/use-server';
import { DAY_OFF, feb, NOW, openShop, WORKDAY } from './shop';

const server = await useServer({ now: NOW });
const company = await foundCompany(server);
const { admin } = company;
const shop = await openShop(server, company);
const teamId = shop.team.id;
const weekdays = await company.addShift();
const fromTuesday = await company.addShift({ ...STANDARD_SHIFT, weekDays: [2, 3, 4, 5, 6] });
const late = await company.addShift({ weekDays: [1, 2, 3, 4, 5], start: '17:00', end: '23:00' });
const hire = (name, { id: shiftId }) => company.addUser({ name, teamId, shiftId });
const [ana, bia] = [await hire('Ana', weekdays), await hire('Bia', fromTuesday)];
const [caio, davi] = [await hire('Caio', weekdays), await hire('Davi', late)];
const manager = (await company.addManager(teamId)).client;

const planPath = ({ id }, day) => `/employees/${id}/plans/${feb(day)}`;
const planOf = (person, day) => admin.get(planPath(person, day));
const act = (client, { id }, step, body?) => client.post(`/plan-requests/${id}/${step}`, body);
const APPROVED = { decision: 'approved' };

async function noticesOf(client) {
  await server.runJobs();
  return (await client.get('/me/notices')).items.map(({ title, text }) => `${title}\n${text}`);
}

test('a one-day change keeps a rest day’s rate unless the day off is moved, and says what it breaks', async () => {
  const sunday = (more) =>
    manager.request('PUT', `${planPath(ana, 7)}?dryRun=true`, {
      ...WORKDAY,
      reason: 'Cover',
      ...more,
    });
  const extra = await sunday({});
  expect(extra).toMatchObject({ kind: 'rest', times: null, extra: WORKDAY });
  expect(extra.warnings).toMatchObject([{ code: 'few_rest_days', date: feb(7) }]);
  expect(await sunday({ dayOffMovedTo: feb(3) })).toMatchObject({
    kind: 'work',
    edits: [
      { before: DAY_OFF, plan: WORKDAY },
      { date: feb(3), plan: DAY_OFF },
    ],
    warnings: [],
  });
  await expect(sunday({ dayOffMovedTo: feb(6) })).rejects.toMatchObject({ code: 'not_a_workday' });

  const swap = { employeeId: ana.id, otherEmployeeId: davi.id, date: feb(2), reason: 'Dentist' };
  expect((await manager.post('/swaps?dryRun=true', swap)).warnings).toMatchObject([
    { employeeName: 'Ana', date: feb(3), code: 'short_rest', actual: 540 },
    { employeeName: 'Davi', date: feb(2), code: 'short_rest', actual: 540 },
  ]);
});

test('the solver honours an asked-for day off, and publishing grants it and says what changed', async () => {
  await shop.need([0, 2, 2, 2, 2, 2, 1]);
  await shop.publish();
  await ana.client.post('/plan-requests', { kind: 'day_off', date: feb(24) });
  await shop.solve();
  expect((await planOf(ana, 24)).kind).toBe('work');
  await shop.publish();
  const { days, requests } = await ana.client.get('/me/schedule');
  expect(days.find(({ date }) => date === feb(24)).plan).toEqual(DAY_OFF);
  expect(requests).toMatchObject([{ status: 'approved' }]);
  expect(await noticesOf(ana.client)).toContainEqual(expect.stringMatching(/24\/02.*\n.*day off/));
  expect(await noticesOf(caio.client)).toEqual([]);
});

test('a swap takes the colleague’s yes and then the manager’s, and undoing it restores the roster', async () => {
  const { colleagues } = await caio.client.get(`/me/schedule/colleagues?date=${feb(24)}`);
  expect(colleagues.map(({ name }) => name)).toEqual(['Ana', 'Davi']);
  const swap = await caio.client.post('/plan-requests', {
    kind: 'swap',
    date: feb(24),
    colleagueId: ana.id,
  });
  await expect(act(manager, swap, 'review', APPROVED)).rejects.toMatchObject({ status: 409 });
  expect(await noticesOf(ana.client)).toContainEqual(expect.stringContaining('Caio has asked'));
  await act(ana.client, swap, 'answer', { accepted: true });
  expect((await manager.get('/plan-requests/queue')).items).toMatchObject([{ id: swap.id }]);
  await act(manager, swap, 'review', APPROVED);
  expect(await planOf(caio, 24)).toMatchObject(DAY_OFF);
  expect(await planOf(ana, 24)).toMatchObject({ extra: WORKDAY });

  await manager.request('DELETE', planPath(caio, 24));
  expect(await planOf(caio, 24)).toMatchObject(WORKDAY);
  expect(await planOf(ana, 24)).toMatchObject({ ...DAY_OFF, extra: null });
});

test('a request is not approved over a plan that has changed since', async () => {
  const asked = await bia.client.post('/plan-requests', {
    kind: 'day_off',
    date: feb(17),
    otherDate: feb(15),
  });
  const times = { start: '08:00', end: '12:00' };
  await manager.request('PUT', planPath(bia, 17), { times, reason: 'Stocktaking' });
  await expect(act(manager, asked, 'review', APPROVED)).rejects.toMatchObject({
    code: 'plan_request_outdated',
  });
});

test('a cover lists the lawful by extra pay, and the first to accept takes it', async () => {
  await manager.request('PUT', planPath(caio, 14), { ...WORKDAY, reason: 'Sale' });
  const eva = await hire('Eva', weekdays);
  const gap = { date: feb(13), absentId: bia.id };
  const list = () => manager.get(`/covers?${new URLSearchParams(gap)}`);
  const byName = async () =>
    Object.fromEntries((await list()).candidates.map((one) => [one.name, one]));
  expect(await byName()).toMatchObject({
    Ana: { lawful: true, costMin: 0, movedTo: feb(8) },
    Davi: { lawful: false },
  });

  await shop.need([0, 5, 5, 5, 5, 5, 1]);
  expect((await list()).candidates.map(({ lawful }) => lawful)).toEqual([true, true, false, false]);
  expect(await byName()).toMatchObject({
    Ana: { extraMin: 480, percent: 100, movedTo: null },
    Caio: {
      warnings: expect.arrayContaining([expect.objectContaining({ code: 'days_in_a_row' })]),
    },
    Davi: { warnings: expect.arrayContaining([expect.objectContaining({ code: 'short_rest' })]) },
  });
  const offer = ({ id }) => manager.post('/covers', { ...gap, employeeId: id });
  await expect(offer(davi)).rejects.toMatchObject({ code: 'cover_unavailable' });
  const [toAna, toEva] = [await offer(ana), await offer(eva)];
  const answers = await Promise.allSettled([
    act(ana.client, toAna, 'answer', { accepted: true }),
    act(eva.client, toEva, 'answer', { accepted: true }),
  ]);
  expect(answers.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  const extras = [await planOf(ana, 13), await planOf(eva, 13)].filter(({ extra }) => extra);
  expect(extras).toMatchObject([{ kind: 'rest', extra: WORKDAY }]);
  expect(await noticesOf(manager)).toContainEqual(expect.stringContaining('It was accepted'));
});

test('a cover that a deputy asked for can be taken', async () => {
  const turn = { deputyId: davi.id, from: '2027-01-08', to: feb(28) };
  await manager.post('/deputies', turn);
  const gil = await hire('Gil', weekdays);
  const gap = { date: feb(27), absentId: bia.id, employeeId: gil.id };
  const offer = await davi.client.post('/covers', gap);
  expect(await act(gil.client, offer, 'answer', { accepted: true })).toMatchObject({
    status: 'approved',
  });
});
