import { expect, test } from 'vitest';
import { foundCompany, STANDARD_SHIFT } from '../../support/company';
import { useServer } from '../../support/use-server';
import { companyWithAna, GUARD_NIGHTS as night, refusedAt } from './scene';

const server = await useServer({ now: '2027-03-10 10:00' });
const company = await foundCompany(server);
const { admin, addShift } = company;

const cycle = (workDays, restDays) => ({ workDays, restDays, startsOn: '2027-03-01' });

test('a shift answers its fields flat, with the expected minutes derived', async () => {
  expect(await addShift({ ...STANDARD_SHIFT, expectedMin: 1 })).toMatchObject({
    ...STANDARD_SHIFT,
    companyId: company.id,
    expectedMin: 480,
    siteLat: null,
    siteLng: null,
    cycle: null,
  });
});

test('holidays are ordinary days by default on 12x36, and on no other cycle', async () => {
  const guard = await addShift({ ...night, cycle: cycle(1, 1) });
  const rota = await addShift({ ...night, cycle: cycle(4, 2) });
  expect([guard, rota].map((shift) => shift.cycle.holidaysAreOrdinary)).toEqual([true, false]);
});

const saturday = (times) => ({ weekDays: [5, 6], weekdayTimes: [{ weekday: 6, ...times }] });

test.each([
  [{ breakStart: '07:00', breakEnd: '07:30' }, 'breakStart', /between the start and the end/],
  [{ breakEnd: '17:30' }, 'breakEnd', /between the start and the end/],
  [{ breakEnd: '11:00' }, 'breakEnd', /end after it starts/],
  [{ breakEnd: null }, 'breakEnd', /Fill in/],
  [{ end: '08:00' }, 'end', /same time/],
  [{ start: '25:00' }, 'start', /00:00 to 23:59/],
  [{ weekDays: [] }, 'weekDays', /at least one working day/],
  [{ cycle: cycle(0, 0) }, 'cycle.workDays', /at least one day of work/],
  [{ siteLat: -23.5 }, 'siteLng', /both latitude and longitude/],
  [{ ...saturday(night), weekDays: [1] }, 'weekdayTimes.0.weekday', /Only a working day/],
  [{ ...night, ...saturday({ start: '06:00', end: '10:00' }) }, 'weekdayTimes.0.start', /overlap/],
])('%j is refused at %s, in a new shift and in an edit', async (fault, field, message) => {
  const refusal = { fields: { [field]: expect.stringMatching(message) } };
  await expect(addShift({ ...STANDARD_SHIFT, ...fault })).rejects.toMatchObject(refusal);
  const { id } = await addShift();
  await expect(admin.patch(`/shifts/${id}`, fault)).rejects.toMatchObject(refusal);
});

test('weekdays replace a cycle, and a cycle replaces weekdays', async () => {
  const { id } = await addShift({
    ...STANDARD_SHIFT,
    ...saturday({ start: '08:00', end: '12:00' }),
  });
  expect(await admin.patch(`/shifts/${id}`, { cycle: cycle(4, 2) })).toMatchObject({
    weekDays: [],
    weekdayTimes: [],
  });
  expect(await admin.patch(`/shifts/${id}`, { weekDays: [3, 1] })).toMatchObject({
    weekDays: [1, 3],
    cycle: null,
  });
});

test('saving the whole form again leaves a scheduled change in place', async () => {
  const { id } = await addShift();
  await admin.patch(`/shifts/${id}`, { end: '16:00', effectiveFrom: '2027-04-01' });
  await admin.patch(`/shifts/${id}`, { ...STANDARD_SHIFT, radiusM: 80 });
  expect(await admin.get(`/shifts/${id}`)).toMatchObject({
    end: '17:00',
    nextChangeOn: '2027-04-01',
  });
  expect(await admin.patch(`/shifts/${id}`, { effectiveFrom: '2027-04-01' })).toMatchObject({
    end: '16:00',
    radiusM: 80,
  });
  await expect(
    admin.patch(`/shifts/${id}`, { breakStart: '15:30', breakEnd: '16:30' }),
  ).rejects.toMatchObject({ code: 'clashes_with_later_change' });
});

test('a shift is deactivated only once nobody works it', async () => {
  const { id } = await addShift();
  const employee = await company.addEmployee({ shiftId: id });
  const deactivate = () => admin.patch(`/shifts/${id}`, { active: false });
  await expect(deactivate()).rejects.toMatchObject({ status: 409, code: 'shift_in_use' });
  await admin.patch(`/employees/${employee.id}`, { shiftId: null });
  expect(await deactivate()).toMatchObject({ active: false, headcount: 0 });
});

test('a change leaves earlier days alone, and cannot reach into a closed month', async () => {
  server.setTime('2027-04-05 10:00');
  const scene = await companyWithAna(server);
  const edit = (change) => scene.admin.patch(`/shifts/${scene.shift.id}`, change);
  await edit({ end: '17:24' });
  await edit({ end: '16:00', effectiveFrom: '2027-04-07' });
  expect(await scene.expectedOn('2027-04-02', '2027-04-05', '2027-04-07')).toEqual([480, 504, 420]);

  await scene.closeMarch();
  await expect(edit({ end: '18:00', effectiveFrom: '2027-03-31' })).rejects.toMatchObject(
    refusedAt('effectiveFrom', 'period_closed'),
  );
  expect((await scene.logOf('shift')).map(({ changes }) => changes?.end?.to)).toEqual([
    undefined,
    '17:24',
    '16:00',
  ]);
});
