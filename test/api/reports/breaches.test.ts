import { breachKinds } from '@prumo/core/rules/reports/breaches';
import { expect, test } from 'vitest';
import { pagesOf } from '../../support/documents';
import { useServer } from '../../support/use-server';
import { ON_TIME, openOffice } from './office';

const server = await useServer();
const office = await openOffice(server);
const { admin } = office;
const manager = await office.addManager();
const kitchen = await office.addTeam({ name: 'Cozinha' });
const ana = await office.hire('Ana Lima', {
  '2027-03-01': '08:00 12:00 12:20 17:00',
  '2027-03-02': '08:00 12:00 13:00 18:30 18:45 21:50',
  '2027-03-03': '08:00 12:00 12:30 17:00',
});
const bia = await office.hire(
  'Bia Nunes',
  { '2027-03-02': '08:00 12:00 12:10 16:10' },
  { teamId: kitchen.id, hiredOn: '2025-03-10' },
);
await admin.request('PUT', `/employees/${bia.id}/vacation-opening`, {
  date: '2027-01-04',
  days: 12,
});
const leaver = await office.hire('Caio Prado', { '2027-02-01': ON_TIME });
await office.post(leaver, 'adjustment', '2027-02-01', 90);
await office.dismiss(leaver, '2027-02-01');

const read = (query = 'month=2027-03', client = admin) => client.get(`/reports/breaches?${query}`);
const cases = (query, client = admin) =>
  client.get(`/reports/breaches/cases?month=2027-03&${query}`);

test('counts each team’s warnings, owed banks and overdue vacations', async () => {
  const { totals, teams } = await read();
  expect(totals).toMatchObject({
    short_break: 3,
    overtime: 1,
    short_rest: 1,
    overdue_bank: 1,
    overdue_vacation: 1,
  });
  expect(teams).toMatchObject([
    { teamId: office.team.id, counts: { short_break: 2, overdue_bank: 1, overdue_vacation: 0 } },
    { teamName: 'Cozinha', total: 2, counts: { short_break: 1, overdue_vacation: 1 } },
  ]);
  expect((await read(`month=2027-03&teamId=${kitchen.id}`)).totals).toEqual(teams[1].counts);
  const { warnings } = (await office.report('performance')).totals;
  expect(teams[0].total + teams[1].total).toBe(warnings + 2);
});

test('every figure opens as many cases as it counts, a page at a time', async () => {
  for (const { teamId, counts } of (await read()).teams) {
    for (const kind of breachKinds)
      expect((await cases(`kind=${kind}&teamId=${teamId}`)).items).toHaveLength(counts[kind]);
  }
  const { items, nextCursor } = await cases('kind=short_break&limit=2');
  expect(items).toMatchObject([
    { employeeId: ana.id, date: '2027-03-01', actual: 20, limit: 60 },
    { employeeId: bia.id, date: '2027-03-02', actual: 10 },
  ]);
  expect(await cases(`kind=short_break&cursor=${nextCursor}`)).toMatchObject({
    items: [{ date: '2027-03-03' }],
    nextCursor: null,
  });
});

test('banks and vacations stand as at each month’s end', async () => {
  await office.post(leaver, 'payout', '2027-04-01', 90);
  expect((await cases('kind=overdue_bank')).items).toMatchObject([{ actual: 90 }]);
  expect((await cases('kind=overdue_vacation')).items).toMatchObject([
    { date: '2027-03-09', actual: 12 },
  ]);
  expect((await read('month=2027-02')).totals.overdue_vacation).toBe(0);
  expect((await read('month=2027-04')).totals).toMatchObject({
    overdue_bank: 0,
    overdue_vacation: 1,
  });
  expect((await read('month=2027-05')).totals.overdue_vacation).toBe(0);
});

test('the accountant reads the same, and the files hold a row for each team', async () => {
  expect(await read(undefined, await office.addOutsider('accountant'))).toEqual(await read());
  const file = (format) => office.download(`/reports/breaches/file?month=2027-03&format=${format}`);
  expect((await file('csv')).lines[2]).toMatch(/^Cozinha;0;0;1;(0;){10}1;2;/);
  expect((await pagesOf((await file('pdf')).bytes)).join()).toMatch(/Cozinha 0 0 1 (0 ){10}1 2/);
});

test('a manager gets their own people, also for a month that those spent in another team', async () => {
  expect((await read(undefined, manager.client)).teams).toHaveLength(1);
  const inKitchen = () => cases(`kind=short_break&teamId=${kitchen.id}`, manager.client);
  expect((await inKitchen()).items).toEqual([]);
  await admin.patch(`/employees/${bia.id}`, {
    teamId: office.team.id,
    effectiveFrom: '2027-04-05',
  });
  expect((await inKitchen()).items).toMatchObject([{ employeeId: bia.id }]);
});
