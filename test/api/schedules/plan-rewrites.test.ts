import { expect, test } from 'vitest';
import { STANDARD_SHIFT } from '../../support/company';
import { download, pagesOf } from '../../support/documents';
import { useServer } from '../../support/use-server';
import { companyWithAna } from './scene';

const server = await useServer();
const { company, admin, shift, ana, dayOf, closeMarch } = await companyWithAna(server);
const { client: manager } = await company.addManager();

const USUAL = '08:00–12:00, 13:00–17:00';
const LONG = '08:00–12:00, 13:00–19:00';
const longDay = { start: '08:00', breakStart: '12:00', breakEnd: '13:00', end: '19:00' };
const NEEDS_ADMIN = { code: 'plan_lowers_credit' };

const pathOf = (date, { id } = ana) => `/employees/${id}/plans/${date}`;
const plan = (who, date, times) =>
  who.request('PUT', pathOf(date), { times, reason: 'Inventário' });
const rewritesOf = async ({ id }, month = '2027-03') =>
  (await admin.get(`/employees/${id}/mirror?month=${month}`)).planRewrites;
const newcomer = (shiftId, trackedFrom) => company.addEmployee({ shiftId, trackedFrom });

test('only an admin can fit a past plan to the punches, and the mirror tells of it', async () => {
  await company.punch(ana, '2027-03-02', '08:00 12:00 13:00 19:00');
  await expect(plan(manager, '2027-03-02', longDay)).rejects.toMatchObject(NEEDS_ADMIN);
  expect(await dayOf(ana, '2027-03-02')).toMatchObject({ balanceMin: 120 });
  expect(await rewritesOf(ana)).toEqual([]);

  await plan(admin, '2027-03-02', longDay);
  expect(await dayOf(ana, '2027-03-02')).toMatchObject({ balanceMin: 0 });
  expect(await rewritesOf(ana)).toMatchObject([
    {
      date: '2027-03-02',
      before: { duty: USUAL },
      after: { duty: LONG },
      authorName: 'Helena Prado',
      reason: 'Inventário',
    },
  ]);
});

test('a manager may raise a past day’s credit, but not take it back', async () => {
  await company.punch(ana, '2027-03-03', '08:00 12:00 13:00 17:00');
  await plan(manager, '2027-03-03', null);
  await expect(manager.request('DELETE', pathOf('2027-03-03'))).rejects.toMatchObject(NEEDS_ADMIN);
  await admin.request('DELETE', pathOf('2027-03-03'), { reason: 'Folga lançada por engano' });
  expect((await rewritesOf(ana)).slice(1)).toMatchObject([
    { route: 'day', after: { duty: null }, authorName: 'Marcos Tavares' },
    { route: 'restore', after: { duty: USUAL }, reason: 'Folga lançada por engano' },
  ]);
});

test('a swap needs an admin when it costs either person, and keeps its reason from the other', async () => {
  const saturdays = await company.addShift({ ...STANDARD_SHIFT, weekDays: [6] });
  const bruno = await newcomer(saturdays.id, '2027-03-01');
  await company.punch(ana, '2027-03-06', '08:00 12:00 13:00 17:00');
  const swap = {
    employeeId: bruno.id,
    otherEmployeeId: ana.id,
    date: '2027-03-06',
    otherDate: '2027-04-09',
    reason: 'Cirurgia',
  };
  await expect(manager.post('/swaps', swap)).rejects.toMatchObject(NEEDS_ADMIN);
  await admin.post('/swaps', swap);
  expect(await rewritesOf(bruno)).toMatchObject([{ route: 'swap', reason: 'Cirurgia' }]);
  expect((await rewritesOf(ana)).at(-1).reason).toContain(bruno.name);
});

test('a back-dated move, its cancelling and a back-dated shift edit are noted on the days that they change', async () => {
  const long = await company.addShift({ ...STANDARD_SHIFT, ...longDay });
  const caio = await newcomer(shift.id, '2027-04-01');
  await admin.patch(`/employees/${caio.id}`, {
    shiftId: long.id,
    effectiveFrom: '2027-03-29',
    reason: 'Safra',
  });
  await admin.patch(`/shifts/${long.id}`, { end: '18:00', effectiveFrom: '2027-04-02' });
  const [move] = (await admin.get(`/employees/${caio.id}/timeline`)).changes;
  await admin.post(`/dated-changes/${move.id}/cancel`, { reason: 'Pessoa errada' });
  expect(await rewritesOf(caio)).toEqual([]);
  expect(await rewritesOf(caio, '2027-04')).toMatchObject([
    { date: '2027-04-01', route: 'move', before: { duty: USUAL }, reason: 'Safra' },
    { date: '2027-04-02', route: 'move', after: { duty: LONG } },
    { date: '2027-04-02', route: 'shift', before: { duty: LONG }, reason: null },
    { date: '2027-04-01', after: { duty: USUAL }, reason: 'Pessoa errada' },
    { date: '2027-04-02', after: { duty: USUAL } },
  ]);
});

test('a day that is not over is planned freely, and leaves no note', async () => {
  await plan(manager, '2027-04-05', longDay);
  await plan(manager, '2027-04-06', null);
  expect(await rewritesOf(ana, '2027-04')).toEqual([]);
});

test('a closed month seals them, and its PDF prints them', async () => {
  const open = await rewritesOf(ana);
  await closeMarch();
  expect(await rewritesOf(ana)).toEqual(open);
  const [{ summary }] = await server.sql('select summary from seals where employee_id = $1', [
    ana.id,
  ]);
  expect(JSON.parse(summary).planRewrites).toEqual(open);
  expect(await admin.get('/reports/audit')).toMatchObject({ intact: true });

  const { bytes } = await download(admin, `/employees/${ana.id}/mirror/pdf?month=2027-03`);
  const text = (await pagesOf(bytes)).join(' ');
  expect(text).toContain(`02/03: era ${USUAL}; passou a ${LONG}. Por Helena Prado, em 05/04/2027`);
  expect(text).toContain('Volta à escala: Folga lançada por engano');
  expect(text).not.toContain('Cirurgia');
});
