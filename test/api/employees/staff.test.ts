import { describe, expect, test } from 'vitest';
import { foundCompany, freshEmail } from '../../support/company';
import { pagesOf } from '../../support/documents';
import { csvOf, importInto, staffRows } from '../../support/staff-sheets';
import { useServer } from '../../support/use-server';

const server = await useServer();

describe('many at once', () => {
  test('all who match move to a shift from a date, and keep their teams', async () => {
    const company = await foundCompany(server);
    const shift = await company.addShift();
    await importInto(company, csvOf(staffRows(30)));
    const { employeeIds } = await company.admin.get(
      '/employees/ids?search=pessoa 2&started=false&hasAccount=false',
    );
    const move = { employeeIds, shiftId: shift.id, effectiveFrom: '2027-04-10' };
    expect(await company.admin.post('/employees/move', move)).toEqual({ moved: 11 });
    expect(await company.admin.post('/employees/move', move)).toEqual({ moved: 0 });

    const onShift = async () => (await company.admin.get(`/employees?shiftId=${shift.id}`)).items;
    expect(await onShift()).toEqual([]);
    server.setTime('2027-04-10 00:00');
    expect(new Set((await onShift()).map(({ teamName }) => teamName)).size).toBe(10);
  });

  test('invites go to those with an e-mail and no account', async () => {
    const company = await foundCompany(server);
    const people = [
      await company.addEmployee({ email: freshEmail() }),
      await company.addEmployee(),
      await company.addUser(),
    ];
    const employeeIds = people.map(({ id }) => id);
    expect(await company.admin.post('/employees/invite', { employeeIds })).toEqual({ invited: 1 });
  });
});

test('a leaver’s statement has their last hours and credit by class, and their badge stops', async () => {
  const company = await foundCompany(server);
  const ana = await company.addEmployee({ shiftId: (await company.addShift()).id });
  await company.punch(ana, '2027-02-28', '08:00 10:00');
  await company.punch(ana, '2027-03-01', '08:00 12:00 13:00 18:00');
  await company.punch(ana, '2027-03-02', '08:00 12:00 13:00');
  await company.admin.patch(`/employees/${ana.id}`, { active: false, terminatedOn: '2027-03-02' });

  expect(await company.admin.get(`/employees/${ana.id}/final-statement`)).toMatchObject({
    from: '2027-03-01',
    to: '2027-03-02',
    provisional: false,
    hours: { expectedMin: 960, incompleteDays: 1 },
    bank: {
      balanceMin: 180,
      payable: [
        { percent: 50, minutes: 60 },
        { percent: 100, minutes: 120 },
      ],
    },
  });
  const { bytes } = await company.admin.attempt('GET', `/employees/${ana.id}/final-statement/pdf`);
  expect(await pagesOf(bytes)).toEqual([expect.stringContaining('Credit to pay at 100% 02:00')]);
  await expect(company.punch(ana, '2027-03-04', '08:00')).rejects.toMatchObject({
    code: 'after_last_day',
  });
});
