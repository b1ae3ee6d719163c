import { enqueue } from '@prumo/backend/services/job-queue';
import { mailReceipts } from '@prumo/backend/services/receipts/mail-receipts';
import { beforeEach, expect, test } from 'vitest';
import { foundCompany, freshEmail } from '../../support/company';
import { useServer } from '../../support/use-server';

const server = await useServer({ environment: { LOG_LEVEL: 'error' } });
const smtp = server.inbox.behaviour;
const company = await foundCompany(server);
const { admin } = company;

beforeEach(() => {
  smtp.answerTo = () => null;
});

/** Queues one job for all the punches of three new people, with no other job waiting. */
async function queueBatch(times = '08:00') {
  const people = await Promise.all([1, 2, 3].map(() => company.addUser()));
  const punchIds = [];
  for (const person of people) {
    punchIds.push(...(await company.punch(person, '2027-04-01', times)).map(({ id }) => id));
  }
  await server.sql(
    'select graphile_worker.complete_jobs(array(select id from graphile_worker.jobs))',
  );
  const queue = () => enqueue(server.context.db, mailReceipts, [{ punchIds }]);
  await queue();
  const received = () => people.map(({ email }) => server.inbox.mailTo(email).length);
  return { people, queue, received };
}

/** Gives the errors of the jobs that are left to be tried again. */
async function tryAllJobs() {
  await server.sql(
    'select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), now())',
  );
  await server.runJobs();
  return (await server.sql('select last_error from graphile_worker.jobs')).map(
    (job) => job.last_error,
  );
}

test('an address that answers 550 gets one try, holds up nobody, and is shown until it takes a mail', async () => {
  const { people, received } = await queueBatch();
  const [, gone] = people;
  const tries = [];
  smtp.answerTo = (address) => tries.push(address) && address === gone.email && '550 No such user';
  expect(await tryAllJobs()).toEqual([]);
  expect([received(), tries.length]).toEqual([[1, 0, 1], 3]);
  expect((await admin.get('/employees?mailRefused=true')).items).toMatchObject([
    { id: gone.id, signIn: 'email', refusedMail: { address: gone.email } },
  ]);

  smtp.answerTo = () => null;
  await company.punch(gone, '2027-04-02', '08:00');
  expect(await server.mailTo(gone.email)).toHaveLength(1);
  expect((await admin.get('/employees?mailRefused=true')).items).toEqual([]);
});

test('an invite that was refused does not show as sent, until it is sent again', async () => {
  smtp.answerTo = () => '550 5.1.1 No such user';
  const { id, email } = await company.addEmployee({ email: freshEmail() });
  const accountant = { name: 'Rui Lima', email: freshEmail(), cpf: '52998224725' };
  await admin.post('/admin-invites', accountant);
  expect(await tryAllJobs()).toEqual([]);
  expect(await admin.get(`/employees/${id}`)).toMatchObject({
    signIn: 'none',
    refusedMail: { address: email },
  });
  expect((await admin.get('/admins')).items).toMatchObject([
    { refusedMail: null },
    { refusedMail: { address: accountant.email } },
  ]);

  const onItsWay = { signIn: 'invited', refusedMail: null };
  expect(await admin.post(`/employees/${id}/invite`)).toMatchObject(onItsWay);
  await server.runJobs();
  expect((await admin.get(`/employees/${id}`)).signIn).toBe('none');
  expect(await admin.patch(`/employees/${id}`, { email: freshEmail() })).toMatchObject(onItsWay);
});

test.each([
  '421 Busy',
  '450 Greylisted',
  '550 5.7.1 Relaying denied',
  '530 Authentication required',
])(
  'after “%s” only that mail is tried again, even by two jobs, and its address is neither blamed nor logged',
  async (reply) => {
    const { people, queue, received } = await queueBatch();
    smtp.answerTo = (address) => address === people[1].email && `${reply} <${address}>`;
    expect(await tryAllJobs()).toEqual([expect.stringContaining(`${reply} <the recipient>`)]);
    expect(received()).toEqual([1, 0, 1]);
    expect((await admin.get(`/employees/${people[1].id}`)).refusedMail).toBeNull();

    smtp.answerTo = () => null;
    await queue();
    expect(await tryAllJobs()).toEqual([]);
    expect(received()).toEqual([1, 1, 1]);
  },
);

test('a batch that is queued twice still gives one mail per punch', async () => {
  const { queue, received } = await queueBatch('08:00 12:00 13:00 17:00');
  await queue();
  await server.runJobs();
  expect(received()).toEqual([4, 4, 4]);
});
