import { rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { chromiumOptions } from '@prumo/dev/server/chromium';
import { button, expect, test } from './support/fixtures';
import { qrVideoOf } from './support/qr-feed';
import { announcement, enrol, prepareGate } from './support/terminal';

const feed = join(tmpdir(), `prumo-camera-${process.pid}.y4m`);

/** Chromium reads the file anew each time that a page opens the camera. */
async function holdBeforeCamera(text) {
  await rm(feed, { force: true });
  await writeFile(feed, qrVideoOf(text));
}

test.use({
  serviceWorkers: 'allow',
  permissions: ['camera'],
  launchOptions: chromiumOptions(`--use-file-for-fake-video-capture=${feed}`),
});
test.afterAll(() => rm(feed, { force: true }));

test('an unknown QR code shows "Not recognised" and creates no punch', async ({ page, server }) => {
  const { terminal, punches } = await prepareGate(server);
  await holdBeforeCamera('nobody-has-this-badge');
  await page.goto('/');
  await enrol(page, terminal.credential);

  await announcement(page).getByText('Not recognised').click();
  await expect(button(page, 'Synced')).toBeVisible();
  expect(await punches()).toEqual([]);
});

test('enrolled by QR code and restarted offline, a terminal punches once for a badge held before it', async ({
  page,
  context,
  server,
}) => {
  const { terminal, helena, punches } = await prepareGate(server);
  await holdBeforeCamera(terminal.credential);
  await page.goto('/');
  await button(page, 'Use as a terminal').click();
  await button(page, 'Scan the QR code').click();
  await expect(page.getByRole('heading', { name: 'Portaria' })).toBeVisible();

  const [{ qr_token }] = await server.sql('select qr_token from employees');
  await page.evaluate(async () => void (await navigator.serviceWorker.ready));
  await expect(button(page, 'Synced')).toBeVisible();
  // The badge appears only while the terminal is off, or it could be read before the restart.
  await page.goto('about:blank');
  await holdBeforeCamera(qr_token);
  await context.setOffline(true);
  await page.goto('/');
  await expect(announcement(page)).toContainText(/Punch recorded.*Helena Prado/);
  await expect(announcement(page)).toBeHidden();
  await context.setOffline(false);
  await expect
    .poll(punches)
    .toMatchObject([{ employeeId: helena.id, method: 'qr', photoUrl: expect.any(String) }]);
});
