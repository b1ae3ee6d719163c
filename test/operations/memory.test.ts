import { randomUUID } from 'node:crypto';
import { ApiClient, formWith } from '@prumo/dev/server/api-client';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { busyGate, countBlockedBy, install } from '../drills/installation';
import { foundCompany, freshEmail, PASSWORD } from '../support/company';
import { csvOf, importInto, staffRows } from '../support/staff-sheets';
import { watchMegabytes } from './programs';

const times = (count, make) => Promise.all(Array.from({ length: count }, make));

test(
  'five admins preview the largest sheets at once, and punches go on',
  { timeout: 300_000 },
  async () => {
    const server = await (await install()).start();
    const gate = await busyGate(server, 30);
    const companies = await times(5, () => foundCompany(server));
    const filler = (row) =>
      Array.from({ length: 93 }, (_, column) =>
        row ? `${(row * column) % 999}` : `Extra ${column}`,
      );
    const sheet = csvOf(staffRows(20_000).map((cells, row) => [...cells, ...filler(row)]));

    const previews = companies.map((company) => importInto(company, sheet, { dryRun: true }));
    await Promise.race(previews);
    await gate.burst(server);
    for (const preview of await Promise.all(previews)) expect(preview.columns).toHaveLength(100);
    await gate.expectWholeLedger(server);
    expect(server.output()).not.toContain('"err"');
  },
);

test('a back office that runs out of memory fails its calls and is replaced', async () => {
  const installation = await install();
  const preload = new URL('./exhaust-back-office.mjs', import.meta.url);
  const server = await installation.start({ NODE_OPTIONS: `--import=${preload}` });
  const gate = await busyGate(server, 30);
  const database = await installation.connect();
  await database.query('begin; lock table export_progress');
  const inHand = gate.company.admin.send('GET', `/reports/audit?progressId=${randomUUID()}`);
  await expect.poll(() => countBlockedBy(database)).toBe(1);

  process.kill(server.pid, 'SIGUSR2');
  await gate.burst(server);
  expect((await inHand).status).toBe(500);
  await database.query('commit');
  await expect.poll(server.output).toContain('The back office died');

  await gate.expectWholeLedger(server);
  const { email } = await gate.company.addEmployee({ email: freshEmail() });
  await expect.poll(() => installation.inbox.mailTo(email)).toHaveLength(1);
  expect(await server.stop()).toBe(0);
});

const drawHuge = (format, options = {}) =>
  sharp({ create: { width: 8000, height: 8000, channels: 3, background: 'teal' } })
    .toFormat(format, { progressive: true, ...options })
    .toBuffer();

test('a picture that would take 384 MB to decode is refused, with the reason', async () => {
  const { admin } = await foundCompany(await (await install()).start());
  const picture = await drawHuge('jpeg', { chromaSubsampling: '4:4:4' });
  await expect(admin.post('/files', formWith(picture))).rejects.toMatchObject({
    code: 'picture_too_heavy',
  });
});

test.each(['jpeg', 'png'])(
  'eight progressive %s pictures of 64 megapixels take under 700 MB, and a sign-in overtakes them',
  async (format) => {
    const picture = await drawHuge(format);
    const server = await (await install()).start();
    const company = await foundCompany(server);
    const terminals = await times(8, () => company.addTerminal());

    const peakMegabytes = watchMegabytes(server);
    const statuses = [];
    const uploads = terminals.map(async ({ client }) =>
      statuses.push((await client.send('POST', '/files', formWith(picture))).status),
    );
    await Promise.race(uploads);
    await new ApiClient(server.origin).post('/auth/login', {
      email: company.adminEmail,
      password: PASSWORD,
    });
    expect(statuses.length).toBeLessThan(4);
    await Promise.all(uploads);
    expect(statuses).toEqual(Array(8).fill(201));
    expect(peakMegabytes()).toBeLessThan(700);
  },
);
