import { expect, test } from 'vitest';
import { absence, dropWaitingJobs, foundTeam } from '../../support/requests';
import { useServer } from '../../support/use-server';

const server = await useServer();

async function strike(localTime) {
  server.setTime(localTime);
  await server.sql(`select graphile_worker.add_job('queue-digests')`);
  await server.runJobs();
}

const digestsTo = async (email) =>
  (await server.mailTo(email)).filter(({ subject }) => subject.startsWith('Waiting for you'));

test('a manager gets one mail a morning while something of their team’s waits, and none after', async () => {
  const { company, ana, marcos, ask, approve, close } = await foundTeam(server);
  const otherManager = await company.addManager((await company.addTeam()).id);
  await close('2027-02');
  const request = await ask(absence('2027-04-01'));
  await dropWaitingJobs(server);

  await strike('2027-04-06 06:00');
  expect(await digestsTo(marcos.email)).toEqual([]);
  await strike('2027-04-06 07:00');
  await strike('2027-04-06 08:00');
  const [mail, ...repeats] = await digestsTo(marcos.email);
  expect(repeats).toEqual([]);
  expect(mail.text).toContain('Requests to review: 1\nTeams whose last period is still open: 1');
  expect(mail.text).not.toContain(ana.name);
  expect(await digestsTo(company.adminEmail)).toHaveLength(1);
  expect([await digestsTo(otherManager.email), await digestsTo(ana.email)]).toEqual([[], []]);

  await strike('2027-04-07 07:00');
  await approve(request);
  await close();
  await strike('2027-04-08 07:00');
  expect(await digestsTo(marcos.email)).toHaveLength(2);
});

test('a deputy gets it too, on their dates only', async () => {
  const { company, marcos, ask } = await foundTeam(server);
  const bia = await company.addUser();
  await marcos.client.post('/deputies', { deputyId: bia.id, from: '2027-04-20', to: '2027-04-20' });
  await ask(absence('2027-04-01'));
  await dropWaitingJobs(server);

  for (const day of [19, 20, 21]) await strike(`2027-04-${day} 07:00`);
  expect(await digestsTo(bia.email)).toMatchObject([
    { text: expect.stringContaining('Requests to review: 1') },
  ]);
});
