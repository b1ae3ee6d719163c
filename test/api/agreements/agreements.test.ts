import { band } from '@prumo/core/rules/hours/timesheet.fixtures';
import { expect, test } from 'vitest';
import { useServer } from '../../support/use-server';
import { dateOf, openCases, STANDARD } from '../hours/worked-cases';

const server = await useServer();
const { admin, work, close } = await openCases(server);

const LONG = '08:00 12:00 13:00 18:00';
const atField = (field) => ({ fields: { [field]: expect.any(String) } });

test('an agreement applies from the date of its assignment, and each change from its own', async () => {
  const person = await work(STANDARD, { 1: LONG, 2: LONG, 3: LONG, 4: LONG, 5: LONG });
  const { id } = await admin.post('/agreements', { name: 'Comércio', overtime: [band(60)] });
  const assign = (agreementId, day) =>
    admin.post('/employees/move', {
      employeeIds: [person.id],
      agreementId,
      effectiveFrom: dateOf(day),
    });
  await assign(id, 2);
  await admin.patch(`/agreements/${id}`, { overtime: [band(70)], effectiveFrom: dateOf(3) });
  await admin.patch(`/agreements/${id}`, {
    inherit: ['overtime'],
    bankEnabled: false,
    effectiveFrom: dateOf(4),
  });
  await assign(null, 5);

  expect(await person.pay()).toEqual({ overtime50: 60, overtime60: 60, overtime70: 60 });
  expect((await person.bank()).balanceMin).toBe(120);
  expect(await admin.get(`/agreements/${id}`)).not.toHaveProperty('overtime');
});

test('a regime changes from a date on', async () => {
  const person = await work(STANDARD, { 1: LONG, 2: LONG }, { regime: 'part_time' });
  await admin.patch(`/employees/${person.id}`, { regime: 'standard', effectiveFrom: dateOf(2) });
  expect((await person.mirror()).totals).toMatchObject({ payrollOvertimeMin: 60, bankMin: 60 });
});

test('a birth date must come before the hiring date', async () => {
  const unborn = { birthDate: '2090-05-17' };
  await expect(work(STANDARD, { 1: null }, unborn)).rejects.toMatchObject(atField('birthDate'));
  const { id } = await work(STANDARD, { 1: null }, { birthDate: '1990-05-17' });
  for (const change of [unborn, { hiredOn: '1990-01-08' }]) {
    await expect(admin.patch(`/employees/${id}`, change)).rejects.toMatchObject(
      atField('birthDate'),
    );
  }
});

test.each([
  [{ overtime: [band(60, { days: [] })] }, 'overtime.0.days'],
  [{ overtime: [band(undefined)] }, 'overtime.0.percent'],
  [{ overtime: [band(60), band(70)] }, 'overtime.0.afterMin'],
  [{ minBreakMin: 150 }, 'minBreakMin'],
])('%j is refused at %s', async (rules, field) => {
  await expect(admin.post('/agreements', { name: 'Faulty', ...rules })).rejects.toMatchObject(
    atField(field),
  );
});

test('the parameters may leave no kind of day without a rate', async () => {
  await expect(admin.patch('/parameters', { overtime: [band(60)] })).rejects.toMatchObject(
    atField('overtime'),
  );
});

test('the parameters may not contradict an agreement that inherits from them', async () => {
  const other = await openCases(server);
  await other.admin.post('/agreements', { name: 'Almoço longo', minBreakMin: 100 });
  await expect(other.admin.patch('/parameters', { maxBreakMin: 90 })).rejects.toMatchObject({
    code: 'clashes_with_agreement',
    fields: { minBreakMin: expect.stringContaining('Almoço longo') },
  });
  expect(await other.admin.patch('/parameters', { maxBreakMin: 100 })).toMatchObject({
    maxBreakMin: 100,
  });
});

test('an agreement in use cannot be deactivated, nor another company’s be chosen', async () => {
  const other = await openCases(server);
  const { id } = await other.admin.post('/agreements', { name: 'Vigilantes' });
  const person = await other.addEmployee({
    agreementId: id,
    birthDate: '1990-05-17',
    sex: 'female',
  });
  expect(person).toMatchObject({
    agreementName: 'Vigilantes',
    regime: 'standard',
    birthDate: '1990-05-17',
    sex: 'female',
  });
  await expect(other.admin.patch(`/agreements/${id}`, { active: false })).rejects.toMatchObject({
    code: 'agreement_in_use',
  });
  await expect(work(STANDARD, { 1: null }, { agreementId: id })).rejects.toMatchObject({
    status: 403,
  });
});

test('monthly bands start again with the pay month, wherever the closing day puts it', async () => {
  const other = await openCases(server);
  const overtime = [band(60), band(80, { per: 'month', afterMin: 60 })];
  const person = await other.work(STANDARD, { 19: LONG, 22: LONG }, { agreement: { overtime } });
  expect(await person.pay()).toEqual({ overtime60: 60, overtime80: 60 });
  await other.admin.patch('/parameters', { closingDay: 20 });
  expect(await person.pay('2027-04')).toEqual({ overtime60: 60 });
});

test('a shift goes from times to hours only, and back', async () => {
  const { id } = await admin.post('/shifts', { name: 'Flexível', ...STANDARD });
  const change = (fields) => admin.patch(`/shifts/${id}`, fields);
  expect(await change({ dailyMin: 360 })).toMatchObject({
    start: null,
    breakEnd: null,
    expectedMin: 360,
  });
  await expect(change({ start: '09:00' })).rejects.toMatchObject(atField('end'));
  await expect(change({ start: '09:00', end: '13:00', dailyMin: 200 })).rejects.toMatchObject(
    atField('dailyMin'),
  );
  expect(await change({ start: '09:00', end: '13:00' })).toMatchObject({
    dailyMin: null,
    expectedMin: 240,
  });
});

test('a change that would alter a closed month is refused', async () => {
  const person = await work(STANDARD, { 1: LONG }, { agreement: { overtime: [band(60)] } });
  await close('2027-03');
  await expect(
    admin.patch(`/agreements/${person.agreementId}`, {
      overtime: [band(70)],
      effectiveFrom: dateOf(1),
    }),
  ).rejects.toMatchObject({ code: 'period_closed', fields: { effectiveFrom: expect.any(String) } });
});
