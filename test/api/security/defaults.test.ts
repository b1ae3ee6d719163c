import { once } from 'node:events';
import { createServer } from 'node:net';
import { migrateDatabase } from '@prumo/backend/data/migrate';
import { createSmtpMailer } from '@prumo/backend/services/external/mailer';
import { readSettings } from '@prumo/backend/settings';
import { ApiClient } from '@prumo/dev/server/api-client';
import { expect, onTestFinished, test } from 'vitest';
import { companyDetails, foundCompany, freshEmail, PASSWORD } from '../../support/company';
import { useServer } from '../../support/use-server';

const server = await useServer({ environment: { SIGN_UP: undefined } });
const { anonymous } = server;
const { DATABASE_URL, APP_SECRET, PUBLIC_URL, SMTP_URL } = server.context.settings;

const settingsWith = (given) =>
  readSettings({ DATABASE_URL, APP_SECRET, PUBLIC_URL, SMTP_URL, ...given });

test('sign-up closes with the first company, after which only admins found others', async () => {
  const signUp = () =>
    anonymous.post('/auth/register', { name: 'Rui', email: freshEmail(), password: PASSWORD });
  expect((await anonymous.get('/server')).signUpOpen).toBe(true);
  const stranger = new ApiClient(server.origin, await signUp());
  const { admin } = await foundCompany(server);

  expect((await anonymous.get('/server')).signUpOpen).toBe(false);
  await expect(signUp()).rejects.toMatchObject({ code: 'sign_up_closed' });
  await expect(stranger.post('/companies', companyDetails())).rejects.toMatchObject({
    status: 403,
  });
  expect(await admin.post('/companies', companyDetails())).toHaveProperty('company');
});

test.each([
  ['DATABASE_URL', 'postgres://ana:pw@db.example.com/prumo', '?sslmode=verify-full'],
  ['DATABASE_URL', 'postgres://localhost/prumo?host=db.example.com', '&sslmode=verify-full'],
  ['DATABASE_URL', 'postgres://localhost.example.com/prumo', '?sslmode=verify-full'],
  ['DATABASE_URL', 'postgres://db.example.com/prumo?sslmode=disable', ''],
  ['DATABASE_URL', 'postgres://ana@/prumo?host=/run/postgresql', ''],
  ['DATABASE_URL', 'postgres://[::1]/prumo', ''],
  ['SMTP_URL', 'smtp://mail.example.com:587', '?requireTLS=true'],
  ['SMTP_URL', 'smtp://mail.example.com?ignoreTLS=false', '&requireTLS=true'],
  ['SMTP_URL', 'smtp://mail.example.com?ignoreTLS=true', ''],
  ['SMTP_URL', 'smtp://localhost:25', ''],
])('%s %s gains “%s”', (name, url, added) => {
  expect(settingsWith({ [name]: url })[name]).toBe(url + added);
});

/** Our own server on loopback, with the parameters that a distant one would get. */
const asIfDistant = (name, url) =>
  url + new URL(settingsWith({ [name]: url.replace('127.0.0.1', 'example.com') })[name]).search;

test('no mail goes to a distant SMTP server that offers no TLS', async () => {
  const mailer = createSmtpMailer({ PUBLIC_URL, SMTP_URL: asIfDistant('SMTP_URL', SMTP_URL) });
  onTestFinished(mailer.close);
  const to = { name: 'Ana', address: freshEmail() };
  await expect(mailer.send({ to, subject: 'Hello', text: 'Hello' })).rejects.toThrow('STARTTLS');
  expect(server.inbox.mailTo(to.address)).toEqual([]);
});

test('a distant PostgreSQL that offers no TLS stops the start', async () => {
  const plain = createServer((socket) => socket.once('data', () => socket.end('N')));
  await once(plain.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => plain.close());
  const url = asIfDistant('DATABASE_URL', `postgres://127.0.0.1:${plain.address().port}/prumo`);
  await expect(migrateDatabase(url)).rejects.toThrow(/^DATABASE_URL: .*SSL.*sslmode=disable/);
});
