import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { dropWaitingJobs, foundTeam, NIGHT_SHIFT } from '../../support/requests';
import { useServer } from '../../support/use-server';

const server = await useServer();

async function newcomer(shift) {
  const team = await foundTeam(server, shift);
  const { admin, ana } = team;
  return {
    ...team,
    trackFrom: (trackedFrom) => admin.patch(`/employees/${ana.id}`, { trackedFrom }),
    balance: async () => (await admin.get(`/employees/${ana.id}/bank`)).balanceMin,
    async tryTheTerminal(localTime) {
      const { id } = await team.sendLate(localTime);
      await admin.post(`/punches/${id}/annul`, { reason: 'Only trying the terminal' });
    },
  };
}

it('annulling someone’s only punch keeps their absences, until an admin sets another start', async () => {
  const { admin, ana, tryTheTerminal, trackFrom, balance } = await newcomer();
  await tryTheTerminal('2027-04-01 08:00');
  expect(await admin.get(`/employees/${ana.id}`)).toMatchObject({ started: true });
  expect(await balance()).toBe(-2 * 480);

  await trackFrom('2027-04-05');
  expect(await balance()).toBe(0);
});

it('a correction dated before the first punch moves no start, even by a mistyped year', async () => {
  const { company, admin, ana, balance } = await newcomer();
  await company.punch(ana, '2027-04-02', '08:00 12:00 13:00 17:00');
  for (const date of ['2027-03-15', '2026-04-02']) {
    const { id } = await admin.post('/requests', {
      id: randomUUID(),
      employeeId: ana.id,
      type: 'correction',
      date,
      times: ['08:00', '17:00'],
      reasonCode: 'forgot_punch',
      text: 'Esqueci de bater o ponto',
    });
    await admin.post(`/requests/${id}/review`, { decision: 'approved' });
  }
  expect(await balance()).toBe(0);
  expect(await admin.get(`/employees/${ana.id}/timeline`)).toMatchObject({
    trackedSince: '2027-04-02',
  });
});

it('a punch whose terminal saw its clock jump moves no start', async () => {
  const { company, ana, balance } = await newcomer();
  await company.punch(ana, '2027-04-02', '08:00 12:00 13:00 17:00');
  const { client } = await company.addTerminal();
  const at = '2027-03-01T08:00:00-03:00';
  await client.post('/punches', {
    id: randomUUID(),
    at,
    method: 'qr',
    employeeId: ana.id,
    clockJumped: true,
  });
  expect(await balance()).toBe(0);
});

it('tracking from the morning of a first punch drops the night that it belongs to', async () => {
  const { company, ana, trackFrom, balance } = await newcomer(NIGHT_SHIFT);
  await company.punch(ana, '2027-04-03', '02:00 07:00');
  expect(await balance()).toBe(326 - 711);

  await trackFrom('2027-04-03');
  expect(await balance()).toBe(0);
});

it('a hiring date after every punch is refused when it takes out a closed month', async () => {
  const { company, admin, ana, close } = await newcomer();
  await company.punch(ana, '2027-03-30', '08:00 17:00');
  await close();
  await expect(
    admin.patch(`/employees/${ana.id}`, { hiredOn: '2027-04-02' }),
  ).rejects.toMatchObject({
    code: 'period_closed',
  });
});

describe('a terminal’s backdated punch', () => {
  it('is shown but starts nothing when it is over a year old', async () => {
    const { admin, ana, sendLate, day, balance, trackFrom } = await newcomer();
    const { id } = await sendLate('2026-04-01 08:00');
    expect(await day('2026-04-01')).toMatchObject({ kind: 'untracked', punches: [{ id }] });
    expect(await admin.get(`/employees/${ana.id}`)).toMatchObject({ started: false });

    for (const time of ['08:00', '12:00']) await sendLate(`2027-04-02 ${time}`);
    expect(await balance()).toBe(-240);

    await trackFrom('2026-04-01');
    expect(await day('2026-04-01')).toMatchObject({ kind: 'work', incomplete: true });
  });

  it('starts tracking when it is only months old, though the terminal is new', async () => {
    const { sendLate, day } = await newcomer();
    await sendLate('2026-04-07 08:00');
    expect(await day('2026-04-08')).toMatchObject({ absent: true });
  });

  it('that a closed month left out does not keep an admin from setting a later start', async () => {
    const { close, sendLate, trackFrom, balance } = await newcomer();
    await close();
    await dropWaitingJobs(server);
    await sendLate('2027-03-10 08:00');
    await server.runJobs();
    expect(await balance()).toBe(-2 * 480);

    await trackFrom('2027-04-05');
    expect(await balance()).toBe(0);
  });

  it('starts nothing when it is from before the hiring', async () => {
    const { admin, ana, sendLate, balance } = await newcomer();
    await admin.patch(`/employees/${ana.id}`, { hiredOn: '2027-03-15' });
    await sendLate('2027-03-01 08:00');
    expect(await admin.get(`/employees/${ana.id}`)).toMatchObject({ started: false });
    expect(await balance()).toBe(0);
  });
});
