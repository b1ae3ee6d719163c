import { describe, expect, test } from 'vitest';
import { phonePunch } from '../../support/company';
import { absence, correction, foundTeam, NIGHT_SHIFT } from '../../support/requests';
import { saoPaulo } from '../../support/server';
import { useServer } from '../../support/use-server';

const server = await useServer();
const { company, admin, shift, ana, marcos, ask, close, mirror, sendLate } =
  await foundTeam(server);
const nights = await company.addShift(NIGHT_SHIFT);
const guard = await company.addEmployee({ name: 'Gil Souto', shiftId: nights.id });
const leaver = await company.addEmployee({ name: 'Lia Reis', shiftId: shift.id });
const openTeam = await company.addTeam();
const outsider = await company.addEmployee({ teamId: openTeam.id, shiftId: shift.id });

const [punch] = await company.punch(ana, '2027-03-01', '08:00 12:00 13:00 17:30');
await company.punch(ana, '2027-03-02', '08:00 13:00 17:00');
await company.punch(outsider, '2027-03-01', '08:00 17:00');
await company.punch(leaver, '2027-02-01', '08:00 17:00');
const [, , afterMidnight] = await company.punch(guard, '2027-03-31', '19:00 01:00 02:00');
const drifted = await ana.client.post(
  '/punches',
  phonePunch(server, { at: saoPaulo('2027-03-02 12:00') }),
);
const holiday = await admin.post('/holidays', {
  date: '2027-03-19',
  name: 'São José',
  scope: 'local',
});
const vacationOf = (start, end, status) =>
  admin.post('/vacations', { employeeId: ana.id, start, end, status });
const vacation = await vacationOf('2027-03-22', '2027-03-26', 'approved');
const planned = await vacationOf('2027-03-08', '2027-03-12', 'planned');
const change = ({ id }, fields) => admin.patch(`/employees/${id}`, fields);
await change(leaver, { active: false, terminatedOn: '2027-02-10' });
const unstarted = await company.addEmployee({ teamId: openTeam.id });
await admin.post(`/employees/${unstarted.id}/bank`, {
  origin: 'opening',
  date: '2027-03-15',
  minutes: 60,
  reason: 'From the old system',
});
await close();

async function figures() {
  const reports = ['attendance', 'overtime', 'absences', 'bank', 'performance'].map(async (kind) =>
    (await admin.get(`/reports/${kind}?month=2027-03&teamId=${company.team.id}`)).rows.map(
      ({ terminatedOn, ...row }) => row,
    ),
  );
  const mirrors = [ana, marcos, guard, leaver].map(async (person) => {
    const { days, totals, bankClosingMin } = await mirror('2027-03', person);
    return { totals, bankClosingMin, days: days.map(({ disregarded, ...day }) => day) };
  });
  const payroll = admin
    .get(`/payroll/totals?month=2027-03&teamId=${company.team.id}`)
    .then(({ people }) => people);
  return Promise.all([...reports, ...mirrors, payroll]);
}
const atClosing = await figures();

const reason = 'Just to see.';
const effectiveFrom = '2027-03-31';

describe('a closed March refuses', () => {
  test.each(
    Object.entries({
      'a correction': () => ask(correction('2027-03-02', '11:30')),
      'an absence that runs into it': () =>
        ask(absence('2027-02-26', '', { endDate: '2027-03-01' })),
      'a correction of 1 April that ends its last night shift': () =>
        admin.post('/requests', correction('2027-04-01', '07:00', { employeeId: guard.id })),
      'an annulment': () => admin.post(`/punches/${punch.id}/annul`, { reason }),
      'the annulment of its last night shift’s punch of 1 April': () =>
        admin.post(`/punches/${afterMidnight.id}/annul`, { reason }),
      'accepting a drifted punch': () => admin.post(`/punches/${drifted.id}/accept`),
      'a new holiday': () =>
        admin.post('/holidays', { date: '2027-03-03', name: 'Festa', scope: 'local' }),
      'moving a holiday out': () => admin.patch(`/holidays/${holiday.id}`, { date: '2027-04-19' }),
      'deactivating a holiday': () => admin.patch(`/holidays/${holiday.id}`, { active: false }),
      'a new vacation': () => vacationOf('2027-03-31', '2027-04-09', 'approved'),
      'approving a planned vacation': () =>
        admin.patch(`/vacations/${planned.id}`, { status: 'approved' }),
      'deactivating a vacation': () => admin.patch(`/vacations/${vacation.id}`, { active: false }),
      'a parameter': () => admin.patch('/parameters', { bankEnabled: false, effectiveFrom }),
      'a shift’s new times': () =>
        admin.patch(`/shifts/${shift.id}`, { end: '18:00', effectiveFrom }),
      'a plan change': () =>
        admin.request('PUT', `/employees/${ana.id}/plans/2027-03-03`, { times: null, reason }),
      'a swap with someone whose March is open': () =>
        admin.post('/swaps', {
          employeeId: outsider.id,
          otherEmployeeId: guard.id,
          date: '2027-03-31',
          reason,
        }),
      'a bank entry': () =>
        admin.post(`/employees/${ana.id}/bank`, {
          origin: 'adjustment',
          date: '2027-03-31',
          minutes: 60,
          reason,
        }),
      'another shift': () => change(ana, { shiftId: nights.id, effectiveFrom }),
      'a move out of the team': () => change(ana, { teamId: openTeam.id, effectiveFrom }),
      'a move into the team': () => change(outsider, { teamId: company.team.id, effectiveFrom }),
      'a move into the team of someone who has only a bank entry': () =>
        change(unstarted, { teamId: company.team.id, effectiveFrom }),
      'a later hiring date': () => change(ana, { hiredOn: '2027-03-02' }),
      'a later start of tracking': () => change(ana, { trackedFrom: '2027-04-01' }),
      'a last day inside it': () => change(ana, { active: false, terminatedOn: '2027-03-15' }),
      'undoing a last day before it': () => change(leaver, { active: true }),
      'a new employee tracked in it': () =>
        company.addEmployee({ shiftId: shift.id, trackedFrom: '2027-03-15' }),
    }),
  )('%s', async (_, attempt) => {
    await expect(attempt()).rejects.toMatchObject({ code: 'period_closed' });
  });
});

test('its mirrors, reports and payroll survive late punches and every change that April allows', async () => {
  await sendLate('2027-03-02 12:05');
  await sendLate('2027-04-01 07:00', guard);
  await sendLate('2027-03-10 08:00', marcos);
  await admin.patch('/parameters', {
    bankEnabled: false,
    bankExpiryMonths: 1,
    closingDay: 20,
    effectiveFrom: '2027-04-01',
  });
  await admin.patch(`/shifts/${nights.id}`, {
    start: '00:30',
    end: '09:00',
    effectiveFrom: '2027-04-01',
  });
  await change(ana, { teamId: openTeam.id, shiftId: nights.id, effectiveFrom: '2027-04-01' });
  await change(guard, { active: false, terminatedOn: '2027-03-31' });
  expect(await figures()).toEqual(atClosing);
});

test('it keeps a member whose hiring date is moved past it, with their payout and signature', async () => {
  const { admin, ana, close } = await foundTeam(server);
  for (const origin of ['opening', 'payout']) {
    await admin.post(`/employees/${ana.id}/bank`, {
      origin,
      date: '2027-03-10',
      minutes: 90,
      reason,
    });
  }
  const march = await close();
  const payroll = () => admin.get('/payroll/totals?month=2027-03');
  const closedWith = await payroll();

  await admin.patch(`/employees/${ana.id}`, { hiredOn: '2027-04-12' });
  expect(await payroll()).toEqual(closedWith);
  expect(await ana.client.post(`/periods/${march.id}/sign`)).toMatchObject({ employeeId: ana.id });
});
