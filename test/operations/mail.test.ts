import { setTimeout as sleep } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { busyGate, install } from '../drills/installation';
import { foundCompany, freshEmail } from '../support/company';
import { csvOf, importInto, staffRows, withColumn } from '../support/staff-sheets';

/** At 300 ms each they outlast the drill, which is all that it needs of them. */
const INVITES = 3000;

test('while one company’s invites go out at 300 ms each, a neighbour’s mail and settling go first', async () => {
  const installation = await install();
  const { inbox } = installation;
  const server = await installation.start();
  const database = await installation.connect();
  const count = async (rows) => (await database.query(`select from ${rows}`)).rowCount;
  const gate = await busyGate(server, 170, () => ({ email: freshEmail() }));

  inbox.behaviour.delayMs = 300;
  const staff = withColumn(staffRows(INVITES), 'E-mail', (row) => `person${row}@example.com`);
  await importInto(await foundCompany(server), csvOf(staff), { invite: true });

  const { email } = await gate.company.addEmployee({ email: freshEmail() });
  const sendOnTime = async (draft, index) =>
    gate.send(server, await sleep((index * 1000) / 17, draft));
  await Promise.all(gate.drafts.map(sendOnTime));
  await database.query(
    `update job_schedule set due_at = due_at - interval '1 minute' where name = 'settle-stale-days'`,
  );

  expect(inbox.mailTo(email)).toHaveLength(1);
  await expect
    .poll(() => gate.people.map(({ email }) => inbox.mailTo(email).length))
    .toEqual(Array(10).fill(1 + 17));
  expect(inbox.mostAtOnce() / 0.3, 'mails a second').toBeGreaterThan(17);
  await expect.poll(() => count(`stale_marks where company_id = '${gate.company.id}'`)).toBe(0);
  expect(await count(`graphile_worker.jobs where task_identifier = 'mail-invite'`)).toBeGreaterThan(
    0,
  );
});

test('an address that answers 550 gets one try for each mail, and its admin sees it', async () => {
  const installation = await install();
  const tries = [];
  installation.inbox.behaviour.answerTo = (address) => tries.push(address) && '550 No such user';
  const server = await installation.start();
  const gate = await busyGate(server, 10, () => ({ email: freshEmail() }));
  await gate.burst(server);

  const database = await installation.connect();
  await expect
    .poll(async () => (await database.query('select from graphile_worker.jobs')).rowCount)
    .toBe(0);
  expect(tries, 'an invite and a receipt each').toHaveLength(20);
  expect((await gate.company.admin.get('/employees?mailRefused=true')).items).toHaveLength(10);
});
