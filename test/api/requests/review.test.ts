import { expect, test } from 'vitest';
import { phonePunch } from '../../support/company';
import { absence, correction, dropWaitingJobs, foundTeam } from '../../support/requests';
import { saoPaulo } from '../../support/server';
import { useServer } from '../../support/use-server';

const server = await useServer();
const { company, admin, ana, marcos, ask, approve, day } = await foundTeam(server);
await company.punch(ana, '2027-03-01', '08:00 12:00 13:00 17:00');

const preview = async ({ id }) =>
  (await marcos.client.post(`/requests/${id}/review?dryRun=true`, { decision: 'approved' })).effect;

const historyOf = async (date) =>
  (await ana.client.get(`/employees/${ana.id}/history?date=${date}`)).items.reverse();

test('approving a missing 12:00 adds a manual punch, as previewed, and leaves the others alone', async () => {
  const originals = await company.punch(ana, '2027-03-02', '08:00 13:00 17:30');
  const request = await ask(correction('2027-03-02', '12:00'));
  expect((await preview(request)).days).toMatchObject([
    {
      before: { times: ['08:00', '13:00', '17:30'], incomplete: true, balanceMin: 0 },
      after: { times: ['08:00', '12:00', '13:00', '17:30'], incomplete: false, balanceMin: 30 },
    },
  ]);

  await approve(request);
  const { punches, ...figures } = await day('2027-03-02');
  expect(figures).toMatchObject({ incomplete: false, balanceMin: 30 });
  expect(punches.splice(1, 1)).toMatchObject([
    { at: saoPaulo('2027-03-02 12:00'), source: 'manual', method: 'correction', nsr: null },
  ]);
  expect(punches).toEqual(originals);
});

test('a correction can put a right time in the minute of the punch that it annuls', async () => {
  const [, wrong] = await company.punch(ana, '2027-03-03', '08:00 11:59:30 13:00 17:00');
  await approve(await ask(correction('2027-03-03', '12:00', { annulPunchIds: [wrong.id] })));
  expect(await day('2027-03-03')).toMatchObject({
    workedMin: 480,
    disregarded: [{ id: wrong.id, hash: wrong.hash, status: 'annulled' }],
  });
  expect(
    (await historyOf('2027-03-03')).map(({ subject, action }) => `${subject} ${action}`),
  ).toEqual(['request created', 'request approved', 'punch annulled', 'punch created']);
});

test('two reviewers at once create one punch', async () => {
  const { id } = await ask(correction('2027-03-04', '08:00'));
  const replies = await Promise.all(
    [marcos.client, admin].map((client) =>
      client.attempt('POST', `/requests/${id}/review`, { decision: 'approved' }),
    ),
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
  expect((await day('2027-03-04')).punches).toHaveLength(1);
});

test('rejecting needs a comment, which is e-mailed in the person’s language without the request’s text', async () => {
  const { id } = await ask(absence('2027-03-05'));
  const reject = (comment) =>
    marcos.client.post(`/requests/${id}/review`, { decision: 'rejected', comment });
  await expect(reject('  ')).rejects.toMatchObject({ fields: { comment: expect.any(String) } });
  await server.sql(`update accounts set language = 'pt' where email = $1`, [ana.email]);
  await dropWaitingJobs(server);
  await reject('Falta o <atestado>.');

  const mail = (await server.mailTo(ana.email)).find(
    ({ subject }) => subject === 'Ausência recusada: 05/03/2027',
  );
  expect(mail.html).toContain('Falta o &lt;atestado&gt;.');
  expect(mail.text).not.toContain('doctor');
  expect(await day('2027-03-05')).toMatchObject({ absent: true, balanceMin: -480 });
});

test('an approved range is excused as previewed, until the approval is taken back', async () => {
  const request = await ask(absence('2027-03-08', '', { endDate: '2027-03-09' }));
  const excused = {
    before: { balanceMin: -480, absent: true },
    after: { balanceMin: 0, absent: false },
  };
  expect(await preview(request)).toMatchObject({
    people: [{ balanceMin: 960, bankMin: 960, absentDays: -2 }],
    days: [excused, excused],
  });
  await approve(request);
  expect(await day('2027-03-09')).toMatchObject({ balanceMin: 0, excusedMin: 480 });
  await marcos.client.post(`/requests/${request.id}/revoke`, { comment: 'Wrong week.' });
  expect(await day('2027-03-09')).toMatchObject({ balanceMin: -480 });
});

test('approving many decides each by itself, and names the one that a real punch overtook', async () => {
  const overtaken = await ask(correction('2027-03-10', '12:00 08:00'));
  const sound = await ask(correction('2027-03-11', '08:00'));
  await company.punch(ana, '2027-03-10', '08:00');
  const ids = [overtaken.id, sound.id];
  expect(await marcos.client.post('/requests/review', { ids, decision: 'approved' })).toMatchObject(
    {
      reviewedIds: [sound.id],
      refused: [{ id: overtaken.id, code: 'correction_on_punch' }],
    },
  );
  expect(await ana.client.get(`/requests/${overtaken.id}`)).toMatchObject({ status: 'pending' });
  expect((await day('2027-03-10')).punches).toHaveLength(1);
});

test('a manager’s own request is in the admin’s queue and not in theirs', async () => {
  const count = async (client) => (await client.get('/requests/queue/count')).count;
  const before = await count(admin);
  const own = await marcos.client.post('/requests', absence('2027-03-12'));
  expect([await count(marcos.client), await count(admin)]).toEqual([before, before + 1]);
  await expect(approve(own)).rejects.toMatchObject({ code: 'own_hours' });
});

test('a company’s only admin approves their own request, and the log says so', async () => {
  const small = await foundTeam(server);
  const owner = await small.company.addUser({ name: 'Olga Dias', role: 'admin' });
  const { id } = await owner.client.post('/requests', absence('2027-03-12'));
  const approveOwn = () => owner.client.post(`/requests/${id}/review`, { decision: 'approved' });
  await expect(approveOwn()).rejects.toMatchObject({ code: 'own_hours' });

  await server.sql('delete from memberships where company_id = $1 and employee_id is null', [
    small.company.id,
  ]);
  expect((await owner.client.get('/requests/queue')).items).toMatchObject([{ id }]);
  await approveOwn();
  expect((await owner.client.get('/change-log?ownHours=true')).items).toMatchObject([
    { subject: 'request', action: 'approved', authorName: 'Olga Dias' },
  ]);
});

test('an annulled punch stays in the ledger with its reason, and nobody annuls their own', async () => {
  const [, , extra] = await company.punch(ana, '2027-03-15', '08:00 12:00 12:05 13:00 17:00');
  const annul = ({ id }) => marcos.client.post(`/punches/${id}/annul`, { reason: 'Tapped twice.' });
  expect(await annul(extra)).toMatchObject({ nsr: extra.nsr, status: 'annulled' });
  expect(await day('2027-03-15')).toMatchObject({ incomplete: false, workedMin: 480 });
  expect(await historyOf('2027-03-15')).toMatchObject([
    { subjectName: '12:05', reason: 'Tapped twice.' },
  ]);
  await expect(annul(extra)).rejects.toMatchObject({ code: 'punch_already_annulled' });

  const [own] = await company.punch(marcos, '2027-03-15', '08:00');
  await expect(annul(own)).rejects.toMatchObject({ code: 'own_hours' });
});

test('a phone’s drifted punch counts once a manager accepts it', async () => {
  await company.punch(ana, '2027-03-16', '08:00 12:00 13:00');
  const { id } = await ana.client.post(
    '/punches',
    phonePunch(server, { at: saoPaulo('2027-03-16 17:00') }),
  );
  expect(await day('2027-03-16')).toMatchObject({ incomplete: true });
  expect(await marcos.client.post(`/punches/${id}/accept`)).toMatchObject({ counted: true });
  expect(await day('2027-03-16')).toMatchObject({ incomplete: false, workedMin: 480 });
});

test('a day’s history holds the company’s changes to it, and no colleague’s', async () => {
  await admin.post('/holidays', { date: '2027-03-19', name: 'São José', scope: 'local' });
  await marcos.client.post('/requests', absence('2027-03-19'));
  await admin.patch('/parameters', { toleranceMin: 3, effectiveFrom: '2027-03-18' });
  expect((await historyOf('2027-03-19')).map(({ subject }) => subject)).toEqual([
    'holiday',
    'parameters',
  ]);
  expect(await historyOf('2027-03-17')).toEqual([]);
  expect(await historyOf('2027-04-20')).toEqual([]);
});

test('the change log pages newest first, and filters by name, subject and date', async () => {
  const ids = async (query) => (await admin.get(`/change-log?${query}`)).items.map(({ id }) => id);
  const first = await admin.get('/change-log?limit=2');
  expect([
    ...first.items.map(({ id }) => id),
    ...(await ids(`cursor=${first.nextCursor}`)),
  ]).toEqual(await ids(''));
  expect((await admin.get('/change-log?subject=team&search=PRODUCAO')).items.at(-1)).toMatchObject({
    action: 'created',
    subjectName: 'Produção',
  });
  expect(await ids('from=2027-04-06')).toEqual([]);
});
