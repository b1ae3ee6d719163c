import { describe, expect, test } from 'vitest';
import { useServer } from '../../support/use-server';
import { companyWithAna, refusedAt } from './scene';

const server = await useServer();

describe('holidays', () => {
  const monthDays = (holidays) => holidays.map(({ date }) => date.slice(5)).join(' ');

  test('one action adds the national ones, however often and however concurrently it runs', async () => {
    const { admin } = await companyWithAna(server);
    const fill = (optional = []) => admin.post('/holidays/national', { year: 2027, optional });
    await Promise.all([fill(), fill()]);
    const { items } = await admin.get('/holidays?year=2027');
    expect(monthDays(items)).toBe('01-01 03-26 04-21 05-01 09-07 10-12 11-02 11-15 11-20 12-25');

    await admin.patch(`/holidays/${items[1].id}`, { active: false });
    const { added } = await fill(['carnival_monday', 'carnival_tuesday', 'corpus_christi']);
    expect(monthDays(added)).toBe('02-08 02-09 05-27');
  });

  test('adding, moving and deactivating one changes what its days expect', async () => {
    const { admin, expectedOn } = await companyWithAna(server);
    const twoDays = () => expectedOn('2027-03-02', '2027-03-03');
    expect(await twoDays()).toEqual([480, 480]);
    const holiday = { date: '2027-03-02', name: 'Padroeira', scope: 'local' };
    const { id } = await admin.post('/holidays', holiday);
    expect(await twoDays()).toEqual([0, 480]);
    await expect(admin.post('/holidays', holiday)).rejects.toMatchObject(
      refusedAt('date', 'holiday_exists'),
    );
    await admin.patch(`/holidays/${id}`, { date: '2027-03-03' });
    expect(await twoDays()).toEqual([480, 0]);
    await admin.patch(`/holidays/${id}`, { active: false });
    expect(await twoDays()).toEqual([480, 480]);
  });

  test('a closed month takes none in and lets none out, and the rest of the year is still filled', async () => {
    const { admin, closeMarch } = await companyWithAna(server);
    const add = (date) => admin.post('/holidays', { date, name: 'Padroeira', scope: 'local' });
    const { id } = await add('2027-03-02');
    await closeMarch();
    const closed = refusedAt('date', 'period_closed');
    await expect(add('2027-03-03')).rejects.toMatchObject(closed);
    await expect(admin.patch(`/holidays/${id}`, { date: '2027-04-02' })).rejects.toMatchObject(
      closed,
    );
    await expect(admin.patch(`/holidays/${id}`, { active: false })).rejects.toMatchObject(closed);
    const { added, inClosedPeriods } = await admin.post('/holidays/national', { year: 2027 });
    expect([added.length, monthDays(inClosedPeriods)]).toEqual([9, '03-26']);
  });
});

describe('vacations', () => {
  async function bookingScene() {
    const scene = await companyWithAna(server);
    const book = (start, end, status = 'approved') =>
      scene.admin.post('/vacations', { employeeId: scene.ana.id, start, end, status });
    const edit = ({ id }, change) => scene.admin.patch(`/vacations/${id}`, change);
    return { ...scene, book, edit };
  }

  test('only an approved one that is not cancelled frees its days', async () => {
    const { book, edit, expectedOn } = await bookingScene();
    const edges = () => expectedOn('2027-03-08', '2027-03-17', '2027-03-18');
    const vacation = await book('2027-03-08', '2027-03-17', 'planned');
    expect(await edges()).toEqual([480, 480, 480]);
    await edit(vacation, { status: 'approved' });
    expect(await edges()).toEqual([0, 0, 480]);
    await edit(vacation, { active: false });
    expect(await edges()).toEqual([480, 480, 480]);
  });

  test('impossible dates are refused at their field', async () => {
    const { book, edit } = await bookingScene();
    const vacation = await book('2027-05-10', '2027-05-20', 'planned');
    for (const [start, end, field, code] of [
      ['2027-06-10', '2027-06-09', 'end', 'invalid_input'],
      ['2027-05-20', '2027-05-25', 'start', 'vacation_overlap'],
      ['2027-05-01', '2027-05-10', 'end', 'vacation_overlap'],
      ['2027-06-10', '2028-06-20', 'end', 'vacation_too_long'],
      ['2019-06-10', '2019-06-20', 'start', 'before_hiring'],
    ]) {
      await expect(book(start, end)).rejects.toMatchObject(refusedAt(field, code));
    }
    await expect(edit(vacation, { end: '2027-05-09' })).rejects.toMatchObject(
      refusedAt('end', 'ends_before_start'),
    );
  });

  test('of two overlapping ones saved at once, one is kept', async () => {
    const { admin, book } = await bookingScene();
    await Promise.allSettled([book('2027-05-10', '2027-05-20'), book('2027-05-15', '2027-05-25')]);
    expect((await admin.get('/vacations')).items).toHaveLength(1);
  });

  test('one that began in a closed month can be cut short, but not cancelled', async () => {
    const { book, edit, closeMarch, expectedOn } = await bookingScene();
    const vacation = await book('2027-03-22', '2027-04-10');
    await closeMarch();
    await expect(edit(vacation, { active: false })).rejects.toMatchObject({
      code: 'period_closed',
    });
    await edit(vacation, { end: '2027-04-01' });
    expect(await expectedOn('2027-04-01', '2027-04-02')).toEqual([0, 480]);
  });

  test('an employee lists only their own', async () => {
    const { admin, company, book } = await bookingScene();
    const bia = await company.addUser({ name: 'Bia' });
    const { start, end } = await book('2027-05-10', '2027-05-20');
    await admin.post('/vacations', { employeeId: bia.id, start, end });
    expect((await bia.client.get('/vacations')).items).toMatchObject([
      { employeeName: 'Bia', status: 'planned' },
    ]);
  });
});

test('parameters hold from their date on, and stop at a closed month', async () => {
  const { admin, company, ana, dayOf, closeMarch } = await companyWithAna(server);
  const dates = ['2027-03-15', '2027-03-16'];
  for (const date of dates) await company.punch(ana, date, '08:08 12:00 13:00 17:00');
  await admin.patch('/parameters', { toleranceMin: 10, effectiveFrom: '2027-03-16' });
  const days = await Promise.all(dates.map((date) => dayOf(ana, date)));
  expect(days.map(({ balanceMin }) => balanceMin)).toEqual([-8, 0]);

  await closeMarch();
  await expect(
    admin.patch('/parameters', { bankEnabled: false, closingDay: 5, effectiveFrom: '2027-03-31' }),
  ).rejects.toMatchObject(refusedAt('effectiveFrom', 'period_closed'));
  await admin.patch('/parameters', {
    bankEnabled: false,
    retentionMonths: 24,
    effectiveFrom: '2027-05-01',
  });
  expect(await admin.get('/parameters')).toMatchObject({
    toleranceMin: 10,
    dailyToleranceMin: 10,
    bankEnabled: true,
    closingDay: null,
    retentionMonths: 24,
    nextChangeOn: '2027-05-01',
  });
});
