import { mailInvite } from '@prumo/backend/services/auth/invites';
import { formWith } from '@prumo/dev/server/api-client';
import { expect, test, vi } from 'vitest';
import { foundCompany, freshEmail, PASSWORD, STANDARD_SHIFT } from '../../support/company';
import { tokenIn } from '../../support/inbox';
import { useServer } from '../../support/use-server';

const server = await useServer();
const { anonymous } = server;
const company = await foundCompany(server);
const { admin } = company;

const accents = `a${'\u0301'.repeat(200_000)}${'\u0316'.repeat(200_000)}`;

test.each([
  ['a name of 400,000 accents', '/auth/register', { name: accents }],
  [
    'a list of 300,000 items',
    '/shifts',
    { ...STANDARD_SHIFT, weekdayTimes: Array(300_000).fill({}) },
  ],
])('%s is refused without holding up other calls', async (_, path, body) => {
  const before = performance.eventLoopUtilization();
  const { status } = await admin.attempt('POST', path, body);
  expect(status).toBe(400);
  expect(performance.eventLoopUtilization(before).active).toBeLessThan(3000);
});

test('a CSV that is slow to parse leaves the server free meanwhile', async () => {
  const before = performance.eventLoopUtilization();
  await expect(
    admin.post('/employees/import', formWith(`"${'a"'.repeat(150_000)}`)),
  ).rejects.toMatchObject({ code: 'import_open_quote' });
  expect(performance.eventLoopUtilization(before).utilization).toBeLessThan(0.7);
});

test('one person’s costly calls run two at a time, and nobody else waits for them', async () => {
  const colleague = await company.addUser();
  let letGo;
  const held = new Promise((resolve) => (letGo = resolve));
  const put = vi.spyOn(server.context.fileStore, 'put').mockReturnValue(held);
  const uploads = Array.from({ length: 6 }, () =>
    admin.post('/files?purpose=document', formWith('%PDF-1.7')),
  );

  await expect.poll(() => put.mock.calls.length).toBe(2);
  expect((await colleague.client.attempt('GET', '/me/data')).status).toBe(200);
  expect(await admin.get('/company')).toMatchObject({ id: company.id });
  expect(put).toHaveBeenCalledTimes(2);
  letGo();
  expect(await Promise.all(uploads)).toHaveLength(6);
  put.mockRestore();
});

const APRIL = 'from=2027-04-01&to=2027-04-30';

test.each([`/exports/afd?${APRIL}`, `/exports/afd/zip?${APRIL}`, '/reports/audit'])(
  '%s gives its turn back when it is abandoned',
  async (path) => {
    const leaving = new AbortController();
    const options = {
      headers: { authorization: `Bearer ${admin.tokens.accessToken}` },
      signal: leaving.signal,
    };
    const read = async () => (await fetch(`${server.origin}/api${path}`, options)).arrayBuffer();

    await server.context.db.transaction(async (tx) => {
      await tx.execute('lock table ledger_records');
      const abandoned = Promise.allSettled([read(), read(), read(), read()]);
      await expect.poll(server.countLockWaits).toBe(2);
      leaving.abort();
      await abandoned;
      await admin.get('/company');
    });
    expect((await admin.attempt('GET', path)).status).toBe(200);
  },
);

test('a HEAD starts no export', async () => {
  const headers = { authorization: `Bearer ${admin.tokens.accessToken}` };
  const { status } = await fetch(`${server.origin}/api/exports/afd?${APRIL}`, {
    method: 'HEAD',
    headers,
  });
  expect(status).toBe(404);
});

test.each([
  ['before its file', '--edge\r\n'],
  [
    'inside its file',
    '--edge\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n%PDF-1.7',
  ],
])('an upload that is cut off %s gives its turn back', async (_, start) => {
  const { client } = await company.addUser();
  const path = '/files?purpose=document';
  const headers = {
    authorization: `Bearer ${client.tokens.accessToken}`,
    'content-type': 'multipart/form-data; boundary=edge',
  };
  const send = (body) =>
    fetch(`${server.origin}/api${path}`, {
      method: 'POST',
      headers,
      body,
      duplex: 'half',
      signal: AbortSignal.timeout(500),
    });
  const neverEnding = () =>
    new ReadableStream({ start: (stream) => stream.enqueue(Buffer.from(start)) });

  await Promise.allSettled([neverEnding(), neverEnding(), neverEnding(), neverEnding()].map(send));
  await Promise.allSettled([start, start].map(send));
  expect(await client.post(path, formWith('%PDF-1.7'))).toHaveProperty('id');
});

test('invites to one address stop at twenty an hour, and the last link still works', async () => {
  const { id, email } = await company.addEmployee({ email: freshEmail() });
  for (let again = 0; again < 22; again++) await admin.post(`/employees/${id}/invite`);
  const mails = await server.mailTo(email);
  expect(mails).toHaveLength(20);

  const accept = (mail) =>
    anonymous.send('POST', '/auth/accept-invite', { token: tokenIn(mail), password: PASSWORD });
  expect(
    (await Promise.all(mails.map(accept))).filter(({ status }) => status === 200),
  ).toHaveLength(1);
});

test('tries during an outage of SMTP do not use up that limit', async () => {
  const { id, email } = await company.addEmployee({ email: freshEmail() });
  const send = vi.spyOn(server.context.mailer, 'send').mockRejectedValue(new Error('Down'));
  for (let again = 0; again < 21; again++) {
    await expect(
      mailInvite.run(server.context, { kind: 'invite', subjectId: id, language: 'en' }),
    ).rejects.toThrow('Down');
  }
  send.mockRestore();
  expect(await server.mailTo(email)).toHaveLength(1);
});

test.each([
  ['en-GB', 'Access denied'],
  ['es, en;q=0.8, pt;q=0.5', 'Access denied'],
  ['en;q=0.2, pt-BR', 'Acesso negado'],
  ['*', 'Acesso negado'],
  [';;,q=', 'Acesso negado'],
])('Accept-Language: %s is answered with “%s”', async (header, message) => {
  const { body } = await admin.attempt('GET', `/teams/${company.id}`, undefined, {
    'accept-language': header,
  });
  expect(body.message).toBe(message);
});
