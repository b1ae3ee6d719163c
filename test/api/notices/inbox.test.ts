import { expect, test } from 'vitest';
import { freshEmail, STANDARD_SHIFT } from '../../support/company';
import { absence, correction, dropWaitingJobs, foundTeam } from '../../support/requests';
import { useServer } from '../../support/use-server';

const server = await useServer();

async function inboxOf({ client }) {
  await client.get('/me/notices/count');
  await server.runJobs();
  return (await client.get('/me/notices')).items;
}

const titlesOf = async (person) => (await inboxOf(person)).map(({ title }) => title);

const subjectsTo = async ({ email }) => (await server.mailTo(email)).map(({ subject }) => subject);

async function quietTeam() {
  const team = await foundTeam(server);
  await dropWaitingJobs(server);
  return team;
}

const queueEachJobAgain = () =>
  server.sql(`select graphile_worker.add_job(task.identifier, job.payload)
    from graphile_worker._private_jobs job join graphile_worker._private_tasks task on task.id = task_id`);

test('a decision is told once however often its job runs, and gives way to its reversal', async () => {
  const { ana, marcos, ask, approve } = await quietTeam();
  const request = await approve(await ask(absence('2027-03-08')));
  await queueEachJobAgain();
  const [notice, ...others] = await inboxOf(ana);
  expect(others).toEqual([]);
  expect(notice).toMatchObject({
    kind: 'request_decided',
    title: 'Absence approved: 08/03/2027',
    link: { path: '/requests' },
    readAt: null,
  });
  expect(await subjectsTo(ana)).toEqual([notice.title]);
  expect(await inboxOf(marcos)).toEqual([]);

  await marcos.client.post('/me/notices/read', { ids: [notice.id] });
  expect(await ana.client.get('/me/notices/count')).toEqual({ count: 1 });
  await ana.client.post('/me/notices/read', { ids: [notice.id] });
  expect((await ana.client.get('/me/notices?unread=true')).items).toEqual([]);

  server.setTime('2027-04-05 10:05');
  await marcos.client.post(`/requests/${request.id}/revoke`, { comment: 'Wrong day.' });
  await server.runJobs();
  await ana.client.post('/me/notices/read', { upTo: notice.createdAt });
  expect(await inboxOf(ana)).toMatchObject([
    { title: 'Absence cancelled: 08/03/2027', comment: 'Wrong day.', readAt: null },
  ]);
});

test('a changed day is told as it stands, and a preview tells nobody', async () => {
  const { admin, ana } = await quietTeam();
  const plan = `/employees/${ana.id}/plans/2027-04-07`;
  await admin.request('PUT', `${plan}?dryRun=true`, { times: null, reason: 'Stocktaking' });
  expect(await inboxOf(ana)).toEqual([]);

  await admin.request('PUT', plan, { times: null, reason: 'Stocktaking' });
  expect(await inboxOf(ana)).toMatchObject([
    { text: 'That is a day off.', link: { path: `/days/${ana.id}/2027-04-07` } },
  ]);
  await admin.request('DELETE', plan);
  expect(await inboxOf(ana)).toMatchObject([
    { text: 'That day’s times: 08:00–12:00, 13:00–17:00.' },
  ]);
  await admin.post('/vacations', {
    employeeId: ana.id,
    start: '2027-04-06',
    end: '2027-04-20',
    status: 'approved',
  });
  expect(await inboxOf(ana)).toMatchObject([{ kind: 'vacation_decided' }]);
});

test('a new shift or new times are told to those who have started, and a new radius to nobody', async () => {
  const { company, admin, ana, shift } = await foundTeam(server);
  const notStarted = await company.addEmployee({ shiftId: shift.id, email: freshEmail() });
  await dropWaitingJobs(server);
  await admin.patch(`/shifts/${shift.id}`, { siteLat: -23.5, siteLng: -46.6, radiusM: 300 });
  expect(await inboxOf(ana)).toEqual([]);

  await admin.patch(`/shifts/${shift.id}`, { end: '16:00', effectiveFrom: '2027-04-12' });
  const earlier = `From 12/04/2027: ${shift.name} (Mon, Tue, Wed, Thu, Fri 08:00–12:00, 13:00–16:00).`;
  expect(await inboxOf(ana)).toMatchObject([{ kind: 'shift_changed', text: earlier }]);
  expect(await subjectsTo(notStarted)).toEqual([]);

  const weekend = await company.addShift({ ...STANDARD_SHIFT, name: 'Weekend', weekDays: [6] });
  await admin.patch(`/employees/${ana.id}`, { shiftId: weekend.id, effectiveFrom: '2027-05-01' });
  expect(await inboxOf(ana)).toMatchObject([
    { text: `${earlier}\nFrom 01/05/2027: Weekend (Sat 08:00–12:00, 13:00–17:00).` },
  ]);
});

test('only a recent incomplete day is told, and only until its correction is asked for', async () => {
  const { company, ana, ask } = await foundTeam(server);
  for (const date of ['2027-03-01', '2027-03-02', '2027-04-02']) {
    await company.punch(ana, date, '08:00 12:00 13:00');
  }
  await dropWaitingJobs(server);
  expect(await inboxOf(ana)).toMatchObject([
    {
      text: expect.stringContaining('you forgot 17:00'),
      link: { path: '/requests/new?type=correction&date=2027-04-02&forgot=17%3A00' },
    },
  ]);

  const request = await ask(correction('2027-04-02', '17:00'));
  expect(await inboxOf(ana)).toEqual([]);
  await ana.client.post(`/requests/${request.id}/cancel`);
  expect(await ana.client.get('/me/notices/count')).toEqual({ count: 1 });
  expect(await subjectsTo(ana)).toEqual(['A punch is missing on 02/04/2027']);
});

test('a day that a late punch completes before the mail goes out is never mailed', async () => {
  const { company, ana, sendLate } = await foundTeam(server);
  await company.punch(ana, '2027-04-02', '08:00 12:00 13:00');
  await dropWaitingJobs(server);
  await ana.client.get('/me/notices/count');
  await sendLate('2027-04-02 17:00');
  expect(await inboxOf(ana)).toEqual([]);
  expect((await subjectsTo(ana)).join()).not.toContain('missing');
});

test('a month is to sign until it is signed, and a voided signature is told until the next', async () => {
  const { admin, ana, marcos, close } = await quietTeam();
  const { id } = await close();
  expect(await titlesOf(ana)).toEqual(['Your mirror is ready to sign']);
  await ana.client.post(`/periods/${id}/sign`, {});
  expect(await titlesOf(ana)).toEqual([]);

  await admin.post(`/periods/${id}/reopen`, { reason: 'Marcos brought a certificate.' });
  expect(await titlesOf(ana)).toEqual(['Your mirror’s signature was voided']);
  expect(await titlesOf(marcos)).toEqual([]);

  await close();
  expect(await titlesOf(ana)).toHaveLength(2);
  await ana.client.post(`/periods/${id}/sign`, {});
  expect(await titlesOf(ana)).toEqual([]);
  expect(await admin.get('/me/notices')).toEqual({ items: [], nextCursor: null });
});
