import { expect, test } from 'vitest';
import { useServer } from '../../support/use-server';
import { companyWithAna, GUARD_NIGHTS } from './scene';

const server = await useServer();
const { company, admin, shift, ana, dayOf, expectedOn, closeMarch, logOf } =
  await companyWithAna(server);
const manager = await company.addManager(company.team.id, { shiftId: shift.id });

const pathOf = (employee, date) => `/employees/${employee.id}/plans/${date}`;
const change = (employee, date, times = null) =>
  manager.client.request('PUT', pathOf(employee, date), { times, reason: 'Inventário' });
const restore = (employee, date) => manager.client.request('DELETE', pathOf(employee, date));

async function addGuard(startsOn) {
  const nights = await company.addShift({
    ...GUARD_NIGHTS,
    cycle: { workDays: 1, restDays: 1, startsOn },
  });
  return company.addEmployee({ shiftId: nights.id, trackedFrom: '2027-03-01' });
}

test('a one-date change alters that date alone, is logged, and can be removed', async () => {
  await change(ana, '2027-03-10', { start: '09:00', end: '13:00' });
  expect(await expectedOn('2027-03-10', '2027-03-11')).toEqual([240, 480]);
  await restore(ana, '2027-03-10');
  expect(await expectedOn('2027-03-10')).toEqual([480]);
  const times = { from: '08:00–12:00, 13:00–17:00', to: '09:00–13:00' };
  expect(await logOf('plan')).toMatchObject([
    { action: 'changed', changes: { times }, reason: 'Inventário' },
    { action: 'removed' },
  ]);
});

test('two guards swap 5 and 6 March, their cycles carry on, and undoing it undoes it all', async () => {
  const [odd, even] = [await addGuard('2027-03-01'), await addGuard('2027-03-02')];
  await company.punch(even, '2027-03-05', '19:00 01:00 02:00 07:00');
  await company.punch(odd, '2027-03-06', '19:00 01:00 02:00 07:00');
  const figures = (guard, figure) =>
    Promise.all([5, 6, 7].map(async (day) => (await dayOf(guard, `2027-03-0${day}`))[figure]));

  await admin.post('/swaps', {
    employeeId: odd.id,
    otherEmployeeId: even.id,
    date: '2027-03-05',
    otherDate: '2027-03-06',
    reason: 'Troca de plantão',
  });
  expect(await figures(odd, 'expectedMin')).toEqual([0, 711, 711]);
  expect(await figures(even, 'expectedMin')).toEqual([711, 0, 0]);
  expect(await figures(even, 'balanceMin')).toEqual([0, 0, 0]);
  await expect(change(odd, '2027-03-06')).rejects.toMatchObject({ code: 'plan_in_swap' });

  await restore(even, '2027-03-06');
  expect(await figures(odd, 'expectedMin')).toEqual([711, 0, 711]);
  expect(await figures(even, 'expectedMin')).toEqual([0, 711, 0]);
});

test('a change that could not take effect is refused with the cause', async () => {
  await admin.post('/holidays', { date: '2027-04-21', name: 'Tiradentes', scope: 'national' });
  await expect(change(ana, '2027-04-21')).rejects.toMatchObject({ code: 'plan_on_holiday' });
  await expect(change(ana, '2019-04-22')).rejects.toMatchObject({ code: 'before_hiring' });
  await expect(change(ana, '2027-04-22', { ...GUARD_NIGHTS, end: '23:00' })).rejects.toMatchObject({
    fields: { 'times.breakStart': expect.stringMatching(/between the start and the end/) },
  });
});

test('a manager cannot change or swap their own day', async () => {
  const own = { status: 403, code: 'own_hours' };
  await expect(change(manager, '2027-04-06')).rejects.toMatchObject(own);
  const swap = {
    employeeId: ana.id,
    otherEmployeeId: manager.id,
    date: '2027-04-06',
    reason: 'Troca',
  };
  await expect(manager.client.post('/swaps', swap)).rejects.toMatchObject(own);
});

test('a closed month keeps its plans', async () => {
  await change(ana, '2027-03-12');
  await closeMarch();
  await expect(change(ana, '2027-03-15')).rejects.toMatchObject({ code: 'period_closed' });
  await expect(restore(ana, '2027-03-12')).rejects.toMatchObject({ code: 'period_closed' });
});
