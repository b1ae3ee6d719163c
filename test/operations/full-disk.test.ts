import { execFileSync } from 'node:child_process';
import { appendFileSync, openSync, readdirSync, readFileSync } from 'node:fs';
import { formWith } from '@prumo/dev/server/api-client';
import { drawPortrait } from '@prumo/dev/server/sample/portraits';
import { expect, test } from 'vitest';
import { busyGate, install } from '../drills/installation';
import { freshEmail } from '../support/company';
import { scratchFolder } from './programs';

test('with the disk full punches go on, uploads leave nothing behind, and both threads log again later', async () => {
  const installation = await install();
  const log = `${scratchFolder()}/prumo.log`;
  appendFileSync(log, '\n'.repeat(500));
  const server = await installation.start({ LOG_LEVEL: 'debug' }, openSync(log, 'a'));
  const gate = await busyGate(server, 60, () => ({ email: freshEmail() }));
  const photo = await drawPortrait(1);
  const upload = async () => (await gate.client.send('POST', '/files', formWith(photo))).status;
  const countFiles = () =>
    readdirSync(installation.environment.FILES_DIR, {
      recursive: true,
      withFileTypes: true,
    }).filter((entry) => entry.isFile()).length;
  // To the process this is a full disk: a write ends short, and the next one fails.
  const limitFilesTo = (bytes) =>
    execFileSync('prlimit', [`--pid=${server.pid}`, `--fsize=${bytes}:`]);

  limitFilesTo(500);
  expect([await upload(), await upload()]).toEqual([500, 500]);
  await gate.burst(server);
  await gate.expectWholeLedger(server);
  await expect.poll(() => installation.inbox.mailTo(gate.people[0].email)).toHaveLength(1 + 6);
  expect(countFiles()).toBe(0);

  const written = readFileSync(log, 'utf8').length;
  limitFilesTo('unlimited');
  expect([await upload(), countFiles()]).toEqual([201, 1]);
  await gate.client.send('GET', '/employees');
  await gate.company.addEmployee({ email: freshEmail() });
  await expect
    .poll(() => readFileSync(log, 'utf8').slice(written))
    .toMatch(/Request refused.*mail-invite/s);

  limitFilesTo(500);
  expect(await server.stop()).toBe(0);
});
