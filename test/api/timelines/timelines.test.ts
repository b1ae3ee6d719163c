import { describe, expect, test } from 'vitest';
import { STANDARD_SHIFT } from '../../support/company';
import { useServer } from '../../support/use-server';
import { companyWithAna, refusedAt } from '../schedules/scene';

const server = await useServer();
const { company, admin, shift, dayOf, closeMarch, logOf } = await companyWithAna(server);
const short = await company.addShift({
  name: 'Curta',
  weekDays: [1, 2, 3, 4, 5],
  start: '08:00',
  end: '12:00',
});
const long = await company.addShift({ ...STANDARD_SHIFT, name: 'Longa', end: '18:00' });

const hire = (shiftId = shift.id) => company.addEmployee({ shiftId, trackedFrom: '2027-03-01' });
const move = ({ id }, effectiveFrom, fields) =>
  admin.patch(`/employees/${id}`, { effectiveFrom, ...fields });
const changesOf = async (path) => (await admin.get(`${path}/timeline`)).changes;
const redate = ({ id }, effectiveFrom, query = '') =>
  admin.patch(`/dated-changes/${id}${query}`, { effectiveFrom });
const cancel = ({ id }) => admin.post(`/dated-changes/${id}/cancel`, {});
const expectedOn = (person, ...dates) =>
  Promise.all(dates.map(async (date) => (await dayOf(person, date)).expectedMin));

describe('a person’s timeline', () => {
  test('keeps a later move when an earlier one is added, re-dated or cancelled', async () => {
    const person = await hire();
    await move(person, '2027-06-01', { shiftId: long.id });
    await move(person, '2027-05-03', { shiftId: short.id });
    const dates = ['2027-05-03', '2027-05-17', '2027-06-01'];
    expect(await expectedOn(person, ...dates)).toEqual([240, 240, 540]);

    const [may, june] = await changesOf(`/employees/${person.id}`);
    expect(june).toMatchObject({
      authorName: 'Helena Prado',
      lines: [{ field: 'shiftName', from: 'Curta', to: 'Longa' }],
    });
    expect((await redate(may, '2027-05-17')).periods).toMatchObject([
      { from: '2027-05-03', to: '2027-05-16', lines: [{ from: 'Curta', to: shift.name }] },
    ]);
    expect(await expectedOn(person, ...dates)).toEqual([480, 240, 540]);
    await cancel(may);
    expect(await expectedOn(person, ...dates)).toEqual([480, 480, 540]);
    expect((await logOf('employee')).slice(-2)).toMatchObject([
      { action: 'moved' },
      { action: 'cancelled' },
    ]);
  });

  test('keeps a change that an earlier one made needless, for when that one is cancelled', async () => {
    const person = await hire();
    await move(person, '2027-06-01', { shiftId: long.id });
    await move(person, '2027-05-03', { shiftId: long.id });
    await cancel((await changesOf(`/employees/${person.id}`))[0]);
    expect(await expectedOn(person, '2027-05-03', '2027-06-01')).toEqual([480, 540]);
  });

  test('refuses a scheduled move saved again for later, which would put nothing off', async () => {
    const person = await hire();
    await move(person, '2027-05-03', { shiftId: long.id });
    await move(person, '2027-05-03', { shiftId: long.id });
    await expect(move(person, '2027-06-01', { shiftId: long.id })).rejects.toMatchObject(
      refusedAt('effectiveFrom', 'already_scheduled'),
    );
    expect(await changesOf(`/employees/${person.id}`)).toHaveLength(1);
  });

  test('previews what re-dating does to the hours, and saves nothing', async () => {
    const person = await hire();
    await move(person, '2027-04-05', { shiftId: short.id });
    const [change] = await changesOf(`/employees/${person.id}`);
    const { effect } = await redate(change, '2027-04-01', '?dryRun=true');
    expect(effect.people).toMatchObject([{ employeeId: person.id, bankMin: 2 * 240 }]);
    expect(await changesOf(`/employees/${person.id}`)).toEqual([change]);
  });

  test('sends nobody back to a team that has been deactivated', async () => {
    const old = await company.addTeam();
    const person = await company.addEmployee({ teamId: old.id });
    await move(person, '2027-04-02', { teamId: company.team.id });
    await admin.patch(`/teams/${old.id}`, { active: false });
    const [change] = await changesOf(`/employees/${person.id}`);
    await expect(cancel(change)).rejects.toMatchObject({ code: 'back_to_inactive' });
  });
});

test('editing Friday’s end today leaves Friday’s scheduled start', async () => {
  const { id, weekDays, start, breakStart, breakEnd, end } = await company.addShift();
  const person = await hire(id);
  const editFriday = (effectiveFrom, times) =>
    admin.patch(`/shifts/${id}`, {
      effectiveFrom,
      weekdayTimes: weekDays.map((weekday) => ({
        weekday,
        start,
        breakStart,
        breakEnd,
        end,
        ...(weekday === 5 && times),
      })),
    });
  const timesOn = async (date) => (await dayOf(person, date)).times;
  await editFriday('2027-05-01', { start: '07:00' });
  await editFriday('2027-04-05', { end: '16:00' });
  expect(await timesOn('2027-04-09')).toMatchObject({ start: '08:00', end: '16:00' });
  expect(await timesOn('2027-05-07')).toMatchObject({ start: '07:00', end: '16:00' });
  expect(await timesOn('2027-05-06')).toMatchObject({ start: '08:00', end: '17:00' });

  const [today] = await changesOf(`/shifts/${id}`);
  expect(today.lines).toEqual([{ field: 'end', weekdays: [5], from: '17:00', to: '16:00' }]);
  await cancel(today);
  expect(await timesOn('2027-05-07')).toMatchObject({ start: '07:00', end: '17:00' });
});

test('parameters and agreements are re-dated and cancelled alike, going back to the default too', async () => {
  const { id } = await admin.post('/agreements', { name: 'Comércio', toleranceMin: 2 });
  const person = await company.addEmployee({
    shiftId: shift.id,
    agreementId: id,
    trackedFrom: '2027-04-01',
  });
  const toleranceOn = (...dates) =>
    Promise.all(dates.map(async (date) => (await dayOf(person, date)).explanation.toleranceMin));
  await admin.patch(`/agreements/${id}`, {
    inherit: ['toleranceMin'],
    effectiveFrom: '2027-06-01',
  });
  await admin.patch(`/agreements/${id}`, { toleranceMin: 3, effectiveFrom: '2027-05-03' });
  await admin.patch('/parameters', { toleranceMin: 4, effectiveFrom: '2027-07-01' });
  const dates = ['2027-05-03', '2027-06-01', '2027-07-01'];
  expect(await toleranceOn(...dates)).toEqual([3, 5, 4]);

  await redate((await changesOf('/parameters'))[0], '2027-05-01');
  expect(await toleranceOn(...dates)).toEqual([3, 4, 4]);
  await cancel((await changesOf(`/agreements/${id}`))[1]);
  expect(await toleranceOn(...dates)).toEqual([3, 3, 3]);
});

test('a change cannot be taken out of a closed month, nor put into one', async () => {
  const person = await hire();
  await move(person, '2027-03-15', { shiftId: short.id });
  await move(person, '2027-05-03', { shiftId: long.id });
  await closeMarch();
  const [march, may] = await changesOf(`/employees/${person.id}`);
  for (const attempt of [
    () => cancel(march),
    () => redate(march, '2027-04-01'),
    () => redate(may, '2027-03-31'),
  ])
    await expect(attempt()).rejects.toMatchObject({ code: 'period_closed' });
  await redate(may, '2027-04-01');
  expect(await expectedOn(person, '2027-03-31', '2027-04-01')).toEqual([240, 540]);
});
