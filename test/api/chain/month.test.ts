import { randomUUID } from 'node:crypto';
import { carryTransferredBanks } from '@prumo/backend/services/branches/jobs';
import { expect, test } from 'vitest';
import { absence, dropWaitingJobs } from '../../support/requests';
import { useServer } from '../../support/use-server';
import { asPreviewed, expectAgreement, expectUndone } from './books';
import { band, openShops, work } from './shops';

// One month of a small chain. Each test goes on from the one before.

const MONTH = '2027-03';
const CLOSING_TIME = '2027-04-02 09:00';
const march = (day) => `${MONTH}-${String(day).padStart(2, '0')}`;

const server = await useServer({ now: CLOSING_TIME });
server.setTime('2027-02-25 10:00');
const { centre, suburb } = await openShops(server);
const shops = [centre, suburb];
const staffOf = async ({ admin }) => (await admin.get('/employees')).items;
const [[ana, bia, davi], [caio, gil, iara]] = await Promise.all(shops.map(staffOf));
const reason = 'Combinado com o RH';

async function transfer(from, to, { id }, date, query = '') {
  const [team, shift] = [await to.find('teams', 'Apoio'), await to.find('shifts', 'Depósito')];
  const order = { companyId: to.id, teamId: team.id, shiftId: shift.id, date };
  return from.admin.post(`/employees/${id}/transfer${query}`, order);
}

const periodOf = async ({ admin }, { teamId }) =>
  `/periods/${(await admin.get(`/periods?month=${MONTH}&teamId=${teamId}`)).items[0].id}`;

test('the month passes with a roster, a hire, a leaver, and a transfer there and back', async () => {
  server.setTime('2027-02-25 11:00');
  const { admin } = centre;
  expect(await centre.importStaff()).toMatchObject({ created: 0, changed: 0, unchanged: 3 });
  const vacation = { start: march(15), end: march(24), status: 'approved' };
  await admin.post('/vacations', { employeeId: bia.id, ...vacation });
  const roster = `/rosters/${ana.teamId}/${MONTH}`;
  await admin.request('PUT', roster, { needs: [{ byWeekday: Array(7).fill(1) }] });
  await dropWaitingJobs(server);
  await admin.post(`${roster}/solve`);
  await server.runJobs();
  await admin.post(`${roster}/publish`);

  await work(suburb, gil, march(1), march(9));
  server.setTime('2027-03-10 07:00');
  const lent = await transfer(suburb, centre, gil, march(10));
  await work(centre, lent, march(10), march(21));
  server.setTime('2027-03-22 07:00');
  const back = await transfer(centre, suburb, lent, march(22));
  const { teamId, shiftId, agreementId } = ana;
  const eva = await centre.addEmployee({
    teamId,
    shiftId,
    agreementId,
    hiredOn: march(22),
    trackedFrom: march(22),
  });
  await suburb.admin.patch(`/employees/${caio.id}`, { active: false, terminatedOn: march(23) });

  const untidy = { [march(3)]: 3, [march(9)]: 0, [march(10)]: 0, [march(25)]: 2 };
  for (const person of [ana, bia, davi, eva])
    await work(centre, person, march(1), march(31), untidy);
  for (const person of [caio, back, iara]) await work(suburb, person, march(1), march(31));
  for (const person of [back, iara]) await work(suburb, person, '2027-04-01', '2027-04-01');

  server.setTime(CLOSING_TIME);
  expect(await suburb.readClock(CLOSING_TIME, '', centre.cnpj)).toMatchObject({ added: 0 });
  const { added } = await asPreviewed([suburb], (query) => suburb.readClock(CLOSING_TIME, query));
  expect(await suburb.readClock(CLOSING_TIME)).toMatchObject({ repeated: added, refused: 0 });
  const { totals } = await suburb.admin.get(`/reports/attendance?month=${MONTH}`);
  expect(totals).toMatchObject({ absentDays: 0, incompleteDays: 0 });

  // His first days were absences when his bank left, so what the file gave back follows it twice.
  for (let run = 0; run < 2; run++) await carryTransferredBanks.run(server.context);
  const bank = await suburb.admin.get(`/employees/${back.id}/bank`);
  expect(bank.debtMin).toBe(0);
  expect(new Set([...bank.due, ...bank.expiries].map(({ percent }) => percent))).toEqual(
    new Set([70]),
  );
});

test('each slip, once undone, leaves every figure as it was', async () => {
  const { admin } = centre;
  await expectUndone([centre], async () => {
    const move = { employeeIds: [ana.id], agreementId: davi.agreementId, effectiveFrom: march(8) };
    await asPreviewed([centre], (query) => admin.post(`/employees/move${query}`, move));
    const [{ id }] = (await admin.get(`/employees/${ana.id}/timeline`)).changes;
    await admin.patch(`/dated-changes/${id}`, { effectiveFrom: march(2) });
    return () => admin.post(`/dated-changes/${id}/cancel`, {});
  });
  await expectUndone([centre], async () => {
    await admin.patch(`/employees/${davi.id}`, { active: false, terminatedOn: march(15) });
    return () => admin.patch(`/employees/${davi.id}`, { active: true });
  });
  await expectUndone(shops, async () => {
    await asPreviewed(shops, (query) => transfer(centre, suburb, davi, '2027-04-01', query));
    return () => admin.post(`/employees/${davi.id}/transfer/cancel`, {});
  });
});

test('days are treated and banks settled, undone, and done again as previewed', async () => {
  const { admin } = centre;
  async function treat() {
    const { items } = await admin.get(`/treatment/days?from=${march(1)}&to=${march(31)}`);
    const days = items.map(({ suggestion: fix, ...day }) => ({ ...day, fix }));
    const step = { id: randomUUID(), days, reasonCode: 'forgot_punch', text: reason };
    const take = (query) => admin.post(`/treatment/steps${query}`, step);
    expect((await asPreviewed([centre], take)).refused).toEqual([]);
    return () => admin.post(`/treatment/steps/${step.id}/undo`);
  }
  await expectUndone([centre], treat);
  await treat();
  const { id } = await admin.post('/requests', absence(march(9), '', { employeeId: davi.id }));
  await asPreviewed([centre], (query) =>
    admin.post(`/requests/${id}/review${query}`, { decision: 'approved' }),
  );

  await transfer(suburb, centre, iara, '2027-04-02');
  const settle = (shop) =>
    asPreviewed([shop], (query) =>
      shop.admin.post(`/bank/settlements${query}`, {
        month: MONTH,
        pay: 'due',
        debts: 'deduct',
        reason,
      }),
    );
  await expectUndone([centre], async () => {
    const settlement = await settle(centre);
    return () => admin.post(`/bank/settlements/${settlement.id}/undo`, { reason });
  });
  await settle(centre);
  // Her hours that were due in March have gone with her, and are paid there.
  expect((await settle(suburb)).skipped).toMatchObject([{ employeeId: iara.id }]);
  for (const shop of shops) await expectAgreement(server, shop, MONTH);
});

test('closed team by team, with one person reopened, all the books agree', async () => {
  const { admin } = centre;
  const close = async (shop, person) =>
    shop.admin.post(`${await periodOf(shop, person)}/close`, { acknowledged: true });
  await close(centre, ana);
  await close(centre, davi);
  await close(suburb, caio);
  await admin.post(`${await periodOf(centre, ana)}/reopen`, { reason, employeeIds: [ana.id] });
  const certificate = { employeeId: ana.id, endDate: march(10), approve: true };
  await admin.post('/requests', absence(march(9), '', certificate));
  await close(centre, ana);

  expect((await admin.get(`/branches/closings?month=${MONTH}`)).items).toMatchObject([
    { nickname: 'Bairro', status: 'closed', people: 4 },
    { nickname: 'Centro', status: 'closed', people: 5 },
  ]);
  for (const shop of shops) await expectAgreement(server, shop, MONTH);
});

test('an agreement signed late owes the closed hours again at its own rate', async () => {
  const { admin } = centre;
  const { people: paid } = await admin.get(`/payroll/totals?month=${MONTH}`);
  const { people } = await admin.post('/agreements/differences', {
    from: march(1),
    agreementId: ana.agreementId,
    rules: {
      bankEnabled: false,
      overtime: [band(['work'], 0, 65, 'payroll'), band(['work'], 120, 80, 'payroll')],
    },
  });
  expect(people).toMatchObject(
    paid
      .filter(({ totals }) => totals.overtime60)
      .map(({ employeeId, totals: { overtime60 } }) => ({
        employeeId,
        differences: [
          { item: 'overtime60', closed: overtime60, agreed: 0 },
          { item: 'overtime65', closed: 0, agreed: overtime60 },
        ],
      })),
  );
  expect(people).toHaveLength(3);
});
