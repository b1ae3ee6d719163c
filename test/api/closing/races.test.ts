import { expect, test } from 'vitest';
import { correction, foundTeam, NIGHT_SHIFT } from '../../support/requests';
import { useServer } from '../../support/use-server';

const server = await useServer();

/** Stops whoever writes to a table, in the middle of their transaction, until it is released. */
async function holdWritesTo(table) {
  const client = await server.context.db.$client.connect();
  await client.query(`begin; lock table ${table} in share mode`);
  return {
    untilWaiting: (sessions) => expect.poll(server.countLockWaits).toBeGreaterThanOrEqual(sessions),
    release: () => client.query('commit').finally(() => client.release()),
  };
}

async function teamWithAMissingPunch(shift?, times = '08:00 13:00 17:00') {
  const team = await foundTeam(server, shift);
  // With no e-mail she gets no receipts, which take seconds to draw.
  await team.admin.patch(`/employees/${team.ana.id}`, { email: null });
  await team.company.punch(team.ana, '2027-03-31', times);
  return team;
}

test('a closing that meets an approval under way is refused, and the next one has its punch', async () => {
  const { ask, approve, close, day } = await teamWithAMissingPunch();
  const request = await ask(correction('2027-03-31', '12:00'));
  const hold = await holdWritesTo('punches');
  const approval = approve(request);
  await hold.untilWaiting(1);
  await expect(close()).rejects.toMatchObject({ code: 'pending_requests' });
  await hold.release();
  await approval;
  await close();
  expect(await day('2027-03-31')).toMatchObject({ frozen: true, incomplete: false });
});

test('a closing waits for a request that is being filed, and is then refused', async () => {
  const { ask, close, day } = await teamWithAMissingPunch();
  const hold = await holdWritesTo('requests');
  const filing = ask(correction('2027-03-31', '12:00'));
  await hold.untilWaiting(1);
  const closing = close().catch((refusal) => refusal);
  await hold.untilWaiting(2);
  await hold.release();
  expect(await filing).toMatchObject({ status: 'pending' });
  expect(await closing).toMatchObject({ code: 'pending_requests' });
  expect(await day('2027-03-31')).toMatchObject({ frozen: false });
});

test('during a closing a punch is recorded at once and flagged after, and a request is refused', async () => {
  const { admin, ask, close, day, sendLate } = await teamWithAMissingPunch();
  const hold = await holdWritesTo('period_members');
  const closing = close();
  await hold.untilWaiting(1);

  const punch = await sendLate('2027-03-31 12:00');
  const jobs = server.runJobs();
  const filing = ask(correction('2027-03-30', '08:00')).catch((refusal) => refusal);
  await hold.untilWaiting(3);
  await hold.release();
  await Promise.all([closing, jobs]);

  expect(await filing).toMatchObject({ code: 'period_closed' });
  expect((await admin.get(`/punches/${punch.id}`)).events).toContain('closed_period');
  expect(await day('2027-03-31')).toMatchObject({
    incomplete: true,
    disregarded: [{ id: punch.id }],
  });
});

test('a punch that beats the closing counts, and is not reported though its job runs later', async () => {
  const { company, close, day, sendLate } = await teamWithAMissingPunch();
  await sendLate('2027-03-31 12:00');
  await close();
  expect(await server.mailTo(company.adminEmail)).toEqual([]);
  expect(await day('2027-03-31')).toMatchObject({ frozen: true, incomplete: false });
});

test('the admin is told of a punch for a closed workday, and reopening makes it count', async () => {
  const { company, admin, close, day, sendLate } = await teamWithAMissingPunch(
    NIGHT_SHIFT,
    '19:00 01:00 02:00',
  );
  const march = await close();
  const late = await sendLate('2027-04-01 07:00');
  await sendLate('2027-04-02 19:00');

  const [mail, ...others] = await server.mailTo(company.adminEmail);
  expect(mail.text).toContain('Ana Lima: 01/04/2027 07:00');
  expect(others).toEqual([]);
  expect(
    (await admin.get('/periods/exceptions?month=2027-03&kind=late_punch')).items,
  ).toMatchObject([{ id: late.id }]);

  await admin.post(`/periods/${march.id}/reopen`, { reason: 'The gate was offline.' });
  expect(await day('2027-03-31')).toMatchObject({ incomplete: false, workedMin: 711 });
  expect((await admin.get(`/punches/${late.id}`)).events).not.toContain('closed_period');
});
