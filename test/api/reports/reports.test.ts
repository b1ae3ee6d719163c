import { reportKinds } from '@prumo/core/rules/reports/kinds';
import { readSheet } from 'read-excel-file/node';
import { describe, expect, test } from 'vitest';
import { useServer } from '../../support/use-server';
import { ON_TIME, openOffice } from './office';

const server = await useServer();

const namesIn = ({ rows }) => rows.map(({ name }) => name);

describe('a week with one of everything', async () => {
  const office = await openOffice(server);
  const ana = await office.hire(
    'Ana',
    {
      '2027-03-24': '08:03 12:00 13:00 17:30',
      '2027-03-25': '08:20 12:00 13:00 17:00',
      '2027-03-27': '08:00 10:00',
      '2027-03-30': '08:00 12:00 13:00',
      '2027-03-31': ON_TIME,
    },
    { registration: '00042' },
  );
  await office.approve(ana, { date: '2027-03-26', reasonCode: 'medical' });
  await office.hire('=1+1', {});
  const anaIn = async (kind) =>
    (await office.report(kind)).rows.find(({ employeeId }) => employeeId === ana.id);

  test.each([
    [
      'attendance',
      { plannedDays: 5, workedDays: 5, absentDays: 1, incompleteDays: 1, attendanceRate: 0.8 },
    ],
    ['attendance', { expectedMin: 2400, workedMin: 1807, balanceMin: -353 }],
    [
      'overtime',
      {
        overtimeMin: 147,
        rates: [
          { percent: 50, overtimeMin: 27 },
          { percent: 100, overtimeMin: 120 },
        ],
        creditMin: 147,
      },
    ],
    ['absences', { absentDays: 1, absenceMin: 480, excusedMin: 480, payrollAbsenceDays: 0 }],
    ['bank', { openingMin: 0, creditMin: 147, debitMin: 500, balanceMin: -353, dueMin: 0 }],
    ['performance', { attendedDays: 4, lateDays: 1, lateMin: 20, punctualityRate: 0.75 }],
  ])('in the %s report', async (kind, figures) => {
    expect(await anaIn(kind)).toMatchObject(figures);
    expect((await office.report(kind)).totals).toMatchObject(figures);
  });

  test('gives no rate to someone who has not started', async () => {
    const { rows } = await office.report('performance');
    expect(rows.find(({ name }) => name !== 'Ana')).toMatchObject({ punctualityRate: null });
  });

  test('is charted on every date of the month', async () => {
    const { series } = await office.report('overtime');
    expect(series).toHaveLength(31);
    expect(series.filter((day) => day.creditMin + day.payrollOvertimeMin > 0)).toEqual([
      { date: '2027-03-24', creditMin: 27, payrollOvertimeMin: 0 },
      { date: '2027-03-27', creditMin: 120, payrollOvertimeMin: 0 },
    ]);
  });

  test('exports as CSV, named as provisional while the month is open', async () => {
    const { name, lines } = await office.download('/reports/bank/file?month=2027-03&format=csv');
    expect(name).toBe('time-bank-padaria-sao-joao-ltda-2027-03-provisional.csv');
    expect(lines[0]).toMatch(/^\uFEFFRegistration;Name;Team;Balance \(h\);Due for payout \(h\);/);
    expect(lines).toContainEqual(expect.stringMatching(/^2;'=1\+1;Produção;0,00;/));
    expect(lines).toContain(
      '"=""00042""";Ana;Produção;-5,88;0,00;0,00;0,00;0,00;2,45;8,33;0,00;0,00;01/03/2027;31/03/2027;',
    );
  });

  test.each(reportKinds)('exports the %s report as XLSX', async (kind) => {
    const { bytes } = await office.download(`/reports/${kind}/file?month=2027-03&format=xlsx`);
    const row = (await readSheet(bytes)).find(([registration]) => registration === '00042');
    expect([row[1], row.at(-2)]).toEqual(['Ana', new Date('2027-03-31')]);
  });
});

test('the bank report shows what was due at the end of each month, and the payout', async () => {
  const office = await openOffice(server);
  const ana = await office.hire('Ana', {}, { shiftId: null });
  await office.post(ana, 'adjustment', '2027-01-11', 120);
  await office.post(ana, 'adjustment', '2027-02-10', 60);
  await office.post(ana, 'adjustment', '2027-03-05', -150);
  server.setTime('2027-09-15 10:00');
  await office.post(ana, 'payout', '2027-09-06', -30);

  const bankIn = async (month) => (await office.report('bank', month)).rows[0];
  expect(await bankIn('2027-03')).toMatchObject({ openingMin: 180, adjustedMin: -150 });
  expect(await bankIn('2027-07')).toMatchObject({ dueMin: 0, expiringSoonMin: 30 });
  expect(await bankIn('2027-08')).toMatchObject({ dueMin: 30, balanceMin: 30 });
  expect(await bankIn('2027-09')).toMatchObject({ openingMin: 30, paidMin: 30, balanceMin: 0 });
});

test('today counts only once it is over', async () => {
  const office = await openOffice(server);
  await office.hire('Ana', { '2027-04-05': '08:30 09:30' });
  expect((await office.report('performance', '2027-04')).totals.lateDays).toBe(0);
  server.setTime('2027-04-06 07:00');
  expect((await office.report('performance', '2027-04')).totals.lateDays).toBe(1);
});

test('a leaver stays in the months that they worked', async () => {
  const office = await openOffice(server);
  await office.dismiss(await office.hire('Ana', { '2027-03-01': ON_TIME }), '2027-03-01');
  await office.hire('Bia', {}, { hiredOn: '2027-04-01' });
  expect((await office.report('attendance')).rows).toMatchObject([
    { name: 'Ana', terminatedOn: '2027-03-01', workedMin: 480, absentDays: 0 },
  ]);
  expect(namesIn(await office.report('attendance', '2027-04'))).toEqual(['Bia']);
});

test('a manager gets today’s people, and a team filter gives the month’s', async () => {
  const office = await openOffice(server);
  const shop = await office.addTeam();
  const { client } = await office.addManager(shop.id);
  const ana = await office.hire('Ana', { '2027-03-31': ON_TIME });
  await office.hire('Bia', { '2027-03-31': ON_TIME });
  await office.admin.patch(`/employees/${ana.id}`, { teamId: shop.id });

  const theirs = await client.get('/reports/attendance?month=2027-03');
  expect(namesIn(theirs)).toEqual(['Ana', 'Marcos Tavares']);
  expect(theirs.series.at(-1).attendedDays).toBe(1);
  const filtered = `/reports/attendance?month=2027-03&teamId=${office.team.id}`;
  expect(namesIn(await office.admin.get(filtered))).toEqual(['Ana', 'Bia']);
  await expect(client.get(filtered)).rejects.toMatchObject({ status: 403 });
});
