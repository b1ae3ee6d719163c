import { expect, test } from 'vitest';
import { absence, dropWaitingJobs, foundTeam } from '../../support/requests';
import { useServer } from '../../support/use-server';

const server = await useServer();

const JUNE = { start: '2027-06-07', end: '2027-06-26' };

const askAs = ({ client }, dates = JUNE) => client.post('/vacations/requests', dates);

const review = ({ client }, { id }, decision, comment?) =>
  client.post(`/vacations/${id}/review`, { decision, comment });

async function noticesOf({ client }) {
  await server.runJobs();
  return (await client.get('/me/notices')).items;
}

test('a request waits in the manager’s queue, and counts once approved', async () => {
  const { company, admin, ana, marcos, day } = await foundTeam(server);
  await company.punch(ana, '2027-04-05', '08:00');
  await admin.request('PUT', `/employees/${ana.id}/vacation-opening`, {
    date: '2027-04-01',
    days: 30,
  });
  await dropWaitingJobs(server);
  const balance = () => ana.client.get(`/employees/${ana.id}/vacation-balance`);
  const [request, own] = [await askAs(ana, { ...JUNE, soldDays: 10 }), await askAs(marcos)];
  await expect(askAs(ana)).rejects.toMatchObject({ code: 'vacation_overlap' });
  await expect(askAs(ana, { start: '2027-04-01', end: '2027-04-20' })).rejects.toMatchObject({
    code: 'vacation_not_ahead',
  });
  expect((await marcos.client.get('/vacations/queue')).items).toEqual([request]);
  expect(await admin.get('/requests/queue/count')).toEqual({ count: 2 });
  expect(await balance()).toMatchObject({ daysLeft: 30, deadline: '2028-01-05' });
  await expect(review(marcos, own, 'approved')).rejects.toMatchObject({ code: 'own_hours' });

  await review(marcos, request, 'approved');
  await expect(review(marcos, request, 'rejected', 'No.')).rejects.toMatchObject({
    code: 'request_not_pending',
  });
  await expect(ana.client.post(`/vacations/${request.id}/cancel`)).rejects.toMatchObject({
    code: 'request_not_pending',
  });
  expect(await day(JUNE.start)).toMatchObject({ kind: 'vacation', expectedMin: 0 });
  expect(await balance()).toMatchObject({ daysLeft: 0, bookedDays: 20 });
  expect(await noticesOf(ana)).toMatchObject([
    { title: 'Vacation approved: 07/06/2027 – 26/06/2027' },
  ]);

  await admin.patch(`/vacations/${request.id}`, { active: false });
  expect(await balance()).toMatchObject({ daysLeft: 30 });
  expect(await noticesOf(ana)).toMatchObject([
    { title: 'Vacation cancelled: 07/06/2027 – 26/06/2027' },
  ]);
});

test('a rejected or withdrawn request frees its dates, and only the rejection is news', async () => {
  const { admin, ana, marcos } = await foundTeam(server);
  await dropWaitingJobs(server);
  await ana.client.post(`/vacations/${(await askAs(ana)).id}/cancel`);
  await review(marcos, await askAs(ana), 'rejected', 'June is stocktaking.');
  expect(await noticesOf(ana)).toMatchObject([{ tone: 'danger', comment: 'June is stocktaking.' }]);

  const { id } = await askAs(ana);
  expect(await admin.patch(`/vacations/${id}`, { status: 'approved' })).toMatchObject({
    requestStatus: 'approved',
    reviewerName: 'Helena Prado',
  });
  expect(await admin.get('/requests/queue/count')).toEqual({ count: 0 });
  expect((await admin.get('/change-log?ownHours=true')).items).toEqual([]);
});

test('someone hired years ago is overdue only once an opening figure says so', async () => {
  const { admin, ana } = await foundTeam(server);
  const namesWith = async (alert) =>
    (await admin.get(`/vacations/balances?alert=${alert}`)).items.map(
      ({ employeeName }) => employeeName,
    );
  expect(await namesWith('overdue')).toEqual([]);
  expect(await namesWith('no_opening')).toEqual(['Ana Lima', 'Marcos Tavares']);

  const open = (body) => admin.request('PUT', `/employees/${ana.id}/vacation-opening`, body);
  await expect(open({ date: '2021-02-01', days: 45 })).rejects.toMatchObject({
    code: 'vacation_opening_too_large',
  });
  expect(await open({ date: '2027-04-05', days: 45 })).toMatchObject({
    daysLeft: 45,
    overdueDays: 15,
  });
  expect(await namesWith('overdue')).toEqual(['Ana Lima']);
});

test('only absences that were deducted as unexcused shorten a vacation', async () => {
  const { company, admin, ana, ask, approve } = await foundTeam(server);
  await company.punch(ana, '2027-03-01', '08:00 12:00 13:00 17:00');
  const yearUnderWay = async () =>
    (await admin.get(`/employees/${ana.id}/vacation-balance`)).years.at(-1);
  await approve(
    await ask(absence('2027-03-15', '', { endDate: '2027-03-26', reasonCode: 'unpaid_leave' })),
  );
  expect(await yearUnderWay()).toMatchObject({ absences: 0, earnedDays: 30 });
  await approve(
    await admin.post(
      '/requests',
      absence('2027-03-02', '', {
        employeeId: ana.id,
        endDate: '2027-03-09',
        reasonCode: 'unexcused',
      }),
    ),
  );
  expect(await yearUnderWay()).toMatchObject({ absences: 6, earnedDays: 24 });
});

test('the calendar and the check tell a manager who is away, and tell a colleague nothing', async () => {
  const { admin, ana, marcos, ask, approve } = await foundTeam(server);
  await admin.post('/vacations', {
    employeeId: marcos.id,
    start: '2027-05-24',
    end: '2027-06-12',
    status: 'approved',
  });
  await approve(await ask(absence('2027-06-01')));
  const { id } = await askAs(ana);
  expect((await marcos.client.get('/vacations/calendar?month=2027-06')).items).toEqual([
    {
      id: ana.id,
      name: ana.name,
      spells: [
        { kind: 'leave', from: '2027-06-01', to: '2027-06-01' },
        { kind: 'requested', from: JUNE.start, to: JUNE.end },
      ],
    },
    {
      id: marcos.id,
      name: marcos.name,
      spells: [{ kind: 'vacation', from: '2027-05-24', to: '2027-06-12' }],
    },
  ]);

  const check = `/employees/${ana.id}/vacation-check?start=2027-06-10&end=2027-06-29&vacationId=${id}`;
  const warnings = [{ code: 'before_rest_day', date: '2027-06-12' }];
  expect(await admin.get(check)).toEqual({ warnings, alsoAway: [marcos.name] });
  expect(await ana.client.get(check)).toEqual({ warnings, alsoAway: [] });
});
