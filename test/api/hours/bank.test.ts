import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { foundCompany } from '../../support/company';
import { foundTeam } from '../../support/requests';
import { useServer } from '../../support/use-server';

const server = await useServer();
const company = await foundCompany(server);
const { admin } = company;
const standard = await company.addShift();

const bankOf = (employee, query = '') => admin.get(`/employees/${employee.id}/bank${query}`);
const post = (employee, entry, client = admin) =>
  client.post(`/employees/${employee.id}/bank`, {
    origin: 'adjustment',
    reason: 'Acordo com a gerência',
    ...entry,
  });

describe('the time bank', () => {
  it('owes only what is left of a credit when it expires', async () => {
    const ana = await company.addEmployee();
    await post(ana, { origin: 'opening', date: '2027-01-11', minutes: 120 });
    await post(ana, { date: '2027-03-05', minutes: -150 });
    await post(ana, { date: '2027-02-10', minutes: 60 });

    server.setTime('2027-07-31 12:00');
    expect(await bankOf(ana)).toMatchObject({
      balanceMin: 30,
      dueMin: 0,
      expiries: [{ expiresOn: '2027-08-10', minutes: 30 }],
    });
    server.setTime('2027-08-10 00:00');
    expect(await bankOf(ana)).toMatchObject({ balanceMin: 30, dueMin: 30, expiries: [] });
  });

  it('runs one balance through days and entries, across pages', async () => {
    const ana = await company.addEmployee({ shiftId: standard.id });
    await company.punch(ana, '2027-03-31', '08:00 12:00 13:00 17:20');
    await company.punch(ana, '2027-04-01', '08:00 12:00 13:00 17:00');
    await company.punch(ana, '2027-04-02', '08:06 12:00 13:00 17:00');
    await post(ana, { date: '2027-03-31', minutes: 100 });
    await post(ana, { date: '2027-03-31', minutes: -30 });

    const first = await bankOf(ana, '?limit=2');
    const second = await bankOf(ana, `?limit=2&cursor=${first.nextCursor}`);
    expect(
      [...first.items, ...second.items].map((line) => [
        line.origin,
        line.minutes,
        line.balanceAfterMin,
      ]),
    ).toEqual([
      ['daily', -6, 84],
      ['adjustment', -30, 90],
      ['adjustment', 100, 120],
      ['daily', 20, 20],
    ]);
    expect([first.balanceMin, second.nextCursor]).toEqual([84, null]);
  });

  it('posts an entry that is sent twice once', async () => {
    const ana = await company.addEmployee();
    const entry = { id: randomUUID(), minutes: 45 };
    await Promise.all([post(ana, entry), post(ana, entry)]);
    expect((await bankOf(ana)).balanceMin).toBe(45);
    await expect(post(ana, { ...entry, minutes: -45 })).rejects.toMatchObject({
      code: 'id_reused',
    });
  });

  it.each([
    [{ minutes: 0 }, 'minutes'],
    [{ minutes: 1.5 }, 'minutes'],
    [{ minutes: 1e9 }, 'minutes'],
    [{ minutes: 10, reason: ' ' }, 'reason'],
    [{ minutes: 10, date: '2027-04-06' }, 'date'],
    [{ minutes: 10, date: '2019-01-01' }, 'date'],
    [{ minutes: 10, expiresOn: '2027-04-04' }, 'expiresOn'],
  ])('refuses %j at its field', async (entry, field) => {
    const ana = await company.addEmployee();
    await expect(post(ana, entry)).rejects.toMatchObject({
      fields: { [field]: expect.any(String) },
    });
  });

  it('is not an admin’s to change for themself while there is another', async () => {
    const second = await company.addUser({ role: 'admin' });
    await expect(post(second, { minutes: 60 }, second.client)).rejects.toMatchObject({
      code: 'own_hours',
    });
  });
});

describe('a payout', () => {
  it('pays each minute at the rate it was earned in', async () => {
    const ana = await company.addEmployee({ shiftId: standard.id });
    await company.punch(ana, '2027-04-02', '08:00 12:00 13:00 18:00');
    await company.punch(ana, '2027-04-04', '08:00 12:00');

    expect(await post(ana, { origin: 'payout', minutes: 200 })).toMatchObject({
      minutes: -200,
      rates: [
        { percent: 50, minutes: 60 },
        { percent: 100, minutes: 140 },
      ],
    });
    expect(await bankOf(ana)).toMatchObject({
      balanceMin: 100,
      expiries: [{ minutes: 100, percent: 100 }],
    });
  });

  it('to a leaver cannot be dated in a month that their team has closed since', async () => {
    const { admin, ana, close } = await foundTeam(server);
    const enter = (origin, date) =>
      admin.post(`/employees/${ana.id}/bank`, { origin, date, minutes: 90, reason: 'Final pay' });
    await enter('opening', '2027-02-01');
    await admin.patch(`/employees/${ana.id}`, { active: false, terminatedOn: '2027-02-26' });
    await close('2027-03');

    await expect(enter('payout', '2027-03-05')).rejects.toMatchObject({ code: 'period_closed' });
    await enter('payout', '2027-04-01');
    const { people } = await admin.get('/payroll/totals?month=2027-04');
    expect(people.find(({ employeeId }) => employeeId === ana.id).totals.bankPayout50).toBe(90);
  });

  it('cannot use the same credit twice, even at the same moment', async () => {
    const ana = await company.addEmployee();
    await post(ana, { minutes: 90 });
    const outcomes = await Promise.allSettled(
      [1, 2, 3].map(() => post(ana, { origin: 'payout', minutes: 60 })),
    );
    expect(outcomes.flatMap((outcome) => outcome.reason?.fields.minutes ?? [])).toEqual(
      Array(2).fill('On that date the bank holds only 00:30 of credit to pay.'),
    );
  });

  it('cannot be dated before the last one', async () => {
    const ana = await company.addEmployee();
    await post(ana, { date: '2027-03-01', minutes: 90 });
    await post(ana, { origin: 'payout', minutes: 90 });
    await expect(
      post(ana, { origin: 'payout', date: '2027-04-01', minutes: 90 }),
    ).rejects.toMatchObject({ code: 'payout_out_of_order' });
  });
});
