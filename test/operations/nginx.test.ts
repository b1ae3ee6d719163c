import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { request } from '@playwright/test';
import { freePort } from '@prumo/dev/server/free-port';
import { expect, test } from 'vitest';
import { install } from '../drills/installation';
import { foundCompany, PASSWORD } from '../support/company';
import { runUntilTestEnds, scratchFolder } from './programs';

async function startBehindNginx() {
  const folder = scratchFolder();
  const [plain, secure] = [`127.0.0.1:${await freePort()}`, `127.0.0.1:${await freePort()}`];
  const server = await (
    await install()
  ).start({ PUBLIC_URL: `https://${secure}`, TRUST_PROXY: '127.0.0.1' });
  const selfSign =
    'req -x509 -newkey rsa:2048 -nodes -subj /CN=127.0.0.1 -keyout privkey.pem -out fullchain.pem';
  execFileSync('openssl', selfSign.split(' '), { cwd: folder, stdio: 'ignore' });

  const site = readFileSync('docs/deployment/nginx.conf', 'utf8')
    .replace('127.0.0.1:3000', new URL(server.origin).host)
    .replace('listen 80', `listen ${plain}`)
    .replace('listen 443', `listen ${secure}`)
    .replace(/\/etc\/ssl\/prumo|\/var\/log\/nginx/g, folder);
  writeFileSync(
    `${folder}/nginx.conf`,
    `daemon off; master_process off; pid nginx.pid; events {} http { client_body_temp_path body; ${site} }`,
  );
  runUntilTestEnds('nginx', ['-p', folder, '-c', 'nginx.conf', '-e', 'error.log'], folder);

  const browser = await request.newContext({
    baseURL: `https://${secure}`,
    ignoreHTTPSErrors: true,
    extraHTTPHeaders: { 'x-cookie-session': '1' },
  });
  await expect.poll(async () => (await browser.get('/api/health')).status()).toBe(200);
  return { server, browser, plain, readLog: () => readFileSync(`${folder}/prumo.log`, 'utf8') };
}

test('the documented nginx site serves Prumo over TLS', async () => {
  const { server, browser, plain, readLog } = await startBehindNginx();
  const { adminEmail: email } = await foundCompany(server);

  const redirect = await browser.get(`http://${plain}/mirror`, { maxRedirects: 0 });
  expect(redirect.headers().location).toBe('https://ponto.example.com/mirror');

  const signIn = await browser.post('/api/auth/login', { data: { email, password: PASSWORD } });
  expect(signIn.headers()['set-cookie']).toMatch(/HttpOnly; Secure; SameSite=Strict/);
  expect(signIn.headers()['strict-transport-security']).toContain('max-age=31536000');
  const { accessToken } = await (await browser.post('/api/auth/refresh')).json();
  const headers = { authorization: `Bearer ${accessToken}` };

  const upload = async (megabytes) => {
    const file = {
      name: 'a.pdf',
      mimeType: 'application/pdf',
      buffer: Buffer.alloc(megabytes * 2 ** 20, '%PDF-'),
    };
    return (
      await browser.post('/api/files?purpose=document', { headers, multipart: { file } })
    ).json();
  };
  expect(await upload(9)).toMatchObject({ contentType: 'application/pdf' });
  expect(await upload(12)).toMatchObject({ code: 'file_too_large' });

  // A client cannot slip past the limit on attempts by claiming another address.
  let status;
  for (let tries = 1; tries <= 11; tries++) {
    const claim = { 'x-forwarded-for': `127.0.1.${tries}` };
    status = (
      await browser.post('/api/auth/login', { headers: claim, data: { email, password: 'wrong' } })
    ).status();
  }
  expect(status).toBe(429);

  await browser.get('/api/employees?search=52998224725', { headers });
  await expect.poll(readLog).toContain('/api/employees 200');
  expect(readLog()).not.toContain('52998224725');
});
