import { randomUUID } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import { formWith } from '@prumo/dev/server/api-client';
import { drawPortrait } from '@prumo/dev/server/sample/portraits';
import { expect, onTestFinished, test } from 'vitest';
import { freshEmail, SITE } from '../support/company';
import { startInbox } from '../support/inbox';
import { busyGate, install } from './installation';

test('the server and its jobs recover by themselves when the database connections are cut', async () => {
  const installation = await install();
  const server = await installation.start();
  const gate = await busyGate(server, 150);
  const database = await installation.connect();
  for (let cuts = 0; cuts < 4; cuts++) {
    await gate.burst(server, () =>
      database.query(`select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and pid <> pg_backend_pid()`),
    );
    await gate.expectNoneLost(database);
  }

  await gate.burst(server);
  await gate.expectWholeLedger(server);
  const { email } = await gate.company.addEmployee({ email: freshEmail() });
  await expect.poll(() => installation.inbox.mailTo(email)).toHaveLength(1);
});

test('with SMTP down punches are recorded, and each receipt goes out once it is back', async () => {
  const installation = await install();
  await installation.inbox.stop();
  const server = await installation.start();
  const gate = await busyGate(server, 2, () => ({ email: freshEmail() }));
  await gate.burst(server);
  await gate.expectWholeLedger(server);
  await expect.poll(server.output).toContain('"job":"mail-receipts"');

  const inbox = await startInbox(Number(new URL(installation.environment.SMTP_URL).port));
  onTestFinished(inbox.stop);
  const receiptsOf = ({ email }) =>
    inbox.mailTo(email).filter(({ attachments }) => attachments.length).length;
  await expect
    .poll(() => gate.people.slice(0, 3).map(receiptsOf), { timeout: 90_000 })
    .toEqual([1, 1, 0]);
});

test('a failing file store costs no punch, and the photo can be sent again', async () => {
  const installation = await install();
  const server = await installation.start();
  const { client, company, drafts } = await busyGate(server, 1);
  const { FILES_DIR } = installation.environment;
  await rm(FILES_DIR, { recursive: true });
  await writeFile(FILES_DIR, 'a file where the folder should be');

  const photoFileId = randomUUID();
  const upload = async () =>
    (await client.send('POST', `/files?id=${photoFileId}`, formWith(await drawPortrait(1)))).status;
  const { id } = await client.post('/punches', { ...drafts[0], photoFileId });
  expect(await upload()).toBe(500);
  expect((await company.admin.get(`/punches/${id}`)).events).toContain('no_photo');

  await rm(FILES_DIR);
  expect(await upload()).toBe(201);
  expect((await company.admin.get(`/punches/${id}`)).events).not.toContain('no_photo');
});

test('a row that the database rejects fails alone, and the log holds no token, CPF or position', async () => {
  const installation = await install();
  const server = await installation.start({ LOG_LEVEL: 'debug' });
  const gate = await busyGate(server, 40);
  const database = await installation.connect();
  await database.query(`alter table punch_evidence add check (lat is null);
    alter table employees add check (false) not valid`);

  const [rejected, ...others] = gate.drafts;
  await Promise.all(
    others.toSpliced(20, 0, { ...rejected, ...SITE }).map((draft) => gate.send(server, draft)),
  );
  expect([...gate.acknowledged.keys()].sort()).toEqual(others.map(({ id }) => id).sort());
  const person = { cpf: '52998224725', pin: '73915028' };
  await expect(gate.company.addEmployee(person)).rejects.toMatchObject({ code: 'server_error' });

  await expect.poll(server.output).toMatch(/punch_evidence.*employees/s);
  for (const secret of [person.cpf, person.pin, SITE.lat, gate.client.tokens.accessToken]) {
    expect(server.output()).not.toContain(String(secret));
  }
});
