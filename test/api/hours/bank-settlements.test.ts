import { describe, expect, it } from 'vitest';
import { useServer } from '../../support/use-server';
import { MARCH, ON_TIME, openOffice } from '../reports/office';

const server = await useServer();

async function openBanks(parameters = undefined) {
  const office = await openOffice(server, parameters);
  const { admin } = office;
  const order = { month: '2027-03', pay: 'due', debts: 'carry', reason: 'March settlement' };

  /** Someone with no shift, whose bank is only these opening balances. */
  async function holder(name, entries, details = {}) {
    const person = await office.hire(name, { '2027-03-01': null }, { shiftId: null, ...details });
    for (const entry of entries) {
      const opening = { origin: 'opening', date: '2027-03-01', reason: 'From the old system' };
      await admin.post(`/employees/${person.id}/bank`, { ...opening, ...entry });
    }
    return person;
  }
  async function payOf({ id }, month = '2027-03') {
    const { totals } = (await office.payroll(month)).people.find((each) => each.employeeId === id);
    return Object.fromEntries(Object.entries(totals).filter(([, amount]) => amount));
  }
  return {
    ...office,
    holder,
    payOf,
    bankOf: ({ id }) => admin.get(`/employees/${id}/bank`),
    settle: (more = {}) => admin.post('/bank/settlements', { ...order, ...more }),
    attempt: (more = {}, client = admin) =>
      client.attempt('POST', '/bank/settlements', { ...order, ...more }),
    undo: ({ id }) => admin.attempt('POST', `/bank/settlements/${id}/undo`, { reason: 'A slip' }),
  };
}

const EXPIRED = { minutes: 120, overtimeClass: 100, expiresOn: '2027-03-20' };
const FRESH = { minutes: 60 };

describe('settling the bank', () => {
  it('pays what is due, over the cap or a leaver’s, at its rate, into the totals and the file', async () => {
    const office = await openBanks({ bankCapMin: 600 });
    const ana = await office.holder('Ana', [EXPIRED, FRESH]);
    const bia = await office.holder('Bia', [{ minutes: 690 }]);
    const caio = await office.holder('Caio', [FRESH]);
    const davi = await office.holder('Davi', [{ minutes: -45 }]);
    await office.dismiss(caio, '2027-03-10');

    expect((await office.admin.get('/bank/standings?month=2027-03')).people).toMatchObject([
      { name: 'Ana', dueMin: 120, overCapMin: 0, onLeavingMin: 0, obstacle: null },
      { name: 'Bia', dueMin: 0, overCapMin: 90 },
      { name: 'Caio', onLeavingMin: 60, hasLeft: true },
      { name: 'Davi', debtMin: 45 },
    ]);
    const overdue = await office.admin.get('/bank/standings?month=2027-03&overdue=true');
    expect(overdue.people.map(({ name }) => name)).toEqual(['Ana', 'Bia', 'Caio']);
    const both = await Promise.all([office.settle(), office.settle()]);
    expect(both.map(({ paidMin }) => paidMin).sort()).toEqual([0, 270]);

    expect(await office.payOf(ana)).toEqual({ bankPayout100: 120 });
    expect(await office.payOf(bia)).toEqual({ bankPayout50: 90 });
    expect(await office.payOf(caio)).toEqual({ bankPayout50: 60 });
    expect(await office.bankOf(ana)).toMatchObject({ balanceMin: 60, dueMin: 0 });
    expect(await office.bankOf(davi)).toMatchObject({ balanceMin: -45 });
    const { layout } = await office.admin.get('/payroll/settings');
    const { lines } = await office.download(`/exports/${layout}?${MARCH}`);
    expect(lines.filter((line) => line.includes('952'))).toHaveLength(1);
  });

  it('deducts a leaver’s debt, forgives another, and pays all that a named person holds', async () => {
    const office = await openBanks();
    const leaver = await office.hire('Ana', { '2027-03-01': ON_TIME, '2027-03-02': '08:00 11:00' });
    await office.dismiss(leaver, '2027-03-02');
    const debtor = await office.holder('Bia', [{ minutes: -45 }]);
    const saver = await office.holder('Caio', [EXPIRED, FRESH]);

    await office.settle({ debts: 'deduct', employeeIds: [leaver.id] });
    expect(await office.bankOf(debtor)).toMatchObject({ balanceMin: -45 });
    expect(await office.settle({ pay: 'all', debts: 'forgive' })).toMatchObject({
      people: 2,
      paidMin: 180,
      forgivenMin: 45,
    });

    expect(await office.payOf(leaver)).toEqual({ bankDeduction: 300 });
    expect(await office.payOf(debtor)).toEqual({});
    expect(await office.payOf(saver)).toEqual({ bankPayout50: 60, bankPayout100: 120 });
    for (const person of [leaver, debtor, saver])
      expect((await office.bankOf(person)).balanceMin).toBe(0);
  });

  it('is undone whole while the month is open, and stands once it is closed', async () => {
    const office = await openBanks();
    const ana = await office.holder('Ana', [EXPIRED, FRESH]);
    const before = await office.bankOf(ana);

    const slip = await office.settle({ pay: 'all' });
    expect((await office.undo(slip)).status).toBe(200);
    expect((await office.undo(slip)).status).toBe(200);
    expect(await office.bankOf(ana)).toEqual(before);
    expect(await office.payOf(ana)).toEqual({});
    const log = await office.admin.get('/change-log?subject=bank_entry');
    expect(log.items.filter(({ action }) => action === 'annulled')).toMatchObject([
      { reason: 'A slip' },
    ]);

    const meant = await office.settle();
    expect((await office.admin.get('/bank/settlements?month=2027-03')).items).toMatchObject([
      { id: meant.id, paidMin: 120 },
    ]);
    await office.close('2027-03');
    expect((await office.undo(meant)).body.code).toBe('period_closed');
    expect(await office.payOf(ana)).toEqual({ bankPayout100: 120 });
    expect((await office.admin.get('/reports/audit')).intact).toBe(true);
  });

  it('refuses a closed month, and pays its forgotten leaver in the next', async () => {
    const office = await openBanks();
    const ana = await office.holder('Ana', [FRESH]);
    await office.dismiss(ana, '2027-03-10');
    await office.close('2027-03');

    expect((await office.attempt()).body.code).toBe('period_closed');
    expect((await office.attempt({ month: '2027-05' })).body.fields).toHaveProperty('month');
    await office.settle({ month: '2027-04' });
    expect(await office.payOf(ana, '2027-04')).toEqual({ bankPayout50: 60 });
  });

  it('keeps to a team, and skips the author and whoever was paid since', async () => {
    const office = await openBanks();
    const paidSince = await office.holder('Ana', [EXPIRED]);
    await office.post(paidSince, 'payout', '2027-04-02', 120);
    await office.holder('Bia', [EXPIRED]);
    await office.holder('Caio', [EXPIRED], { teamId: (await office.addTeam()).id });
    const author = await office.addUser({ name: 'Dora', role: 'admin' });
    await office.post(author, 'opening', '2027-03-01', 60);

    const { body } = await office.attempt({ pay: 'all', teamId: office.team.id }, author.client);
    expect(body).toMatchObject({
      people: 1,
      paidMin: 120,
      skipped: [{ obstacle: 'settled_later' }, { obstacle: 'own_hours' }],
    });
    expect((await office.attempt({ employeeIds: [paidSince.id] })).body.code).toBe('settled_later');
    expect((await office.attempt({ employeeIds: [crypto.randomUUID()] })).status).toBe(403);
  });
});
