import { enqueue } from '@prumo/backend/services/job-queue';
import { mailReceipts } from '@prumo/backend/services/receipts/mail-receipts';
import { SMTPServer } from 'smtp-server';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { foundCompany } from '../../support/company';
import { useServer } from '../../support/use-server';

let delivered;
let answerTo;

const smtp = new SMTPServer({
  disabledCommands: ['AUTH', 'STARTTLS'],
  disableReverseLookup: true,
  closeTimeout: 1,
  onRcptTo({ address }, _session, done) {
    const responseCode = answerTo(address);
    done(responseCode && Object.assign(new Error('Refused'), { responseCode }));
  },
  onData(stream, { envelope }, done) {
    delivered.push(envelope.rcptTo[0].address.split('@')[0]);
    stream.resume().on('end', done);
  },
});
await new Promise((resolve) => smtp.listen(0, '127.0.0.1', resolve));
afterAll(() => new Promise((resolve) => smtp.close(resolve)));
beforeEach(() => {
  [delivered, answerTo] = [[], () => null];
});

const server = await useServer({
  environment: { SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}` },
});

/** The payload of one job for all these people's punches, with no other job waiting. */
async function batchOf(names, times = '08:00') {
  const company = await foundCompany(server);
  const punchIds = [];
  for (const name of names) {
    const employee = await company.addEmployee({ email: `${name}@example.com` });
    punchIds.push(...(await company.punch(employee, '2027-04-01', times)).map(({ id }) => id));
  }
  await server.sql(
    'select graphile_worker.complete_jobs(array(select id from graphile_worker.jobs))',
  );
  return { punchIds };
}

const attempt = (batch) => mailReceipts.run(server.context, batch);

test('one bad address holds up nobody, and its retry mails nobody twice', async () => {
  const batch = await batchOf(['ana', 'typo', 'caio']);
  answerTo = (address) => (address.startsWith('typo') ? 550 : null);
  await expect(attempt(batch)).rejects.toThrow('refused 1 of the receipts');
  await expect(attempt(batch)).rejects.toThrow('refused 1 of the receipts');
  expect(delivered).toEqual(['ana', 'caio']);
});

test('when SMTP fails midway, retries send only the rest, even two at once', async () => {
  const batch = await batchOf(['ana', 'bia', 'caio']);
  answerTo = () => (delivered.length === 1 ? 421 : null);
  await expect(attempt(batch)).rejects.toThrow();
  expect(delivered).toEqual(['ana']);
  answerTo = () => null;
  await Promise.all([attempt(batch), attempt(batch)]);
  expect(delivered).toEqual(['ana', 'bia', 'caio']);
});

test('a large batch is split, and still gives one mail per punch', async () => {
  const batch = await batchOf(['ana', 'bia', 'caio'], '08:00 12:00 13:00 17:00');
  await enqueue(server.context.db, mailReceipts, [batch]);
  await server.runJobs();
  expect(delivered.sort().join(' ')).toBe('ana ana ana ana bia bia bia bia caio caio caio caio');
});
