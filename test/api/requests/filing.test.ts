import { randomUUID } from 'node:crypto';
import { formWith } from '@prumo/dev/server/api-client';
import { describe, expect, test } from 'vitest';
import { absence, correction, foundTeam, NIGHT_SHIFT, SMALL_PDF } from '../../support/requests';
import { useServer } from '../../support/use-server';

const server = await useServer();
const { company, admin, ana, marcos, ask, approve } = await foundTeam(server);
const [arrival] = await company.punch(ana, '2027-03-01', '08:00:30 13:00 17:00');
const [marcosPunch] = await company.punch(marcos, '2027-03-01', '08:00');
const colleague = await company.addUser();

describe('bad input is named at its field', async () => {
  await ask(absence('2027-03-10', '', { endDate: '2027-03-12' }));
  await ask(absence('2027-03-15', '08:00 12:00'));
  await ask(correction('2027-03-02', '08:00'));

  test.each([
    ['nine characters of text', 'text', correction('2027-03-01', '12:00', { text: ' 123456789 ' })],
    [
      '501 characters of text',
      'text',
      correction('2027-03-01', '12:00', { text: 'a'.repeat(501) }),
    ],
    ['a date that does not exist', 'date', absence('2027-02-30')],
    ['a date before the hiring', 'date', absence('2019-12-31')],
    ['a correction on a day to come', 'date', correction('2027-04-06', '08:00')],
    ['a correction later today', 'times', correction('2027-04-05', '10:30')],
    ['a correction on top of a punch', 'times', correction('2027-03-01', '08:01')],
    ['a correction that is already pending', 'times', correction('2027-03-02', '08:00')],
    ['a correction of nothing', 'times', correction('2027-03-01', '')],
    ['the same time twice', 'times', correction('2027-03-01', '12:00 12:00')],
    [
      'somebody else’s punch',
      'annulPunchIds',
      correction('2027-03-01', '', { annulPunchIds: [marcosPunch.id] }),
    ],
    [
      'another day’s punch',
      'annulPunchIds',
      correction('2027-03-03', '', { annulPunchIds: [arrival.id] }),
    ],
    ['a range that ends first', 'endDate', absence('2027-03-20', '', { endDate: '2027-03-19' })],
    ['a range of over a year', 'endDate', absence('2027-03-20', '', { endDate: '2028-03-21' })],
    [
      'a range across another absence',
      'date',
      absence('2027-03-08', '', { endDate: '2027-03-10' }),
    ],
    ['hours across another absence', 'date', absence('2027-03-15', '11:00 14:00')],
  ])('%s', async (_, field, draft) => {
    await expect(ask(draft)).rejects.toMatchObject({ fields: { [field]: expect.any(String) } });
    await expect(ana.client.get(`/requests/${draft.id}`)).rejects.toMatchObject({ status: 403 });
  });

  test('an absence that starts as another ends is accepted', async () => {
    expect(await ask(absence('2027-03-15', '12:00 17:00'))).toMatchObject({ status: 'pending' });
  });
});

test('a range may not run past the last day of work', async () => {
  const leaver = await company.addEmployee();
  await admin.patch(`/employees/${leaver.id}`, { active: false, terminatedOn: '2027-03-19' });
  const draft = absence('2027-03-18', '', { endDate: '2027-03-22', employeeId: leaver.id });
  await expect(admin.post('/requests', draft)).rejects.toMatchObject({
    fields: { endDate: 'The date is after the last day of work, 19/03/2027.' },
  });
});

test('a request sent three times at once, and again after its approval, is one request', async () => {
  const draft = absence('2027-03-22');
  const [first, ...again] = await Promise.all([ask(draft), ask(draft), ask(draft)]);
  expect(again).toEqual([first, first]);
  for (const edit of [{ date: '2027-03-19' }, { text: 'I was at the dentist’s.' }]) {
    await expect(ask({ ...draft, ...edit })).rejects.toMatchObject({ code: 'id_reused' });
  }
  await approve(draft);
  expect(await ask(draft)).toMatchObject({ id: draft.id, status: 'approved' });
  await expect(colleague.client.post('/requests', draft)).rejects.toMatchObject({
    code: 'id_reused',
  });
});

test('of two overlapping absences sent at once, one is refused', async () => {
  const outcomes = await Promise.allSettled([
    ask(absence('2027-03-23')),
    ask(absence('2027-03-23')),
  ]);
  expect(outcomes.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
});

test('a cancelled request frees its dates and can no longer be approved', async () => {
  const request = await ask(absence('2027-03-24'));
  expect(await ana.client.post(`/requests/${request.id}/cancel`)).toMatchObject({
    status: 'cancelled',
  });
  await expect(approve(request)).rejects.toMatchObject({ code: 'request_not_pending' });
  expect(await ask(absence('2027-03-24'))).toMatchObject({ status: 'pending' });
});

test('a request that a manager files for someone names the manager, also in the day’s history', async () => {
  const request = await marcos.client.post(
    '/requests',
    absence('2027-03-25', '', { employeeId: ana.id }),
  );
  expect(request).toMatchObject({ employeeId: ana.id, filedByName: 'Marcos Tavares' });
  expect(
    (await ana.client.get(`/employees/${ana.id}/history?date=2027-03-25`)).items,
  ).toMatchObject([{ subject: 'request', action: 'created', authorName: 'Marcos Tavares' }]);
});

test('a document opens for its reviewer, and not through a request of somebody who guessed its id', async () => {
  const docFileId = randomUUID();
  await ana.client.post(`/files?id=${docFileId}&purpose=document`, formWith(SMALL_PDF));
  const request = await ask(absence('2027-03-26', '', { docFileId }));
  const { url } = await marcos.client.get(`/requests/${request.id}/document`);
  expect(await (await fetch(url)).text()).toBe(SMALL_PDF);

  const guess = await colleague.client.post('/requests', absence('2027-03-26', '', { docFileId }));
  await expect(colleague.client.get(`/requests/${guess.id}/document`)).rejects.toMatchObject({
    status: 404,
  });
});

test('a night shift’s 07:00 is the next morning, whichever of the two dates is named', async () => {
  const guard = await foundTeam(server, NIGHT_SHIFT);
  for (const [workday, named] of [
    ['2027-03-29', '2027-03-29'],
    ['2027-03-31', '2027-04-01'],
  ]) {
    await guard.company.punch(guard.ana, workday, '19:00 01:00 02:00');
    const request = await guard.approve(await guard.ask(correction(named, '07:00')));
    expect(request.date).toBe(workday);
    expect(await guard.day(workday)).toMatchObject({ incomplete: false, workedMin: 711 });
  }
});

test('time off against the bank is neither filed nor approved for a date with the bank off', async () => {
  const { admin, ask, approve } = await foundTeam(server);
  const timeOff = (date, endDate) => absence(date, '', { endDate, reasonCode: 'bank_time_off' });
  const pending = await ask(timeOff('2027-04-20'));
  await admin.patch('/parameters', { bankEnabled: false, effectiveFrom: '2027-04-15' });

  const refusal = { code: 'bank_is_off' };
  await expect(approve(pending)).rejects.toMatchObject(refusal);
  await expect(ask(timeOff('2027-04-14', '2027-04-15'))).rejects.toMatchObject(refusal);
  expect(await approve(await ask(timeOff('2027-04-14')))).toMatchObject({ status: 'approved' });
});
